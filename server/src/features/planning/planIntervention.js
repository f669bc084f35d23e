import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import {
  requireIntervention,
  requireSite,
  requireSystem,
} from '../../access/records.js';
import { interventions } from '../../db/schema/interventions.js';
import { invalid } from '../../http/errors.js';
import { asRepeat } from '../../http/repeats.js';
import { syncEventLater } from '../calendar/syncEvent.js';
import { getIntervention } from '../interventions/getIntervention.js';
import { announceVisit } from '../notices/queueNotice.js';
import {
  lockTechnician,
  requireAssignable,
  requireFreeSlot,
} from './availability.js';

async function requirePlace(tx, member, { siteId, systemId }) {
  const site = await requireSite(tx, member, siteId, { lock: true });
  if (site.archived)
    throw invalid({
      siteId: 'This site is archived. Restore it to plan work there.',
    });

  const system = await requireSystem(tx, member, systemId);
  if (system.siteId !== siteId)
    throw invalid({ systemId: 'Choose a system at this site.' });
}

/** Sent again with the same `id`, it gives the first intervention and makes no second. */
export async function planIntervention(
  db,
  member,
  { id = randomUUID(), allowOverlap, ...fields },
) {
  await db.transaction(async tx => {
    await requirePlace(tx, member, fields);
    const technician = await lockTechnician(tx, member, fields.technicianId);
    if (await tx.$count(interventions, eq(interventions.id, id)))
      return asRepeat(await requireIntervention(tx, member, id), fields);

    requireAssignable(technician, fields.siteId);
    if (!allowOverlap) await requireFreeSlot(tx, member, fields);

    const [intervention] = await tx
      .insert(interventions)
      .values({ ...fields, id, companyId: member.companyId })
      .returning();
    await announceVisit(tx, intervention);
    await syncEventLater(tx, intervention);
  });

  return getIntervention(db, member, id);
}
