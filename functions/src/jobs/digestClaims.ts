import type { Firestore } from 'firebase-admin/firestore';
import { getAlerts, type AlertRecord } from '../alerts/alertStore';

/** Keeps a claim within one commit. Alerts beyond it go into the next run's digest. */
const MAX_DIGEST_ALERTS = 5000;
/** Ends the retries for a mailbox that refuses every e-mail. */
const MAX_RETRY_AGE_MS = 3 * 86_400_000;

/** Claims the user's new unread alerts, so that overlapping runs cannot both send them. */
export async function claimDigestAlerts(
  firestore: Firestore,
  userId: string,
): Promise<AlertRecord[]> {
  // The query stays outside the transaction, where its range lock would delay new alerts.
  const query = getAlerts(firestore, userId).where('isDigestPending', '==', true);
  const { docs } = await query.limit(MAX_DIGEST_ALERTS).get();
  if (docs.length === 0) return [];
  return firestore.runTransaction(async transaction => {
    const snapshots = await transaction.getAll(...docs.map(document => document.ref));
    const unclaimed = snapshots.filter(snapshot => snapshot.data()?.isDigestPending);
    for (const { ref } of unclaimed) transaction.update(ref, { isDigestPending: false });
    // A released alert may have been read while it was claimed.
    return unclaimed.flatMap(snapshot => snapshot.data() ?? []).filter(alert => !alert.read);
  });
}

/** Hands the alerts of a digest that was not sent to the next run. */
export async function releaseDigestAlerts(
  firestore: Firestore,
  alerts: readonly AlertRecord[],
  now: Date,
): Promise<void> {
  const batch = firestore.batch();
  for (const { id, userId, createdAt } of alerts) {
    const isDigestPending = now.getTime() - Date.parse(createdAt) < MAX_RETRY_AGE_MS;
    batch.update(getAlerts(firestore, userId).doc(id), { isDigestPending });
  }
  await batch.commit();
}
