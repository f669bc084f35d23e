import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { server } from './testServer.js';

/** The names of the files under a folder of the test server's storage. */
export async function storedIn(folder) {
  const entries = await readdir(server.services.config.storageDir, {
    recursive: true,
    withFileTypes: true,
  });
  const prefix = join(server.services.config.storageDir, folder);

  return entries
    .filter(entry => entry.isFile() && entry.parentPath.startsWith(prefix))
    .map(entry => entry.name);
}

/** Waits for something that the server does in its own time. The test's timeout bounds it. */
export async function until(condition) {
  while (!(await condition())) await sleep(10);
}
