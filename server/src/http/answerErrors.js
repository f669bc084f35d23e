import { MAX_BYTES } from '@zonebook/domain/limits';
import { formatBytes } from '@zonebook/domain/words';
import { ApiError, tooLarge } from './errors.js';

export function toApiError(error) {
  if (error instanceof ApiError) return error;

  if (error.type === 'entity.too.large') {
    return tooLarge(
      `This request is over the limit of ${formatBytes(MAX_BYTES.jsonBody)}.`,
    );
  }
  if (error.type === 'entity.parse.failed') {
    return new ApiError(400, 'malformed', 'The request is not valid JSON.');
  }
  if (error.code === 'ENOSPC') {
    return new ApiError(
      507,
      'storage_full',
      'The server’s storage is full. Try again later.',
    );
  }
  if (error.status >= 400 && error.status < 500) {
    return new ApiError(
      error.status,
      'malformed',
      'The request could not be read.',
    );
  }
  return new ApiError(
    500,
    'server_error',
    'Something went wrong on our side. Try again.',
  );
}

export const answerErrors = logger => (err, req, res, _next) => {
  const { status, code, message, fields } = toApiError(err);
  if (status >= 500)
    logger.error({ err, route: req.route?.path }, 'request failed');

  if (res.headersSent) {
    res.destroy();
    return;
  }
  res.status(status).type('json').json({ error: { code, message, fields } });
};
