import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream, mkdirSync } from 'node:fs';
import {
  mkdir,
  open,
  readdir,
  readFile,
  rename,
  rm,
  stat,
} from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

const WRITE_BUFFER_BYTES = 512 * 1024;

/** A rename survives a power cut only once its folder is flushed. */
async function flushFolder(path) {
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

async function removeOlderThan(folder, instant) {
  for (const name of await readdir(folder)) {
    const path = join(folder, name);
    // It may have been finished since the folder was listed.
    const file = await stat(path).catch(() => null);
    if (file?.mtime < instant) await rm(path, { force: true });
  }
}

/** Keeps files on a volume that every server process shares. */
export function createStorage({ storageDir }) {
  const incomingDir = join(storageDir, 'incoming');
  const resumableDir = join(storageDir, 'resumable');
  mkdirSync(incomingDir, { recursive: true });
  mkdirSync(resumableDir, { recursive: true });

  const pathOf = key => join(storageDir, 'files', key.slice(0, 2), key);
  const discard = received => rm(received.path, { force: true });

  /** Streams bytes to disk and gives `{ path, sizeBytes, sha256 }`, to `keep` or `discard`. */
  async function receive(source) {
    const path = join(incomingDir, randomUUID());
    const hash = createHash('sha256');
    const handle = await open(path, 'wx');
    const file = createWriteStream(null, {
      fd: handle,
      flush: true,
      highWaterMark: WRITE_BUFFER_BYTES,
    });

    async function* hashing(chunks) {
      for await (const chunk of chunks) {
        hash.update(chunk);
        yield chunk;
      }
    }

    try {
      await pipeline(source, hashing, file);
    } catch (error) {
      await discard({ path });
      throw error;
    }
    return { path, sizeBytes: file.bytesWritten, sha256: hash.digest('hex') };
  }

  /** The file appears under its key whole or not at all. */
  async function keep(received, key) {
    const folder = dirname(pathOf(key));

    await mkdir(folder, { recursive: true });
    await rename(received.path, pathOf(key));
    await flushFolder(folder);
  }

  return {
    resumableDir,
    pathOf,
    receive,
    keep,
    discard,
    save: async (key, bytes) => keep(await receive([bytes]), key),
    read: key => readFile(pathOf(key)),
    remove: key => rm(pathOf(key), { force: true }),

    /** Removes what abandoned uploads and killed processes left behind. */
    async removeUnfinishedBefore(instant) {
      await removeOlderThan(incomingDir, instant);
      await removeOlderThan(resumableDir, instant);
    },
  };
}
