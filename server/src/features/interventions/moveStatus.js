import { MOVES, STATUS_LABELS, statusAllows } from '@zonebook/domain/statuses';
import { eq } from 'drizzle-orm';
import { interventions } from '../../db/schema/interventions.js';
import { conflict } from '../../http/errors.js';

export function requireMove({ status }, move) {
  if (statusAllows(status, move)) return;

  const state = STATUS_LABELS[status].toLowerCase();
  throw conflict(
    'wrong_status',
    `This intervention is ${state}, so that can’t be done.`,
  );
}

/** The one place where a status changes. The caller holds the row's lock. */
export async function moveStatus(tx, intervention, move, fields = {}) {
  requireMove(intervention, move);

  const [moved] = await tx
    .update(interventions)
    .set({ ...fields, status: MOVES[move].to })
    .where(eq(interventions.id, intervention.id))
    .returning();

  return moved;
}
