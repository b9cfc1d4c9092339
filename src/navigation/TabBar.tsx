import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { FLOATING_SHADOW, GUTTER, TAB_BAR_HEIGHT } from '../constants/layout';
import { useTheme } from '../hooks/useTheme';
import type { TabParamList } from '../types/navigation';
import { TabButton } from './TabButton';

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const backgroundColor = useTheme().colors.card;
  const bottom = Math.max(insets.bottom, GUTTER);
  const focusedKey = state.routes[state.index]?.key ?? '';
  const screenStyle = descriptors[focusedKey]?.options.tabBarStyle as ViewStyle | undefined;
  return (
    <View role="tablist" style={[styles.bar, { backgroundColor, bottom }, screenStyle]}>
      {state.routes.map(route => (
        <TabButton
          key={route.key}
          name={route.name as keyof TabParamList}
          isSelected={route.key === focusedKey}
          onPress={() => navigation.navigate(route.name, route.params)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: 6,
    borderRadius: 28,
    boxShadow: FLOATING_SHADOW,
  },
});
