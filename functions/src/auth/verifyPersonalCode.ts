import { randomUUID } from 'node:crypto';
import { FieldValue, type DocumentSnapshot, type WriteBatch } from 'firebase-admin/firestore';
import type { RequestContext } from '../context';
import type { AttemptCounter } from '../firestore/records';
import { updateOptimistically } from '../firestore/updateOptimistically';
import { createAttemptError, EMPTY_COUNTER, reserveAttempt } from './attemptCounter';
import { comparePersonalCode } from './codeHash';

interface CodeAttempt {
  counterSnapshot: DocumentSnapshot<AttemptCounter>;
  codeHash: string | null;
  personalCode: string;
  /** Called when this attempt is the failure that sets the lock. */
  onLock?(): void;
  onWrongCode?(): void;
}

/** Throws badCredentials or locked. The caller commits `batch` whatever the result. */
export async function verifyPersonalCode(
  { clock, codeSecret }: RequestContext,
  batch: WriteBatch,
  { counterSnapshot, codeHash, personalCode, onLock, onWrongCode }: CodeAttempt,
): Promise<void> {
  const attemptId = randomUUID();
  // Reserve the attempt before the comparison so concurrent requests cannot exceed the limit.
  const counter = await updateOptimistically(counterSnapshot, (storedCounter = EMPTY_COUNTER) =>
    reserveAttempt(storedCounter, attemptId, clock.getCurrentTime()),
  );

  if (await comparePersonalCode(codeSecret, personalCode, codeHash)) {
    batch.update(counterSnapshot.ref, { ...EMPTY_COUNTER });
    return;
  }
  batch.update(counterSnapshot.ref, { pendingAttemptIds: FieldValue.arrayRemove(attemptId) });
  onWrongCode?.();
  if (counter.lockedUntil) onLock?.();
  throw createAttemptError(counter);
}
