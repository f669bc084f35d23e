import { PAGE_SIZE } from '@zonebook/domain/limits';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { inCompany, visibleInterventions } from '../../access/conditions.js';
import { interventions } from '../../db/schema/interventions.js';
import { notifications } from '../../db/schema/notifications.js';
import { isHeldReport, reports } from '../../db/schema/reports.js';
import { sites } from '../../db/schema/sites.js';
import { getCalendarStatus } from '../calendar/connection.js';
import { noticeFields } from '../notices/queueNotice.js';
import { loadReports } from '../reports/readReports.js';

const newestFailedNotices = (db, member) =>
  db
    .select({
      ...noticeFields,
      siteLabel: sites.label,
      total: sql`count(*) over ()`.mapWith(Number),
    })
    .from(notifications)
    .innerJoin(
      interventions,
      eq(interventions.id, notifications.interventionId),
    )
    .innerJoin(sites, eq(sites.id, interventions.siteId))
    .where(
      and(
        inCompany(member, notifications),
        eq(notifications.status, 'failed'),
        isNull(notifications.dismissedAt),
        visibleInterventions(member),
      ),
    )
    .orderBy(desc(notifications.createdAt), notifications.id)
    .limit(PAGE_SIZE);

/** What waits for a manager: notices that failed, reports held, a calendar to reconnect. */
export async function getAlerts(services, member) {
  const [failed, heldReports, calendar] = await Promise.all([
    newestFailedNotices(services.db, member),
    loadReports(
      services.db,
      member,
      and(isHeldReport, isNull(reports.dismissedAt)),
    ),
    getCalendarStatus(services, member),
  ]);

  return {
    failedNotices: failed.map(({ total, ...notice }) => notice),
    failedNoticeCount: failed[0]?.total ?? 0,
    heldReports,
    calendarRevoked: calendar.status === 'revoked',
  };
}
