import { isManager } from '@zonebook/domain/roles';
import { eq, inArray } from 'drizzle-orm';
import { accessNotesFor, jobNotesFor } from '../../access/conditions.js';
import { requireIntervention } from '../../access/records.js';
import { groupBy } from '../../db/grouping.js';
import { interventions } from '../../db/schema/interventions.js';
import { notifications } from '../../db/schema/notifications.js';
import { reports } from '../../db/schema/reports.js';
import { noticeFields } from '../notices/queueNotice.js';
import { loadReports } from '../reports/readReports.js';
import { siteFields } from '../sites/listSites.js';
import { systemCounts } from '../systems/getSystem.js';
import { selectInterventions, systemSummaryFields } from './summaries.js';

/** The report that completed the job or, until there is one, its technician's. */
const mainReport = (intervention, itsReports) =>
  itsReports.find(report => report.number) ??
  itsReports.find(
    report => report.technicianId === intervention.technicianId,
  ) ??
  null;

const isHeld = report => report.submittedAt && !report.number;

/** Reads interventions in full. The number of queries does not depend on how many. */
export async function loadInterventions(db, member, condition) {
  const found = await selectInterventions(db, member, condition, {
    notes: jobNotesFor(member),
    site: { ...siteFields, accessNotes: accessNotesFor(member) },
    system: { ...systemSummaryFields, ...systemCounts(db) },
  }).orderBy(interventions.start, interventions.id);

  const ids = found.map(intervention => intervention.id);
  const [theirReports, theirNotices] = await Promise.all([
    loadReports(db, member, inArray(reports.interventionId, ids)),
    db
      .select(noticeFields)
      .from(notifications)
      .where(inArray(notifications.interventionId, ids))
      .orderBy(notifications.createdAt, notifications.channel),
  ]);
  const reportsOf = groupBy(theirReports, 'interventionId');
  const noticesOf = groupBy(theirNotices, 'interventionId');

  return found.map(intervention => ({
    ...intervention,
    notifications: noticesOf(intervention.id),
    report: mainReport(intervention, reportsOf(intervention.id)),
    heldReports: isManager(member)
      ? reportsOf(intervention.id).filter(isHeld)
      : [],
  }));
}

export async function getIntervention(db, member, id) {
  await requireIntervention(db, member, id);

  const [intervention] = await loadInterventions(
    db,
    member,
    eq(interventions.id, id),
  );
  return intervention;
}
