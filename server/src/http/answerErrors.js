import { formatBytes } from '@zonebook/domain/words';
import { ApiError, idInUse, notFound, tooLarge } from './errors.js';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';

// Every write is checked first, so these two mean that another request won a race.
const hasLostItsParent = ({ cause }) => cause?.code === FOREIGN_KEY_VIOLATION;
const hasLostItsId = ({ cause }) =>
  cause?.code === UNIQUE_VIOLATION && cause.constraint.endsWith('_pkey');

export function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (hasLostItsParent(error)) return notFound();
  if (hasLostItsId(error)) return idInUse();

  if (error.type === 'entity.too.large') {
    return tooLarge(
      `This request is over the limit of ${formatBytes(error.limit)}.`,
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
  // Express gives a stored file that is missing a 404, but that fault is ours.
  if (error.status >= 400 && error.status < 500 && !error.syscall) {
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
  // A download that fails has already set the headers of its file.
  res.set('Cache-Control', 'no-store').removeHeader('Content-Disposition');
  res.status(status).type('json').json({ error: { code, message, fields } });
};
