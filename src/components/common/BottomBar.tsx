import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_SHADOW, GUTTER, RADIUS } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';

/** Holds a screen's main actions below its scrolling content. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const { card: backgroundColor, divider: borderColor } = useTheme().colors;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, GUTTER);
  return (
    <View style={[styles.bar, { backgroundColor, borderColor, paddingBottom }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingTop: 14,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    boxShadow: FLOATING_SHADOW,
  },
});
