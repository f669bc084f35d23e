import { MAX_COUNT } from '@zonebook/domain/limits';
import { STATUSES } from '@zonebook/domain/statuses';
import { midnightOf, shiftDay } from '@zonebook/domain/time';
import { and, eq, gte, inArray, isNotNull, lt, sql } from 'drizzle-orm';
import { visibleInterventions } from '../../access/conditions.js';
import { countsOf } from '../../db/grouping.js';
import { pageBy, toPage } from '../../db/paging.js';
import { interventions } from '../../db/schema/interventions.js';
import { reports } from '../../db/schema/reports.js';
import { selectInterventions } from '../interventions/summaries.js';

const whatAnInvoiceNeeds = {
  id: reports.id,
  number: reports.number,
  minutesSpent: reports.minutesSpent,
  parts: reports.parts,
};

/** Counting stops at a limit, so that years of invoiced jobs never slow the board. */
function countEachStatus(db, condition) {
  const counted = db
    .select({ id: interventions.id })
    .from(interventions)
    .where(and(condition, eq(interventions.status, sql`each_status`)))
    .orderBy(interventions.start)
    .limit(MAX_COUNT.countedOnBoard);

  return db
    .select({
      value: sql`each_status`,
      count: sql`(select count(*) from ${counted} counted)`.mapWith(Number),
    })
    .from(sql`unnest(enum_range(null::intervention_status)) each_status`);
}

/** Newest first. `counts` gives each status under the other filters. */
export async function listInterventions(
  db,
  member,
  { status, from, to, technicianId, cursor },
) {
  const { timeZone } = member;
  const page = pageBy(interventions.start, cursor, { descending: true });
  const matches = and(
    from ? gte(interventions.start, midnightOf(from, timeZone)) : undefined,
    to
      ? lt(interventions.start, midnightOf(shiftDay(to, 1), timeZone))
      : undefined,
    technicianId && eq(interventions.technicianId, technicianId),
  );
  const onPage = db
    .select({ id: interventions.id })
    .from(interventions)
    .where(
      and(
        visibleInterventions(member),
        matches,
        status && eq(interventions.status, status),
        page.after,
      ),
    )
    .orderBy(...page.order)
    .limit(page.limit);

  const [rows, counts] = await Promise.all([
    selectInterventions(db, member, inArray(interventions.id, onPage), {
      report: whatAnInvoiceNeeds,
    })
      .leftJoin(
        reports,
        and(
          eq(reports.interventionId, interventions.id),
          isNotNull(reports.number),
        ),
      )
      .orderBy(...page.order),
    countEachStatus(db, and(visibleInterventions(member), matches)),
  ]);

  return {
    ...toPage(rows, row => row.start),
    counts: countsOf(STATUSES, counts),
  };
}
