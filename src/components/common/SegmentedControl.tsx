import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>(props: Props<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.neutralContainer }]}>
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => props.onChange(value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && { backgroundColor: colors.card }]}>
              <AppText variant="label" color={isSelected ? 'primary' : 'neutral'} align="center">
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: 22 },
  segment: { flexGrow: 1, flexShrink: 1, padding: 4 },
  pill: { flexGrow: 1, justifyContent: 'center', borderRadius: 18, paddingHorizontal: 6 },
});
