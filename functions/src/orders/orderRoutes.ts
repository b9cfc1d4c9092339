import {
  approvalRequestSchema,
  batchApprovalRequestSchema,
  batchApprovalResultSchema,
  createPageSchema,
  orderDetailSchema,
  orderQuerySchema,
  orderSummarySchema,
  rejectionRequestSchema,
  type ErrorCode,
  type OrderSnapshot,
} from '@paraphe/schema';
import { defineApproverRoute } from '../auth/sessionRoute';
import { createFieldError } from '../http/parseInput';
import { approveOrder, approveOrders, rejectOrder } from './decideOrders';
import { listOrders } from './listOrders';
import { getApproverAccess, readOrder } from './orderAccess';
import { readOrderDetail } from './readOrderDetail';

const PROOF_ERROR_CODES: ErrorCode[] = ['badCredentials', 'invalidProof', 'locked'];
const DECISION_ERROR_CODES: ErrorCode[] = ['selfApproval', 'conflict', 'notEligible'];

function assertSnapshotId(snapshot: OrderSnapshot, pathId: string): void {
  if (snapshot.id !== pathId) {
    throw createFieldError('order.id', `differs from id ${pathId} in the path`, snapshot.id);
  }
}

export const orderRoutes = [
  defineApproverRoute({
    method: 'get',
    path: '/orders',
    summary: 'List the orders to sign, signed by the user, or rejected',
    query: orderQuerySchema,
    response: createPageSchema(orderSummarySchema),
    handle: ({ context, caller, query }) => listOrders(context, caller.user, query),
  }),
  defineApproverRoute({
    method: 'get',
    path: '/orders/:id',
    summary: 'Get an order with its steps, signatures, comments and attachments',
    response: orderDetailSchema,
    async handle({ context, caller, params }) {
      const order = await readOrder(context.firestore, getApproverAccess(caller, params.id));
      return readOrderDetail(context, order, caller.user.id);
    },
  }),
  defineApproverRoute({
    method: 'post',
    path: '/orders/approve',
    summary: 'Approve several orders with one proof',
    body: batchApprovalRequestSchema,
    response: batchApprovalResultSchema,
    errorCodes: PROOF_ERROR_CODES,
    handle: ({ context, caller, body }) => approveOrders(context, caller, body),
  }),
  defineApproverRoute({
    method: 'post',
    path: '/orders/:id/approve',
    summary: 'Approve an order',
    body: approvalRequestSchema,
    response: orderDetailSchema,
    errorCodes: [...PROOF_ERROR_CODES, ...DECISION_ERROR_CODES, 'warningNotAcknowledged'],
    handle({ context, caller, params, body }) {
      assertSnapshotId(body.order, params.id);
      return approveOrder(context, caller, body);
    },
  }),
  defineApproverRoute({
    method: 'post',
    path: '/orders/:id/reject',
    summary: 'Reject an order',
    body: rejectionRequestSchema,
    response: orderDetailSchema,
    errorCodes: DECISION_ERROR_CODES,
    handle({ context, caller, params, body }) {
      assertSnapshotId(body.order, params.id);
      return rejectOrder(context, caller, body);
    },
  }),
];
