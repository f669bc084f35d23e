import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import pg from 'pg';

const migrationsFolder = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);
const CONNECTION_TIMEOUT_MS = 10_000;
const POOL_SIZE = 16;
const OPTIONS = { casing: 'snake_case' };

export function openDatabase(url, logger) {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    max: POOL_SIZE,
  });

  // Without listeners, a dropped connection would end the process.
  const logLoss = err => logger.warn({ err }, 'database connection lost');
  pool.on('error', logLoss);
  pool.on('connect', client => client.on('error', logLoss));

  // Drizzle's own version never gives back a connection that drops just before BEGIN.
  async function transaction(work) {
    const client = await pool.connect();

    return drizzle(client, OPTIONS)
      .transaction(work)
      .finally(() => client.release());
  }

  return Object.assign(drizzle(pool, OPTIONS), { transaction });
}

export async function migrateDatabase(db) {
  const lockHolder = await db.$client.connect();

  try {
    // Processes that start together take turns.
    await lockHolder.query("select pg_advisory_lock(hashtext('migrate'))");
    await lockHolder.query('create extension if not exists pg_trgm');
    await migrate(db, { migrationsFolder });
    await migrateJobQueue({ pgPool: db.$client });
  } finally {
    // Closing the connection frees the lock.
    lockHolder.release(true);
  }
}
