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

async function resumeOrBegin(item, tools) {
  const { uploadId } = item;
  if (!uploadId) return begin(item, tools);

  try {
    return {
      uploadId,
      offset: offsetIn(
        await tools.http({
          method: 'head',
          url: `/uploads/${uploadId}`,
          headers: TUS,
        }),
      ),
    };
  } catch (failure) {
    // Other refusals come with no reason here, and will come with one on a later request.
    if (!isSwept(failure)) throw UNREACHABLE;
    return begin(item, tools);
  }
}

/** Sends a large file a chunk at a time, from wherever it was cut. Gives the upload's id. */
export async function sendResumable(item, tools) {
  const { files, http, onProgress } = tools;
  const { uploadId, offset: resumedAt } = await resumeOrBegin(item, tools);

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

  return uploadId;
}
