import { sql } from 'drizzle-orm';

/**
 * Adds a background job in the caller's transaction, so both are saved or neither.
 * A waiting job with the same `key` is replaced. Jobs of one `queue` run one at a time.
 * A higher `priority` number runs later.
 */
export async function addJob(tx, name, payload, options = {}) {
  const { runAt = null, key = null, queue = null, priority = null } = options;

  await tx.execute(sql`
    select graphile_worker.add_job(
      ${name},
      ${JSON.stringify(payload)}::json,
      queue_name => ${queue},
      run_at => ${runAt},
      priority => ${priority},
      job_key => ${key}
    )`);
}

export async function removeJob(tx, key) {
  await tx.execute(sql`select graphile_worker.remove_job(${key})`);
}
