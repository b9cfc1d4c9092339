import type { Attachment } from '@paraphe/schema';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { getCollection, getOrganisations } from '../firestore/collections';

/** A Firestore document holds at most 1 MiB. */
const CHUNK_BYTES = 900 * 1024;

interface Chunk {
  bytes: Buffer;
}

function listChunkReferences(
  firestore: Firestore,
  orgId: string,
  { storageKey, sizeBytes }: Attachment,
): DocumentReference<Chunk>[] {
  const chunks = getCollection<Chunk>(
    getOrganisations(firestore).doc(orgId),
    `files/${storageKey}/chunks`,
  );
  return Array.from({ length: Math.ceil(sizeBytes / CHUNK_BYTES) }, (_, index) =>
    chunks.doc(`${index}`),
  );
}

/** Each chunk is its own write, because a whole file would exceed the 10 MiB limit of a commit. */
export async function writeChunks(
  firestore: Firestore,
  orgId: string,
  attachment: Attachment,
  bytes: Buffer,
): Promise<void> {
  await Promise.all(
    listChunkReferences(firestore, orgId, attachment).map((reference, index) =>
      reference.set({ bytes: bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES) }),
    ),
  );
}

/** Reads one chunk at a time, so that a slow client does not hold a whole file in memory. */
export async function* readChunks(
  firestore: Firestore,
  orgId: string,
  attachment: Attachment,
): AsyncGenerator<Buffer> {
  for (const reference of listChunkReferences(firestore, orgId, attachment)) {
    const chunk = (await reference.get()).data();
    if (!chunk) throw new Error(`chunk ${reference.id} of attachment ${attachment.id} is missing`);
    yield chunk.bytes;
  }
}
