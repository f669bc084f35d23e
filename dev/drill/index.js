// Two production servers and fifty technicians, on loopback, through a run of faults.
import { setTimeout as sleep } from 'node:timers/promises';
import { attachments } from '@zonebook/server/db/schema/attachments';
import { notifications } from '@zonebook/server/db/schema/notifications';
import { reports } from '@zonebook/server/db/schema/reports';
import { eq, sql } from 'drizzle-orm';
import { exitUnlessPostgresAnswers } from '../database.js';
import { linksMailedTo } from '../testing/actions.js';
import { loadAppCode } from '../testing/appCode.js';
import { givenCompany } from '../testing/given.js';
import { startServerProcess } from '../testing/serverProcess.js';
import { storedIn, until } from '../testing/storage.js';
import {
  server,
  startTestServer,
  stopTestServer,
} from '../testing/testServer.js';
import { check, countWholeVisits } from './audit.js';
import { onRestoredCopy } from './restore.js';
import { givenSimulatedTechnician } from './technician.js';

const TECHNICIANS = 50;
const JOBS_EACH = 2;
const SHIFT_MS = 40_000;
const GIVE_UP_AFTER_MS = 10 * 60_000;

await exitUnlessPostgresAnswers();
await startTestServer();

const { db, config } = server.services;
const startedAt = Date.now();
const say = news =>
  console.log(
    `${String(Math.round((Date.now() - startedAt) / 1000)).padStart(4)} s  ${news}`,
  );
const countRunningJobs = () =>
  db.$count(sql`graphile_worker.jobs`, sql`locked_at is not null`);

const servers = await Promise.all([
  startServerProcess(config),
  startServerProcess(config),
]);
const [app, world] = [await loadAppCode(), await givenCompany()];

setTimeout(async () => {
  say('FAILED: the work did not finish');
  await Promise.all(servers.map(each => each.stop('SIGKILL')));
  process.exit(1);
}, GIVE_UP_AFTER_MS).unref();

async function killWhileBusy(index) {
  await until(
    async () =>
      (await countRunningJobs()) >= 3 &&
      (await storedIn('incoming')).length > 0,
  );
  await servers[index].stop('SIGKILL');
  say(`killed server ${index + 1} with uploads and jobs under way`);

  await sleep(2000);
  servers[index] = await startServerProcess(config, servers[index]);
}

async function dropConnections() {
  const { rowCount } = await db.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()`);

  say(`dropped ${rowCount} database connections`);
  await sleep(3000);
}

async function stopMailForAWhile() {
  server.mail.isDown = true;
  say('the mail server is down for 10 s');
  await sleep(10_000);
  server.mail.isDown = false;
}

async function causeFaults() {
  await killWhileBusy(0);
  await dropConnections();
  await killWhileBusy(1);
  await dropConnections();
  await stopMailForAWhile();
}

const shifts = [];
for (let number = 0; number < TECHNICIANS; number++) {
  shifts.push(
    await givenSimulatedTechnician(app, world, {
      apiUrl: servers[number % 2].url,
      jobCount: JOBS_EACH,
    }),
  );
}

say(`${TECHNICIANS} technicians start work`);
const [, ...visitsOfEach] = await Promise.all([
  causeFaults(),
  ...shifts.map(work => work(SHIFT_MS)),
]);
const visits = visitsOfEach.flat();
say('every phone’s queue is empty');

const countSent = () =>
  db.$count(notifications, eq(notifications.status, 'sent'));
while ((await countSent()) < visits.length || (await countRunningJobs()) > 0)
  await sleep(1000);
say('every report is delivered, and no job is still held');

const countWhole = url => countWholeVisits(url, world.manager, visits);
const linksOfEach = visits.map(({ job }) => linksMailedTo(job.customer.email));

check('whole visits', await countWhole(servers[0].url), visits.length);
check(
  'attachments',
  await db.$count(attachments),
  visits.flatMap(visit => visit.photos).length,
);
check('reports', await db.$count(reports), visits.length);
check('notices', await db.$count(notifications), visits.length);
check(
  'customers with exactly one link',
  linksOfEach.filter(links => new Set(links).size === 1).length,
  visits.length,
);
check(
  'whole visits after a restore',
  await onRestoredCopy(config, countWhole),
  visits.length,
);
console.log(
  `       mails repeated by a fault just after sending: ${linksOfEach.flat().length - visits.length}`,
);

for (const each of servers) check('exit code on SIGTERM', await each.stop(), 0);
await stopTestServer();
