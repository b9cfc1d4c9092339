import type {
  CommentInput,
  ListFilter,
  OrderComment,
  OrderDetail,
  OrderSummary,
  Page,
} from '@paraphe/schema';
import { baseApi } from './baseApi';
import { CURSOR_PAGINATION, loadAllPages, type Cursor } from './pagination';

const ordersApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getOrderQueue: build.query<OrderSummary[], void>({
      queryFn: (_argument, _api, _options, baseQuery) =>
        loadAllPages(baseQuery, { url: '/api/orders', params: { listFilter: 'toSign' } }),
      providesTags: ['OrderList'],
    }),
    listOrders: build.infiniteQuery<Page<OrderSummary>, ListFilter, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: listFilter, pageParam: cursor }) => ({
        url: '/api/orders',
        params: { listFilter, cursor },
      }),
      providesTags: ['OrderList'],
    }),
    getOrder: build.query<OrderDetail, string>({
      query: orderId => ({ url: `/api/orders/${orderId}` }),
      providesTags: ['Order'],
    }),
    addComment: build.mutation<OrderComment, CommentInput & { orderId: string }>({
      query: ({ orderId, ...data }) => ({
        method: 'post',
        url: `/api/orders/${orderId}/comments`,
        data,
      }),
      invalidatesTags: ['Order'],
    }),
  }),
});

export const {
  useGetOrderQueueQuery,
  useListOrdersInfiniteQuery,
  useGetOrderQuery,
  useAddCommentMutation,
} = ordersApi;
