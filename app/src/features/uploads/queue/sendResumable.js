// The three requests of the tus protocol: begin, ask how far, and send on from there.
import { UNREACHABLE } from '../../../store/http';

const TUS = { 'Tus-Resumable': '1.0.0' };
const CHUNK_BYTES = 2 * 1024 * 1024;

const isSwept = failure => failure.status === 404 || failure.status === 410;

function offsetIn({ headers }) {
  const offset = Number.parseInt(headers['upload-offset'], 10);
  if (Number.isNaN(offset)) throw UNREACHABLE;

  return offset;
}

async function begin(item, { http, remember }) {
  const { headers } = await http({
    method: 'post',
    url: '/uploads',
    headers: {
      ...TUS,
      'Upload-Length': item.payload.sizeBytes,
      'Content-Type': false,
    },
  });
  if (!headers['tus-resumable']) throw UNREACHABLE;

  const uploadId = headers.location.split('/').at(-1);
  await remember({ uploadId });
  return { uploadId, offset: 0 };
}

async function resume({ uploadId, payload }, { http }) {
  try {
    const reply = await http({
      method: 'head',
      url: `/uploads/${uploadId}`,
      headers: TUS,
    });

    return { uploadId, offset: offsetIn(reply) };
  } catch (failure) {
    if (failure.status !== 403 && !isSwept(failure)) throw UNREACHABLE;

    // A HEAD gives no reason. Attaching does, or the receipt if the file was already saved.
    return { uploadId, offset: payload.sizeBytes };
  }
}

async function sendRest(
  item,
  { uploadId, offset: resumedAt },
  { files, http, onProgress },
) {
  const sendChunk = async offset =>
    http({
      method: 'patch',
      url: `/uploads/${uploadId}`,
      headers: {
        ...TUS,
        'Upload-Offset': offset,
        'Content-Type': 'application/offset+octet-stream',
      },
      data: await files.readBytes(item.filePath, offset, CHUNK_BYTES),
      onSent: sentBytes => onProgress(offset + sentBytes),
    }).catch(failure => {
      // A 409 means that bytes of a cut request arrived late. The next try asks how far again.
      throw failure.status === 409 || isSwept(failure) ? UNREACHABLE : failure;
    });

  let offset = resumedAt;
  while (offset < item.payload.sizeBytes)
    offset = offsetIn(await sendChunk(offset));
}

/**
 * Sends a large file a chunk at a time, from wherever it was cut.
 * Gives the reply to `attach(uploadId)`, which makes an attachment of the upload.
 */
export async function sendResumable(item, tools, attach) {
  async function complete(upload) {
    await sendRest(item, upload, tools);
    return attach(upload.uploadId);
  }

  try {
    if (item.uploadId) return await complete(await resume(item, tools));
  } catch (failure) {
    if (!isSwept(failure) && failure.code !== 'upload_unfinished')
      throw failure;
  }
  return complete(await begin(item, tools));
}
