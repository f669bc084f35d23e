import { findSessionMember } from './sessions.js';

const BEARER = /^Bearer (\S+)$/i;

/** Reads the member anew on each request, so that a change of access applies at once. */
export const identify = db => async (req, _res, next) => {
  const token = req.get('Authorization')?.match(BEARER)?.[1];

  if (token) req.member = await findSessionMember(db, token);
  next();
};
