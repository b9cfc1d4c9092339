import type { OrderStatus } from '@paraphe/schema';
import { ApiError } from '../../http/ApiError';
import type { OrderRecord } from '../orderRecord';

/** A pending order is expired from `expiresAt` on, whether or not the hourly job has stored it. */
export function getStatusAt({ status, expiresAt }: OrderRecord, time: Date): OrderStatus {
  const isPastExpiry = expiresAt !== null && Date.parse(expiresAt) <= time.getTime();
  return status === 'pending' && isPastExpiry ? 'expired' : status;
}

export function assertStatus(order: OrderRecord, expectedStatuses: OrderStatus[], now: Date): void {
  const status = getStatusAt(order, now);
  if (!expectedStatuses.includes(status)) {
    throw new ApiError(
      'conflict',
      `order ${order.id} has status ${status}, expected ${expectedStatuses.join(' or ')}`,
    );
  }
}
