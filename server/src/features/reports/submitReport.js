import { isPicture } from '@zonebook/domain/fileTypes';
import { isOpen } from '@zonebook/domain/statuses';
import { countOf } from '@zonebook/domain/words';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { and, eq, inArray, or } from 'drizzle-orm';
import { visibleAttachments } from '../../access/conditions.js';
import { attachments } from '../../db/schema/attachments.js';
import { conflict } from '../../http/errors.js';
import { asRepeat } from '../../http/repeats.js';
import { claimFileKey, storeUnclaimed } from '../files/jobs.js';
import { completeIntervention } from './completeIntervention.js';
import { findOwnReport, reportLocked, writeOwnReport } from './ownReport.js';
import { getReport } from './readReports.js';
import { readSignature } from './signature.js';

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

/** The customer and the office see a report's photos, so it cannot name just any file. */
async function requirePhotos(tx, member, systemId, photoIds) {
  const found = await tx
    .select()
    .from(attachments)
    .where(
      and(
        inArray(attachments.id, photoIds),
        eq(attachments.systemId, systemId),
        or(
          eq(attachments.uploadedBy, member.id),
          and(eq(attachments.kind, 'photo'), visibleAttachments(member)),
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
    if (earlier?.submittedAt) return asRepeat(earlier, content, reportLocked);

    const { photoIds = [] } = { ...earlier, ...content };
    await requirePhotos(tx, member, intervention.systemId, photoIds);

    const report = await writeOwnReport(tx, member, intervention, {
      ...content,
      signatureKey,
      submittedAt,
      editedAt: submittedAt,
    });
    await claimFileKey(tx, signatureKey);

    // Otherwise the job was cancelled or reassigned, and the report is held for a manager.
    if (intervention.technicianId === member.id && isOpen(intervention)) {
      requireStarted(intervention);
      await completeIntervention(tx, intervention, report, 'submit');
    }
    return report;
  });
}

/** A phone's clock may be wrong, so its time counts only between the Start and now. */
function timeOfSigning(member, { technicianId, startedAt }, tappedAt, now) {
  const signedAt = min([tappedAt ?? now, now]);

  return technicianId === member.id && startedAt
    ? max([signedAt, startedAt])
    : signedAt;
}

export async function submitReport(
  services,
  member,
  interventionId,
  { signature, submittedAt, ...content },
) {
  const { db, clock } = services;
  const { intervention, report: earlier } = await findOwnReport(
    db,
    member,
    interventionId,
  );
  const signed = {
    signature,
    content,
    submittedAt: timeOfSigning(member, intervention, submittedAt, clock.now()),
  };

  const { id } = earlier?.submittedAt
    ? asRepeat(earlier, content, reportLocked)
    : await recordSigned(services, member, interventionId, signed);

  return getReport(db, member, id);
}
