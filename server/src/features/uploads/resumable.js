import { randomUUID } from 'node:crypto';
import { FileStore } from '@tus/file-store';
import { Server } from '@tus/server';
import { MAX_BYTES } from '@zonebook/domain/limits';
import { eq } from 'drizzle-orm';
import { requireRecord } from '../../access/records.js';
import { uploads } from '../../db/schema/uploads.js';
import { toApiError } from '../../http/answerErrors.js';
import { ApiError, conflict, fileTooLarge } from '../../http/errors.js';
import { createLocker } from './locker.js';

const storeIn = storage => new FileStore({ directory: storage.resumableDir });

export const requireOwnUpload = (db, member, id) =>
  requireRecord(db, member, {
    table: uploads,
    id,
    allowed: eq(uploads.memberId, member.id),
  });

function fromTusError(error) {
  if (error.status_code === 413) return fileTooLarge(MAX_BYTES.attachment);
  // tus answers 501 to an extension that we don't offer.
  if (error.status_code === 501)
    return new ApiError(400, 'upload_refused', error.body.trim());
  if (error.status_code < 500)
    return new ApiError(error.status_code, 'upload_refused', error.body.trim());

  return toApiError(error);
}

export function createTusServer({ db, storage, logger }) {
  return new Server({
    path: '/uploads',
    datastore: storeIn(storage),
    locker: createLocker(db),
    maxSize: MAX_BYTES.attachment,
    relativeLocation: true,
    namingFunction: () => randomUUID(),

    async onUploadCreate(request, upload) {
      const { member } = request.runtime.node.req;
      await db.insert(uploads).values({
        id: upload.id,
        companyId: member.companyId,
        memberId: member.id,
      });

      return {};
    },

    onResponseError(_request, err) {
      const { status, code, message } = fromTusError(err);
      if (status >= 500) logger.error({ err }, 'resumable upload failed');

      return {
        status_code: status,
        body: JSON.stringify({ error: { code, message } }),
      };
    },
  });
}

/** Hands a finished upload to `use` as a form's file would be, then removes it. */
export async function receiveUpload({ db, storage }, member, id, use) {
  await requireOwnUpload(db, member, id);

  const store = storeIn(storage);
  const { offset, size } = await store.getUpload(id).catch(error => {
    throw fromTusError(error);
  });
  if (offset !== size)
    throw conflict('upload_unfinished', 'This upload has not finished yet.');

  const received = await storage.receive(store.read(id));
  const result = await use(received).finally(() => storage.discard(received));

  const [removed] = await db
    .delete(uploads)
    .where(eq(uploads.id, id))
    .returning();
  if (removed) await store.remove(id);
  return result;
}
