import { createAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AppError } from '../../services/appError';
import { sendRequest, type HttpRequest } from '../../services/httpClient';
import type { PlatformServices } from '../../services/platformServices';
import { sessionSlice } from '../slices/sessionSlice';

/** `idToken` is the token that the request carried. */
export const requestFailed = createAction<{ error: AppError; idToken: string | null }>(
  'api/requestFailed',
);

type StateWithSession = Parameters<typeof sessionSlice.selectSlice>[0];

const axiosBaseQuery: BaseQueryFn<HttpRequest, unknown, AppError> = async (request, api) => {
  const { idToken } = sessionSlice.selectSlice(api.getState() as StateWithSession);
  const { backend } = api.extra as PlatformServices;
  const result = await sendRequest(backend.functionsUrl, idToken, request);
  if (result.error) api.dispatch(requestFailed({ error: result.error, idToken }));
  return result;
};

export const baseApi = createApi({
  baseQuery: axiosBaseQuery,
  tagTypes: ['Profile', 'OrderList', 'Order', 'Alerts', 'Devices'],
  refetchOnMountOrArgChange: true,
  // A list keeps its loaded pages while the user reads one of its rows.
  keepUnusedDataFor: 600,
  endpoints: () => ({}),
});
