import { and, eq, getTableColumns, inArray } from 'drizzle-orm';
import { visibleReports } from '../../access/conditions.js';
import { requireReport } from '../../access/records.js';
import { groupBy } from '../../db/grouping.js';
import { attachments } from '../../db/schema/attachments.js';
import { interventions } from '../../db/schema/interventions.js';
import { members } from '../../db/schema/members.js';
import { reports } from '../../db/schema/reports.js';
import { sites } from '../../db/schema/sites.js';
import { selectAttachments } from '../attachments/readAttachments.js';

const { companyId, ...publicColumns } = getTableColumns(reports);

/** A draft may name any id, so only its author's photos of its own system count. */
const isPhotoOf = (report, photo) =>
  photo.systemId === report.systemId &&
  (report.submittedAt || photo.uploadedBy === report.technicianId);

/** Reads any number of reports, with their photos, in two queries. */
export async function loadReports(db, member, condition) {
  const found = await db
    .select({
      ...publicColumns,
      technicianName: members.name,
      siteLabel: sites.label,
      visit: { type: interventions.type, status: interventions.status },
    })
    .from(reports)
    .innerJoin(interventions, eq(interventions.id, reports.interventionId))
    .innerJoin(sites, eq(sites.id, interventions.siteId))
    .innerJoin(members, eq(members.id, reports.technicianId))
    .where(and(visibleReports(member), condition))
    .orderBy(reports.id);

  const photoIds = found.flatMap(report => report.photoIds);
  const withId = groupBy(
    await selectAttachments(db, member, inArray(attachments.id, photoIds)),
    'id',
  );

  return found.map(report => ({
    ...report,
    photos: report.photoIds
      .flatMap(withId)
      .filter(photo => isPhotoOf(report, photo)),
  }));
}

export async function getReport(db, member, id) {
  await requireReport(db, member, id);

  const [report] = await loadReports(db, member, eq(reports.id, id));
  return report;
}
