import type { OrderInput } from '@paraphe/schema';
import type { RequestContext } from '../context';
import { getDuplicateLock } from '../warnings/duplicateLock';
import type { OrderChange, OrderKey, OrderRecord } from './orderRecord';
import { updateOrder, type OrderAttempt } from './orderTransaction';
import { readSubmissionFacts } from './readSubmissionFacts';
import { applyOrderInput } from './rules/applyOrderInput';

async function submitOrder(
  context: RequestContext,
  key: OrderKey,
  input: OrderInput,
  { storedOrder, now, transaction }: OrderAttempt,
): Promise<OrderChange | null> {
  const lock = getDuplicateLock(context.firestore, key.orgId, input);
  await transaction.get(lock);
  const facts = await readSubmissionFacts(context, transaction, key, input);
  const change = applyOrderInput(storedOrder, input, facts, now);
  if (change) transaction.set(lock, { orderId: key.orderId, revision: change.order.revision });
  return change;
}

/** Creates, submits, edits or withdraws an order. */
export function saveOrder(
  context: RequestContext,
  key: OrderKey,
  input: OrderInput,
): Promise<OrderRecord> {
  return updateOrder(context, key, attempt => submitOrder(context, key, input, attempt));
}

/** As `saveOrder`, but leaves an existing order as it is, whatever happened to it since. */
export async function createOrderIfAbsent(
  context: RequestContext,
  key: OrderKey,
  input: OrderInput,
): Promise<{ order: OrderRecord; isCreated: boolean }> {
  let isCreated = false;
  const order = await updateOrder(context, key, attempt => {
    isCreated = !attempt.storedOrder;
    return isCreated ? submitOrder(context, key, input, attempt) : null;
  });
  return { order, isCreated };
}
