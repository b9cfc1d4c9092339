import type {
  AccountOverview,
  AccountTransaction,
  Alert,
  Device,
  ListFilter,
  OrderDetail,
  OrderSummary,
  Profile,
} from '@paraphe/schema';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CacheEntries, CacheEntry } from '../../services/OfflineCache';
import { userDataErased } from './sessionSlice';

const MAX_DETAIL_ENTRIES = 100;
const DETAIL_KEY = /^(order|transactions)\//;

export type CachedData = {
  profile: Profile;
  accounts: AccountOverview;
  alerts: Alert[];
  devices: Device[];
} & Record<`orders/${ListFilter}`, OrderSummary[]> &
  Record<`order/${string}`, OrderDetail> &
  Record<`transactions/${string}`, AccountTransaction[]>;

export type CacheKey = keyof CachedData;

function getEntry<Key extends CacheKey>(
  entries: CacheEntries,
  key: Key,
): CacheEntry<CachedData[Key]> | undefined {
  return entries[key] as CacheEntry<CachedData[Key]> | undefined;
}

function evictOldestDetails(entries: CacheEntries): void {
  Object.entries(entries)
    .filter(([key]) => DETAIL_KEY.test(key))
    .sort(([, left], [, right]) => right.loadedAt - left.loadedAt)
    .slice(MAX_DETAIL_ENTRIES)
    .forEach(([key]) => Reflect.deleteProperty(entries, key));
}

/** The data that screens have shown. Screens render it, online and offline. */
export const cacheSlice = createSlice({
  name: 'cache',
  initialState: {} as CacheEntries,
  reducers: create => ({
    cacheRestored: create.reducer((_state, { payload }: PayloadAction<CacheEntries>) => payload),
    entryCached: create.preparedReducer(
      (key: CacheKey, entry: CacheEntry) => ({ payload: { key, entry, now: Date.now() } }),
      (state, { payload: { key, entry, now } }) => {
        const cachedAt = state[key]?.loadedAt ?? 0;
        // A slow response must not replace newer data. A time after `now` is a clock change.
        if (cachedAt >= entry.loadedAt && cachedAt <= now) return;
        state[key] = entry;
        evictOldestDetails(state);
      },
    ),
    entryEvicted: create.reducer((state, { payload }: PayloadAction<CacheKey>) => {
      Reflect.deleteProperty(state, payload);
    }),
    /** Removes the orders from To sign and from the badge without waiting for a refetch. */
    ordersDecided: create.reducer((state, { payload: orderIds }: PayloadAction<string[]>) => {
      const queue = getEntry(state, 'orders/toSign');
      if (queue) queue.data = queue.data.filter(order => !orderIds.includes(order.id));
      const profile = getEntry(state, 'profile')?.data;
      if (profile) profile.toSignCount = Math.max(0, profile.toSignCount - orderIds.length);
    }),
  }),
  extraReducers: builder => builder.addCase(userDataErased, () => ({})),
});

export const { cacheRestored, entryCached, entryEvicted, ordersDecided } = cacheSlice.actions;

export function selectCacheEntry<Key extends CacheKey>(
  state: { cache: CacheEntries },
  key: Key,
): CacheEntry<CachedData[Key]> | undefined {
  return getEntry(state.cache, key);
}
