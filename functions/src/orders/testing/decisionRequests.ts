import { randomUUID } from 'node:crypto';
import { buildApprovalPayload, type OrderSnapshot } from '@paraphe/schema';
import type { TestSession } from '../../testing/createTestSession';
import { buildSnapshot } from './ruleFixtures';

/** The body of a batch approval with a valid biometric proof. */
export function buildBatchRequest(
  session: TestSession,
  displayedOrders: OrderSnapshot[],
  requestId: string = randomUUID(),
) {
  const orders = displayedOrders.map(order => buildSnapshot(order));
  const signature = session.signPayload(buildApprovalPayload(session.sessionId, requestId, orders));
  return { requestId, orders, authenticationProof: { signature } };
}

export function sendBatchApproval(
  session: TestSession,
  orders: OrderSnapshot[],
  requestId?: string,
) {
  return session.api.post('/orders/approve', buildBatchRequest(session, orders, requestId));
}

/** `overrides` replace fields of the body after the proof was made. */
export function sendApproval(
  session: TestSession,
  order: OrderSnapshot,
  overrides: { requestId?: string; order?: OrderSnapshot; authenticationProof?: unknown } = {},
) {
  const { orders, ...request } = buildBatchRequest(session, [order], overrides.requestId);
  return session.api.post(`/orders/${order.id}/approve`, {
    ...request,
    order: orders[0],
    ...overrides,
  });
}

export function sendRejection(
  session: TestSession,
  order: OrderSnapshot,
  overrides: { requestId?: string; reason?: string } = {},
) {
  return session.api.post(`/orders/${order.id}/reject`, {
    requestId: randomUUID(),
    order: buildSnapshot(order),
    reason: 'The invoice is disputed.',
    ...overrides,
  });
}
