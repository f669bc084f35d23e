import { ATTACHMENT_KINDS } from '@zonebook/domain/attachments';
import { useSelector } from 'react-redux';
import { itemsOf } from '../../../components/List';
import useRefreshWhile from '../../../runtime/useRefreshWhile';
import { selectQueueItems } from '../../uploads/queueSlice';
import { fitsFilter, useAttachmentsInfiniteQuery } from '../api/attachmentsApi';
import { fileOfItem } from '../queuedFiles';

/** This phone's files that the server's list is too old to hold, newest first. */
function useArrivingFiles(systemId, overview) {
  const items = useSelector(selectQueueItems);
  const syncedAt = useSelector(state => state.sync.syncedAt ?? Infinity);
  const listedAt = Math.min(syncedAt, overview.fulfilledTimeStamp);

  return items
    .filter(
      item => item.payload.systemId === systemId && item.state !== 'picked',
    )
    .filter(item => item.state !== 'done' || item.sentAt >= listedAt)
    .filter(item => !overview.data?.newest.some(file => file.id === item.id))
    .map(fileOfItem)
    .reverse();
}

/** A system's files under a filter, with those still in the queue, and the count of each kind. */
export default function useSystemFiles(systemId, overview, filter) {
  const isOverview = !filter.kind && !filter.search && !filter.withdrawn;
  const filtered = useAttachmentsInfiniteQuery(
    { systemId, ...filter },
    { skip: isOverview },
  );
  const arriving = useArrivingFiles(systemId, overview);
  useRefreshWhile(overview, ({ newest }) =>
    newest.some(file => file.previewState === 'pending'),
  );

  const fits = file => !filter.withdrawn && fitsFilter(file, filter);
  const fromOverview = overview.data?.newest.filter(fits);
  // Until the server answers, the overview's own matches stand in.
  const isServerList =
    !isOverview && (filtered.currentData || !fromOverview?.length);
  const listed = isServerList
    ? filtered.currentData && itemsOf(filtered)
    : fromOverview;
  const isNew = file => fits(file) && !listed.some(({ id }) => id === file.id);

  const countOfKind = kind =>
    (overview.data?.counts[kind] ?? 0) +
    arriving.filter(file => file.kind === kind && !file.replacesId).length;

  return {
    isOverview,
    query: isOverview ? overview : filtered,
    files: listed && [...arriving.filter(isNew), ...listed],
    counts: Object.fromEntries(
      ATTACHMENT_KINDS.map(kind => [kind, countOfKind(kind)]),
    ),
  };
}
