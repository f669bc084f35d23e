import { api, WRITE } from '../../../store/api';

export const {
  useUpdateMeMutation,
  useChangePasswordMutation,
  useDeleteAccountMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    updateMe: build.mutation({
      ...WRITE,
      query: data => ({ method: 'patch', url: '/me', data }),
    }),
    changePassword: build.mutation({
      query: data => ({ method: 'post', url: '/me/password', data }),
    }),
    deleteAccount: build.mutation({
      query: data => ({ method: 'delete', url: '/me', data }),
    }),
  }),
});
