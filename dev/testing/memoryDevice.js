import { randomUUID } from 'node:crypto';
import { createBlobFiles } from '../standIns/blobFiles.js';
import { createRecordingPush } from '../standIns/push.js';

/** What a phone keeps when the app is killed. */
export const createDisk = () => ({
  settings: new Map(),
  files: new Map(),
  cache: new Map(),
  token: null,
});

/**
 * The parts of a phone that the app's runtime uses, over a `disk`. `beforeWrite` is awaited
 * before each change to settings or files, so a test can fill the phone or kill the app there.
 */
export function createMemoryDevice({
  apiUrl,
  disk = createDisk(),
  httpAdapter = 'http',
  beforeWrite = () => {},
}) {
  const { settings, cache } = disk;
  const writing =
    change =>
    async (...args) => {
      await beforeWrite();
      change(...args);
    };

  const device = {
    apiUrl,
    httpAdapter,
    newId: randomUUID,
    setAppearance() {},
    settings: {
      getItem: async key => settings.get(key) ?? null,
      getAllKeys: async () => [...settings.keys()],
      multiGet: async keys => keys.map(key => [key, settings.get(key)]),
      setItem: writing((key, value) => settings.set(key, value)),
      removeItem: writing(key => settings.delete(key)),
    },
    cache: {
      get: async key => JSON.parse(cache.get(key) ?? null),
      set: async (key, value) => cache.set(key, JSON.stringify(value)),
      remove: async key => cache.delete(key),
      clear: async () => cache.clear(),
    },
    secrets: {
      readToken: async () => disk.token,
      saveToken: async token => Object.assign(disk, { token }),
      forgetToken: async () => Object.assign(disk, { token: null }),
    },
    files: createBlobFiles(disk.files, { persist: beforeWrite }),
    connectivity: {
      subscribe: report => Object.assign(device.connectivity, { report }),
    },
    location: {
      isRunning: false,
      isGranted: async () => true,
      start: async () => Object.assign(device.location, { isRunning: true }),
      stop: async () => Object.assign(device.location, { isRunning: false }),
    },
    push: createRecordingPush(),
    sharing: { async forgetCopies() {} },
  };

  return device;
}

/** What a picker would give for these bytes. */
export const pickOf = (fileName, bytes) => ({
  uri: URL.createObjectURL(new Blob([bytes])),
  fileName,
});
