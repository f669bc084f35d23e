import pg from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ||
  'postgres://postgres:postgres@localhost:5432/zonebook_dev';

/** The address of another database on the same PostgreSQL server. */
export function databaseUrlFor(name) {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = name;

  return url.href;
}

const nameIn = url => decodeURIComponent(new URL(url).pathname.slice(1));

async function administer(statement, values) {
  const client = new pg.Client(databaseUrlFor('postgres'));
  await client.connect();

  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function exitUnlessPostgresAnswers() {
  try {
    await administer('select 1');
  } catch (error) {
    const { host } = new URL(DEV_DATABASE_URL);
    console.error(
      `Cannot use PostgreSQL at ${host} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
    process.exit(1);
  }
}

export async function createDatabaseIfMissing(url) {
  const name = nameIn(url);
  const existing = await administer(
    'select from pg_database where datname = $1',
    [name],
  );

  if (existing.rowCount === 0)
    await administer(`create database ${pg.escapeIdentifier(name)}`);
}

export async function dropDatabase(url) {
  await administer(
    `drop database if exists ${pg.escapeIdentifier(nameIn(url))} with (force)`,
  );
}
