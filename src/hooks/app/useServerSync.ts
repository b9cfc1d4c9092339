import { useEffect } from 'react';
import { useGetProfileQuery } from '../../store/api/profileApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCanRequest, selectLocale, selectProfile } from '../../store/selectors';
import { selectPhase } from '../../store/slices/sessionSlice';
import { synchroniseLocale, synchronisePushToken } from '../../store/thunks/settings';
import { useIsForeground } from '../useIsForeground';

const POLLING_INTERVAL_MS = 30_000;
const RECOVERY_INTERVAL_MS = 5_000;

/** Polls `GET /me` in the foreground, and tells the server the language and the push token. */
export function useServerSync(): void {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const phase = useAppSelector(selectPhase);
  const { isConnected, isServerReachable } = useAppSelector(state => state.connectivity);
  const intervalMs = isServerReachable ? POLLING_INTERVAL_MS : RECOVERY_INTERVAL_MS;
  useGetProfileQuery(undefined, {
    skip: phase !== 'active' || !isConnected,
    pollingInterval: isForeground ? intervalMs : 0,
    // A listener applies the response, so a poll need not render the navigator.
    selectFromResult: () => ({}),
  });

  const canRequest = useAppSelector(selectCanRequest);
  const locale = useAppSelector(selectLocale);
  const hasProfile = useAppSelector(state => selectProfile(state) !== undefined);
  // A poll does not trigger this write: two phones set to different languages would otherwise
  // overwrite each other, and so extend their sessions, for as long as both are open.
  useEffect(() => {
    if (canRequest && hasProfile) void dispatch(synchroniseLocale(locale));
  }, [canRequest, dispatch, hasProfile, locale]);

  const isPermissionGranted = useAppSelector(
    state => state.capabilities.notificationPermission === 'granted',
  );
  useEffect(() => {
    if (canRequest) void dispatch(synchronisePushToken(isPermissionGranted));
  }, [canRequest, dispatch, isPermissionGranted]);
}
