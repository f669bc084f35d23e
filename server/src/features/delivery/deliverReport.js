import { and, eq, inArray, isNull } from 'drizzle-orm';
import { requireIntervention, requireReport } from '../../access/records.js';
import { groupBy } from '../../db/grouping.js';
import { attachments } from '../../db/schema/attachments.js';
import { interventions } from '../../db/schema/interventions.js';
import { reports } from '../../db/schema/reports.js';
import { conflict } from '../../http/errors.js';
import { renditionKey } from '../../rendering/renditions.js';
import { makePreviews } from '../attachments/jobs.js';
import { claimFileKey, storeUnclaimed } from '../files/jobs.js';
import { loadVisitFacts } from '../interventions/visitFacts.js';
import { queueNotice, wantsNoNotices } from '../notices/queueNotice.js';
import { getReport } from '../reports/readReports.js';

async function loadPrints(services, photoIds) {
  const { db, storage } = services;
  const read = () =>
    db.select().from(attachments).where(inArray(attachments.id, photoIds));

  const notYetPictured = (await read()).filter(
    photo => photo.previewState === 'pending',
  );
  await Promise.all(notYetPictured.map(photo => makePreviews(services, photo)));

  return photoIds.flatMap(groupBy(await read(), 'id')).map(photo => ({
    caption: photo.caption,
    path:
      photo.previewState === 'ready'
        ? storage.pathOf(renditionKey(photo.storageKey, 'print'))
        : null,
  }));
}

export async function drawPdf(services, report) {
  const { db, storage, renderer } = services;
  const visit = await loadVisitFacts(db, report.interventionId);
  const { logoPath } = visit.company;

  return renderer.drawReport({
    visit,
    report,
    photos: await loadPrints(services, report.photoIds),
    logoPath: logoPath && storage.pathOf(logoPath),
    signaturePath: storage.pathOf(report.signatureKey),
  });
}

/** Draws a report's PDF, once, and only then queues the customer's link. */
export async function deliverReport(services, { id }) {
  const { db, clock } = services;
  const isUndrawn = and(eq(reports.id, id), isNull(reports.pdfKey));

  const [report] = await db.select().from(reports).where(isUndrawn);
  if (!report) return;

  const pdfKey = await storeUnclaimed(
    services,
    await drawPdf(services, report),
  );

  await db.transaction(async tx => {
    const [drawn] = await tx
      .update(reports)
      .set({ pdfKey, linkIssuedAt: clock.now() })
      .where(isUndrawn)
      .returning();
    if (!drawn) return;

    const [intervention] = await tx
      .select()
      .from(interventions)
      .where(eq(interventions.id, report.interventionId));
    await claimFileKey(tx, pdfKey);
    await queueNotice(tx, intervention, 'report');
  });
}

export async function sendFreshLink({ db, clock }, member, id) {
  await db.transaction(async tx => {
    const report = await requireReport(tx, member, id);
    if (!report.pdfKey) throw conflict('no_pdf', 'This report has no PDF yet.');

    const intervention = await requireIntervention(
      tx,
      member,
      report.interventionId,
      { lock: true },
    );
    await tx
      .update(reports)
      .set({ linkIssuedAt: clock.now() })
      .where(eq(reports.id, id));
    if (!(await queueNotice(tx, intervention, 'report')))
      throw wantsNoNotices();
  });

  return getReport(db, member, id);
}
