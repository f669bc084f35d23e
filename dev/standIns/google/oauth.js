import { hash, randomUUID } from 'node:crypto';
import express from 'express';

const ACCESS_PREFIX = 'access-for-';

export const isAuthorised = (google, req) =>
  google.refreshTokens.has(
    req.get('Authorization')?.replace(`Bearer ${ACCESS_PREFIX}`, ''),
  );

/** Consent is given at once, with no page to tick. */
export function oauthRoutes(google) {
  const consents = new Map();
  const router = express.Router().use(express.urlencoded());

  router.get('/o/oauth2/v2/auth', (req, res) => {
    if (req.query.redirect_uri !== google.redirectUri)
      return res.status(400).send('redirect_uri_mismatch');

    const code = `4/${randomUUID()}`;
    consents.set(code, req.query);
    res.redirect(
      `${req.query.redirect_uri}?${new URLSearchParams({ code, state: req.query.state })}`,
    );
  });

  function exchangeCode({ code, code_verifier = '', redirect_uri }) {
    const consent = consents.get(code);
    consents.delete(code);
    if (consent?.code_challenge !== hash('sha256', code_verifier, 'base64url'))
      return null;
    if (consent.redirect_uri !== redirect_uri) return null;

    const token = `1//${randomUUID()}`;
    google.refreshTokens.add(token);
    return {
      access_token: ACCESS_PREFIX + token,
      refresh_token: consent.access_type === 'offline' ? token : undefined,
      scope: consent.scope,
    };
  }

  const refresh = ({ refresh_token }) =>
    google.refreshTokens.has(refresh_token) && {
      access_token: ACCESS_PREFIX + refresh_token,
    };

  router.post('/token', (req, res) => {
    const tokens =
      req.body.grant_type === 'refresh_token'
        ? refresh(req.body)
        : exchangeCode(req.body);

    if (tokens) res.json({ ...tokens, token_type: 'Bearer', expires_in: 3599 });
    else
      res.status(400).json({
        error: 'invalid_grant',
        error_description: 'Token has been expired or revoked.',
      });
  });

  router.post('/revoke', (req, res) => {
    if (google.refreshTokens.delete(req.query.token)) res.json({});
    else res.status(400).json({ error: 'invalid_token' });
  });

  return router;
}
