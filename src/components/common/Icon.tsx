import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName, Tone } from '../../constants/colors';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the text or control beside it carries the meaning. */
export const Icon = memo(function Icon(props: IconProps): ReactElement {
  const { icon: Glyph, color = 'text', size = 20 } = props;
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
});

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = TOUCH_TARGET_SIZE,
}: IconTileProps): ReactElement {
  const backgroundColor = useTheme().colors[`${tone}Container`];
  const borderRadius = size > TOUCH_TARGET_SIZE ? RADIUS.card : RADIUS.tile;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon icon={icon} color={tone} size={size * 0.48} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
