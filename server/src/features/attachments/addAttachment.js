import { refusalOf, tooLargeMessage } from '@zonebook/domain/attachments';
import { MAX_BYTES } from '@zonebook/domain/limits';
import { isTechnician } from '@zonebook/domain/roles';
import { eq } from 'drizzle-orm';
import { systemsOpenToUploads } from '../../access/conditions.js';
import { requireSystem } from '../../access/records.js';
import { attachments } from '../../db/schema/attachments.js';
import { uploads } from '../../db/schema/uploads.js';
import {
  ApiError,
  conflict,
  forbidden,
  invalid,
  tooLarge,
} from '../../http/errors.js';
import { detectType } from '../files/detectType.js';
import { reserveFileKey } from '../files/jobs.js';
import { receiveUpload } from '../uploads/resumable.js';
import { selectAttachments } from './readAttachments.js';
import { recordAttachment } from './recordAttachment.js';

const REFUSAL_STATUS = { too_large: 413, wrong_type: 415, empty: 422 };

async function requirePermission(db, member, { systemId, kind, replacesId }) {
  await requireSystem(db, member, systemId, {
    allowed: systemsOpenToUploads(member),
    refusal: 'You no longer have access to this site.',
  });

  if (isTechnician(member) && (kind !== 'photo' || replacesId)) {
    throw forbidden('Technicians can add photos only.');
  }
}

async function requireAcceptedType(fields, received) {
  if (received.sizeBytes !== fields.sizeBytes) {
    throw invalid({
      sizeBytes: `${fields.fileName} arrived with ${received.sizeBytes} bytes, not ${fields.sizeBytes}.`,
    });
  }

  const mime = await detectType(received.path, fields.fileName);
  const refusal = refusalOf({ ...fields, mime });
  if (refusal)
    throw new ApiError(
      REFUSAL_STATUS[refusal.code],
      refusal.code,
      refusal.message,
    );

  return mime;
}

async function findSaved(db, member, id) {
  const [saved] = await selectAttachments(db, member, eq(attachments.id, id));

  return saved;
}

/** The saved attachment is the receipt, provided that it is the file that was sent. */
function asReceipt(saved, { systemId, sizeBytes, sha256 = saved?.sha256 }) {
  const isSameFile =
    saved?.systemId === systemId &&
    saved.sizeBytes === sizeBytes &&
    saved.sha256 === sha256;
  if (!isSameFile)
    throw conflict('id_in_use', 'Another file was already sent with this id.');

  return saved;
}

/** Where both ways in, a form and a resumable upload, end. */
async function saveReceived(services, member, fields, received) {
  const { db, storage } = services;
  const file = { ...fields, sha256: received.sha256 };

  const earlier = await findSaved(db, member, file.id);
  if (earlier) return asReceipt(earlier, file);

  const mime = await requireAcceptedType(fields, received);
  const storageKey = await reserveFileKey(db);
  await storage.keep(received, storageKey);
  await recordAttachment(services, member, { ...file, mime, storageKey });

  return asReceipt(await findSaved(db, member, file.id), file);
}

/** Answers once bytes and row are both safe. A repeat gets the same receipt. */
export async function addAttachment(
  services,
  member,
  { uploadId, ...fields },
  formFile,
) {
  const { db } = services;
  const save = received => saveReceived(services, member, fields, received);

  await requirePermission(db, member, fields);
  if (fields.sizeBytes > MAX_BYTES.attachment)
    throw tooLarge(tooLargeMessage(fields.fileName, fields.sizeBytes));

  if (formFile) return save(formFile);
  if (!uploadId)
    throw invalid({
      file: 'Send the file, or the uploadId of a finished upload.',
    });

  // An upload is removed once it is saved, so a repeat finds only the attachment.
  const earlier = await findSaved(db, member, fields.id);
  if (earlier && !(await db.$count(uploads, eq(uploads.id, uploadId))))
    return asReceipt(earlier, fields);

  return receiveUpload(services, member, uploadId, save);
}
