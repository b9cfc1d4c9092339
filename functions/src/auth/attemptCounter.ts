import type { AttemptCounter } from '../firestore/records';
import { ApiError } from '../http/ApiError';
import { addDuration, getElapsedMs, hasPassed } from './instants';

const MAX_FAILED_ATTEMPTS = 3;
const LOCK_DURATION_MS = 30 * 60_000;
/** An attempt that is still pending this long after the lock was written counts as wrong. */
const PENDING_ATTEMPT_TIMEOUT_MS = 10_000;

export const EMPTY_COUNTER: AttemptCounter = {
  failedAttempts: 0,
  lockedUntil: null,
  pendingAttemptIds: [],
};

/** The counter at `now`: the end of a lock clears it. */
export function getCurrentCounter(counter: AttemptCounter, now: Date): AttemptCounter {
  return counter.lockedUntil && hasPassed(counter.lockedUntil, now) ? EMPTY_COUNTER : counter;
}

/** The refusal of a wrong code that brought the counter to this state. */
export function createAttemptError({ failedAttempts, lockedUntil }: AttemptCounter): ApiError {
  if (lockedUntil) {
    return new ApiError('locked', `identifier is locked until ${lockedUntil}`, { lockedUntil });
  }
  return new ApiError('badCredentials', 'identifier or personalCode is incorrect', {
    remainingAttempts: MAX_FAILED_ATTEMPTS - failedAttempts,
  });
}

/** Throws for a lock that no pending attempt can still clear. */
export function assertUnlocked(storedCounter: AttemptCounter, now: Date): void {
  const counter = getCurrentCounter(storedCounter, now);
  if (!counter.lockedUntil) return;
  const lockAgeMs = LOCK_DURATION_MS + getElapsedMs(counter.lockedUntil, now);
  if (counter.pendingAttemptIds.length === 0 || lockAgeMs >= PENDING_ATTEMPT_TIMEOUT_MS) {
    throw createAttemptError(counter);
  }
}

/**
 * Counts an attempt as wrong until its comparison proves otherwise. Returns null when every attempt
 * is reserved and a pending one may still succeed, so that a correct code waits and is not refused.
 */
export function reserveAttempt(
  storedCounter: AttemptCounter,
  attemptId: string,
  now: Date,
): AttemptCounter | null {
  assertUnlocked(storedCounter, now);
  const counter = getCurrentCounter(storedCounter, now);
  if (counter.lockedUntil) return null;

  const failedAttempts = counter.failedAttempts + 1;
  return {
    failedAttempts,
    lockedUntil: failedAttempts < MAX_FAILED_ATTEMPTS ? null : addDuration(now, LOCK_DURATION_MS),
    pendingAttemptIds: [...counter.pendingAttemptIds, attemptId],
  };
}
