import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { getSharedStyle } from '../../utils/getSharedStyle';

const MIN_START_WIDTH = 110;

interface Props {
  start: ReactNode;
  end: ReactNode;
  align?: 'center' | 'flex-start';
}

/** Puts `end` on the right, or on its own line when it does not fit. Nothing is truncated. */
export function SplitRow({ start, end, align = 'center' }: Props): ReactElement {
  const { fontScale } = useTheme().window;
  return (
    <View style={[styles.row, getSharedStyle('alignItems', align)]}>
      <View style={[styles.start, getSharedStyle('flexBasis', MIN_START_WIDTH * fontScale)]}>
        {start}
      </View>
      <View style={styles.end}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 2 },
  start: { flexGrow: 1, flexShrink: 1, gap: 2 },
  end: { maxWidth: '100%', marginLeft: 'auto', gap: 2 },
});
