import type { Page } from '@paraphe/schema';
import { useLayoutEffect, useMemo, useRef } from 'react';
import { toAppError, type AppError } from '../services/appError';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectCanRequest } from '../store/selectors';
import {
  entryCached,
  entryEvicted,
  selectCacheEntry,
  type CachedData,
  type CacheKey,
} from '../store/slices/cacheSlice';
import { selectPendingTap } from '../store/slices/notificationsSlice';
import { refreshProfile } from '../store/thunks/session';
import { useDeferredFocus } from './useDeferredFocus';

/** Server data as a screen shows it: the last loaded copy, and the state of its refresh. */
export interface Resource<Data = unknown> {
  data: Data | undefined;
  loadedAt: number | undefined;
  error: AppError | null;
  /** The server says that this user may not see the data. */
  isUnavailable: boolean;
  refresh(): Promise<void>;
}

export interface PagedResource<Data = unknown> extends Resource<Data> {
  nextPage?: { isLoading: boolean; load(): void };
}

interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  startedTimeStamp?: number;
  isUninitialized: boolean;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

interface PagedQueryResult<Item> extends QueryResult<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  fetchNextPage(): Promise<unknown>;
}

/** Only the visible screen queries. It refetches on focus, after Sign-in and on reconnection. */
export function useQueryOptions(isEnabled = true): { skip: boolean } {
  const isFocused = useDeferredFocus();
  const canRequest = useAppSelector(state => selectCanRequest(state) && !selectPendingTap(state));
  return { skip: !(isEnabled && isFocused && canRequest) };
}

/** Copies a query's result to the offline cache under `key`, and returns the cached copy. */
export function useResource<Key extends CacheKey>(
  key: Key,
  query: QueryResult<CachedData[Key]>,
): Resource<CachedData[Key]> {
  const dispatch = useAppDispatch();
  const entry = useAppSelector(state => selectCacheEntry(state, key));
  const cause = query.isFetching ? null : query.error;
  const error = useMemo(() => (cause ? toAppError(cause) : null), [cause]);
  const isUnavailable = error?.code === 'notFound' || error?.code === 'role';
  const data = query.isFetching || error ? undefined : query.currentData;
  const loadedAt = query.startedTimeStamp;

  useLayoutEffect(() => {
    if (data && loadedAt) dispatch(entryCached(key, { data, loadedAt }));
    if (isUnavailable) dispatch(entryEvicted(key));
  }, [dispatch, key, data, loadedAt, isUnavailable]);

  // The resource keeps its identity while a request starts or the screen loses focus, so that a
  // memoised list does not render again.
  const latestQuery = useRef(query);
  useLayoutEffect(() => {
    latestQuery.current = query;
  });
  return useMemo(
    () => ({
      data: entry?.data,
      loadedAt: entry?.loadedAt,
      error,
      isUnavailable,
      refresh: async () => {
        const { isUninitialized, refetch } = latestQuery.current;
        await Promise.all([dispatch(refreshProfile()), isUninitialized || refetch()]);
      },
    }),
    [dispatch, entry, error, isUnavailable],
  );
}

type ListKey = { [Key in CacheKey]: CachedData[Key] extends unknown[] ? Key : never }[CacheKey];

export function usePagedResource<Key extends ListKey>(
  key: Key,
  query: PagedQueryResult<CachedData[Key][number]>,
): PagedResource<CachedData[Key]> {
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items) as CachedData[Key], [pages]);
  const resource = useResource(key, { ...query, currentData: items });
  if (!query.hasNextPage || query.isUninitialized) return resource;
  const nextPage = { isLoading: query.isFetching, load: () => void query.fetchNextPage() };
  return { ...resource, nextPage };
}
