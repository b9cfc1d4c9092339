import type { Query } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import { sendAlertPushes } from '../alerts/sendAlertPushes';
import type { RequestContext } from '../context';
import { readAllPages } from '../firestore/readAllPages';
import type { OrderChange, OrderRecord } from './orderRecord';
import { runOrderTransaction } from './orderTransaction';

const MAX_CONCURRENT_TRANSACTIONS = 25;

/**
 * Applies an idempotent rule to every result of `query`, each in its own transaction. A failure
 * does not stop the other orders: the first one is thrown at the end.
 */
export async function updateMatchingOrders(
  context: RequestContext,
  query: Query<OrderRecord>,
  applyRule: (order: OrderRecord, now: Date) => OrderChange | null,
): Promise<void> {
  const limit = pLimit(MAX_CONCURRENT_TRANSACTIONS);
  let firstError: unknown;
  for await (const documents of readAllPages(query)) {
    const affectedOrders = documents
      .map(document => document.data())
      .filter(order => applyRule(order, context.clock.getCurrentTime()));
    const alerts = await limit.map(affectedOrders, async ({ orgId, id }) => {
      try {
        // The rule runs again on the locked order, which may have changed since the page was read.
        const committed = await runOrderTransaction(
          context,
          { orgId, orderId: id },
          ({ storedOrder, now }) => (storedOrder ? applyRule(storedOrder, now) : null),
        );
        return committed.alerts;
      } catch (error) {
        firstError ??= error;
        return [];
      }
    });
    await sendAlertPushes(context, alerts.flat());
  }
  if (firstError) throw firstError;
}
