import { eq, sql } from 'drizzle-orm';
import { companies } from '../../db/schema/companies.js';
import { reports } from '../../db/schema/reports.js';
import { deliverReportLater } from '../delivery/jobs.js';
import { moveStatus } from '../interventions/moveStatus.js';
import { dropUnsentNotices } from '../notices/queueNotice.js';

/** Makes a signed report the one of its intervention: numbered, and on its way to the customer. */
export async function completeIntervention(tx, intervention, report, move) {
  await moveStatus(tx, intervention, move);

  const [{ number }] = await tx
    .update(companies)
    .set({ lastReportNumber: sql`${companies.lastReportNumber} + 1` })
    .where(eq(companies.id, report.companyId))
    .returning({ number: companies.lastReportNumber });
  await tx.update(reports).set({ number }).where(eq(reports.id, report.id));

  await dropUnsentNotices(tx, intervention);
  await deliverReportLater(tx, report.id);
}
