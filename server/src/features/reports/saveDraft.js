import { findOwnReport, reportLocked, writeOwnReport } from './ownReport.js';
import { getReport } from './readReports.js';

/** Drafts may arrive late or twice. The one that was edited last stands. */
export async function saveDraft(
  { db, clock },
  member,
  interventionId,
  { editedAt = clock.now(), ...fields },
) {
  const { id } = await db.transaction(async tx => {
    const { intervention, report } = await findOwnReport(
      tx,
      member,
      interventionId,
      { lock: true },
    );
    if (report?.submittedAt) throw reportLocked();
    if (report?.editedAt > editedAt) return report;

    return writeOwnReport(tx, member, intervention, { ...fields, editedAt });
  });

  return getReport(db, member, id);
}
