import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { getSharedStyle } from '../../utils/getSharedStyle';

interface Props {
  isChecked: boolean;
  isDisabled?: boolean;
  tone?: 'primary' | 'error';
}

/** The drawing of a checkbox. Its parent is the control. */
export function CheckMark({ isChecked, isDisabled, tone = 'primary' }: Props): ReactElement {
  const { colors } = useTheme();
  const borderColor = isChecked || tone === 'error' ? colors[tone] : colors.outline;
  const backgroundColor = isChecked ? colors[tone] : colors.card;
  return (
    <View
      style={[
        styles.circle,
        getSharedStyle('borderColor', borderColor),
        getSharedStyle('backgroundColor', backgroundColor),
        isDisabled && styles.disabled,
      ]}
    >
      {isChecked && <View style={[styles.tick, getSharedStyle('borderColor', colors.onPrimary)]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { width: 24, height: 24, borderRadius: 12, borderWidth: 1.5, alignItems: 'center' },
  // Two borders of a rotated box: Select all draws a screenful at once, where SVG is slow.
  tick: {
    width: 6,
    height: 12,
    marginTop: 4,
    borderRightWidth: 2,
    borderBottomWidth: 2,
    transform: 'rotate(45deg)',
  },
  disabled: { borderStyle: 'dashed', opacity: 0.5 },
});
