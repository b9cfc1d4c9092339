import type { OrderComment } from '@paraphe/schema';
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Query,
} from 'firebase-admin/firestore';
import type { AttachmentRecord } from '../evidence/attachmentRecord';
import { getCollection, getOrganisations } from '../firestore/collections';
import type { OrderKey, OrderRecord, SignatureRecord } from './orderRecord';

export function getOrders(firestore: Firestore, orgId: string): CollectionReference<OrderRecord> {
  return getCollection(getOrganisations(firestore).doc(orgId), 'orders');
}

/** The orders of every organisation. */
export function getAllOrders(firestore: Firestore): Query<OrderRecord> {
  return firestore.collectionGroup('orders') as Query as Query<OrderRecord>;
}

export function getOrderReference(
  firestore: Firestore,
  key: OrderKey,
): DocumentReference<OrderRecord> {
  return getOrders(firestore, key.orgId).doc(key.orderId);
}

export function getSignatures(
  firestore: Firestore,
  key: OrderKey,
): CollectionReference<SignatureRecord> {
  return getCollection(getOrderReference(firestore, key), 'signatures');
}

export function getComments(
  firestore: Firestore,
  key: OrderKey,
): CollectionReference<OrderComment> {
  return getCollection(getOrderReference(firestore, key), 'comments');
}

export function getAttachments(
  firestore: Firestore,
  key: OrderKey,
): CollectionReference<AttachmentRecord> {
  return getCollection(getOrderReference(firestore, key), 'attachments');
}
