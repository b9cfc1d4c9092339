import {
  SESSION_IDLE_TIMEOUT_MS,
  SESSION_TOTAL_TIMEOUT_MS,
  type SessionLimits,
} from '@paraphe/schema';
import type { SessionRecord } from '../firestore/records';
import { getElapsedMs } from './instants';

const ENROLMENT_TIMEOUT_MS = 10 * 60_000;

export function getSessionLimits(session: SessionRecord, now: Date): SessionLimits {
  return {
    idleRemainingMs: SESSION_IDLE_TIMEOUT_MS - getElapsedMs(session.lastActivityAt, now),
    totalRemainingMs: SESSION_TOTAL_TIMEOUT_MS - getElapsedMs(session.createdAt, now),
  };
}

export function isSessionActive(
  session: SessionRecord,
  credentialVersion: number,
  now: Date,
): boolean {
  if (session.endedAt || session.credentialVersion !== credentialVersion) return false;
  if (!session.deviceId) return getElapsedMs(session.createdAt, now) < ENROLMENT_TIMEOUT_MS;
  const { idleRemainingMs, totalRemainingMs } = getSessionLimits(session, now);
  return idleRemainingMs > 0 && totalRemainingMs > 0;
}

/** The limits once the current request has extended the session. */
export function getExtendedSessionLimits(session: SessionRecord, now: Date): SessionLimits {
  return getSessionLimits({ ...session, lastActivityAt: now.toISOString() }, now);
}
