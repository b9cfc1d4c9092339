import type { OrderInput } from '@paraphe/schema';
import type { Transaction } from 'firebase-admin/firestore';
import type { RequestContext } from '../context';
import { getDuplicateLock } from '../warnings/duplicateLock';
import type { OrderChange, OrderKey, OrderRecord } from './orderRecord';
import { updateOrder } from './orderTransaction';
import { readSubmissionFacts } from './readSubmissionFacts';
import { applyOrderInput } from './rules/applyOrderInput';

async function submitOrder(
  context: RequestContext,
  transaction: Transaction,
  key: OrderKey,
  storedOrder: OrderRecord | undefined,
  input: OrderInput,
): Promise<OrderChange | null> {
  const duplicateLock = getDuplicateLock(context.firestore, key.orgId, input);
  await transaction.get(duplicateLock);
  const facts = await readSubmissionFacts(context, transaction, key, input);
  const change = applyOrderInput(storedOrder, input, facts, context.clock.getCurrentTime());
  if (change)
    transaction.set(duplicateLock, { orderId: key.orderId, revision: change.order.revision });
  return change;
}

/** Creates, submits, edits or withdraws an order. */
export function saveOrder(
  context: RequestContext,
  key: OrderKey,
  input: OrderInput,
): Promise<OrderRecord> {
  return updateOrder(context, key, (storedOrder, _now, transaction) =>
    submitOrder(context, transaction, key, storedOrder, input),
  );
}

/** As `saveOrder`, but leaves an existing order as it is, whatever happened to it since. */
export async function createOrderIfAbsent(
  context: RequestContext,
  key: OrderKey,
  input: OrderInput,
): Promise<{ order: OrderRecord; isCreated: boolean }> {
  let isCreated = false;
  const order = await updateOrder(context, key, (storedOrder, _now, transaction) => {
    isCreated = !storedOrder;
    return storedOrder ? null : submitOrder(context, transaction, key, undefined, input);
  });
  return { order, isCreated };
}
