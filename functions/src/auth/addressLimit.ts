import type { CollectionReference, WriteBatch } from 'firebase-admin/firestore';
import type { RequestContext } from '../context';
import { getCollection } from '../firestore/collections';
import { ApiError } from '../http/ApiError';
import { getAddressKey } from './getAddressKey';
import { addDuration } from './instants';

const MAX_WRONG_CODES = 100;
const WINDOW_MS = 10 * 60_000;

/** One document per wrong code, so that no request waits for another's write. */
function getWrongCodes({ firestore, ip }: RequestContext): CollectionReference<{ at: string }> {
  return getCollection(firestore.collection('addresses').doc(getAddressKey(ip)), 'wrongCodes');
}

export function recordWrongCode(context: RequestContext, batch: WriteBatch): void {
  batch.create(getWrongCodes(context).doc(), { at: context.clock.getCurrentTime().toISOString() });
}

/** Returns rateLimited when the client's address has sent too many wrong codes. */
export async function findAddressLimitError(context: RequestContext): Promise<ApiError | null> {
  const snapshot = await getWrongCodes(context)
    .where('at', '>', addDuration(context.clock.getCurrentTime(), -WINDOW_MS))
    .limit(MAX_WRONG_CODES)
    .count()
    .get();
  if (snapshot.data().count < MAX_WRONG_CODES) return null;
  return new ApiError('rateLimited', `address ${context.ip} sent ${MAX_WRONG_CODES} wrong codes`, {
    retryAfterMs: WINDOW_MS,
  });
}
