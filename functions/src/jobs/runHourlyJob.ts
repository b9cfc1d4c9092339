import type { RequestContext } from '../context';
import { getAllOrders } from '../orders/orderCollections';
import { applyExpiry, getExpiringAlertHorizon } from '../orders/rules/applyExpiry';
import { updateMatchingOrders } from '../orders/updateMatchingOrders';
import { sendDigests } from './sendDigests';

/** Expires orders, alerts on those about to expire and sends the digests. Safe to run twice. */
export async function runHourlyJob(context: RequestContext): Promise<void> {
  const horizon = getExpiringAlertHorizon(context.clock.getCurrentTime());
  const dueOrders = getAllOrders(context.firestore)
    .where('status', '==', 'pending')
    .where('expiresAt', '<=', horizon.toISOString())
    .orderBy('expiresAt');
  try {
    await updateMatchingOrders(context, dueOrders, applyExpiry);
  } finally {
    await sendDigests(context);
  }
}
