import type { AuditEvent } from '@paraphe/schema';
import type { DocumentReference } from 'firebase-admin/firestore';
import { v7 as createTimeOrderedId } from 'uuid';
import type { RequestContext } from '../context';
import { getAuditEvents } from '../firestore/collections';

/** A Transaction or a WriteBatch. */
interface AuditWriter {
  create(reference: DocumentReference<AuditEvent>, event: AuditEvent): unknown;
}

type AuditEventInput = Pick<AuditEvent, 'orgId' | 'userId' | 'action' | 'targetId'> &
  Partial<Pick<AuditEvent, 'details'>>;

/** Adds an audit event to `writer`, so that it commits with the change that it describes. */
export function recordAuditEvent(
  { firestore, clock, ip }: RequestContext,
  writer: AuditWriter,
  { details = {}, ...event }: AuditEventInput,
): void {
  // The id orders the events of one millisecond.
  const id = createTimeOrderedId();
  const at = clock.getCurrentTime().toISOString();
  writer.create(getAuditEvents(firestore).doc(id), { id, ...event, at, ip, details });
}
