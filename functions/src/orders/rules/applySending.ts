import type { OrderChange, OrderRecord } from '../orderRecord';
import { assertStatus } from './orderStatus';

/** Records that the back office submitted an approved order to the bank. */
export function applySending(order: OrderRecord, now: Date): OrderChange | null {
  if (order.status === 'sent') return null;
  assertStatus(order, ['approved'], now);
  return { order: { ...order, status: 'sent' }, alerts: [], audit: { action: 'order.sent' } };
}
