import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useActivityRecorder } from '../../hooks/useActivityRecorder';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { useAppSelector } from '../../store/hooks';
import { selectIsSessionOpen } from '../../store/slices/sessionSlice';
import { SessionWarning } from './SessionWarning';

/**
 * The root of a native window: the app's own, and each sheet's. It records touches, and draws the
 * session warning and the background blur above the content.
 */
export function AppWindow({ children }: { children: ReactNode }): ReactElement {
  const { BlurOverlay } = useServices();
  const { colors, isDark } = useTheme();
  const isForeground = useIsForeground();
  const isSessionOpen = useAppSelector(selectIsSessionOpen);
  const recordActivity = useActivityRecorder();
  return (
    <GestureHandlerRootView>
      <View
        style={styles.content}
        onStartShouldSetResponderCapture={() => {
          recordActivity();
          return false;
        }}
      >
        {children}
      </View>
      {isSessionOpen && <SessionWarning />}
      {!isForeground && <BlurOverlay color={colors.background} isDark={isDark} />}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  // A stacking context of its own keeps a child with a zIndex under the blur.
  content: { flex: 1, zIndex: 0, overflow: 'hidden' },
});
