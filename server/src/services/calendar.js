import { auth, calendar } from '@googleapis/calendar';

const SCOPE = 'https://www.googleapis.com/auth/calendar.app.created';
const TIMEOUT_MS = 20_000;

export const isRevokedGrant = error =>
  error.response?.data?.error === 'invalid_grant';

/** True when the call succeeds, and false when Google answers with one of `statuses`. */
async function succeedsUnless(statuses, call) {
  try {
    await call;
    return true;
  } catch (error) {
    if (statuses.includes(error.status)) return false;
    throw error;
  }
}

/** Google Calendar. `rootUrl` and `endpoints` default to Google's own addresses. */
export function createCalendar(config, { rootUrl, endpoints } = {}) {
  const newOAuthClient = () =>
    new auth.OAuth2({
      clientId: config.googleClientId,
      clientSecret: config.googleClientSecret,
      redirectUri: `${config.publicUrl}/calendar/callback`,
      endpoints,
      transporterOptions: { timeout: TIMEOUT_MS },
    });

  function accountOf(refreshToken) {
    const client = newOAuthClient();
    client.setCredentials({ refresh_token: refreshToken });
    const { calendars, events } = calendar({
      version: 'v3',
      auth: client,
      rootUrl,
      timeout: TIMEOUT_MS,
    });

    return {
      hasCalendar: calendarId =>
        succeedsUnless([404], calendars.get({ calendarId })),

      async createCalendar(requestBody) {
        const { data } = await calendars.insert({ requestBody });
        return data.id;
      },

      /** An id stays taken once its event is deleted, so "confirmed" brings that one back. */
      async putEvent(calendarId, event) {
        const request = {
          calendarId,
          requestBody: { ...event, status: 'confirmed' },
        };

        const isNew = await succeedsUnless([409], events.insert(request));
        if (!isNew) await events.update({ ...request, eventId: event.id });
      },

      deleteEvent: (calendarId, eventId) =>
        succeedsUnless([404, 410], events.delete({ calendarId, eventId })),

      revoke: () => succeedsUnless([400], client.revokeToken(refreshToken)),
    };
  }

  return {
    isAvailable: Boolean(config.googleClientId),
    accountOf,

    async beginConsent(state) {
      const client = newOAuthClient();
      const { codeVerifier, codeChallenge } =
        await client.generateCodeVerifierAsync();
      const url = client.generateAuthUrl({
        scope: SCOPE,
        state,
        access_type: 'offline',
        prompt: 'consent',
        code_challenge: codeChallenge,
        code_challenge_method: 'S256',
      });

      return { url, codeVerifier };
    },

    /** Gives the refresh token, or null when the calendar's box was left unticked. */
    async finishConsent(code, codeVerifier) {
      const { tokens } = await newOAuthClient().getToken({
        code,
        codeVerifier,
      });

      return tokens.scope.includes(SCOPE) ? tokens.refresh_token : null;
    },
  };
}
