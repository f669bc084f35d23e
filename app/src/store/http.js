import { storable } from '@zonebook/domain/fields';
import { create } from 'axios';

const SILENCE_LIMIT_MS = 10_000;
// The phone takes in bytes faster than a weak signal carries them, so progress comes in bursts.
export const UPLOAD_SILENCE_LIMIT_MS = 60_000;

export const UNREACHABLE = {
  status: 0,
  code: 'unreachable',
  message: 'Zonebook can’t be reached. Check your connection and try again.',
};

const TOO_LARGE = {
  status: 413,
  code: 'too_large',
  message: 'The server refused this file as too large.',
};

/** Only a refusal in our own format counts as one: anything else is the network talking. */
function toFailure({ response, config }) {
  if (!response) return UNREACHABLE;

  const { status, data } = response;
  if (data?.error?.code) return { status, ...data.error };
  // A proxy in front of the server words this one itself.
  if (status === 413) return TOO_LARGE;
  // The reply to a HEAD has no body to tell by.
  return config.method === 'head' ? { ...UNREACHABLE, status } : UNREACHABLE;
}

/** Our server never sends text, and its only empty 200 is the one to a HEAD. */
const isLoginPage = ({ status, data, config }) =>
  data === ''
    ? status === 200 && config.method !== 'head'
    : typeof data === 'string';

/** Gives up once nothing has moved for `silenceLimitMs`, and never for being slow. */
async function sendWatched(
  client,
  { silenceLimitMs = SILENCE_LIMIT_MS, signal, onSent, ...request },
) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, silenceLimitMs);

  function noteProgress() {
    clearTimeout(timer);
    timer &&= setTimeout(abort, silenceLimitMs);
  }

  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);

  try {
    return await client.request({
      ...request,
      signal: controller.signal,
      onDownloadProgress: noteProgress,
      onUploadProgress({ loaded }) {
        noteProgress();
        if (timer) onSent?.(loaded);
      },
    });
  } finally {
    clearTimeout(timer);
    timer = null;
    signal?.removeEventListener('abort', abort);
  }
}

/**
 * Gives the function that every request goes through. It takes an axios request, and
 * rejects with `{ status, code, message, fields? }`. `onOutcome` hears of each failure,
 * and of each success as null.
 */
export function createHttp({ device, token, onOutcome }) {
  const client = create({
    baseURL: device.apiUrl,
    adapter: device.httpAdapter,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  function fail(failure) {
    onOutcome?.(failure);
    return Promise.reject(failure);
  }

  return async function http(request) {
    let response;
    try {
      response = await sendWatched(client, request);
    } catch (error) {
      return request.signal?.aborted
        ? Promise.reject(UNREACHABLE)
        : fail(toFailure(error));
    }

    if (isLoginPage(response)) return fail(UNREACHABLE);

    onOutcome?.(null);
    return response;
  };
}

/** A multipart request whose last part is a file on the phone. */
export function formRequest(fields, filePart) {
  const data = new FormData();

  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) data.append(name, storable(String(value)));
  }
  if (filePart) data.append('file', filePart);

  return { data, headers: { 'Content-Type': 'multipart/form-data' } };
}
