import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { getSharedStyle } from '../../utils/getSharedStyle';

interface Props extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  /** Takes the space that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap = 2, align, fill, style, ...viewProps }: Props): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        getSharedStyle('columnGap', gap),
        getSharedStyle('rowGap', gap),
        getSharedStyle('alignItems', align),
        fill && styles.fill,
        style,
      ]}
    />
  );
}

export function Row({ wrap, style, ...props }: Props & { wrap?: boolean }): ReactElement {
  return (
    <Column gap={12} align="center" {...props} style={[styles.row, wrap && styles.wrap, style]} />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
