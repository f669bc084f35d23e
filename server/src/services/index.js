import { openDatabase } from '../db/database.js';
import { createAttemptLimiter } from './attempts.js';
import { createCalendar } from './calendar.js';
import { createMailer } from './mailer.js';
import { createRenderer } from './renderer.js';
import { createSecrets } from './secrets.js';
import { createSmsSender } from './sms.js';
import { createStorage } from './storage.js';

/** All that routes and jobs use to reach the world outside the process. */
export function createServices(config, logger) {
  const db = openDatabase(config.databaseUrl, logger);

  return {
    config,
    logger,
    db,
    attempts: createAttemptLimiter(db),
    calendar: createCalendar(config),
    clock: { now: () => new Date() },
    mailer: createMailer(config),
    renderer: createRenderer(),
    secrets: createSecrets(config),
    sms: createSmsSender(config),
    storage: createStorage(config),
  };
}

export async function closeServices({ db, renderer }) {
  await Promise.all([db.$client.end(), renderer.close()]);
}
