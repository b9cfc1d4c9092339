import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { LIST_ROW_STYLE } from '../common/Card';
import { TileRow } from '../common/TileRow';
import { Touchable } from '../common/Touchable';

interface Props {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  isOn: boolean;
  isDisabled: boolean;
  onToggle(): void;
}

/** The whole row is the switch. */
export function ToggleRow({ isOn, isDisabled, onToggle, ...content }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={onToggle}
      style={LIST_ROW_STYLE}
    >
      <TileRow {...content}>
        <View
          style={[
            styles.track,
            { backgroundColor: isOn ? colors.primary : colors.outline },
            isOn && styles.on,
            isDisabled && styles.disabled,
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: colors.card }]} />
        </View>
      </TileRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADIUS.full },
  on: { alignItems: 'flex-end' },
  disabled: { opacity: 0.45 },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.full },
});
