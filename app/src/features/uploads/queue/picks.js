import { refusalOf } from '@zonebook/domain/attachments';
import { mimeByName, typeLabel } from '@zonebook/domain/fileTypes';
import { MAX_LENGTH } from '@zonebook/domain/limits';

/**
 * Copies a picked file into the queue as "picked", where it outlives a kill but is not yet
 * sent. Throws, naming the file, when it cannot be attached. Gives the new item's id.
 */
export async function keepPick(
  { queue, device },
  pick,
  { place, interventionId, isKindOpen, ...destination },
) {
  if (pick.error)
    throw new Error(
      `${pick.fileName} could not be read. Download it to the phone first.`,
    );

  const payload = {
    ...destination,
    fileName: pick.fileName.slice(-MAX_LENGTH.fileName),
    mime: mimeByName(pick.fileName) ?? pick.mime,
    sizeBytes: pick.sizeBytes,
  };
  // A PDF is kept under "Photo" while the member can still say that it is a plan.
  const findRefusal = () =>
    refusalOf(isKindOpen ? { ...payload, kind: null } : payload);

  const refusedAtOnce = findRefusal();
  if (refusedAtOnce) throw new Error(refusedAtOnce.message);

  const filePath = await queue.storeFile(
    typeLabel(payload.mime).toLowerCase(),
    path => device.files.takeIn(pick.uri, path),
  );

  // A picker's size may be missing or wrong.
  payload.sizeBytes = await device.files.sizeOf(filePath);
  const refusal = findRefusal();
  if (refusal) {
    await device.files.remove(filePath);
    throw new Error(refusal.message);
  }

  const id = device.newId();
  await queue.add({
    id,
    type: 'attachment',
    state: 'picked',
    payload,
    filePath,
    place,
    interventionId,
  });
  return id;
}

export const describePick = (queue, id, details) =>
  queue.change(id, item =>
    item?.state === 'picked'
      ? { ...item, payload: { ...item.payload, ...details } }
      : item,
  );

export const sendPick = (queue, id) =>
  queue.change(id, item =>
    item?.state === 'picked' ? { ...item, state: 'pending' } : item,
  );
