import type { Firestore } from 'firebase-admin/firestore';

/** Interrupts `operation`: every transaction after the first `successCount` fails. */
export async function failTransactionsAfter<Result>(
  firestore: Firestore,
  successCount: number,
  operation: () => Promise<Result>,
) {
  const runTransaction = firestore.runTransaction.bind(firestore);
  let transactionCount = 0;
  firestore.runTransaction = (...parameters) =>
    ++transactionCount > successCount
      ? Promise.reject(new Error('UNAVAILABLE'))
      : runTransaction(...parameters);
  return operation().finally(() => (firestore.runTransaction = runTransaction));
}
