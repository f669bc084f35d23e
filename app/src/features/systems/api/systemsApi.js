import { matchesSearch } from '@zonebook/domain/search';
import { zoneWords } from '@zonebook/domain/zones';
import { api, onePage, PAGED_READ, READ, WRITE } from '../../../store/api';

export const {
  useSystemQuery,
  useCreateSystemMutation,
  useUpdateSystemMutation,
  useZonesInfiniteQuery,
  useAddZoneMutation,
  useUpdateZoneMutation,
  useDeleteZoneMutation,
  useHistoryInfiniteQuery,
  useEditsOfRunInfiniteQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    system: build.query({
      ...READ,
      query: id => ({
        url: `/systems/${id}`,
        fromSnapshot: ({ sites }) =>
          sites.flatMap(site => site.systems).find(system => system.id === id),
      }),
    }),
    createSystem: build.mutation({
      ...WRITE,
      query: ({ siteId, ...data }) => ({
        method: 'post',
        url: `/sites/${siteId}/systems`,
        data,
      }),
    }),
    updateSystem: build.mutation({
      ...WRITE,
      query: ({ id, ...data }) => ({
        method: 'patch',
        url: `/systems/${id}`,
        data,
      }),
    }),

    zones: build.infiniteQuery({
      ...PAGED_READ,
      query: ({ queryArg: { systemId, search }, pageParam }) => ({
        url: `/systems/${systemId}/zones`,
        params: { search, cursor: pageParam },
        fromSnapshot: ({ files }) =>
          onePage(
            files[systemId]?.zones.filter(zone =>
              matchesSearch(search, zoneWords(zone)),
            ),
          ),
      }),
    }),
    addZone: build.mutation({
      ...WRITE,
      query: ({ systemId, ...data }) => ({
        method: 'post',
        url: `/systems/${systemId}/zones`,
        data,
      }),
    }),
    updateZone: build.mutation({
      ...WRITE,
      query: ({ systemId, id, ...data }) => ({
        method: 'patch',
        url: `/systems/${systemId}/zones/${id}`,
        data,
      }),
    }),
    deleteZone: build.mutation({
      ...WRITE,
      query: ({ systemId, id }) => ({
        method: 'delete',
        url: `/systems/${systemId}/zones/${id}`,
      }),
    }),

    history: build.infiniteQuery({
      ...PAGED_READ,
      query: ({ queryArg: systemId, pageParam }) => ({
        url: `/systems/${systemId}/history`,
        params: { cursor: pageParam },
        fromSnapshot: ({ files }) => !pageParam && files[systemId]?.history,
      }),
    }),
    editsOfRun: build.infiniteQuery({
      ...PAGED_READ,
      query: ({ queryArg: runId, pageParam }) => ({
        url: `/history/${runId}/edits`,
        params: { cursor: pageParam },
      }),
    }),
  }),
});
