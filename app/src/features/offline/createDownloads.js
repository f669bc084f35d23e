import { MAX_BYTES } from '@zonebook/domain/limits';
import { UNREACHABLE } from '../../store/http';
import { originalOf, savedNameFor, storageKeyOf } from './copies';
import { copiesRemoved, copiesSaved } from './downloadsSlice';

export const DOWNLOADS_FOLDER = 'offline/downloads';

const WHOLE = `${DOWNLOADS_FOLDER}/whole`;
const UNFINISHED = `${DOWNLOADS_FOLDER}/unfinished`;
const PREFETCHES_AT_ONCE = 3;

// How a JPEG, a PNG and a PDF begin. A Wi-Fi login page begins otherwise.
const FIRST_BYTES = [0xff, 0x89, 0x25];

export const pathOfCopy = name => `${WHOLE}/${name}`;

/** The phone's copies of server files. The queue's files are elsewhere, and never evicted. */
export function createDownloads({ device, store, isOpen }, token) {
  const { files } = device;
  const headers = {
    Authorization: `Bearer ${token}`,
    'Cache-Control': 'no-store',
  };
  const saved = () => store.getState().downloads;
  const downloading = new Map();
  let wantedNames = new Set();
  let waiting = [];
  let prefetchCount = 0;

  async function remove(copies) {
    if (copies.length > 0) store.dispatch(copiesRemoved(copies));
    for (const { name } of copies) await files.remove(pathOfCopy(name));
  }

  const isWanted = copy => wantedNames.has(copy.name);
  const bytesIn = copies =>
    copies.reduce((sum, copy) => sum + copy.sizeBytes, 0);

  /** Evicts the oldest copies, and those that a coming job needs last of all. */
  async function makeRoomFor(sizeBytes) {
    const copies = Object.values(saved());
    let excess = bytesIn(copies) + sizeBytes - MAX_BYTES.downloadsOnPhone;
    if (excess <= 0) return;

    const evicted = [];
    for (const copy of copies.sort(
      (a, b) => isWanted(a) - isWanted(b) || a.savedAt - b.savedAt,
    )) {
      if (excess <= 0) break;
      evicted.push(copy);
      excess -= copy.sizeBytes;
    }
    await remove(evicted);
  }

  async function keep(path, name) {
    const sizeBytes = await files.sizeOf(path);
    await makeRoomFor(sizeBytes);
    if (!isOpen()) return;

    await files.move(path, pathOfCopy(name));
    store.dispatch(copiesSaved([{ name, sizeBytes, savedAt: Date.now() }]));
  }

  async function isWhole(path, { sizeBytes }) {
    if (sizeBytes) return (await files.sizeOf(path)) === sizeBytes;

    const [firstByte] = await files.readBytes(path, 0, 1);
    return FIRST_BYTES.includes(firstByte);
  }

  async function download(copy) {
    const path = `${UNFINISHED}/${device.newId()}`;

    try {
      await files.download(device.apiUrl + copy.url, headers, path);
      if (!(await isWhole(path, copy))) throw UNREACHABLE;
      await keep(path, copy.name);
    } catch {
      throw UNREACHABLE;
    } finally {
      downloading.delete(copy.name);
      await files.remove(path);
    }
  }

  /** Gives the copy's path, downloading it first if need be. */
  async function ensure(copy) {
    if (!saved()[copy.name]) {
      if (!downloading.has(copy.name))
        downloading.set(copy.name, download(copy));
      await downloading.get(copy.name);
    }
    return pathOfCopy(copy.name);
  }

  async function prefetchWaiting() {
    prefetchCount += 1;

    while (waiting.length > 0 && isOpen()) {
      const { file, copy } = waiting.shift();
      if (savedNameFor(saved(), file, copy)) continue;

      // The room left covers a whole file for each prefetch, so none evicts another's.
      const roomLeft =
        MAX_BYTES.downloadsOnPhone -
        bytesIn(Object.values(saved()).filter(isWanted));
      if (roomLeft < PREFETCHES_AT_ONCE * MAX_BYTES.attachment) break;

      // The next sync asks again for what fails now.
      await ensure(copy).catch(() => {});
    }
    prefetchCount -= 1;
  }

  return {
    ensure,
    removeAll: () => remove(Object.values(saved())),

    /** A file that the queue has sent goes on as the cached copy. */
    adopt: (path, attachment) => keep(path, originalOf(attachment).name),

    async load() {
      await files.removeFolder(UNFINISHED);
      store.dispatch(copiesSaved(await files.list(WHOLE)));
    },

    keepOnly: (storageKeys, { among }) =>
      remove(among.filter(copy => !storageKeys.has(storageKeyOf(copy.name)))),

    prefetch(wanted) {
      wantedNames = new Set(wanted.map(({ copy }) => copy.name));
      waiting = [...wanted];

      return Promise.all(
        Array.from(
          { length: PREFETCHES_AT_ONCE - prefetchCount },
          prefetchWaiting,
        ),
      );
    },
  };
}
