import { CONSENT_RETURN_URL } from '@zonebook/domain/company';
import { AuthRequest } from 'expo-auth-session';

/** Opens the server's consent address. Gives `{ code, state }`, or null if consent was not given. */
export async function askForConsent({ url, state }) {
  // The server made the address, and keeps the PKCE verifier.
  const request = new AuthRequest({
    redirectUri: CONSENT_RETURN_URL,
    state,
    usePKCE: false,
  });
  const { type, params } = await request.promptAsync({}, { url });

  return type === 'success' && params.code
    ? { code: params.code, state }
    : null;
}
