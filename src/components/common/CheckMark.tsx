import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';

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
    <View style={[styles.circle, { borderColor, backgroundColor }, isDisabled && styles.disabled]}>
      {isChecked && <Icon icon={Check} color="onPrimary" size={15} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { borderStyle: 'dashed', opacity: 0.5 },
});
