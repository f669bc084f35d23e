import { and, desc, eq, gt, isNotNull } from 'drizzle-orm';
import { reports } from '../../db/schema/reports.js';
import { editRuns, edits, systems } from '../../db/schema/systems.js';

const LONGEST_PAUSE_IN_A_RUN_MS = 60 * 60 * 1000;

/** Lists what `fields` would change. Notes hold alarm codes, so their text is left out. */
export function changesBetween(before, fields) {
  return Object.keys(before)
    .filter(
      field => fields[field] !== undefined && fields[field] !== before[field],
    )
    .map(field =>
      field === 'notes'
        ? { field }
        : { field, from: before[field], to: fields[field] },
    );
}

/** A run goes on until someone else edits, a visit is signed, or an hour passes. */
async function findRunToContinue(tx, member, systemId, at) {
  const [run] = await tx
    .select()
    .from(editRuns)
    .where(eq(editRuns.systemId, systemId))
    .orderBy(desc(editRuns.lastEditAt))
    .limit(1);
  if (run?.memberId !== member.id) return null;
  if (at - run.lastEditAt > LONGEST_PAUSE_IN_A_RUN_MS) return null;

  const visitsSince = await tx.$count(
    reports,
    and(
      eq(reports.systemId, systemId),
      isNotNull(reports.number),
      gt(reports.submittedAt, run.lastEditAt),
    ),
  );
  return visitsSince === 0 ? run : null;
}

/** Makes edits of one technical file take turns, until the transaction ends. */
export async function lockTechnicalFile(tx, systemId) {
  await tx
    .select({ id: systems.id })
    .from(systems)
    .where(eq(systems.id, systemId))
    .for('no key update');
}

/**
 * Adds an edit to a system's history. The caller holds the system's lock.
 * `subject` is "system", "zone" or an attachment kind, and `name` says which one.
 * `action` is "added", "changed", "deleted", "replaced", "withdrawn" or "restored".
 */
export async function recordEdit(
  tx,
  member,
  { systemId, at, subject, action, name, changes = [] },
) {
  const { companyId } = member;

  const current = await findRunToContinue(tx, member, systemId, at);
  const progress = { editCount: (current?.editCount ?? 0) + 1, lastEditAt: at };
  const [run] = await tx
    .insert(editRuns)
    .values({
      id: current?.id,
      companyId,
      systemId,
      memberId: member.id,
      ...progress,
    })
    .onConflictDoUpdate({ target: editRuns.id, set: progress })
    .returning();

  await tx.insert(edits).values({
    companyId,
    runId: run.id,
    position: run.editCount,
    subject,
    action,
    name,
    changes,
  });
}
