import {
  memo,
  useCallback,
  useDeferredValue,
  useMemo,
  useState,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Card, Column } from '@/shared/components/ui';
import { spacing } from '@/shared/theme';

import { useDragController } from '../hooks/useDragController';
import { SortableRow, type RowPosition } from './SortableRow';

/** Enough to fill a phone's viewport. The other rows mount in a later, interruptible render. */
const INITIAL_ROW_COUNT = 12;

type RenderItem<Item> = (item: Item, position: RowPosition) => ReactNode;

interface ItemRowProps<Item> extends ComponentProps<typeof SortableRow> {
  item: Item;
  renderItem: RenderItem<Item>;
}

function ItemRow<Item>({ item, renderItem, ...rowProps }: ItemRowProps<Item>) {
  const { index, rowCount, moveRow } = rowProps;
  return <SortableRow {...rowProps}>{renderItem(item, { index, rowCount, moveRow })}</SortableRow>;
}

const MemoizedItemRow = memo(ItemRow) as typeof ItemRow;

/** Rows are memoized on `item`, so `renderItem` and `onMove` must have stable identities. */
interface SortableListProps<Item> {
  items: readonly Item[];
  getId: (item: Item) => string;
  getLabel: (item: Item) => string;
  renderItem: RenderItem<Item>;
  onMove: (fromIndex: number, toIndex: number) => void;
  /** The height of a row until it is measured. */
  estimatedRowHeight: number;
  header: ReactNode;
  footer: ReactNode;
  emptyState?: ReactNode;
}

/** A scroll view with a card of rows, of any heights, that can be dragged into another order. */
export function SortableList<Item>(props: SortableListProps<Item>) {
  const { items, getId, getLabel, renderItem, onMove, estimatedRowHeight } = props;
  const [measuredHeights, setMeasuredHeights] = useState<Record<string, number>>({});
  const mountedRowCount = useDeferredValue(Infinity, INITIAL_ROW_COUNT);
  const ids = useMemo(() => items.map(getId), [items, getId]);
  const heights = useMemo(
    () => Object.fromEntries(ids.map((id) => [id, measuredHeights[id] ?? estimatedRowHeight])),
    [ids, measuredHeights, estimatedRowHeight],
  );
  const listHeight = Object.values(heights).reduce((sum, height) => sum + height, 0);

  const recordHeight = useCallback((id: string, height: number) => {
    setMeasuredHeights((previous) =>
      previous[id] === height ? previous : { ...previous, [id]: height },
    );
  }, []);
  const moveRow = useCallback(
    (fromIndex: number, toIndex: number) => {
      onMove(fromIndex, toIndex);
      AccessibilityInfo.announceForAccessibility(`Moved to position ${toIndex + 1}`);
    },
    [onMove],
  );
  const { controller, scrollRef, handleScroll, viewportHeight, contentHeight, listTop } =
    useDragController({ ids, heights, onMove: moveRow });

  return (
    <Animated.ScrollView
      ref={scrollRef}
      onScroll={handleScroll}
      onLayout={({ nativeEvent }) => viewportHeight.set(nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => contentHeight.set(height)}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <Column
        gap="md"
        onLayout={({ nativeEvent }) => listTop.set(nativeEvent.layout.height)}
        style={styles.header}
      >
        {props.header}
      </Column>
      <Card style={styles.card}>
        {items.length === 0 ? (
          props.emptyState
        ) : (
          <View style={{ height: listHeight }}>
            {items.slice(0, mountedRowCount).map((item, index) => (
              <MemoizedItemRow
                key={getId(item)}
                id={getId(item)}
                label={getLabel(item)}
                item={item}
                index={index}
                rowCount={items.length}
                renderItem={renderItem}
                controller={controller}
                moveRow={moveRow}
                onMeasure={recordHeight}
              />
            ))}
          </View>
        )}
      </Card>
      <Column gap="md" style={styles.footer}>
        {props.footer}
      </Column>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  // Spans the screen's side padding, so that shadows are not clipped.
  scrollView: { marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  header: { paddingBottom: spacing.sm },
  card: { padding: 0 },
  footer: { paddingTop: spacing.md },
});
