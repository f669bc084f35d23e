import { Logger, parseCronItems, run, runOnce } from 'graphile-worker';
import { accountJobs } from '../features/account/jobs.js';
import { attachmentJobs } from '../features/attachments/jobs.js';
import { calendarJobs } from '../features/calendar/jobs.js';
import { deliveryJobs } from '../features/delivery/jobs.js';
import { fileJobs } from '../features/files/jobs.js';
import { noticeJobs } from '../features/notices/jobs.js';
import { teamJobs } from '../features/team/jobs.js';
import { uploadJobs } from '../features/uploads/jobs.js';
import { userJobs } from '../features/users/jobs.js';
import { freeStuckJobs } from './freeStuckJobs.js';

const CONCURRENT_JOBS = 8;

/** Each job is `{ name, run(services, payload), cron? }`, and is safe to run twice. */
const JOBS = [
  freeStuckJobs,
  ...accountJobs,
  ...attachmentJobs,
  ...calendarJobs,
  ...deliveryJobs,
  ...fileJobs,
  ...noticeJobs,
  ...teamJobs,
  ...uploadJobs,
  ...userJobs,
];

const toTask = (services, job) => async payload => {
  try {
    await job.run(services, payload);
  } catch (err) {
    services.logger.error({ err, job: job.name }, 'job failed');
    throw err;
  }
};

const workerOptions = services => ({
  pgPool: services.db.$client,
  taskList: Object.fromEntries(
    JOBS.map(job => [job.name, toTask(services, job)]),
  ),
  noHandleSignals: true,
  // The worker's own log quotes error messages, and those can quote notes.
  logger: new Logger(() => () => {}),
});

export function startJobs(services) {
  const schedule = JOBS.filter(job => job.cron).map(job => ({
    task: job.name,
    match: job.cron,
  }));

  return run({
    ...workerOptions(services),
    concurrency: CONCURRENT_JOBS,
    parsedCronItems: parseCronItems(schedule),
    // Only batched results are retried when the database connection drops.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

/** Runs the jobs that are due, and those that they add, then returns. */
export const runDueJobs = services => runOnce(workerOptions(services));
