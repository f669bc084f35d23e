// Decides which items may be sent now.
const FILES_AT_ONCE = 3;
// One place always stays free for small files.
const LARGE_FILES_AT_ONCE = 2;
const LARGE_FILE_BYTES = 2 * 1024 * 1024;

const STEPS_IN_ORDER = ['start', 'draft', 'submit'];

export const isFile = item => item.type === 'attachment';

export const isLargeFile = item =>
  isFile(item) && item.payload.sizeBytes > LARGE_FILE_BYTES;

const isEarlierStep = (other, step) =>
  !isFile(other) &&
  other.interventionId === step.interventionId &&
  STEPS_IN_ORDER.indexOf(other.type) < STEPS_IN_ORDER.indexOf(step.type);

/** A signed report waits for these. For one that was refused, it waits for the technician. */
export const unsentPhotosOf = (step, items) =>
  step.type === 'submit'
    ? items.filter(
        item =>
          item.state !== 'done' && step.payload.photoIds.includes(item.id),
      )
    : [];

function hasRoomFor(file, sending) {
  if (sending.filter(isFile).length >= FILES_AT_ONCE) return false;

  return (
    !isLargeFile(file) ||
    sending.filter(isLargeFile).length < LARGE_FILES_AT_ONCE
  );
}

/** A job's steps go in order, but one that was refused holds up none after it. */
export function mayGoNow(item, { items, sending }) {
  if (isFile(item)) return hasRoomFor(item, sending);

  const waitsForAStep = items.some(
    other => other.state === 'pending' && isEarlierStep(other, item),
  );
  return !waitsForAStep && unsentPhotosOf(item, items).length === 0;
}
