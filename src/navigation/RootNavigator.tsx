import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppWindow } from '../components/app/AppWindow';
import { ErrorBoundary } from '../components/app/ErrorBoundary';
import { ToastHost } from '../components/app/ToastHost';
import { useAppLifecycle } from '../hooks/app/useAppLifecycle';
import { useSessionExpiry } from '../hooks/app/useSessionExpiry';
import { RecoveryScreen } from '../screens/RecoveryScreen';
import { useAppSelector } from '../store/hooks';
import { selectIsUnlocked } from '../store/slices/sessionSlice';
import { AuthNavigator } from './AuthNavigator';
import { WorkspaceNavigator } from './WorkspaceNavigator';

export function RootNavigator(): ReactElement {
  useAppLifecycle();
  useSessionExpiry();
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const hasWorkspace = useAppSelector(state => state.session.hasWorkspace);
  const userId = useAppSelector(state => state.session.enrolment?.userId);
  return (
    <AppWindow>
      <ErrorBoundary renderFallback={resetBoundary => <RecoveryScreen onReload={resetBoundary} />}>
        {hasWorkspace && (
          <View key={userId} style={isUnlocked ? styles.visible : styles.hidden}>
            <WorkspaceNavigator />
            <ToastHost />
          </View>
        )}
        {!isUnlocked && <AuthNavigator />}
      </ErrorBoundary>
    </AppWindow>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
