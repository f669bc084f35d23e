import { attachmentTitle, attachmentWords } from '@zonebook/domain/attachments';
import { isPicture, PDF } from '@zonebook/domain/fileTypes';
import { foldForSearch } from '@zonebook/domain/search';
import { and, eq, isNull } from 'drizzle-orm';
import { attachments } from '../../db/schema/attachments.js';
import { invalid } from '../../http/errors.js';
import { claimFileKey } from '../files/jobs.js';
import { lockTechnicalFile, recordEdit } from '../history/recordEdit.js';
import { makePreviewsLater } from './jobs.js';

/** Follows the latest version, which may be newer than the one that the phone knew. */
async function succeed(tx, { systemId, replacesId, caption }, now) {
  const [known] = await tx
    .select()
    .from(attachments)
    .where(
      and(eq(attachments.id, replacesId), eq(attachments.systemId, systemId)),
    );
  if (!known)
    throw invalid({
      replacesId: 'The file to replace is not in this technical file.',
    });

  const isAVersion = eq(attachments.firstVersionId, known.firstVersionId);
  const [latest] = await tx
    .update(attachments)
    .set({ replacedAt: now })
    .where(and(isAVersion, isNull(attachments.replacedAt)))
    .returning();

  return {
    firstVersionId: latest.firstVersionId,
    replacesId: latest.id,
    version: latest.version + 1,
    caption: caption || latest.caption,
  };
}

/** Saves the row of a stored file, unless a twin request has just done so. */
export function recordAttachment({ db, clock }, member, file) {
  return db.transaction(async tx => {
    await lockTechnicalFile(tx, file.systemId);
    if (await tx.$count(attachments, eq(attachments.id, file.id))) return;

    const now = clock.now();
    const lineage = file.replacesId
      ? await succeed(tx, file, now)
      : { firstVersionId: file.id };
    const values = { ...file, ...lineage };
    const canBePictured = isPicture(file.mime) || file.mime === PDF;

    await tx.insert(attachments).values({
      ...values,
      companyId: member.companyId,
      searchText: foldForSearch(attachmentWords(values)),
      previewState: canBePictured ? 'pending' : 'none',
      uploadedBy: member.id,
      uploadedAt: now,
    });
    await claimFileKey(tx, file.storageKey);
    if (canBePictured) await makePreviewsLater(tx, file.id);

    await recordEdit(tx, member, {
      systemId: file.systemId,
      at: now,
      subject: file.kind,
      action: file.replacesId ? 'replaced' : 'added',
      name: attachmentTitle(values),
      changes: file.replacesId
        ? [{ field: 'version', from: values.version - 1, to: values.version }]
        : [],
    });
  });
}
