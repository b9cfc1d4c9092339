import type { Firestore } from 'firebase-admin/firestore';
import { getAlerts, type AlertRecord } from '../alerts/alertStore';

/** Keeps a claim within one commit. Alerts beyond it go into the next run's digest. */
const MAX_DIGEST_ALERTS = 5000;
/** Ends the retries for a mailbox that refuses every e-mail. */
const MAX_RETRY_AGE_MS = 3 * 86_400_000;

/** Claims the user's new unread alerts, so that overlapping runs cannot both send them. */
export function claimDigestAlerts(firestore: Firestore, userId: string): Promise<AlertRecord[]> {
  const query = getAlerts(firestore, userId).where('isDigestPending', '==', true);
  return firestore.runTransaction(async transaction => {
    const { docs } = await transaction.get(query.limit(MAX_DIGEST_ALERTS));
    for (const { ref } of docs) transaction.update(ref, { isDigestPending: false });
    // A released alert may have been read while it was claimed.
    return docs.map(document => document.data()).filter(alert => !alert.read);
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
