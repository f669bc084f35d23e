import { isDeepStrictEqual } from 'node:util';
import { idInUse } from './errors.js';

export const holdsAll = (saved, sent) =>
  Object.entries(sent).every(([field, value]) =>
    isDeepStrictEqual(saved[field], value),
  );

/** The same request again is a retry. A different one must not be told that it was saved. */
export function asRepeat(saved, sent, refusal = idInUse) {
  if (!holdsAll(saved, sent)) throw refusal();

  return saved;
}
