import { api, READ, WRITE } from '../../../store/api';
import { formRequest, UPLOAD_SILENCE_LIMIT_MS } from '../../../store/http';

const WAIT_FOR_GOOGLE_MS = 60_000;

export const {
  useUpdateCompanyMutation,
  useUploadLogoMutation,
  useRemoveLogoMutation,
  useTimeZonesQuery,
  useCalendarQuery,
  useBeginConsentMutation,
  useConnectCalendarMutation,
  useDisconnectCalendarMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    updateCompany: build.mutation({
      ...WRITE,
      query: data => ({ method: 'patch', url: '/company', data }),
    }),
    uploadLogo: build.mutation({
      query: filePart => ({
        method: 'put',
        url: '/company/logo',
        silenceLimitMs: UPLOAD_SILENCE_LIMIT_MS,
        ...formRequest({}, filePart),
      }),
    }),
    removeLogo: build.mutation({
      query: () => ({ method: 'delete', url: '/company/logo' }),
    }),
    timeZones: build.query({ query: () => ({ url: '/time-zones' }) }),

    calendar: build.query({
      ...READ,
      query: () => ({ url: '/company/calendar' }),
    }),
    beginConsent: build.mutation({
      query: () => ({ method: 'post', url: '/company/calendar/consent' }),
    }),
    connectCalendar: build.mutation({
      ...WRITE,
      query: data => ({
        method: 'post',
        url: '/company/calendar',
        silenceLimitMs: WAIT_FOR_GOOGLE_MS,
        data,
      }),
    }),
    disconnectCalendar: build.mutation({
      ...WRITE,
      query: () => ({ method: 'delete', url: '/company/calendar' }),
    }),
  }),
});
