import { execFileSync } from 'node:child_process';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  createDatabaseIfMissing,
  databaseUrlFor,
  dropDatabase,
} from '../database.js';
import { startServerProcess } from '../testing/serverProcess.js';

/** Backs up and restores as docs/server.md says, and gives `inspect` the restored server's address. */
export async function onRestoredCopy(config, inspect) {
  const folder = await mkdtemp(join(tmpdir(), 'zonebook-restore-'));
  const restored = {
    ...config,
    databaseUrl: databaseUrlFor(`zonebook_restored_${process.pid}`),
    storageDir: join(folder, 'storage'),
  };
  const run = (command, ...args) =>
    execFileSync(command, args, { cwd: folder });

  run('pg_dump', '--format=custom', '--file=zonebook.dump', config.databaseUrl);
  run('tar', '-cf', 'zonebook-files.tar', '-C', config.storageDir, 'files');

  await Promise.all([
    createDatabaseIfMissing(restored.databaseUrl),
    mkdir(restored.storageDir),
  ]);
  run(
    'pg_restore',
    '--no-owner',
    `--dbname=${restored.databaseUrl}`,
    'zonebook.dump',
  );
  run('tar', '-xf', 'zonebook-files.tar', '-C', restored.storageDir);

  const production = await startServerProcess(restored);
  const result = await inspect(production.url);

  await production.stop();
  await Promise.all([
    dropDatabase(restored.databaseUrl),
    rm(folder, { recursive: true }),
  ]);
  return result;
}
