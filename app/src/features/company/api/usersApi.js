import { api, READ, WRITE } from '../../../store/api';

export const {
  useUsersQuery,
  useUserQuery,
  useChangeAccessMutation,
  useInviteMutation,
  useResendInviteMutation,
  useRevokeInviteMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    users: build.query({ ...READ, query: () => ({ url: '/users' }) }),
    user: build.query({ ...READ, query: id => ({ url: `/users/${id}` }) }),
    changeAccess: build.mutation({
      ...WRITE,
      query: ({ id, ...data }) => ({
        method: 'patch',
        url: `/users/${id}`,
        data,
      }),
    }),
    invite: build.mutation({
      ...WRITE,
      query: data => ({ method: 'post', url: '/users/invite', data }),
    }),
    resendInvite: build.mutation({
      ...WRITE,
      query: id => ({ method: 'post', url: `/invites/${id}/resend` }),
    }),
    revokeInvite: build.mutation({
      ...WRITE,
      query: id => ({ method: 'delete', url: `/invites/${id}` }),
    }),
  }),
});
