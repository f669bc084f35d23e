import { api, READ } from '../../../store/api';

export const { useTeamQuery, useUpdateTrackingMutation } = api.injectEndpoints({
  endpoints: build => ({
    team: build.query({ ...READ, query: () => ({ url: '/team' }) }),
    updateTracking: build.mutation({
      query: data => ({ method: 'patch', url: '/me/tracking', data }),
    }),
  }),
});
