import { useAppSelector } from '../store/hooks';
import { selectCacheEntry } from '../store/slices/cacheSlice';
import { getLocalDate } from '../utils/formatDate';

/** Today in the organisation's time zone, or on the device if the profile is from another day. */
export function useCurrentDate(): string {
  return useAppSelector(state => {
    const profile = selectCacheEntry(state, 'profile');
    const localDate = getLocalDate(Date.now());
    return profile && getLocalDate(profile.loadedAt) === localDate
      ? profile.data.currentDate
      : localDate;
  });
}
