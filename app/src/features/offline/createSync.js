import { isTechnician } from '@zonebook/domain/roles';
import { refetchEverything } from '../../store/api';
import { UNREACHABLE } from '../../store/http';
import { selectMyJobs } from '../interventions/myJobs';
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
  let savedSnapshot = null;
  let running = null;
  let next = null;
  let timer = null;

  /** A copy made after `oldCopies` were listed may be of a file newer than the snapshot. */
  async function takeIn({ data: snapshot, headers }, { syncedAt, oldCopies }) {
    // Some Wi-Fi login pages answer in JSON.
    if (!snapshot.interventions) throw UNREACHABLE;

    const messages = current().snapshot
      ? describeJobChanges(selectMyJobs(store.getState()), snapshot)
      : [];

    await session.update(snapshot);
    if (!isOpen()) return;
    store.dispatch(synced({ snapshot, etag: headers.etag, syncedAt }));
    store.dispatch(refetchEverything());

    await downloads.keepOnly(storageKeysIn(snapshot), { among: oldCopies });
    for (const message of messages) {
      if (isOpen()) await device.push.show(message);
    }
  }

  /** The time follows the snapshot, so that an old snapshot never passes for a new one. */
  async function save({ snapshot, etag, syncedAt }) {
    if (snapshot !== savedSnapshot)
      await device.cache.set('snapshot', { snapshot, etag });
    savedSnapshot = snapshot;

    if (isOpen()) await device.cache.set('syncedAt', syncedAt);
  }

  async function syncSnapshot() {
    const syncedAt = Date.now();
    const oldCopies = Object.values(store.getState().downloads);
    const response = await http({
      url: '/sync',
      headers: { 'If-None-Match': current().etag },
      validateStatus: status => status === 200 || status === 304,
    });
    if (!isOpen()) return;

    if (response.status === 200)
      await takeIn(response, { syncedAt, oldCopies });
    else store.dispatch(synced({ syncedAt }));
    if (!isOpen()) return;

    downloads.prefetch(filesToDownload(current().snapshot, syncedAt));
    await save(current());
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
      savedSnapshot = saved?.snapshot;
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
