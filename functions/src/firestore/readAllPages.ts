import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const PAGE_SIZE = 200;

/** Yields every result of `query`, one bounded page at a time. The caller may update the rows. */
export async function* readAllPages<Data>(
  query: Query<Data>,
): AsyncGenerator<QueryDocumentSnapshot<Data>[]> {
  let lastDocument: QueryDocumentSnapshot<Data> | undefined;
  do {
    const pageQuery = lastDocument ? query.startAfter(lastDocument) : query;
    const { docs } = await pageQuery.limit(PAGE_SIZE).get();
    if (docs.length > 0) yield docs;
    lastDocument = docs[PAGE_SIZE - 1];
  } while (lastDocument);
}
