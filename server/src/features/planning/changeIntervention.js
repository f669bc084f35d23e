import { isEqual } from 'date-fns/isEqual';
import { min } from 'date-fns/min';
import { eq } from 'drizzle-orm';
import { requireIntervention } from '../../access/records.js';
import { distinct } from '../../db/grouping.js';
import { interventions } from '../../db/schema/interventions.js';
import { syncEventLater } from '../calendar/syncEvent.js';
import { getIntervention } from '../interventions/getIntervention.js';
import { moveStatus, requireMove } from '../interventions/moveStatus.js';
import { announceVisit } from '../notices/queueNotice.js';
import {
  lockTechnician,
  requireAssignable,
  requireFreeSlot,
} from './availability.js';

/** The fields that give a job to a technician, and remember who had it. */
export const handOver = (intervention, technicianId) => ({
  technicianId,
  startedAt: null,
  formerTechnicianIds: distinct([
    ...intervention.formerTechnicianIds,
    intervention.technicianId,
  ]),
});

async function applyChanges(tx, member, before, { allowOverlap, ...changes }) {
  const after = { ...before, ...changes };
  const isMoved = !isEqual(after.start, before.start);
  const isReassigned = after.technicianId !== before.technicianId;
  const takesAnotherSlot =
    isMoved || isReassigned || after.durationMin !== before.durationMin;

  if (takesAnotherSlot) {
    requireAssignable(
      await lockTechnician(tx, member, after.technicianId),
      after.siteId,
    );
    if (!allowOverlap) await requireFreeSlot(tx, member, after);
  }

  if (isMoved)
    after.formerStart = min([before.start, before.formerStart ?? before.start]);
  if (isReassigned) Object.assign(after, handOver(before, after.technicianId));
  await tx
    .update(interventions)
    .set(after)
    .where(eq(interventions.id, before.id));

  if (isMoved) {
    await announceVisit(tx, await moveStatus(tx, after, 'reschedule'));
  } else if (isReassigned && before.status === 'in_progress') {
    await moveStatus(tx, after, 'reschedule');
  }

  if (takesAnotherSlot || after.type !== before.type)
    await syncEventLater(tx, after);
}

/** The customer is told of a new start time, and of no other change. */
export async function changeIntervention(db, member, id, changes) {
  await db.transaction(async tx => {
    const before = await requireIntervention(tx, member, id, { lock: true });

    requireMove(before, 'reschedule');
    await applyChanges(tx, member, before, changes);
  });

  return getIntervention(db, member, id);
}
