import { coversSite } from '@zonebook/domain/roles';
import { isAtWork, isUnderWay } from '@zonebook/domain/tracking';
import { and, desc, eq } from 'drizzle-orm';
import { inCompany } from '../../access/conditions.js';
import { groupBy } from '../../db/grouping.js';
import { wholeList } from '../../db/paging.js';
import { interventions } from '../../db/schema/interventions.js';
import { members } from '../../db/schema/members.js';
import { positions } from '../../db/schema/positions.js';
import { memberFields } from '../auth/profile.js';
import { selectInterventions } from '../interventions/summaries.js';

function describe(manager, technician, startedJobs, now) {
  const onDuty = isAtWork(technician, startedJobs, now);
  const locationOff = !technician.locationSharing || technician.locationDenied;
  const job = startedJobs.find(started => isUnderWay(started, now)) ?? null;

  // A pin on a site that is hidden from this manager would give the site away.
  const isAtHiddenSite = Boolean(job) && !coversSite(manager, job.siteId);

  return {
    id: technician.id,
    name: technician.name,
    phone: technician.phone,
    onDuty,
    locationOff,
    busyElsewhere: isAtHiddenSite,
    position:
      onDuty && !locationOff && !isAtHiddenSite ? technician.position : null,
    intervention: isAtHiddenSite ? null : job,
  };
}

/** Every active technician, those on duty first. */
export async function listTeam({ db, clock }, manager) {
  const { lat, lng, accuracyM, at } = positions;
  const atEverySite = { ...manager, siteScope: null };

  const [technicians, startedJobs] = await Promise.all([
    db
      .select({ ...memberFields, position: { lat, lng, accuracyM, at } })
      .from(members)
      .leftJoin(positions, eq(positions.memberId, members.id))
      .where(
        and(
          inCompany(manager, members),
          eq(members.role, 'technician'),
          eq(members.active, true),
        ),
      )
      .orderBy(members.name),
    selectInterventions(
      db,
      atEverySite,
      eq(interventions.status, 'in_progress'),
    ).orderBy(desc(interventions.startedAt)),
  ]);
  const jobsOf = groupBy(startedJobs, 'technicianId');

  const team = technicians.map(technician =>
    describe(manager, technician, jobsOf(technician.id), clock.now()),
  );
  return wholeList(team.sort((a, b) => b.onDuty - a.onDuty));
}
