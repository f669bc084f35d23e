import { earliestStart } from '@zonebook/domain/statuses';
import { formatInstant } from '@zonebook/domain/time';
import { min } from 'date-fns/min';
import { requireIntervention } from '../../access/records.js';
import { conflict } from '../../http/errors.js';
import { syncEventLater } from '../calendar/syncEvent.js';
import { queueNotice } from '../notices/queueNotice.js';
import { getIntervention } from './getIntervention.js';
import { moveStatus, requireMove } from './moveStatus.js';

async function changeLocked(db, member, id, change) {
  await db.transaction(async tx => {
    await change(tx, await requireIntervention(tx, member, id, { lock: true }));
  });

  return getIntervention(db, member, id);
}

function requireStartWindow(intervention, { startedAt, knownStart }, timeZone) {
  if (startedAt >= earliestStart({ start: knownStart })) return;

  const opening = formatInstant(
    earliestStart(intervention),
    timeZone,
    "HH:mm 'on' d MMM",
  );
  throw conflict(
    'too_early',
    `You can start this intervention from ${opening}.`,
  );
}

/** `tappedAt` comes from a phone that may have been offline, and may not know of a move. */
export function startIntervention({ db, clock }, member, id, tappedAt) {
  return changeLocked(db, member, id, async (tx, intervention) => {
    const { status, start, formerStart } = intervention;
    if (status === 'in_progress') return;
    requireMove(intervention, 'start');

    // This Start has been counted, and a manager has moved the job since.
    if (tappedAt <= intervention.startedAt) return;

    const startedAt = min([tappedAt ?? clock.now(), clock.now()]);
    const knownStart = tappedAt ? min([start, formerStart ?? start]) : start;
    requireStartWindow(
      intervention,
      { startedAt, knownStart },
      member.timeZone,
    );

    await moveStatus(tx, intervention, 'start', { startedAt });
  });
}

export function cancelIntervention(db, member, id) {
  return changeLocked(db, member, id, async (tx, intervention) => {
    if (intervention.status === 'cancelled') return;

    await moveStatus(tx, intervention, 'cancel');
    await queueNotice(tx, intervention, 'cancellation');
    await syncEventLater(tx, intervention);
  });
}

export function markInvoiced(db, member, id, invoiceRef) {
  return changeLocked(db, member, id, async (tx, intervention) => {
    if (intervention.invoiceRef === invoiceRef) return;

    await moveStatus(tx, intervention, 'invoice', { invoiceRef });
  });
}
