import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import {
  FlatList,
  Keyboard,
  RefreshControl,
  ScrollView,
  StyleSheet,
  type FlatListProps,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, ITEM_GAP, TAB_BAR_HEIGHT } from '../../constants/layout';
import { useActivityRecorder } from '../../hooks/useActivityRecorder';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { PagedResource, Resource } from '../../hooks/useResource';
import { useTheme } from '../../hooks/useTheme';
import { Button } from './Button';
import { ResourceSkeleton } from './ResourceStatus';

const SKELETON_ROW_HEIGHTS = [88, 88, 88, 88];

function useScrollProps(resource: Resource | undefined, gap: number): ScrollViewProps {
  const { colors } = useTheme();
  const { isPending, runAction } = useAsyncAction();
  const recordActivity = useActivityRecorder();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom =
    useSafeAreaInsets().bottom + GUTTER + (hasTabBar ? TAB_BAR_HEIGHT + GUTTER : 0);
  return {
    contentContainerStyle: [styles.content, { gap, paddingBottom }],
    keyboardShouldPersistTaps: 'handled',
    onScroll: recordActivity,
    scrollEventThrottle: 50,
    refreshControl: resource && (
      <RefreshControl
        refreshing={isPending}
        onRefresh={() => runAction(resource.refresh)}
        tintColor={colors.primary}
      />
    ),
  };
}

interface ScreenContentProps {
  /** Enables pull to refresh. */
  resource?: Resource;
  children: ReactNode;
}

export function ScreenContent({ resource, children }: ScreenContentProps): ReactElement {
  return <ScrollView {...useScrollProps(resource, ITEM_GAP)}>{children}</ScrollView>;
}

interface ScreenListProps<Item> extends Pick<FlatListProps<Item>, 'renderItem'> {
  resource: PagedResource;
  items: readonly Item[] | undefined;
  header?: ReactElement | null;
  emptyState: ReactElement;
  nextPageLabel: string;
}

/** A virtualised list with its skeleton, its empty state and a button for the next page. */
export function ScreenList<Item extends { id: string }>(
  props: ScreenListProps<Item>,
): ReactElement {
  const { resource, items, header, emptyState, nextPageLabel, renderItem } = props;
  const skeleton = <ResourceSkeleton resource={resource} blockHeights={SKELETON_ROW_HEIGHTS} />;
  return (
    <FlatList
      {...useScrollProps(resource, 0)}
      data={items}
      renderItem={renderItem}
      windowSize={3}
      // Android would detach the header's focused search field.
      removeClippedSubviews={false}
      onScrollBeginDrag={Keyboard.dismiss}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={items ? emptyState : skeleton}
      ListFooterComponent={
        resource.nextPage && (
          <Button
            variant="tinted"
            label={nextPageLabel}
            isBusy={resource.nextPage.isLoading}
            onPress={resource.nextPage.load}
            style={styles.nextPage}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER },
  header: { marginBottom: ITEM_GAP },
  nextPage: { marginTop: ITEM_GAP },
});
