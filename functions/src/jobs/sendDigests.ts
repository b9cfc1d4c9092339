import type { Firestore } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import { getAllAlerts } from '../alerts/alertStore';
import { readActiveDevices } from '../alerts/readActiveDevices';
import type { RequestContext } from '../context';
import { getUsers } from '../firestore/collections';
import { readAllPages } from '../firestore/readAllPages';
import type { UserRecord } from '../firestore/records';
import { requireDocument } from '../firestore/requireDocument';
import { logFailure } from '../http/logFailure';
import { isAvailableApprover } from '../orders/rules/routeOrder';
import { readOrganisation } from '../organisations/readOrganisation';
import { buildDigestEmail } from './buildDigestEmail';
import { claimDigestAlerts, releaseDigestAlerts } from './digestClaims';

const MAX_CONCURRENT_DIGESTS = 10;

async function isDigestRecipient(firestore: Firestore, user: UserRecord): Promise<boolean> {
  if (!isAvailableApprover(user)) return false;
  const [organisation, devices] = await Promise.all([
    readOrganisation(firestore, user.orgId),
    readActiveDevices(firestore, user.id),
  ]);
  return (
    organisation.mobileOption &&
    organisation.protocolContractActive &&
    devices.every(device => device.notificationsEnabled && device.pushToken === null)
  );
}

async function sendDigest(
  { firestore, mailer, clock }: RequestContext,
  userId: string,
): Promise<void> {
  const user = requireDocument(await getUsers(firestore).doc(userId).get(), 'user');
  const isRecipient = await isDigestRecipient(firestore, user);
  // Alerts are claimed even when no e-mail is due, so that later runs do not read them again.
  const alerts = await claimDigestAlerts(firestore, userId);
  if (!isRecipient || alerts.length === 0) return;
  try {
    await mailer.sendEmail(
      buildDigestEmail(
        user,
        alerts.map(alert => alert.kind),
      ),
    );
  } catch (error) {
    await releaseDigestAlerts(firestore, alerts, clock.getCurrentTime());
    throw error;
  }
}

/** Sends each approver one e-mail about their new unread alerts. A failure affects one user. */
export async function sendDigests(context: RequestContext): Promise<void> {
  const limit = pLimit(MAX_CONCURRENT_DIGESTS);
  const query = getAllAlerts(context.firestore).where('isDigestPending', '==', true);
  const userIds = new Set<string>();
  for await (const documents of readAllPages(query)) {
    for (const document of documents) userIds.add(document.data().userId);
  }
  await limit.map(userIds, userId =>
    sendDigest(context, userId).catch(error => logFailure('digest e-mail', error)),
  );
}
