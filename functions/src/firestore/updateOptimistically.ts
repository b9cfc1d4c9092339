import { randomInt } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { GrpcStatus, type DocumentSnapshot } from 'firebase-admin/firestore';
import { ApiError } from '../http/ApiError';

const MAX_RETRY_COUNT = 100;
const MAX_RETRY_DELAY_MS = 200;
const CONTENTION_STATUSES: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.ABORTED,
];

/** Returns false when the document was written after the snapshot was read. */
async function writeIfUnchanged(
  { ref, updateTime }: DocumentSnapshot<unknown>,
  fields: object,
): Promise<boolean> {
  try {
    await (updateTime ? ref.update(fields, { lastUpdateTime: updateTime }) : ref.create(fields));
    return true;
  } catch (error) {
    if (CONTENTION_STATUSES.includes((error as { code?: unknown }).code)) return false;
    throw error;
  }
}

/**
 * Atomically writes and returns the fields that `computeFields` derives from a document. Unlike
 * runTransaction it takes no lock, so a burst of requests on one document does not time out.
 * `computeFields` throws to write nothing, and returns null to wait for another writer.
 */
export async function updateOptimistically<Data, Fields extends Partial<Data>>(
  initialSnapshot: DocumentSnapshot<Data>,
  computeFields: (record: Data | undefined) => Fields | null,
): Promise<Fields> {
  let snapshot = initialSnapshot;
  for (let retryCount = 0; retryCount < MAX_RETRY_COUNT; retryCount++) {
    const fields = computeFields(snapshot.data());
    if (fields && (await writeIfUnchanged(snapshot, fields))) return fields;
    await setTimeout(randomInt(MAX_RETRY_DELAY_MS));
    snapshot = await snapshot.ref.get();
  }
  throw new ApiError('rateLimited', 'too many concurrent requests for the same user', {
    retryAfterMs: 1000,
  });
}
