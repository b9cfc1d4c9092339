import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../constants/layout';
import { useActivityRecorder } from '../../hooks/useActivityRecorder';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** The base of every control: a 44-point target that shows when it is pressed. */
export function Touchable({ style, onPress, ...pressableProps }: Props): ReactElement {
  const recordActivity = useActivityRecorder();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      onPress={() => {
        // A screen reader or a keyboard activates a control without a touch.
        recordActivity();
        onPress();
      }}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
