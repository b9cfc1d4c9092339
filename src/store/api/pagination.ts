import { MAX_PAGE_SIZE, type Page } from '@paraphe/schema';
import type { QueryReturnValue } from '@reduxjs/toolkit/query';
import type { AppError } from '../../services/appError';
import type { HttpRequest, HttpResult } from '../../services/httpClient';

const MAX_PAGE_COUNT = 100;

export type Cursor = string | null;

export const CURSOR_PAGINATION = {
  initialPageParam: null as Cursor,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor,
};

type QueryResult = QueryReturnValue<unknown, AppError>;

/** Loads a whole list, page by page. An item that moved between two pages is kept once. */
export async function loadAllPages<Item extends { id: string }>(
  baseQuery: (request: HttpRequest) => QueryResult | PromiseLike<QueryResult>,
  { url, params }: HttpRequest,
): Promise<HttpResult<Item[]>> {
  const itemsById = new Map<string, Item>();
  let cursor: Cursor = null;
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
    const result = await baseQuery({ url, params: { ...params, limit: MAX_PAGE_SIZE, cursor } });
    if (result.error) return { error: result.error };
    const page = result.data as Page<Item>;
    page.items.forEach(item => itemsById.set(item.id, item));
    cursor = page.nextCursor;
    if (!cursor) break;
  }
  return { data: Array.from(itemsById.values()) };
}
