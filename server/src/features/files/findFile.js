import { isId } from '@zonebook/domain/fields';
import { PDF } from '@zonebook/domain/fileTypes';
import { reportFileName } from '@zonebook/domain/reports';
import { and, eq, or, sql } from 'drizzle-orm';
import {
  inCompany,
  visibleAttachments,
  visibleReports,
} from '../../access/conditions.js';
import { attachments } from '../../db/schema/attachments.js';
import { companies } from '../../db/schema/companies.js';
import { reports } from '../../db/schema/reports.js';
import { ApiError, forbidden, notFound } from '../../http/errors.js';
import { renditionKey } from '../../rendering/renditions.js';

async function findAttachment(db, member, key) {
  const [attachment] = await db
    .select({
      fileName: attachments.fileName,
      mime: attachments.mime,
      previewState: attachments.previewState,
      isAllowed: sql`${visibleAttachments(member)}`,
    })
    .from(attachments)
    .where(
      and(inCompany(member, attachments), eq(attachments.storageKey, key)),
    );

  return attachment;
}

async function findReportFile(db, member, key) {
  const [report] = await db
    .select({
      number: reports.number,
      pdfKey: reports.pdfKey,
      isAllowed: sql`${visibleReports(member)}`,
    })
    .from(reports)
    .where(
      and(
        inCompany(member, reports),
        or(eq(reports.pdfKey, key), eq(reports.signatureKey, key)),
      ),
    );
  if (!report) return null;

  const { isAllowed } = report;
  return report.pdfKey === key
    ? { isAllowed, fileName: reportFileName(report), mime: PDF }
    : { isAllowed, fileName: 'signature.png', mime: 'image/png' };
}

async function findLogo(db, member, key) {
  const isTheirLogo = await db.$count(
    companies,
    and(eq(companies.id, member.companyId), eq(companies.logoPath, key)),
  );

  return isTheirLogo
    ? { isAllowed: true, fileName: 'logo.png', mime: 'image/png' }
    : null;
}

/** Gives `{ key, fileName, mime }` under the rule of the record that owns the file. */
export async function findFile(db, member, key, size) {
  if (!isId(key)) throw notFound();

  const file =
    (await findAttachment(db, member, key)) ??
    (await findReportFile(db, member, key)) ??
    (await findLogo(db, member, key));
  if (!file) throw notFound();
  if (!file.isAllowed) throw forbidden();
  if (!size) return { ...file, key };

  if (file.previewState !== 'ready')
    throw new ApiError(404, 'no_preview', 'This file has no preview.');
  return {
    key: renditionKey(key, size),
    fileName: `${size}.jpg`,
    mime: 'image/jpeg',
  };
}
