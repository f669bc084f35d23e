import { createDownloads } from '../features/offline/createDownloads';
import { createReader } from '../features/offline/createReader';
import { createSync } from '../features/offline/createSync';
import { createTracker } from '../features/team/createTracker';
import { createQueue } from '../features/uploads/queue/createQueue';
import { itemsChanged, progressed } from '../features/uploads/queueSlice';
import { serverAnswered } from '../store/connection';
import { createHttp } from '../store/http';

/**
 * Loads what works on one member's behalf. It is bound to their token, so nothing of
 * theirs can be sent in the name of the next person who signs in.
 */
export async function openWorkspace(
  { device, store, session },
  { token, memberId },
) {
  let isOpen = true;

  function onOutcome(failure) {
    if (!isOpen) return;

    store.dispatch(serverAnswered(failure?.status !== 0));
    if (failure?.code === 'signed_out')
      session.end('Your session has ended. Sign in again.');
  }

  const http = createHttp({ device, token, onOutcome });
  const context = { device, store, session, http, isOpen: () => isOpen };

  const downloads = createDownloads(context, token);
  const sync = createSync(context, downloads);
  const tracker = createTracker(context);
  const queue = createQueue({
    device,
    http,
    memberId,
    onChange: items => isOpen && store.dispatch(itemsChanged(items)),
    onProgress: (id, sentBytes) =>
      isOpen && store.dispatch(progressed({ id, sentBytes })),
    async onSent(item, receipt) {
      if (item.type === 'attachment')
        await downloads.adopt(item.filePath, receipt);
      sync.runSoon();
    },
  });

  await Promise.all([downloads.load(), sync.load(), queue.load()]);

  return {
    http,
    read: createReader(context),
    downloads,
    queue,
    sync,
    tracker,

    start() {
      queue.wake();
      sync.run();
      tracker.start();
    },

    async close() {
      isOpen = false;
      sync.stop();
      await Promise.all([queue.stop(), tracker.stop()]);
    },
  };
}
