import { createApi } from '@zonebook/server/api';
import { readConfig } from '@zonebook/server/config';
import { migrateDatabase } from '@zonebook/server/db/database';
import { serve } from '@zonebook/server/server';
import { createCalendar } from '@zonebook/server/services/calendar';
import { closeServices, createServices } from '@zonebook/server/services/index';
import cors from 'cors';
import express from 'express';
import { createDatabaseIfMissing } from './database.js';
import { inboxRoutes } from './inbox.js';
import { createMovableClock } from './standIns/clock.js';
import { startFakeGoogle } from './standIns/google/index.js';
import { startMailSink } from './standIns/mailSink.js';
import { startSmsGateway } from './standIns/smsGateway.js';

/** The real server, with its real clients pointed at stand-ins on loopback. */
export async function startStack({
  databaseUrl,
  storageDir,
  logger,
  host = '127.0.0.1',
  port = 0,
}) {
  // The preview is served from another origin, which a phone never is.
  const site = express().use(cors({ exposedHeaders: '*', maxAge: 3600 }));
  const http = await serve(site, { host, port });
  const url = `http://${host}:${http.port}`;

  const [mail, sms, google] = await Promise.all([
    startMailSink(),
    startSmsGateway(),
    startFakeGoogle({ redirectUri: `${url}/calendar/callback` }),
  ]);

  // A web page cannot follow a redirect into the app's scheme, so the preview asks here.
  site.get('/dev/consent', async (req, res) => {
    res.json(await google.followConsent(new URL(req.url, url).search));
  });

  const config = readConfig({
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: url,
    SECRET_KEY: 'a key for development and tests only',
    STORAGE_DIR: storageDir,
    SMTP_URL: mail.url,
    MAIL_FROM: 'Zonebook <notices@zonebook.example>',
    SMS_GATEWAY_URL: sms.url,
    GOOGLE_CLIENT_ID: 'zonebook-dev',
    GOOGLE_CLIENT_SECRET: 'zonebook-dev-secret',
  });
  const services = {
    ...createServices(config, logger),
    calendar: createCalendar(config, google.addresses),
    clock: createMovableClock(),
  };

  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(services.db);
  const api = createApi(services);
  site.use(inboxRoutes({ mail, sms }), api);

  async function stop() {
    await Promise.all([http.stop(), mail.stop(), sms.stop(), google.stop()]);
    await closeServices(services);
  }

  return { url, api, services, mail, sms, google, stop };
}
