import { isFile } from './turns';

const KEEP_SENT_ITEMS_MS = 7 * 24 * 60 * 60 * 1000;

/** The items that hold nothing more to send or to show. */
export function spentItems(items) {
  const reportedJobIds = items
    .filter(item => item.type === 'submit' && item.state === 'done')
    .map(item => item.interventionId);

  return items.filter(item => {
    const isReported = reportedJobIds.includes(item.interventionId);

    // A signed report stands for a Start or a draft that was refused.
    if (item.state === 'failed') return isReported && !isFile(item);
    // Until Submit, the only copy of a signature is its draft's.
    if (item.filePath && !isReported) return false;

    return (
      item.state === 'done' && item.sentAt < Date.now() - KEEP_SENT_ITEMS_MS
    );
  });
}
