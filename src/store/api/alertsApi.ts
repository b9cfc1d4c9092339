import type { Alert, MarkAlertsReadRequest, Page } from '@paraphe/schema';
import { baseApi } from './baseApi';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

const LATEST_ALERT_COUNT = 20;

export const alertsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listAlerts: build.infiniteQuery<Page<Alert>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam: cursor }) => ({ url: '/api/alerts', params: { cursor } }),
      providesTags: ['Alerts'],
    }),
    getLatestAlerts: build.query<Page<Alert>, void>({
      query: () => ({ url: '/api/alerts', params: { limit: LATEST_ALERT_COUNT } }),
    }),
    markAlertsRead: build.mutation<unknown, MarkAlertsReadRequest>({
      query: data => ({ method: 'post', url: '/api/alerts/read', data }),
      // One alert is marked on the way to its order, and the list refetches on return.
      invalidatesTags: (_result, _error, request) =>
        'markAll' in request ? ['Profile', 'Alerts'] : ['Profile'],
    }),
  }),
});

export const { useListAlertsInfiniteQuery, useMarkAlertsReadMutation } = alertsApi;
