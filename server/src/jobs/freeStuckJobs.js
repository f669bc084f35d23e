import { sql } from 'drizzle-orm';

/**
 * Left alone, graphile-worker holds a dead process's jobs for four hours.
 * Our jobs time out within two minutes, so one held for longer has lost its process.
 */
export const freeStuckJobs = {
  name: 'free_stuck_jobs',
  cron: '* * * * *',
  async run({ db }) {
    await db.execute(sql`
      select graphile_worker.force_unlock_workers(array(
        select distinct locked_by from graphile_worker.jobs
        where locked_at < now() - interval '2 minutes'))`);
  },
};
