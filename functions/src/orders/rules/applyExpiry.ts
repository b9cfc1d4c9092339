import type { OrderChange, OrderRecord } from '../orderRecord';
import { listEligibleSigners } from './eligibility';
import { getStatusAt } from './orderStatus';

const EXPIRING_ALERT_LEAD_MS = 24 * 3_600_000;

/** Pending orders that expire by the returned time are due an `expiring` alert. */
export function getExpiringAlertHorizon(now: Date): Date {
  return new Date(now.getTime() + EXPIRING_ALERT_LEAD_MS);
}

/** Stores the expiry of a pending order, or alerts those who have not been told that it is near. */
export function applyExpiry(order: OrderRecord, now: Date): OrderChange | null {
  if (order.status !== 'pending') return null;
  if (getStatusAt(order, now) === 'expired') {
    return {
      order: { ...order, status: 'expired' },
      alerts: [],
      audit: { action: 'order.expired' },
    };
  }
  if (getStatusAt(order, getExpiringAlertHorizon(now)) !== 'expired') return null;

  const recipientIds = [order.preparerId, ...listEligibleSigners(order)].filter(
    userId => !order.expiringAlertRecipientIds.includes(userId),
  );
  if (recipientIds.length === 0) return null;
  return {
    order: {
      ...order,
      expiringAlertRecipientIds: [...order.expiringAlertRecipientIds, ...recipientIds],
    },
    alerts: recipientIds.map(userId => ({ userId, kind: 'expiring' })),
    audit: { action: 'order.expiryAlerted', details: { recipientIds } },
  };
}
