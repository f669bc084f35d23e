import { createApi } from '@reduxjs/toolkit/query/react';

/**
 * An endpoint's `query` gives an axios request. A read may add `fromSnapshot`, which
 * answers it from a technician's last sync without waiting for the network.
 */
async function baseQuery(
  { fromSnapshot, ...request },
  { getState, extra: runtime, type },
) {
  const { snapshot } = getState().sync;
  const synced = snapshot && fromSnapshot?.(snapshot);
  if (synced) return { data: synced };

  const { workspace, publicHttp } = runtime;
  try {
    if (type === 'query' && workspace)
      return { data: await workspace.read(request) };

    const { data } = await (workspace?.http ?? publicHttp)(request);
    return { data };
  } catch (error) {
    return { error };
  }
}

// Every change refreshes every screen that is open, so no list is ever left stale.
const EVERYTHING = ['ServerData'];

export const api = createApi({
  baseQuery,
  tagTypes: EVERYTHING,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

export const refetchEverything = () => api.util.invalidateTags(EVERYTHING);

export const READ = { providesTags: EVERYTHING };

export const PAGED_READ = {
  ...READ,
  infiniteQueryOptions: {
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
  },
};

export const WRITE = {
  invalidatesTags: (_result, error) => (error ? [] : EVERYTHING),
};

/** The request for one page of a list that takes its filter as the query. */
export const pageAt =
  url =>
  ({ queryArg, pageParam }) => ({
    url,
    params: { ...queryArg, cursor: pageParam },
  });

export const onePage = items => items && { items, nextCursor: null };
