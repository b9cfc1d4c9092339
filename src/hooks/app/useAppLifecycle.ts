import { useEffect, useLayoutEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { i18n } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectLocale } from '../../store/selectors';
import { connectionChanged } from '../../store/slices/connectivitySlice';
import { refreshCapabilities } from '../../store/thunks/capabilities';
import { handleNotificationTap, handlePushMessage } from '../../store/thunks/notifications';
import { endExpiredSession, refreshProfile } from '../../store/thunks/session';
import { startApp } from '../../store/thunks/startApp';
import { useIsForeground } from '../useIsForeground';
import { useServices } from '../useServices';

/** Starts the app and feeds the platform's events to the store. */
export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();
  const { networkMonitor, pushGateway } = useServices();
  const locale = useAppSelector(selectLocale);

  useLayoutEffect(() => {
    void i18n.changeLanguage(locale);
  }, [locale]);

  useEffect(() => {
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') return;
      // Timers do not run in the background.
      dispatch(endExpiredSession());
      void dispatch(refreshCapabilities());
      void dispatch(refreshProfile());
    });
    const unsubscribers = [
      () => appStateSubscription.remove(),
      networkMonitor.subscribe(isConnected => dispatch(connectionChanged(isConnected))),
      pushGateway.onMessage(message => void dispatch(handlePushMessage(message))),
      pushGateway.onOpen(message => dispatch(handleNotificationTap(message))),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [dispatch, networkMonitor, pushGateway]);

  // The system can launch the app in the background, where a locked Keychain refuses to be read.
  const isForeground = useIsForeground();
  const hasStarted = useRef(false);
  useEffect(() => {
    if (!isForeground || hasStarted.current) return;
    hasStarted.current = true;
    void dispatch(startApp());
  }, [dispatch, isForeground]);
}
