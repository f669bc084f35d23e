import { api, pageAt, PAGED_READ, READ, WRITE } from '../../../store/api';

export const {
  useInterventionQuery,
  useBoardInfiniteQuery,
  useCancelInterventionMutation,
  useMarkInvoicedMutation,
  useResendNoticeMutation,
  useDismissNoticeMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    intervention: build.query({
      ...READ,
      query: id => ({
        url: `/interventions/${id}`,
        fromSnapshot: ({ interventions }) =>
          interventions.find(job => job.id === id),
      }),
    }),
    board: build.infiniteQuery({
      ...PAGED_READ,
      query: pageAt('/interventions'),
    }),
    cancelIntervention: build.mutation({
      ...WRITE,
      query: id => ({ method: 'post', url: `/interventions/${id}/cancel` }),
    }),
    markInvoiced: build.mutation({
      ...WRITE,
      query: ({ id, ...data }) => ({
        method: 'post',
        url: `/interventions/${id}/invoice`,
        data,
      }),
    }),
    resendNotice: build.mutation({
      ...WRITE,
      query: id => ({ method: 'post', url: `/notifications/${id}/resend` }),
    }),
    dismissNotice: build.mutation({
      ...WRITE,
      query: id => ({ method: 'post', url: `/notifications/${id}/dismiss` }),
    }),
  }),
});
