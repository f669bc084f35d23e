import { SIGNATURE_PREFIX } from '@zonebook/domain/reports';
import {
  formRequest,
  UNREACHABLE,
  UPLOAD_SILENCE_LIMIT_MS,
} from '../../../store/http';
import { sendResumable } from './sendResumable';
import { isLargeFile } from './turns';

const COPY_IS_GONE = {
  status: 410,
  message:
    'This phone’s copy is missing or damaged. Discard it and add it again.',
};

async function sendAttachment(item, tools) {
  const { files, http, onProgress } = tools;
  const { mime, ...fields } = { ...item.payload, id: item.id };
  if ((await files.sizeOf(item.filePath)) !== fields.sizeBytes)
    throw COPY_IS_GONE;

  const post = form => http({ method: 'post', url: '/attachments', ...form });

  if (isLargeFile(item)) {
    return sendResumable(item, tools, uploadId =>
      post(formRequest({ ...fields, uploadId })),
    );
  }
  return post({
    ...formRequest(fields, await files.formPart(item.filePath, mime)),
    onSent: onProgress,
  });
}

async function sendSubmit(
  { interventionId, payload, filePath },
  { files, http },
) {
  if (!(await files.sizeOf(filePath))) throw COPY_IS_GONE;

  const signature = SIGNATURE_PREFIX + (await files.readBase64(filePath));
  return http({
    method: 'post',
    url: `/interventions/${interventionId}/report/submit`,
    data: { ...payload, signature },
  });
}

const TYPES = {
  attachment: {
    send: sendAttachment,
    isReceipt: (reply, item) =>
      reply.id === item.id && reply.sizeBytes === item.payload.sizeBytes,
  },
  start: {
    send: (item, { http }) =>
      http({
        method: 'post',
        url: `/interventions/${item.interventionId}/start`,
        data: item.payload,
      }),
    isReceipt: (reply, item) => reply.id === item.interventionId,
  },
  draft: {
    send: (item, { http }) =>
      http({
        method: 'put',
        url: `/interventions/${item.interventionId}/report`,
        data: item.payload,
      }),
    isReceipt: (reply, item) => reply.interventionId === item.interventionId,
  },
  submit: {
    send: sendSubmit,
    isReceipt: (reply, item) =>
      reply.interventionId === item.interventionId &&
      Boolean(reply.submittedAt),
  },
};

/** Gives our server's receipt for the item. Any other answer counts as no answer. */
export async function sendItem(item, tools) {
  const { send, isReceipt } = TYPES[item.type];
  const http = request =>
    tools.http({ ...request, silenceLimitMs: UPLOAD_SILENCE_LIMIT_MS });

  const { data } = await send(item, { ...tools, http });
  if (!data || !isReceipt(data, item)) throw UNREACHABLE;

  return data;
}
