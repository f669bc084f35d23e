import { PAGE_SIZE } from '@zonebook/domain/limits';
import { and, eq, inArray, isNotNull, lte } from 'drizzle-orm';
import { requireRecord, requireSystem } from '../../access/records.js';
import { groupBy } from '../../db/grouping.js';
import { pageBy, toPage } from '../../db/paging.js';
import { members } from '../../db/schema/members.js';
import { reports } from '../../db/schema/reports.js';
import { editRuns, edits, systems } from '../../db/schema/systems.js';
import { loadReports } from '../reports/readReports.js';

const EDITS_SHOWN_PER_RUN = 3;

const editFields = {
  id: edits.id,
  runId: edits.runId,
  position: edits.position,
  subject: edits.subject,
  action: edits.action,
  name: edits.name,
  changes: edits.changes,
};

const newestFirst = (a, b) => b.at - a.at || (a.id < b.id ? 1 : -1);

/** The ids of each system's newest rows in the table that `timeColumn` belongs to. */
async function newestIds(
  db,
  timeColumn,
  { systemIds, cursor, size },
  condition,
) {
  const { table } = timeColumn;
  const page = pageBy(timeColumn, cursor, { descending: true, size });
  const newest = db
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.systemId, systems.id), condition, page.after))
    .orderBy(...page.order)
    .limit(page.limit)
    .as('newest');

  const rows = await db
    .select({ id: newest.id })
    .from(systems)
    .crossJoinLateral(newest)
    .where(inArray(systems.id, systemIds));
  return rows.map(row => row.id);
}

async function loadVisits(db, member, range) {
  const ids = await newestIds(
    db,
    reports.submittedAt,
    range,
    isNotNull(reports.number),
  );
  const signed = await loadReports(db, member, inArray(reports.id, ids));

  return signed.map(report => ({
    kind: 'visit',
    id: report.id,
    systemId: report.systemId,
    at: report.submittedAt,
    report,
  }));
}

async function loadEditRuns(db, range) {
  const ids = await newestIds(db, editRuns.lastEditAt, range);
  const [runs, firstEdits] = await Promise.all([
    db
      .select({
        id: editRuns.id,
        systemId: editRuns.systemId,
        at: editRuns.lastEditAt,
        editCount: editRuns.editCount,
        memberName: members.name,
      })
      .from(editRuns)
      .innerJoin(members, eq(members.id, editRuns.memberId))
      .where(inArray(editRuns.id, ids)),
    db
      .select(editFields)
      .from(edits)
      .where(
        and(
          inArray(edits.runId, ids),
          lte(edits.position, EDITS_SHOWN_PER_RUN),
        ),
      )
      .orderBy(edits.position),
  ]);
  const editsOf = groupBy(firstEdits, 'runId');

  return runs.map(run => ({ kind: 'edits', ...run, edits: editsOf(run.id) }));
}

/** One page of history for each system, by its id. The member may see these systems. */
export async function loadTimelines(
  db,
  member,
  { systemIds, cursor, size = PAGE_SIZE },
) {
  const range = { systemIds, cursor, size };
  const entries = await Promise.all([
    loadVisits(db, member, range),
    loadEditRuns(db, range),
  ]);
  const entriesOf = groupBy(entries.flat().sort(newestFirst), 'systemId');

  return Object.fromEntries(
    systemIds.map(id => [
      id,
      toPage(entriesOf(id), entry => entry.at, { size }),
    ]),
  );
}

export async function getTimeline(db, member, systemId, cursor) {
  const { id } = await requireSystem(db, member, systemId);
  const timelines = await loadTimelines(db, member, {
    systemIds: [id],
    cursor,
  });

  return timelines[id];
}

export async function listEditsOfRun(db, member, id, cursor) {
  const run = await requireRecord(db, member, { table: editRuns, id });
  await requireSystem(db, member, run.systemId);

  const page = pageBy(edits.position, cursor);
  const rows = await db
    .select(editFields)
    .from(edits)
    .where(and(eq(edits.runId, id), page.after))
    .orderBy(...page.order)
    .limit(page.limit);

  return toPage(rows, edit => edit.position);
}
