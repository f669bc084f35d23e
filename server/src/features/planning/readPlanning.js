import { midnightOf, shiftDay } from '@zonebook/domain/time';
import { and, eq } from 'drizzle-orm';
import { inCompany } from '../../access/conditions.js';
import { wholeList } from '../../db/paging.js';
import { interventions } from '../../db/schema/interventions.js';
import { members } from '../../db/schema/members.js';
import { selectInterventions } from '../interventions/summaries.js';
import { occupies } from './availability.js';

export async function listPlanning(db, member, { from, days, technicianId }) {
  const { timeZone } = member;
  const isShown = and(
    occupies(
      midnightOf(from, timeZone),
      midnightOf(shiftDay(from, days), timeZone),
    ),
    technicianId && eq(interventions.technicianId, technicianId),
  );

  return wholeList(
    await selectInterventions(db, member, isShown).orderBy(
      interventions.start,
      interventions.id,
    ),
  );
}

export async function listTechnicians(db, member) {
  const technicians = await db
    .select({ id: members.id, name: members.name, active: members.active })
    .from(members)
    .where(and(inCompany(member, members), eq(members.role, 'technician')))
    .orderBy(members.name, members.id);

  return wholeList(technicians);
}
