import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppWindow } from '../components/app/AppWindow';
import { ErrorBoundary } from '../components/app/ErrorBoundary';
import { ToastHost } from '../components/app/ToastHost';
import { useAppLifecycle } from '../hooks/app/useAppLifecycle';
import { useSessionExpiry } from '../hooks/app/useSessionExpiry';
import { LocaleContext } from '../hooks/useLocale';
import { RecoveryScreen } from '../screens/RecoveryScreen';
import { useAppSelector } from '../store/hooks';
import { selectLocale } from '../store/selectors';
import { selectIsUnlocked } from '../store/slices/sessionSlice';
import { AuthNavigator } from './AuthNavigator';
import { WorkspaceNavigator } from './WorkspaceNavigator';

// With display: 'none', iOS would destroy the native stack and its scroll offsets. Only a browser
// reads `visibility`, which takes the screens out of its tab order.
const HIDDEN_STYLE = { opacity: 0, pointerEvents: 'none', visibility: 'hidden' } as const;

export function RootNavigator(): ReactElement {
  useAppLifecycle();
  useSessionExpiry();
  const locale = useAppSelector(selectLocale);
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const hasWorkspace = useAppSelector(state => state.session.hasWorkspace);
  const userId = useAppSelector(state => state.session.enrolment?.userId);
  return (
    <LocaleContext value={locale}>
      <AppWindow>
        <ErrorBoundary
          renderFallback={resetBoundary => <RecoveryScreen onReload={resetBoundary} />}
        >
          {hasWorkspace && (
            <View
              key={userId}
              collapsable={false}
              aria-hidden={!isUnlocked}
              style={[StyleSheet.absoluteFill, !isUnlocked && HIDDEN_STYLE]}
            >
              <WorkspaceNavigator />
              <ToastHost />
            </View>
          )}
          {!isUnlocked && <AuthNavigator />}
        </ErrorBoundary>
      </AppWindow>
    </LocaleContext>
  );
}
