import { api, READ, WRITE } from '../../../store/api';

export const {
  usePlanningQuery,
  useTechniciansQuery,
  useAlertsQuery,
  useFindClashMutation,
  usePlanInterventionMutation,
  useChangeInterventionMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    planning: build.query({
      ...READ,
      query: params => ({ url: '/planning', params }),
    }),
    technicians: build.query({
      ...READ,
      query: () => ({ url: '/technicians' }),
    }),
    alerts: build.query({ ...READ, query: () => ({ url: '/alerts' }) }),
    // It changes nothing, but as a mutation it is never answered from a cache.
    findClash: build.mutation({
      query: params => ({ url: '/planning/clash', params }),
    }),
    planIntervention: build.mutation({
      ...WRITE,
      query: data => ({ method: 'post', url: '/interventions', data }),
    }),
    changeIntervention: build.mutation({
      ...WRITE,
      query: ({ id, ...data }) => ({
        method: 'patch',
        url: `/interventions/${id}`,
        data,
      }),
    }),
  }),
});
