import {
  ATTACHMENT_KINDS,
  attachmentWords,
  FILES_PER_GROUP,
} from '@zonebook/domain/attachments';
import { matchesSearch } from '@zonebook/domain/search';
import { api, onePage, PAGED_READ, READ, WRITE } from '../../../store/api';
import { currentFilesOf } from '../../offline/snapshotFiles';

function syncedOverview(snapshot, systemId) {
  const files = currentFilesOf(snapshot, systemId);
  const ofKind = kind => files.filter(file => file.kind === kind);

  return (
    files && {
      newest: ATTACHMENT_KINDS.flatMap(kind =>
        ofKind(kind).slice(0, FILES_PER_GROUP),
      ),
      counts: Object.fromEntries(
        ATTACHMENT_KINDS.map(kind => [kind, ofKind(kind).length]),
      ),
    }
  );
}

export const fitsFilter = (file, { kind, search }) =>
  (!kind || file.kind === kind) && matchesSearch(search, attachmentWords(file));

function syncedSiteFiles(snapshot, siteId) {
  const site = snapshot.sites.find(({ id }) => id === siteId);
  const lists = site?.systems.map(system =>
    currentFilesOf(snapshot, system.id),
  );

  return lists?.every(Boolean) && onePage(lists.flat());
}

function syncedAttachment({ files }, id) {
  const all = Object.values(files).flatMap(file => file.attachments);
  const wanted = all.find(file => file.id === id);

  return (
    wanted && {
      ...wanted,
      versions: all.filter(
        file => file.firstVersionId === wanted.firstVersionId,
      ),
    }
  );
}

export const {
  useFileOverviewQuery,
  useAttachmentsInfiniteQuery,
  useSiteAttachmentsInfiniteQuery,
  useAttachmentQuery,
  useUpdateAttachmentMutation,
  useWithdrawAttachmentMutation,
  useRestoreAttachmentMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    fileOverview: build.query({
      ...READ,
      query: systemId => ({
        url: `/systems/${systemId}/attachments/overview`,
        fromSnapshot: snapshot => syncedOverview(snapshot, systemId),
      }),
    }),
    attachments: build.infiniteQuery({
      ...PAGED_READ,
      query: ({ queryArg: { systemId, ...filter }, pageParam }) => ({
        url: `/systems/${systemId}/attachments`,
        params: { ...filter, cursor: pageParam },
        fromSnapshot: snapshot =>
          onePage(
            currentFilesOf(snapshot, systemId)?.filter(file =>
              fitsFilter(file, filter),
            ),
          ),
      }),
    }),
    siteAttachments: build.infiniteQuery({
      ...PAGED_READ,
      query: ({ queryArg: siteId, pageParam }) => ({
        url: `/sites/${siteId}/attachments`,
        params: { cursor: pageParam },
        fromSnapshot: snapshot => syncedSiteFiles(snapshot, siteId),
      }),
    }),
    attachment: build.query({
      ...READ,
      query: id => ({
        url: `/attachments/${id}`,
        fromSnapshot: snapshot => syncedAttachment(snapshot, id),
      }),
    }),
    updateAttachment: build.mutation({
      ...WRITE,
      query: ({ id, ...data }) => ({
        method: 'patch',
        url: `/attachments/${id}`,
        data,
      }),
    }),
    withdrawAttachment: build.mutation({
      ...WRITE,
      query: id => ({ method: 'post', url: `/attachments/${id}/withdraw` }),
    }),
    restoreAttachment: build.mutation({
      ...WRITE,
      query: id => ({ method: 'post', url: `/attachments/${id}/restore` }),
    }),
  }),
});
