import { createHash, randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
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

const WRITE_BUFFER_BYTES = 256 * 1024;
const FLUSH_EVERY_BYTES = 4 * 1024 * 1024;

/** A rename survives a power cut only once its folder is flushed. */
async function flushFolder(path) {
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

/** Flushes as it goes, so that little is left to wait for after the last byte. */
async function writeAndFlush(source, handle) {
  const file = handle.createWriteStream({
    flush: true,
    highWaterMark: WRITE_BUFFER_BYTES,
  });
  const hash = createHash('sha256');
  let flushedBytes = 0;

  async function* hashAndFlush(chunks) {
    for await (const chunk of chunks) {
      hash.update(chunk);
      yield chunk;
      if (file.bytesWritten - flushedBytes < FLUSH_EVERY_BYTES) continue;

      flushedBytes = file.bytesWritten;
      handle.datasync().catch(error => file.destroy(error));
    }
  }

  await pipeline(source, hashAndFlush, file);
  return { sizeBytes: file.bytesWritten, sha256: hash.digest('hex') };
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

    try {
      return { path, ...(await writeAndFlush(source, await open(path, 'wx'))) };
    } catch (error) {
      await discard({ path });
      throw error;
    }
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
