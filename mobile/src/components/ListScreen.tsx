import { memo, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useT } from '@/lang';
import { space } from '@/theme';
import { Button } from './Button';
import { Frame, useBottomInset, useColumn, usePullToRefresh, type FrameProps } from './Frame';
import { EmptyState, Loaded, type EmptyProps, type Loading } from './States';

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
  /** Search, filters and notices, above the first row. */
  header?: ReactNode;
  empty: EmptyProps | null;
}

/** A list with its loading, empty and error states, paging and pull-to-refresh. Children are sheets. */
export function ListScreen<Item>({
  list,
  items = list.items,
  keyOf,
  renderItem,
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
      <FlatList
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }): ReactElement => (
          <Cell item={item} index={index} draw={renderItem} />
        )}
        initialNumToRender={10}
        // Few rows at a time, so that drawing them never takes a whole frame.
        maxToRenderPerBatch={2}
        updateCellsBatchingPeriod={16}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onEndReached={list.hasNextPage && !list.isFetching && !list.error ? more : undefined}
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

interface CellProps<Item> {
  item: Item;
  index: number;
  draw: Props<Item>['renderItem'];
}

function PlainCell<Item>({ item, index, draw }: CellProps<Item>): ReactNode {
  return <View style={styles.row}>{draw(item, index)}</View>;
}

/** Scrolling asks for every row again. A long list also keeps its `renderItem` the same. */
const Cell = memo(PlainCell) as typeof PlainCell;

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: space.xs },
  header: { gap: space.sm, paddingBottom: space.md },
  row: { paddingBottom: space.sm },
});
