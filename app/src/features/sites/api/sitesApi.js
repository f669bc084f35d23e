import { api, pageAt, PAGED_READ, READ, WRITE } from '../../../store/api';

export const {
  useSitesInfiniteQuery,
  useCustomersInfiniteQuery,
  useSiteQuery,
  useCreateSiteMutation,
  useUpdateSiteMutation,
  useRemoveSiteMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    sites: build.infiniteQuery({ ...PAGED_READ, query: pageAt('/sites') }),
    customers: build.infiniteQuery({
      ...PAGED_READ,
      query: pageAt('/customers'),
    }),
    site: build.query({
      ...READ,
      query: id => ({
        url: `/sites/${id}`,
        fromSnapshot: ({ sites }) => sites.find(site => site.id === id),
      }),
    }),
    createSite: build.mutation({
      ...WRITE,
      query: data => ({ method: 'post', url: '/sites', data }),
    }),
    updateSite: build.mutation({
      ...WRITE,
      query: ({ id, ...data }) => ({
        method: 'patch',
        url: `/sites/${id}`,
        data,
      }),
    }),
    removeSite: build.mutation({
      ...WRITE,
      query: id => ({ method: 'delete', url: `/sites/${id}` }),
    }),
  }),
});
