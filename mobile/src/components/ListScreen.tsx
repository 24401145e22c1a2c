import { LegendList } from '@legendapp/list/react-native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useT } from '@/lang';
import { space } from '@/theme';
import { Button } from './Button';
import { Frame, useBottomInset, useColumn, usePullToRefresh, type FrameProps } from './Frame';
import { EmptyState, Loaded, type EmptyProps, type Loading } from './States';

/** The next page is asked for this many screens before the end, so that a fling never waits. */
const SCREENS_AHEAD = 2;

interface List<Item> extends Loading<unknown> {
  items?: Item[];
  hasNextPage?: boolean;
  isFetching?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface Props<Item> extends FrameProps {
  list: List<Item>;
  /** For a list that is not paged. */
  items?: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  /** Reuses a row that has scrolled away for another item. Only for rows that hold no state. */
  recycle?: boolean;
  /** Search, filters and notices, above the first row. */
  header?: ReactNode;
  empty: EmptyProps | null;
}

/** A list with its loading, empty and error states, paging and pull-to-refresh. Children are sheets. */
export function ListScreen<Item>({
  list,
  items,
  keyOf,
  renderItem,
  recycle = false,
  header,
  empty,
  children,
  ...frame
}: Props<Item>): ReactNode {
  const t = useT();
  const refreshControl = usePullToRefresh(list.refetch);
  const inset = useBottomInset();
  const column = useColumn(frame.wide);
  const more = (): void => void list.fetchNextPage?.();

  return (
    <Frame {...frame} look="screen">
      <LegendList
        data={items ?? list.items ?? []}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => <View style={styles.row}>{renderItem(item, index)}</View>}
        // A row is otherwise drawn again only when its item changes.
        extraData={renderItem}
        recycleItems={recycle}
        // Rows without buttons have nothing else that a keyboard could scroll them from.
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onEndReached={list.hasNextPage && !list.isFetching && !list.error ? more : undefined}
        onEndReachedThreshold={SCREENS_AHEAD}
        style={styles.list}
        contentContainerStyle={[
          column,
          styles.content,
          { paddingBottom: (frame.footer ? 0 : inset) + space.lg },
        ]}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={
          <Loaded query={list}>{() => empty && <EmptyState {...empty} />}</Loaded>
        }
        ListFooterComponent={
          list.hasNextPage ? (
            <Button
              label={t('shell.more')}
              variant="plain"
              needsConnection
              busy={list.isFetchingNextPage}
              onPress={more}
            />
          ) : null
        }
      />
      {children}
    </Frame>
  );
}

// In a browser the list's own styles are read as plain CSS, so they spell out what a phone assumes.
const styles = StyleSheet.create({
  list: { flex: 1 },
  content: {
    display: 'flex',
    flexDirection: 'column',
    flexGrow: 1,
    marginLeft: 'auto',
    marginRight: 'auto',
    paddingTop: space.xs,
  },
  header: { gap: space.sm, paddingBottom: space.md },
  row: { paddingBottom: space.sm },
});
