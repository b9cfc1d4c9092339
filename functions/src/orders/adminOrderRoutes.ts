import {
  adminOrderDetailSchema,
  adminOrderQuerySchema,
  adminOrderSchema,
  createPageSchema,
  emptyObjectSchema,
  orderInputSchema,
  type ErrorCode,
} from '@paraphe/schema';
import { defineAdminRoute } from '../http/defineRoute';
import { listAdminOrders } from './listAdminOrders';
import { markOrderSent } from './markOrderSent';
import { getBackOfficeAccess, readOrder } from './orderAccess';
import { readAdminOrderDetail } from './readOrderDetail';
import { saveOrder } from './saveOrder';

export const EDIT_ERROR_CODES: ErrorCode[] = [
  'conflict',
  'orderLocked',
  'noMatchingCircuit',
  'unsatisfiableCircuit',
  'executionDatePassed',
];

export const adminOrderRoutes = [
  defineAdminRoute({
    method: 'put',
    path: '/organisations/:orgId/orders/:id',
    summary: 'Create, submit, edit or withdraw an order',
    body: orderInputSchema,
    response: adminOrderDetailSchema,
    errorCodes: EDIT_ERROR_CODES,
    async handle({ context, params, body }) {
      const order = await saveOrder(context, getBackOfficeAccess(params), body);
      return readAdminOrderDetail(context, order);
    },
  }),
  defineAdminRoute({
    method: 'get',
    path: '/organisations/:orgId/orders',
    summary: 'List the orders, newest first, or those of one status by descending execution date',
    query: adminOrderQuerySchema,
    response: createPageSchema(adminOrderSchema),
    handle: ({ context, params, query }) => listAdminOrders(context, params.orgId, query),
  }),
  defineAdminRoute({
    method: 'get',
    path: '/organisations/:orgId/orders/:id',
    summary: 'Get an order with its steps, signatures, comments and attachments',
    response: adminOrderDetailSchema,
    async handle({ context, params }) {
      const order = await readOrder(context.firestore, getBackOfficeAccess(params));
      return readAdminOrderDetail(context, order);
    },
  }),
  defineAdminRoute({
    method: 'post',
    path: '/organisations/:orgId/orders/:id/mark-sent',
    summary: 'Record that an approved order was sent to the bank',
    body: emptyObjectSchema,
    response: adminOrderDetailSchema,
    errorCodes: ['conflict'],
    async handle({ context, params }) {
      const order = await markOrderSent(context, getBackOfficeAccess(params));
      return readAdminOrderDetail(context, order);
    },
  }),
];
