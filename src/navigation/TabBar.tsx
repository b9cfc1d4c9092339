import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { FLOATING_SHADOW, GUTTER, TAB_BAR_HEIGHT } from '../constants/layout';
import { useTheme } from '../hooks/useTheme';
import type { TabParamList } from '../types/navigation';
import { TabButton } from './TabButton';

export function TabBar(props: BottomTabBarProps): ReactElement {
  const { state, descriptors, navigation, insets } = props;
  const { colors } = useTheme();
  const paddingBottom = Math.max(insets.bottom, GUTTER);
  const focusedKey = state.routes[state.index]?.key ?? '';
  const screenStyle = descriptors[focusedKey]?.options.tabBarStyle as ViewStyle | undefined;
  const openTab = useCallback(
    (name: string) => navigation.navigate(name, undefined, { merge: true }),
    [navigation],
  );
  return (
    <View style={[styles.container, { paddingBottom }, screenStyle]}>
      <View style={[styles.backdrop, { backgroundColor: colors.background }]} />
      <View
        role="tablist"
        style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.divider }]}
      >
        {state.routes.map(route => (
          <TabButton
            key={route.key}
            name={route.name as keyof TabParamList}
            isSelected={route.key === focusedKey}
            onPress={openTab}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingHorizontal: GUTTER },
  // Content scrolls behind the bar but does not reappear below it.
  backdrop: { position: 'absolute', left: 0, right: 0, bottom: 0, top: TAB_BAR_HEIGHT / 2 },
  bar: {
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: 6,
    borderWidth: 1,
    borderRadius: 28,
    boxShadow: FLOATING_SHADOW,
  },
});
