import { ONE_TIME_CODE_RESEND_DELAY_MS } from '@paraphe/schema';
import { addDuration, getElapsedMs, hasPassed } from '../auth/instants';
import type { OneTimeCodeRecord } from '../firestore/records';
import { ApiError } from '../http/ApiError';

export const CODE_VALIDITY_MINUTES = 5;
const MAX_ATTEMPTS = 3;
const MAX_SENDS_PER_HOUR = 5;
const HOUR_MS = 3_600_000;

type SessionCode = { sessionId: string; codeHash: string };

function getResendDelayMs({ codeHash, sendTimes }: OneTimeCodeRecord, now: Date): number {
  const getRemainingMs = (sendTime: string | undefined, durationMs: number): number =>
    sendTime ? durationMs - getElapsedMs(sendTime, now) : 0;
  return Math.max(
    // The code for a second device is not a resend of the one that enrolled the first.
    codeHash ? getRemainingMs(sendTimes.at(-1), ONE_TIME_CODE_RESEND_DELAY_MS) : 0,
    getRemainingMs(sendTimes.at(-MAX_SENDS_PER_HOUR), HOUR_MS),
  );
}

/** Replaces the previous code. The limits are per user, so a new sign-in does not reset them. */
export function issueOneTimeCode(
  previousCode: OneTimeCodeRecord | undefined,
  code: SessionCode,
  now: Date,
): OneTimeCodeRecord {
  const retryAfterMs = previousCode ? getResendDelayMs(previousCode, now) : 0;
  if (retryAfterMs > 0) {
    throw new ApiError('rateLimited', `next oneTimeCode can be sent in ${retryAfterMs} ms`, {
      retryAfterMs,
    });
  }
  return {
    ...code,
    expiresAt: addDuration(now, CODE_VALIDITY_MINUTES * 60_000),
    remainingAttempts: MAX_ATTEMPTS,
    sendTimes: [...(previousCode?.sendTimes ?? []), now.toISOString()].slice(-MAX_SENDS_PER_HOUR),
  };
}

/** Uses one attempt. The returned codeHash is null when the code was correct. */
export function applyCodeAttempt(
  storedCode: OneTimeCodeRecord | undefined,
  { sessionId, codeHash }: SessionCode,
  now: Date,
): Pick<OneTimeCodeRecord, 'codeHash' | 'remainingAttempts'> {
  if (
    !storedCode?.codeHash ||
    storedCode.sessionId !== sessionId ||
    storedCode.remainingAttempts === 0 ||
    hasPassed(storedCode.expiresAt, now)
  ) {
    throw new ApiError('badCredentials', 'session has no valid oneTimeCode; call send-code', {
      remainingAttempts: 0,
    });
  }
  return {
    codeHash: storedCode.codeHash === codeHash ? null : storedCode.codeHash,
    remainingAttempts: storedCode.remainingAttempts - 1,
  };
}
