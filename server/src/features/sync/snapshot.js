import { OPEN_STATUSES } from '@zonebook/domain/statuses';
import { dayOf, midnightOf, shiftDay } from '@zonebook/domain/time';
import { and, eq, gte, inArray, or, sql } from 'drizzle-orm';
import { unlessWithdrawn } from '../../access/conditions.js';
import { distinct, groupBy } from '../../db/grouping.js';
import { attachments } from '../../db/schema/attachments.js';
import { interventions } from '../../db/schema/interventions.js';
import { reports } from '../../db/schema/reports.js';
import { zones } from '../../db/schema/systems.js';
import {
  NEWEST_FIRST,
  selectAttachments,
} from '../attachments/readAttachments.js';
import { getProfile } from '../auth/profile.js';
import { loadTimelines } from '../history/timeline.js';
import { loadInterventions } from '../interventions/getIntervention.js';
import { loadSites } from '../sites/getSite.js';
import { zoneFields } from '../zones/zones.js';

/** The technical files of systems that the member may see, by system id. */
async function loadFiles(db, member, systemIds) {
  const [theirZones, theirAttachments, timelines] = await Promise.all([
    db
      .select(zoneFields)
      .from(zones)
      .where(inArray(zones.systemId, systemIds))
      .orderBy(zones.number),
    selectAttachments(
      db,
      member,
      and(inArray(attachments.systemId, systemIds), unlessWithdrawn(member)),
    ).orderBy(...NEWEST_FIRST),
    loadTimelines(db, member, { systemIds }),
  ]);
  const zonesOf = groupBy(theirZones, 'systemId');
  const attachmentsOf = groupBy(theirAttachments, 'systemId');

  return Object.fromEntries(
    systemIds.map(id => [
      id,
      {
        zones: zonesOf(id),
        attachments: attachmentsOf(id),
        history: timelines[id],
      },
    ]),
  );
}

function isOpenOrRecent(db, { id, timeZone }, now) {
  const yesterday = midnightOf(shiftDay(dayOf(now, timeZone), -1), timeZone);
  const justSigned = db
    .select({ id: reports.interventionId })
    .from(reports)
    .where(
      and(eq(reports.technicianId, id), gte(reports.submittedAt, yesterday)),
    );

  return or(
    inArray(interventions.status, OPEN_STATUSES),
    gte(interventions.start, yesterday),
    sql`${interventions.id} = any(array${justSigned})`,
  );
}

/** All that a technician needs offline. The phone drops whatever is no longer in it. */
export async function takeSnapshot({ db, clock }, member) {
  const jobs = await loadInterventions(
    db,
    member,
    isOpenOrRecent(db, member, clock.now()),
  );

  // A cancelled job gives no access to its site or file.
  const standing = jobs.filter(job => job.status !== 'cancelled');
  const [profile, sites, files] = await Promise.all([
    getProfile(db, member.id),
    loadSites(db, member, distinct(standing.map(job => job.siteId))),
    loadFiles(db, member, distinct(standing.map(job => job.systemId))),
  ]);

  return { ...profile, interventions: jobs, sites, files };
}
