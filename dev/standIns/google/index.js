import { serve } from '@zonebook/server/server';
import express from 'express';
import { calendarRoutes } from './calendar.js';
import { oauthRoutes } from './oauth.js';

const redirectOf = async url =>
  (await fetch(url, { redirect: 'manual' })).headers.get('Location');

/** One Google account on loopback: consent, tokens and Calendar, errors included. */
export async function startFakeGoogle({ redirectUri }) {
  const google = {
    redirectUri,
    /** Calendar id → event id → event. A deleted event stays, as "cancelled". */
    calendars: new Map(),
    refreshTokens: new Set(),
    /** Set to a status, such as 503, to make Calendar refuse every call. */
    outage: null,
    /** Set to make Calendar do what it is asked, and then answer 502. */
    losesReplies: false,
    eventsIn: calendarId =>
      [...google.calendars.get(calendarId).values()].filter(
        event => event.status !== 'cancelled',
      ),
  };

  const routes = express()
    .use(oauthRoutes(google))
    .use('/calendar/v3', calendarRoutes(google));
  const { port, stop } = await serve(routes, { host: '127.0.0.1', port: 0 });
  const url = `http://127.0.0.1:${port}`;

  return Object.assign(google, {
    addresses: {
      rootUrl: url,
      endpoints: {
        oauth2AuthBaseUrl: `${url}/o/oauth2/v2/auth`,
        oauth2TokenUrl: `${url}/token`,
        oauth2RevokeUrl: `${url}/revoke`,
      },
    },
    stop,

    /** Does what a phone's browser does with a consent address. Gives `{ code, state }`. */
    async followConsent(search) {
      const backInTheApp = await redirectOf(
        await redirectOf(`${url}/o/oauth2/v2/auth${search}`),
      );

      return Object.fromEntries(new URL(backInTheApp).searchParams);
    },
  });
}
