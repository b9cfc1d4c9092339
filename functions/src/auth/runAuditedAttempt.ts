import type { AuditEvent } from '@paraphe/schema';
import type { WriteBatch } from 'firebase-admin/firestore';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import type { RequestContext } from '../context';
import type { UserRecord } from '../firestore/records';
import { ApiError } from '../http/ApiError';

interface RefusalAudit extends Pick<AuditEvent, 'action' | 'details'> {
  /** Undefined for an unknown identifier. */
  user: UserRecord | undefined;
}

/**
 * Runs an authentication attempt and commits its batch, also when it throws: a refusal must still
 * be counted and audited.
 */
export async function runAuditedAttempt<Result>(
  context: RequestContext,
  { action, user, details }: RefusalAudit,
  attempt: (batch: WriteBatch) => Promise<Result>,
): Promise<Result> {
  const batch = context.firestore.batch();
  try {
    return await attempt(batch);
  } catch (error) {
    recordAuditEvent(context, batch, {
      orgId: user?.orgId ?? null,
      userId: user?.id ?? null,
      action,
      targetId: user?.id ?? null,
      details: { ...details, reason: error instanceof ApiError ? error.code : 'internal' },
    });
    throw error;
  } finally {
    await batch.commit();
  }
}
