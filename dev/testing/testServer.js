import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addJob } from '@zonebook/server/jobs/addJob';
import { runDueJobs } from '@zonebook/server/jobs/runner';
import { createLogger } from '@zonebook/server/services/logger';
import { sql } from 'drizzle-orm';
import { databaseUrlFor, dropDatabase } from '../database.js';
import { startStack } from '../stack.js';

/**
 * The running test server: `url`, `services`, `db`, `clock`, the `mail`, `sms` and
 * `google` stand-ins, and the lines it has written to its `log`.
 * Background jobs wait until a test runs them.
 */
export const server = {
  runJobs: () => runDueJobs(server.services),

  /** Also runs the jobs that are waiting for their time, such as retries. */
  async runWaitingJobs() {
    await server.db.execute(sql`
      select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`);
    await server.runJobs();
  },

  async runScheduledJob(name) {
    await addJob(server.db, name, {});
    await server.runJobs();
  },
};

/** Points `server`, and so every helper in this folder, at a running stack. */
export function adoptStack(stack) {
  const { db, clock } = stack.services;

  Object.assign(server, stack, { db, clock });
}

/** Starts `server` on a throw-away database and storage folder. */
export async function startTestServer() {
  const log = [];
  const stack = await startStack({
    databaseUrl: databaseUrlFor(`zonebook_test_${randomUUID().slice(0, 8)}`),
    storageDir: await mkdtemp(join(tmpdir(), 'zonebook-')),
    logger: createLogger({ destination: { write: line => log.push(line) } }),
  });

  adoptStack({ ...stack, log });
}

export async function stopTestServer() {
  const { databaseUrl, storageDir } = server.services.config;

  await server.stop();
  await dropDatabase(databaseUrl);
  await rm(storageDir, { recursive: true, force: true });
}
