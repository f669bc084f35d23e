import { isTechnician } from '@zonebook/domain/roles';
import { refetchEverything } from '../../store/api';
import { describeJobChanges } from './jobChanges';
import { filesToDownload, storageKeysIn } from './snapshotFiles';
import { synced, syncFailed } from './syncSlice';

// Several items usually finish together, and their previews take a moment.
const AFTER_SENDING_MS = 400;

/** Keeps a technician's snapshot, and every member's profile, up to date. */
export function createSync(
  { device, store, session, http, isOpen },
  downloads,
) {
  const current = () => store.getState().sync;
  let running = null;
  let next = null;
  let timer = null;

  async function takeIn(snapshot, { etag, syncedAt }) {
    const before = current().snapshot;

    await session.update(snapshot);
    if (!isOpen()) return;
    store.dispatch(synced({ snapshot, etag, syncedAt }));
    store.dispatch(refetchEverything());

    await device.cache.set('snapshot', { snapshot, etag });
    await downloads.keepOnly(storageKeysIn(snapshot), {
      orSavedSince: syncedAt,
    });
    for (const message of describeJobChanges(before, snapshot))
      await device.push.show(message);
  }

  async function syncSnapshot() {
    const syncedAt = Date.now();
    const response = await http({
      url: '/sync',
      headers: { 'If-None-Match': current().etag },
      validateStatus: status => status === 200 || status === 304,
    });
    if (!isOpen()) return;

    if (response.status === 200)
      await takeIn(response.data, { etag: response.headers.etag, syncedAt });
    else store.dispatch(synced({ syncedAt }));
    if (!isOpen()) return;

    await device.cache.set('syncedAt', syncedAt);
    downloads.prefetch(filesToDownload(current().snapshot, syncedAt));
  }

  async function syncProfile() {
    const { data } = await http({ url: '/me' });
    if (isOpen()) await session.update(data);
  }

  async function syncOnce() {
    if (!isOpen()) return;

    try {
      if (!isTechnician(store.getState().session.member)) await syncProfile();
      if (isOpen() && isTechnician(store.getState().session.member)) {
        // A 403 means that they are no longer a technician.
        await syncSnapshot().catch(failure =>
          failure.status === 403 ? syncProfile() : Promise.reject(failure),
        );
      }
    } catch (failure) {
      if (isOpen()) store.dispatch(syncFailed(failure));
    }
  }

  /** A sync that is under way may predate what the caller did, so another follows it. */
  function run() {
    if (running) return (next ??= running.then(run));

    next = null;
    running = syncOnce().then(() => {
      running = null;
    });
    return running;
  }

  return {
    run,
    stop: () => clearTimeout(timer),

    async load() {
      // A cache that cannot be read must not keep the member from their unsent work.
      const [saved, syncedAt] = await Promise.all([
        device.cache.get('snapshot'),
        device.cache.get('syncedAt'),
      ]).catch(() => []);
      if (saved) store.dispatch(synced({ ...saved, syncedAt }));
    },

    runSoon() {
      if (timer || !isOpen()) return;

      timer = setTimeout(async () => {
        timer = null;
        await run();
        store.dispatch(refetchEverything());
      }, AFTER_SENDING_MS);
    },
  };
}
