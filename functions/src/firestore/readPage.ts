import type { Page, PageQuery } from '@paraphe/schema';
import { FieldPath, type OrderByDirection, type Query } from 'firebase-admin/firestore';
import { decodeCursor, encodeCursor } from './cursor';

interface PageOrder<Data> {
  /** Names the list and its filters. A cursor from another scope is refused. */
  scope: string;
  sortFields: readonly (keyof Data & string)[];
  direction: OrderByDirection;
}

/** Reads one page of `query`, sorted by `sortFields` and then by document id. */
export async function readPage<Data>(
  query: Query<Data>,
  { scope, sortFields, direction }: PageOrder<Data>,
  { limit, cursor }: PageQuery,
): Promise<Page<Data>> {
  let pageQuery = [...sortFields, FieldPath.documentId()].reduce<Query<Data>>(
    (sortedQuery, field) => sortedQuery.orderBy(field, direction),
    query,
  );
  if (cursor) {
    const { sortValues, documentId } = decodeCursor(scope, cursor, sortFields.length);
    pageQuery = pageQuery.startAfter(...sortValues, documentId);
  }

  // The extra row tells whether another page exists.
  const { docs } = await pageQuery.limit(limit + 1).get();
  const lastDocument = docs.length > limit ? docs[limit - 1] : undefined;
  return {
    items: docs.slice(0, limit).map(document => document.data()),
    nextCursor: lastDocument
      ? encodeCursor(scope, {
          sortValues: sortFields.map(field => lastDocument.get(field)),
          documentId: lastDocument.id,
        })
      : null,
  };
}

export function mapPage<Data, Item>(page: Page<Data>, mapItem: (record: Data) => Item): Page<Item> {
  return { items: page.items.map(record => mapItem(record)), nextCursor: page.nextCursor };
}
