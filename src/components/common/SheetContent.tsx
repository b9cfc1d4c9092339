import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type FlatListProps, type ScrollViewProps } from 'react-native';
import { FlatList, ScrollView } from 'react-native-actions-sheet';
import { GUTTER, ITEM_GAP } from '../../constants/layout';
import { useActivityRecorder } from '../../hooks/useActivityRecorder';

function useScrollProps(): ScrollViewProps {
  return {
    tabIndex: 0,
    style: styles.scroll,
    keyboardShouldPersistTaps: 'handled',
    onScroll: useActivityRecorder(),
  };
}

export function SheetContent({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView {...useScrollProps()} contentContainerStyle={[styles.content, styles.spaced]}>
      {children}
    </ScrollView>
  );
}

/** Virtualised content, for the `list` of a Sheet. */
export function SheetList<Item>(props: FlatListProps<Item>): ReactElement {
  return (
    <FlatList
      {...useScrollProps()}
      contentContainerStyle={styles.content}
      windowSize={3}
      // Android's default can leave rows undrawn under a transform, which the sheet has.
      removeClippedSubviews={false}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 1 },
  content: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GUTTER },
  spaced: { gap: ITEM_GAP },
});
