import { userSchema, type User } from '@paraphe/schema';
import { getCurrentCounter } from '../auth/attemptCounter';
import type { UserRecord } from '../firestore/records';

/** Parsing removes every field that the wire schema does not list. */
export function presentUser(user: UserRecord, now: Date): User {
  return userSchema.parse({ ...user, ...getCurrentCounter(user, now) });
}
