import {
  attachmentTitle,
  attachmentWords,
  refusalOf,
} from '@zonebook/domain/attachments';
import { foldForSearch } from '@zonebook/domain/search';
import { and, eq, isNull } from 'drizzle-orm';
import { requireAttachment } from '../../access/records.js';
import { attachments } from '../../db/schema/attachments.js';
import { conflict, invalid } from '../../http/errors.js';
import {
  changesBetween,
  lockTechnicalFile,
  recordEdit,
} from '../history/recordEdit.js';
import { getAttachment } from './readAttachments.js';

async function lockLatestVersion(tx, member, id) {
  const { systemId } = await requireAttachment(tx, member, id);
  await lockTechnicalFile(tx, systemId);

  const attachment = await requireAttachment(tx, member, id);
  if (attachment.replacedAt)
    throw conflict(
      'old_version',
      'This is an old version. Change the current one.',
    );

  return attachment;
}

const editOf = attachment => ({
  systemId: attachment.systemId,
  subject: attachment.kind,
  name: attachmentTitle(attachment),
});

export async function updateAttachment({ db, clock }, member, id, fields) {
  await db.transaction(async tx => {
    const before = await lockLatestVersion(tx, member, id);
    const after = { ...before, ...fields };
    const changes = changesBetween(before, fields);
    if (changes.length === 0) return;

    const refusal = refusalOf(after);
    if (refusal) throw invalid({ kind: refusal.message });

    await tx
      .update(attachments)
      .set({ ...fields, searchText: foldForSearch(attachmentWords(after)) })
      .where(eq(attachments.id, id));
    await recordEdit(tx, member, {
      ...editOf(after),
      at: clock.now(),
      action: 'changed',
      changes,
    });
  });

  return getAttachment(db, member, id);
}

/** Earlier versions go with it, so that an outdated plan never becomes current again. */
export async function setWithdrawn({ db, clock }, member, id, isWithdrawn) {
  await db.transaction(async tx => {
    const attachment = await lockLatestVersion(tx, member, id);
    if (Boolean(attachment.withdrawnAt) === isWithdrawn) return;

    // A version that was withdrawn before this one arrived stays withdrawn.
    const sharesItsState = isWithdrawn
      ? isNull(attachments.withdrawnAt)
      : eq(attachments.withdrawnAt, attachment.withdrawnAt);

    const at = clock.now();
    await tx
      .update(attachments)
      .set({ withdrawnAt: isWithdrawn ? at : null })
      .where(
        and(
          eq(attachments.firstVersionId, attachment.firstVersionId),
          sharesItsState,
        ),
      );
    await recordEdit(tx, member, {
      ...editOf(attachment),
      at,
      action: isWithdrawn ? 'withdrawn' : 'restored',
    });
  });

  return getAttachment(db, member, id);
}
