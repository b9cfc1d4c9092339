import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { getUsers } from '../firestore/collections';
import type { UserRecord } from '../firestore/records';
import { createNotFoundError } from '../http/ApiError';

/** Returns the snapshot's user. A user of another organisation is notFound. */
export function requireMember(snapshot: DocumentSnapshot<UserRecord>, orgId: string): UserRecord {
  const user = snapshot.data();
  if (user?.orgId !== orgId) throw createNotFoundError('user', snapshot.id);
  return user;
}

export async function readMember(
  firestore: Firestore,
  orgId: string,
  userId: string,
): Promise<UserRecord> {
  return requireMember(await getUsers(firestore).doc(userId).get(), orgId);
}
