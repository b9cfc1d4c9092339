import type { Transaction } from 'firebase-admin/firestore';
import { createAlerts, type AlertRecord } from '../alerts/alertStore';
import { sendAlertPushes } from '../alerts/sendAlertPushes';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import type { RequestContext } from '../context';
import { requireDocument } from '../firestore/requireDocument';
import { getHistoryFields } from '../warnings/historyFields';
import { getOrderReference, getSignatures } from './orderCollections';
import type { OrderChange, OrderKey, OrderRecord } from './orderRecord';
import { listEligibleSigners } from './rules/eligibility';
import { listParticipants } from './rules/visibility';

/** Twice the SDK's default, because the transactions of co-signers of one order abort each other. */
const MAX_TRANSACTION_ATTEMPTS = 10;

export interface OrderAttempt {
  storedOrder: OrderRecord | undefined;
  /** Taken after the order was locked, so a wait for the lock counts towards expiry. */
  now: Date;
  transaction: Transaction;
}

/** Returns null to write nothing. It runs again whenever the transaction is retried. */
type OrderUpdate = (attempt: OrderAttempt) => Promise<OrderChange | null> | OrderChange | null;

export interface CommittedOrder {
  order: OrderRecord;
  /** The alerts that were created, still to be pushed. */
  alerts: AlertRecord[];
}

function writeOrderChange(
  context: RequestContext,
  transaction: Transaction,
  key: OrderKey,
  { order, signature, alerts, audit }: OrderChange,
): CommittedOrder {
  const { firestore } = context;
  const participantIds = listParticipants(order);
  // Every write derives the fields that queries filter on, so they cannot drift from the order.
  const document = {
    ...order,
    ...getHistoryFields(order),
    eligibleSignerIds: listEligibleSigners(order),
    participantIds,
    visibleSignerIds: participantIds.filter(userId => order.signerIds.includes(userId)),
  };
  transaction.set(getOrderReference(firestore, key), document);
  if (signature) transaction.create(getSignatures(firestore, key).doc(signature.id), signature);
  recordAuditEvent(context, transaction, {
    orgId: order.orgId,
    targetId: order.id,
    userId: null,
    ...audit,
  });
  return { order, alerts: createAlerts(context, transaction, order, alerts) };
}

/** The one write path of an order: it commits with its signature, alerts and audit event. */
export function runOrderTransaction(
  context: RequestContext,
  key: OrderKey,
  computeChange: OrderUpdate,
): Promise<CommittedOrder> {
  const { firestore, clock } = context;
  return firestore.runTransaction(
    async transaction => {
      const snapshot = await transaction.get(getOrderReference(firestore, key));
      const now = clock.getCurrentTime();
      const change = await computeChange({ storedOrder: snapshot.data(), now, transaction });
      return change
        ? writeOrderChange(context, transaction, key, change)
        : { order: requireDocument(snapshot, 'order'), alerts: [] };
    },
    { maxAttempts: MAX_TRANSACTION_ATTEMPTS },
  );
}

/** Commits a change, then pushes its alerts. */
export async function updateOrder(
  context: RequestContext,
  key: OrderKey,
  computeChange: OrderUpdate,
): Promise<OrderRecord> {
  const { order, alerts } = await runOrderTransaction(context, key, computeChange);
  await sendAlertPushes(context, alerts);
  return order;
}
