import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { createNotFoundError } from '../http/ApiError';

/** Returns the snapshot's record, or throws notFound. */
export function requireDocument<Data>(snapshot: DocumentSnapshot<Data>, entityName: string): Data {
  const record = snapshot.data();
  if (!record) throw createNotFoundError(entityName, snapshot.id);
  return record;
}
