import { createHash } from 'node:crypto';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { getOrganisations } from '../firestore/collections';
import { getDuplicateKey, type PaymentIdentity } from './matchingKeys';

/**
 * A submission reads this document before the payment history and writes it with the order. Two
 * identical orders submitted at once therefore conflict, and the one that is retried sees the
 * other, while submissions of different payments lock nothing in common.
 */
export function getDuplicateLock(
  firestore: Firestore,
  orgId: string,
  payment: PaymentIdentity,
): DocumentReference {
  const lockId = createHash('sha256').update(getDuplicateKey(payment)).digest('hex');
  return getOrganisations(firestore).doc(orgId).collection('duplicateLocks').doc(lockId);
}
