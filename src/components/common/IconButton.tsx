import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  label: string;
  isDisabled?: boolean;
  onPress(): void;
}

export function IconButton({ icon, label, isDisabled, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.card }]}
    >
      <Icon icon={icon} color={isDisabled ? 'outline' : 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADIUS.tile },
});
