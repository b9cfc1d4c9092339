import { randomUUID } from 'node:crypto';
import type { WriteBatch } from 'firebase-admin/firestore';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import type { RequestContext } from '../context';
import { getSessions } from '../firestore/collections';
import type { SessionRecord, UserRecord } from '../firestore/records';
import { getElapsedMs } from './instants';

/** Requests that follow each other more closely than this share one write of lastActivityAt. */
const ACTIVITY_RESOLUTION_MS = 1000;

export interface UserSession {
  user: UserRecord;
  session: SessionRecord;
}

interface SessionRequest {
  user: UserRecord;
  deviceId: string | null;
  method: 'personalCode' | 'biometric' | 'oneTimeCode';
}

/** Adds the session and its audit event to `batch`, and returns its custom token. */
export async function startSession(
  context: RequestContext,
  batch: WriteBatch,
  { user, deviceId, method }: SessionRequest,
): Promise<string> {
  const { id: userId, orgId, role, credentialVersion } = user;
  const sessionId = randomUUID();
  const claims = { orgId, role, sessionId, ...(deviceId && { deviceId }) };
  const customToken = await context.auth.createCustomToken(userId, claims);

  const createdAt = context.clock.getCurrentTime().toISOString();
  batch.create(getSessions(context.firestore, userId).doc(sessionId), {
    id: sessionId,
    deviceId,
    credentialVersion,
    createdAt,
    lastActivityAt: createdAt,
    endedAt: null,
  });
  recordAuditEvent(context, batch, {
    orgId,
    userId,
    action: 'signIn.succeeded',
    targetId: userId,
    details: { method, deviceId, sessionId },
  });
  return customToken;
}

/** No transaction reads a session, so this write contends with nothing. It never clears endedAt. */
export async function extendSession(
  { firestore, clock }: RequestContext,
  { user, session }: UserSession,
): Promise<void> {
  const now = clock.getCurrentTime();
  if (getElapsedMs(session.lastActivityAt, now) < ACTIVITY_RESOLUTION_MS) return;
  await getSessions(firestore, user.id)
    .doc(session.id)
    .update({ lastActivityAt: now.toISOString() });
}

export function endSession(
  context: RequestContext,
  batch: WriteBatch,
  { user, session }: UserSession,
  reason: 'signedOut' | 'locked' | 'enrolled',
): void {
  const endedAt = context.clock.getCurrentTime().toISOString();
  batch.update(getSessions(context.firestore, user.id).doc(session.id), { endedAt });
  recordAuditEvent(context, batch, {
    orgId: user.orgId,
    userId: user.id,
    action: 'session.ended',
    targetId: session.id,
    details: { reason },
  });
}
