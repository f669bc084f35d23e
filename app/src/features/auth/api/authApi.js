import { api } from '../../../store/api';

const postTo = url => ({ query: data => ({ method: 'post', url, data }) });

export const {
  useSignInMutation,
  useRegisterMutation,
  useAcceptInviteMutation,
  useAskForResetCodeMutation,
  useResetPasswordMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    signIn: build.mutation(postTo('/auth/login')),
    register: build.mutation(postTo('/auth/register')),
    acceptInvite: build.mutation(postTo('/auth/accept-invite')),
    askForResetCode: build.mutation(postTo('/auth/forgot-password')),
    resetPassword: build.mutation(postTo('/auth/reset-password')),
  }),
});
