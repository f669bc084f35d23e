import { isDeepStrictEqual } from 'node:util';
import { isPicture } from '@zonebook/domain/fileTypes';
import { isOpen } from '@zonebook/domain/statuses';
import { countOf } from '@zonebook/domain/words';
import { min } from 'date-fns/min';
import { and, eq, inArray, isNull, or } from 'drizzle-orm';
import { attachments } from '../../db/schema/attachments.js';
import { conflict } from '../../http/errors.js';
import { claimFileKey, storeUnclaimed } from '../files/jobs.js';
import { completeIntervention } from './completeIntervention.js';
import { findOwnReport, reportLocked, writeOwnReport } from './ownReport.js';
import { getReport } from './readReports.js';
import { readSignature } from './signature.js';

/** The same report again is a retry. A different one must not be told that it was saved. */
function asRepeat(report, content) {
  const isSame = Object.entries(content).every(([field, value]) =>
    isDeepStrictEqual(report[field], value),
  );
  if (!isSame) throw reportLocked();

  return report;
}

/** A job that was moved or reassigned may have been started on a phone that could not say so. */
function requireStarted({
  status,
  startedAt,
  formerStart,
  formerTechnicianIds,
}) {
  if (
    status === 'in_progress' ||
    startedAt ||
    formerStart ||
    formerTechnicianIds.length > 0
  )
    return;

  throw conflict(
    'wrong_status',
    'Start this intervention before you submit its report.',
  );
}

async function requirePhotos(tx, { photoIds, systemId, technicianId }) {
  const found = await tx
    .select()
    .from(attachments)
    .where(
      and(
        inArray(attachments.id, photoIds),
        eq(attachments.systemId, systemId),
        or(
          isNull(attachments.withdrawnAt),
          eq(attachments.uploadedBy, technicianId),
        ),
      ),
    );
  const missing = photoIds.filter(
    id => !found.some(photo => photo.id === id && isPicture(photo.mime)),
  );

  if (missing.length > 0) {
    throw conflict(
      'photos_missing',
      `The server does not have ${countOf(missing.length, 'photo')} of this report.`,
    );
  }
}

async function recordSigned(
  services,
  member,
  interventionId,
  { signature, submittedAt, content },
) {
  const signatureKey = await storeUnclaimed(
    services,
    await readSignature(signature),
  );

  return services.db.transaction(async tx => {
    const { intervention, report: earlier } = await findOwnReport(
      tx,
      member,
      interventionId,
      { lock: true },
    );
    if (earlier?.submittedAt) return asRepeat(earlier, content);

    const report = await writeOwnReport(tx, member, intervention, {
      ...content,
      signatureKey,
      submittedAt,
      editedAt: submittedAt,
    });
    await requirePhotos(tx, report);
    await claimFileKey(tx, signatureKey);

    // Otherwise the job was cancelled or reassigned, and the report is held for a manager.
    if (intervention.technicianId === member.id && isOpen(intervention)) {
      requireStarted(intervention);
      await completeIntervention(tx, intervention, report, 'submit');
    }
    return report;
  });
}

export async function submitReport(
  services,
  member,
  interventionId,
  { signature, submittedAt, ...content },
) {
  const { db, clock } = services;
  const now = clock.now();
  const signed = {
    signature,
    content,
    submittedAt: min([submittedAt ?? now, now]),
  };

  const { report: earlier } = await findOwnReport(db, member, interventionId);
  const { id } = earlier?.submittedAt
    ? asRepeat(earlier, content)
    : await recordSigned(services, member, interventionId, signed);

  return getReport(db, member, id);
}
