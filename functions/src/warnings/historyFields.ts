import type { OrderRecord } from '../orders/orderRecord';
import { getDuplicateKey, getNameKey } from './matchingKeys';

const DUPLICATE_WINDOW_MS = 90 * 86_400_000;
/** 16 digits, a point and 2 decimals. */
const MAX_AMOUNT_LENGTH = 19;

/** Stored on each order so that `readPaymentHistory` needs a fixed number of rows. */
interface HistoryFields {
  isPaid: boolean;
  nameKey: string;
  /** The amount, padded so that its text sorts numerically. */
  sortableAmount: string;
  duplicateKey: string;
  /** Until when an order with the same `duplicateKey` is a possible duplicate of this one. */
  duplicateUntil: string | null;
}

export function getHistoryFields(order: OrderRecord): HistoryFields {
  const { status, expiresAt } = order;
  const isPaid = status === 'approved' || status === 'sent';
  // A pending order counts until it expires, and a paid one for 90 days after its execution date.
  const windowMs = isPaid ? DUPLICATE_WINDOW_MS : 0;
  const canBeDuplicated = expiresAt !== null && (isPaid || status === 'pending');
  return {
    isPaid,
    nameKey: getNameKey(order.beneficiaryName),
    sortableAmount: order.amount.padStart(MAX_AMOUNT_LENGTH, '0'),
    duplicateKey: getDuplicateKey(order),
    duplicateUntil: canBeDuplicated
      ? new Date(Date.parse(expiresAt) + windowMs).toISOString()
      : null,
  };
}
