import type { Alert } from '@paraphe/schema';
import type { CollectionReference, Firestore, Query, Transaction } from 'firebase-admin/firestore';
import { v7 as createTimeOrderedId } from 'uuid';
import type { RequestContext } from '../context';
import { getCollection, getUsers } from '../firestore/collections';
import type { AlertRequest, OrderRecord } from '../orders/orderRecord';

export interface AlertRecord extends Omit<Alert, 'message'> {
  /** True until the alert is read or the hourly job has considered it for a digest. */
  isDigestPending: boolean;
}

export function getAlerts(firestore: Firestore, userId: string): CollectionReference<AlertRecord> {
  return getCollection(getUsers(firestore).doc(userId), 'alerts');
}

/** The alerts of every user. */
export function getAllAlerts(firestore: Firestore): Query<AlertRecord> {
  return firestore.collectionGroup('alerts') as Query as Query<AlertRecord>;
}

export function createAlerts(
  { firestore, clock }: RequestContext,
  transaction: Transaction,
  { id: orderId, beneficiaryName, amount, currency }: OrderRecord,
  requests: readonly AlertRequest[],
): AlertRecord[] {
  return requests.map(({ userId, kind }) => {
    const alert: AlertRecord = {
      id: createTimeOrderedId(),
      userId,
      orderId,
      kind,
      parameters: { beneficiaryName, amount, currency },
      read: false,
      createdAt: clock.getCurrentTime().toISOString(),
      isDigestPending: true,
    };
    transaction.create(getAlerts(firestore, userId).doc(alert.id), alert);
    return alert;
  });
}
