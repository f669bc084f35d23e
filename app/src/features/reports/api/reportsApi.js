import { api, READ, WRITE } from '../../../store/api';
import { reportsIn } from '../../offline/snapshotFiles';

export const {
  useReportQuery,
  useSendFreshLinkMutation,
  useAcceptReportMutation,
  useDismissReportMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    report: build.query({
      ...READ,
      query: id => ({
        url: `/reports/${id}`,
        fromSnapshot: snapshot =>
          reportsIn(snapshot).find(report => report.id === id),
      }),
    }),
    sendFreshLink: build.mutation({
      ...WRITE,
      query: id => ({ method: 'post', url: `/reports/${id}/link` }),
    }),
    acceptReport: build.mutation({
      ...WRITE,
      query: id => ({ method: 'post', url: `/reports/${id}/accept` }),
    }),
    dismissReport: build.mutation({
      ...WRITE,
      query: id => ({ method: 'post', url: `/reports/${id}/dismiss` }),
    }),
  }),
});
