import type { Firestore } from 'firebase-admin/firestore';
import { getAccounts } from '../firestore/collections';
import type { AccountRecord } from '../firestore/records';
import { ApiError } from '../http/ApiError';

const MAX_ACCOUNTS = 1000;

/** Reads every account of the organisation. */
export async function readAccounts(firestore: Firestore, orgId: string): Promise<AccountRecord[]> {
  // Concurrent creations can exceed MAX_ACCOUNTS, and the totals must omit none of them.
  const snapshot = await getAccounts(firestore, orgId)
    .limit(5 * MAX_ACCOUNTS)
    .get();
  return snapshot.docs.map(document => document.data());
}

/** Counts outside any transaction, so that concurrent creations do not lock each other. */
export async function assertAccountCapacity(firestore: Firestore, orgId: string): Promise<void> {
  const snapshot = await getAccounts(firestore, orgId).limit(MAX_ACCOUNTS).count().get();
  if (snapshot.data().count >= MAX_ACCOUNTS) {
    throw new ApiError(
      'conflict',
      `organisation ${orgId} has the maximum of ${MAX_ACCOUNTS} accounts`,
    );
  }
}
