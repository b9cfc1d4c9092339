import { listApproverIds } from '@paraphe/schema';
import { createNotFoundError } from '../../http/ApiError';
import type { OrderAccess, OrderRecord } from '../orderRecord';

/** Who sees the order on the phone. A signer keeps seeing it after leaving its circuit. */
export function listParticipants(order: OrderRecord): string[] {
  if (order.status === 'draft') return [];
  return [...new Set([order.preparerId, ...listApproverIds(order), ...order.signerIds])];
}

/** Throws the same notFound for a missing order and for one that the reader may not see. */
export function requireVisibleOrder(
  order: OrderRecord | undefined,
  { orderId, readerId }: OrderAccess,
): OrderRecord {
  if (order && (readerId === null || listParticipants(order).includes(readerId))) return order;
  throw createNotFoundError('order', orderId);
}
