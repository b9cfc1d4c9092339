import type {
  ApprovalRequest,
  BatchApprovalRequest,
  BatchApprovalResult,
  OrderDetail,
  RejectionRequest,
} from '@paraphe/schema';
import { baseApi } from './baseApi';

function listStaleTags(result: unknown): ('Profile' | 'OrderList')[] {
  return result ? ['Profile', 'OrderList'] : [];
}

export const decisionsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    approveOrder: build.mutation<OrderDetail, ApprovalRequest>({
      query: data => ({ method: 'post', url: `/api/orders/${data.order.id}/approve`, data }),
      invalidatesTags: listStaleTags,
    }),
    approveOrders: build.mutation<BatchApprovalResult, BatchApprovalRequest>({
      query: data => ({ method: 'post', url: '/api/orders/approve', data }),
      invalidatesTags: listStaleTags,
    }),
    rejectOrder: build.mutation<OrderDetail, RejectionRequest>({
      query: data => ({ method: 'post', url: `/api/orders/${data.order.id}/reject`, data }),
      invalidatesTags: listStaleTags,
    }),
  }),
});

export const { useApproveOrderMutation, useApproveOrdersMutation, useRejectOrderMutation } =
  decisionsApi;
