import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { addJob, removeJob } from '../../jobs/addJob.js';
import { renditionKey, RENDITIONS } from '../../rendering/renditions.js';

/** Deletes stored files once the transaction that dropped their rows is saved. */
export const removeFilesLater = (tx, keys, options) =>
  addJob(tx, 'remove_files', { keys: keys.filter(Boolean) }, options);

/**
 * Gives the key for a new file. The file is removed in an hour unless the transaction
 * that saves its row calls `claimFileKey`, so a crash between the two leaves nothing.
 */
export async function reserveFileKey(db) {
  const key = randomUUID();
  await removeFilesLater(db, [key], { key, runAt: addHours(new Date(), 1) });

  return key;
}

export const claimFileKey = (tx, key) => removeJob(tx, key);

export async function storeUnclaimed({ db, storage }, bytes) {
  const key = await reserveFileKey(db);
  await storage.save(key, bytes);

  return key;
}

export const fileJobs = [
  {
    name: 'remove_files',
    async run({ storage }, { keys }) {
      for (const key of keys) {
        await storage.remove(key);
        for (const name of Object.keys(RENDITIONS))
          await storage.remove(renditionKey(key, name));
      }
    },
  },
];
