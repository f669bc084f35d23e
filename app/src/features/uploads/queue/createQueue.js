import { createCourier } from './createCourier';
import { createRecords } from './createRecords';
import { spentItems } from './spentItems';

const PHONE_IS_FULL =
  'This could not be saved on the phone. It may be full: free some space and try again.';

const explainingFailure = saving =>
  saving.catch(cause => {
    throw new Error(PHONE_IS_FULL, { cause });
  });

/**
 * The one way out for work done offline: attachments, Start, drafts and Submit.
 *
 *   picked ──add──▶ pending ──our server's receipt──▶ done
 *                    ▲   │
 *              retry │   ▼ refused
 *                    failed
 *
 * Only its owner's `discard` removes work that the server does not have.
 */
export function createQueue({
  device,
  http,
  memberId,
  onChange,
  onProgress,
  onSent,
}) {
  const records = createRecords({ device, memberId, onChange });
  const courier = createCourier({
    device,
    http,
    records,
    onProgress,
    async onSent(item, receipt) {
      if (item.type === 'submit') await tidy();
      await onSent(item, receipt);
    },
  });

  async function change(id, changed) {
    await explainingFailure(records.change(id, changed));
    courier.drain();
  }

  /** Has `write` fill a new file in the queue's folder, and gives that file's path. */
  async function storeFile(extension, write) {
    const path = records.pathFor(`${device.newId()}.${extension}`);
    await explainingFailure(write(path));

    return path;
  }

  async function discard(id) {
    const filePath = records.get(id)?.filePath;

    await change(id, () => null);
    courier.abort(id);
    if (filePath) await device.files.remove(filePath);
  }

  /** What a full phone cannot remove now goes at a later launch. */
  const tidy = () =>
    Promise.allSettled(spentItems(records.all()).map(({ id }) => discard(id)));

  return {
    all: records.all,
    get: records.get,
    wake: courier.wake,
    hold: courier.hold,
    whenIdle: courier.whenIdle,
    stop: courier.stop,
    change,
    storeFile,
    discard,

    async load() {
      await records.load();
      await tidy();
    },

    add: item =>
      change(item.id, () => ({
        state: 'pending',
        createdAt: Date.now(),
        ...item,
      })),

    retry: id =>
      change(id, item =>
        item?.state === 'failed'
          ? { ...item, state: 'pending', error: null }
          : item,
      ),
  };
}
