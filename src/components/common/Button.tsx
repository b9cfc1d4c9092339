import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '../../constants/colors';
import { BUTTON_HEIGHT, RADIUS } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  accessibilityLabel?: string;
  variant?: 'filled' | 'outlined' | 'tinted' | 'text';
  tone?: Tone;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function Button({
  label,
  accessibilityLabel,
  variant = 'filled',
  tone = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  const color = variant === 'filled' ? 'onPrimary' : tone;
  const isLarge = variant === 'filled' || variant === 'outlined';
  const surface = {
    filled: { backgroundColor: colors[tone] },
    outlined: { borderWidth: 1, borderColor: colors[tone] },
    tinted: { backgroundColor: colors[`${tone}Container`], paddingHorizontal: 14 },
    text: null,
  }[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        isLarge && styles.large,
        surface,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon icon={icon} color={color} size={isLarge ? 20 : 18} />}
      <AppText
        variant={isLarge ? 'button' : 'bodyStrong'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 8, borderRadius: RADIUS.full },
  large: { minHeight: BUTTON_HEIGHT, paddingHorizontal: 24, paddingVertical: 8 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
