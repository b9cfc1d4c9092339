import type { MarkAlertsReadRequest, User } from '@paraphe/schema';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import type { RequestContext } from '../context';
import { readAllPages } from '../firestore/readAllPages';
import { readDocuments } from '../firestore/readDocuments';
import { requireDocument } from '../firestore/requireDocument';
import { getAlerts, type AlertRecord } from './alertStore';

/** Writes nothing when one of the alerts does not exist. */
async function markSnapshotsRead(
  context: RequestContext,
  user: User,
  snapshots: DocumentSnapshot<AlertRecord>[],
): Promise<void> {
  const unreadSnapshots = snapshots.filter(snapshot => !requireDocument(snapshot, 'alert').read);
  if (unreadSnapshots.length === 0) return;

  const batch = context.firestore.batch();
  for (const { ref } of unreadSnapshots) batch.update(ref, { read: true, isDigestPending: false });
  recordAuditEvent(context, batch, {
    orgId: user.orgId,
    userId: user.id,
    action: 'alert.read',
    targetId: user.id,
    details: { alertIds: unreadSnapshots.map(snapshot => snapshot.id) },
  });
  await batch.commit();
}

/** Alerts are addressed under `user`, so the id of someone else's alert is notFound. */
export async function markAlertsRead(
  context: RequestContext,
  user: User,
  request: MarkAlertsReadRequest,
): Promise<void> {
  const alerts = getAlerts(context.firestore, user.id);
  if ('ids' in request) {
    const references = [...new Set(request.ids)].map(id => alerts.doc(id));
    await markSnapshotsRead(context, user, await readDocuments(context.firestore, ...references));
    return;
  }
  for await (const snapshots of readAllPages(alerts.where('read', '==', false))) {
    await markSnapshotsRead(context, user, snapshots);
  }
}
