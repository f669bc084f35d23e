import { STATUSES } from '@zonebook/domain/statuses';
import { instantAt, shiftDay } from '@zonebook/domain/time';
import { and, count, eq, gte, inArray, isNotNull, lt } from 'drizzle-orm';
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

/** Newest first. `counts` gives each status under the other filters. */
export async function listInterventions(
  db,
  member,
  { status, from, to, technicianId, cursor },
) {
  const midnight = day => instantAt(day, 0, member.timeZone);
  const page = pageBy(interventions.start, cursor, { descending: true });
  const matches = and(
    from ? gte(interventions.start, midnight(from)) : undefined,
    to ? lt(interventions.start, midnight(shiftDay(to, 1))) : undefined,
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
    db
      .select({ value: interventions.status, count: count() })
      .from(interventions)
      .where(and(visibleInterventions(member), matches))
      .groupBy(interventions.status),
  ]);

  return {
    ...toPage(rows, row => row.start),
    counts: countsOf(STATUSES, counts),
  };
}
