import { formatBytes } from '@zonebook/domain/words';

/** A refusal that the caller can act on. Its message is shown to the user. */
export class ApiError extends Error {
  constructor(status, code, message, fields) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

export const signedOut = () =>
  new ApiError(401, 'signed_out', 'Sign in to continue.');

export const forbidden = (message = 'You have no access to this.') =>
  new ApiError(403, 'no_access', message);

export const notFound = () =>
  new ApiError(404, 'not_found', 'This does not exist, or it was deleted.');

export const conflict = (code, message, fields) =>
  new ApiError(409, code, message, fields);

export const idInUse = () =>
  conflict(
    'id_in_use',
    'This was already saved, with other details. Go back and open it to change them.',
  );

export const tooLarge = message => new ApiError(413, 'too_large', message);

export const fileTooLarge = maxBytes =>
  tooLarge(`This file is over the limit of ${formatBytes(maxBytes)}.`);

export const wrongType = message => new ApiError(415, 'wrong_type', message);

/** `fields` maps each wrong field to what the user should do about it. */
export const invalid = fields =>
  new ApiError(422, 'invalid', Object.values(fields)[0], fields);

export const tooMany = message => new ApiError(429, 'too_many', message);
