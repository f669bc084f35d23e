import { eq } from 'drizzle-orm';
import { requireIntervention, requireReport } from '../../access/records.js';
import { interventions } from '../../db/schema/interventions.js';
import { reports } from '../../db/schema/reports.js';
import { conflict } from '../../http/errors.js';
import { syncEventLater } from '../calendar/syncEvent.js';
import { handOver } from '../planning/changeIntervention.js';
import { completeIntervention } from './completeIntervention.js';
import { getReport } from './readReports.js';

async function requireSignedReport(db, member, id) {
  const report = await requireReport(db, member, id);
  if (!report.submittedAt)
    throw conflict('not_signed', 'This report is not signed yet.');

  return report;
}

export async function acceptReport(db, member, id) {
  await db.transaction(async tx => {
    const { interventionId } = await requireReport(tx, member, id);
    const intervention = await requireIntervention(tx, member, interventionId, {
      lock: true,
    });

    const report = await requireSignedReport(tx, member, id);
    if (report.number) return;

    if (report.technicianId !== intervention.technicianId) {
      await tx
        .update(interventions)
        .set(handOver(intervention, report.technicianId))
        .where(eq(interventions.id, interventionId));
    }
    await completeIntervention(tx, intervention, report, 'acceptReport');
    await syncEventLater(tx, intervention);
  });

  return getReport(db, member, id);
}

/** Takes a held report off the managers' banner. It is kept, and can still be accepted. */
export async function dismissReport({ db, clock }, member, id) {
  await requireSignedReport(db, member, id);

  await db
    .update(reports)
    .set({ dismissedAt: clock.now() })
    .where(eq(reports.id, id));
  return getReport(db, member, id);
}
