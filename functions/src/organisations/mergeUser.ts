import type { UserInput } from '@paraphe/schema';
import { EMPTY_COUNTER } from '../auth/attemptCounter';
import type { UserRecord } from '../firestore/records';

export interface UserChange extends Omit<UserInput, 'personalCode'> {
  id: string;
  orgId: string;
  /** Present only for a new personal code. */
  codeHash?: string;
}

const NEW_USER_FIELDS = { isActive: true, codeHash: null, credentialVersion: 0, ...EMPTY_COUNTER };

/** Keeps omitted and server-owned fields. A new code or a deactivation ends every session. */
export function mergeUser(storedUser: UserRecord | undefined, change: UserChange): UserRecord {
  const user = { ...NEW_USER_FIELDS, ...storedUser, ...change };
  const isDeactivation = storedUser?.isActive && !user.isActive;
  return change.codeHash || isDeactivation
    ? { ...user, credentialVersion: user.credentialVersion + 1 }
    : user;
}
