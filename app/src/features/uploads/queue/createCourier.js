import { createBackoff } from './createBackoff';
import { sendItem } from './sendItem';
import { isFile, mayGoNow } from './turns';

// A 401 passes too: the session ends, and the item goes when its owner signs in again.
const PASSING_STATUSES = [401, 408, 429];

const isRefusal = ({ status }) =>
  status >= 400 && status < 500 && !PASSING_STATUSES.includes(status);

/** Sends pending items until each is done or refused. It never removes one. */
export function createCourier({ device, http, records, onProgress, onSent }) {
  const backoff = createBackoff(drain);
  const transfers = new Map();
  let isRunning = false;
  let hasStopped = false;

  /** A draft that was typed over while it was being sent is still to be sent. */
  const settle = (sent, outcome) =>
    records.change(sent.id, current =>
      current?.payload === sent.payload ? { ...current, ...outcome } : current,
    );

  async function recordReceipt(item, receipt) {
    // A draft keeps its signature until Submit.
    const filePath = item.type === 'draft' ? item.filePath : null;

    await settle(item, {
      state: 'done',
      sentAt: Date.now(),
      filePath,
      receipt: isFile(item) ? receipt : undefined,
    });
    await onSent(item, receipt);
    if (item.filePath && !filePath) await device.files.remove(item.filePath);
  }

  async function deliver(item, signal) {
    let receipt;

    try {
      receipt = await sendItem(item, {
        files: device.files,
        http: request => http({ ...request, signal }),
        onProgress: sentBytes => onProgress(item.id, sentBytes),
        remember: fields => settle(item, fields),
      });
    } catch (failure) {
      if (!isRefusal(failure)) throw failure;
      return settle(item, { state: 'failed', error: failure.message });
    }
    return recordReceipt(item, receipt);
  }

  function begin(item) {
    const controller = new AbortController();
    onProgress(item.id, 0);

    const finished = deliver(item, controller.signal)
      .catch(() => isRunning && backoff.holdAfterFailure(item.id))
      .then(() => {
        transfers.delete(item.id);
        onProgress(item.id, null);
        drain();
      });
    transfers.set(item.id, { item, controller, finished });
  }

  function drain() {
    if (!isRunning) return;

    const items = records.all();
    for (const item of items) {
      if (
        item.state !== 'pending' ||
        transfers.has(item.id) ||
        backoff.isHolding(item.id)
      )
        continue;

      const sending = [...transfers.values()].map(transfer => transfer.item);
      if (mayGoNow(item, { items, sending })) begin(item);
    }
  }

  async function whenIdle() {
    while (transfers.size > 0)
      await Promise.all(
        [...transfers.values()].map(transfer => transfer.finished),
      );
  }

  const abort = id => transfers.get(id)?.controller.abort();

  return {
    drain,
    abort,
    whenIdle,
    hold: backoff.hold,

    /** Tries everything now, however long it was due to wait. */
    wake() {
      isRunning = !hasStopped;
      backoff.releaseAll();
      drain();
    },

    /** For good: a late `wake` must not send with the token of a member who has left. */
    stop() {
      hasStopped = true;
      isRunning = false;
      backoff.releaseAll();
      [...transfers.keys()].forEach(abort);

      return whenIdle();
    },
  };
}
