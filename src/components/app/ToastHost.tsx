import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import FlashMessage, { hideMessage, type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_SHADOW, GUTTER, RADIUS, TOUCH_TARGET_SIZE } from '../../constants/layout';
import { Notice } from '../common/Notice';

const TOAST_DURATION_MS = 4000;

function Toast({ message }: MessageComponentProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Pressable onPress={() => hideMessage()} style={[styles.toast, { marginTop: top + 10 }]}>
      <Notice tone={message.type === 'success' ? 'success' : 'error'} title={message.message} />
    </Pressable>
  );
}

export function ToastHost(): ReactElement {
  return <FlashMessage animated={false} duration={TOAST_DURATION_MS} MessageComponent={Toast} />;
}

const styles = StyleSheet.create({
  toast: {
    // The back button stays reachable.
    marginLeft: GUTTER + TOUCH_TARGET_SIZE + 8,
    marginRight: GUTTER,
    borderRadius: RADIUS.card,
    boxShadow: FLOATING_SHADOW,
  },
});
