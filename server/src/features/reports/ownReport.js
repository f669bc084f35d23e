import { and, eq } from 'drizzle-orm';
import { interventionsOpenToReports } from '../../access/conditions.js';
import { requireIntervention } from '../../access/records.js';
import { reports } from '../../db/schema/reports.js';
import { conflict } from '../../http/errors.js';

export const reportLocked = () =>
  conflict(
    'report_locked',
    'This report is already signed, so it can’t be changed.',
  );

/** A job that is or once was the technician's, and their report on it so far. */
export async function findOwnReport(db, member, interventionId, { lock } = {}) {
  const intervention = await requireIntervention(db, member, interventionId, {
    allowed: interventionsOpenToReports(member),
    refusal: 'You have no access to this intervention.',
    lock,
  });
  const [report] = await db
    .select()
    .from(reports)
    .where(
      and(
        eq(reports.interventionId, interventionId),
        eq(reports.technicianId, member.id),
      ),
    );

  return { intervention, report };
}

/** A field that is left out keeps what the draft had. */
export async function writeOwnReport(tx, member, intervention, fields) {
  const [report] = await tx
    .insert(reports)
    .values({
      ...fields,
      companyId: member.companyId,
      interventionId: intervention.id,
      systemId: intervention.systemId,
      technicianId: member.id,
    })
    .onConflictDoUpdate({
      target: [reports.interventionId, reports.technicianId],
      set: fields,
    })
    .returning();

  return report;
}
