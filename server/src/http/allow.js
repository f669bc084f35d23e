import { forbidden, signedOut } from './errors.js';

/** Lets a route be called by signed-in members who hold one of the roles. */
export const allow =
  (...roles) =>
  (req, _res, next) => {
    if (!req.member) throw signedOut();
    if (!roles.flat().includes(req.member.role)) throw forbidden();
    next();
  };
