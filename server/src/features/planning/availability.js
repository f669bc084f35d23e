import { DURATION_MINUTES } from '@zonebook/domain/limits';
import { coversSite, isTechnician } from '@zonebook/domain/roles';
import { endOf, formatSlot } from '@zonebook/domain/time';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, gt, lt, ne, sql } from 'drizzle-orm';
import { inCompany } from '../../access/conditions.js';
import { interventions } from '../../db/schema/interventions.js';
import { members } from '../../db/schema/members.js';
import { sites } from '../../db/schema/sites.js';
import { conflict, invalid } from '../../http/errors.js';

/** Interventions that take up some of the time between two instants. */
export const occupies = (from, to) =>
  and(
    ne(interventions.status, 'cancelled'),
    // Follows from the last condition, but lets the index skip the whole history.
    gt(interventions.start, subMinutes(from, DURATION_MINUTES.max)),
    lt(interventions.start, to),
    sql`${interventions.start} + make_interval(mins => ${interventions.durationMin}) > ${from}`,
  );

/** Makes bookings of one technician take turns, so that two managers cannot both miss a clash. */
export async function lockTechnician(tx, member, id) {
  const [technician] = await tx
    .select()
    .from(members)
    .where(and(inCompany(member, members), eq(members.id, id)))
    .for('no key update');

  return technician;
}

export function requireAssignable(technician, siteId) {
  const refuse = message => invalid({ technicianId: message });

  if (!technician || !isTechnician(technician))
    throw refuse('Choose a technician.');
  if (!technician.active)
    throw refuse(
      `${technician.name} is deactivated. Choose another technician.`,
    );
  if (!coversSite(technician, siteId))
    throw refuse(`${technician.name} has no access to this site.`);
}

/** Words for what a slot clashes with, or null. A site hidden from the member is not named. */
export async function describeClash(db, member, slot) {
  const clashes = await db
    .select({
      start: interventions.start,
      durationMin: interventions.durationMin,
      siteId: sites.id,
      siteLabel: sites.label,
      technicianName: members.name,
    })
    .from(interventions)
    .innerJoin(sites, eq(sites.id, interventions.siteId))
    .innerJoin(members, eq(members.id, interventions.technicianId))
    .where(
      and(
        inCompany(member, interventions),
        eq(interventions.technicianId, slot.technicianId),
        slot.id && ne(interventions.id, slot.id),
        occupies(slot.start, endOf(slot)),
      ),
    )
    .orderBy(interventions.start);
  if (clashes.length === 0) return null;

  const places = clashes.map(clash =>
    coversSite(member, clash.siteId)
      ? `at ${clash.siteLabel}, ${formatSlot(clash, member.timeZone)}`
      : 'busy at that time',
  );
  return `${clashes[0].technicianName} is already ${[...new Set(places)].join(' and ')}.`;
}

export async function requireFreeSlot(tx, member, slot) {
  const clash = await describeClash(tx, member, slot);
  if (clash) throw conflict('overlap', clash);
}
