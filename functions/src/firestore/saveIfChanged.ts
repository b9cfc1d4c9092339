import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import type { RequestContext } from '../context';
import { listChangedFields } from './listChangedFields';

interface ChangeAudit {
  entityName: string;
  orgId: string | null;
  userId: string | null;
  /** Defaults to `created` or `updated`. */
  eventName?: string;
  details?: Record<string, unknown>;
}

/** Writes `record` and its audit event, unless it equals the record in `snapshot`. */
export function saveIfChanged<Data extends object>(
  context: RequestContext,
  transaction: Transaction,
  snapshot: DocumentSnapshot<Data>,
  record: Data,
  { entityName, eventName, orgId, userId, details }: ChangeAudit,
): void {
  const changedFields = listChangedFields(snapshot.data(), record);
  if (changedFields.length === 0) return;

  transaction.set(snapshot.ref, record);
  recordAuditEvent(context, transaction, {
    orgId,
    userId,
    action: `${entityName}.${eventName ?? (snapshot.exists ? 'updated' : 'created')}`,
    targetId: snapshot.id,
    details: { changedFields: changedFields.map(field => field.replace(/Hash$/, '')), ...details },
  });
}
