import type { Locale, OrderSummary, Profile } from '@paraphe/schema';
import { SYSTEM_LOCALE } from '../i18n';
import { readClaims } from '../services/idToken';
import type { CacheEntry } from '../services/OfflineCache';
import type { Enrolment } from '../services/storedSettings';
import { selectCacheEntry } from './slices/cacheSlice';
import type { RootState } from './types';

export function selectProfile(state: RootState): Profile | undefined {
  return selectCacheEntry(state, 'profile')?.data;
}

/** Uses the token's role until `GET /me` has answered, so that the tabs are right at once. */
export function selectIsApprover(state: RootState): boolean {
  const { idToken } = state.session;
  return (selectProfile(state)?.role ?? (idToken && readClaims(idToken).role)) === 'approver';
}

export function selectLocale(state: RootState): Locale {
  return state.preferences.locale ?? selectProfile(state)?.locale ?? SYSTEM_LOCALE;
}

/** While offline, screens show the cache and every write is disabled. */
export function selectIsOffline({ session, connectivity }: RootState): boolean {
  return (
    session.phase === 'readOnly' || !connectivity.isConnected || !connectivity.isServerReachable
  );
}

export function selectCanRequest(state: RootState): boolean {
  return state.session.phase === 'active' && !selectIsOffline(state);
}

export function requireEnrolment({ session }: RootState): Enrolment {
  if (!session.enrolment) throw new Error(`enrolment is null in phase ${session.phase}`);
  return session.enrolment;
}

/** Returns the most recently loaded copy of an order, from its detail or from a list row. */
export function selectLatestOrder(state: RootState, orderId: string): OrderSummary | undefined {
  let latest: CacheEntry<OrderSummary> | undefined = selectCacheEntry(state, `order/${orderId}`);
  for (const key of ['orders/toSign', 'orders/signed', 'orders/rejected'] as const) {
    const list = selectCacheEntry(state, key);
    if (!list || list.loadedAt <= (latest?.loadedAt ?? 0)) continue;
    const row = list.data.find(order => order.id === orderId);
    if (row) latest = { data: row, loadedAt: list.loadedAt };
  }
  return latest?.data;
}
