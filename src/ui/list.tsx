import { type ComponentProps, type ReactNode, type Ref, useCallback, useContext, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SafeAreaFrameContext } from 'react-native-safe-area-context';
import { Column } from './layout';
import {
  type Cell,
  CellView,
  countVisibleCells,
  flattenSections,
  LeadingCells,
  type ListSection,
  RenderItemContext,
} from './list-cells';
import { memoizeContainer } from './memoize-container';
import { SPACING } from './theme';
import { useListScroll } from './use-list-scroll';

interface ListProps<Item> {
  getKey: (item: Item) => string | number;
  /** A row is unmounted when it scrolls away, so it must not keep state of its own. */
  renderItem: (item: Item) => ReactNode;
  /** Scrolls with the list. */
  header?: ReactNode;
  /** The least height of a tall `header`, or of extra rows in the screen's footer. The first commit omits the rows that it displaces. */
  occupiedHeight?: number;
  /** The least height of a row. With it, a list at its top holds only the rows that fill a screen with a footer. */
  getMinRowHeight?: (item: Item) => number;
  /** Keeps one more row mounted under those, to move up at once when a row leaves. Its successor mounts afterwards. */
  hasSpareRow?: boolean;
  footer?: ReactNode;
  /** Shown under the header when there are no items. */
  empty?: ReactNode;
  onEndReached?: () => void;
  /** The list scrolls to the top each time this changes to a defined value. */
  scrollResetKey?: string | number;
}

const USUAL_SCREEN_HEIGHT = 740;
/** Of a screen's header and footer together. */
const BARS_HEIGHT = 130;
/** In viewports of mounted rows. At its top a list mounts only the visible rows, so it opens in one commit. */
const WINDOW_SIZES = { atTop: 1, scrolled: 5 };
/** The content keeps room for unmounted rows, because a fling stops where the content ends. No row is shorter. */
const RESERVED_ROWS = { count: 30, height: 40 };
const MEASURING_CELL: Cell<never> = { type: 'measuring' };
const NO_VIRTUAL_CELLS = [MEASURING_CELL];

/** `getMinRowHeight` for a `ListRow` and its divider. */
export function getListRowHeight(): number {
  return 61;
}

const renderNothing = (): null => null;

interface CellListProps extends Omit<ComponentProps<typeof FlatList<Cell<never>>>, 'renderItem'> {
  listRef: Ref<FlatList>;
  minHeight: number;
}

function CellListView({ listRef, minHeight, ...props }: CellListProps): ReactNode {
  return (
    <FlatList
      ref={listRef}
      // On by default on Android, where it can detach a focused field or leave rows blank.
      removeClippedSubviews={false}
      CellRendererComponent={CellView}
      renderItem={renderNothing}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { minHeight }]}
      {...props}
    />
  );
}

const CellList = memoizeContainer(CellListView, ['ListHeaderComponent', 'ListFooterComponent']);

/** A virtualized list that draws each non-empty section as one card. Use it in a `Screen` with `scrolls={false}`. */
export function SectionList<Item>(props: ListProps<Item> & { sections: readonly ListSection<Item>[] }): ReactNode {
  const { sections, getKey, renderItem, header, occupiedHeight = 0, getMinRowHeight, footer, empty } = props;
  const height = useContext(SafeAreaFrameContext)?.height ?? USUAL_SCREEN_HEIGHT;
  const { listRef, isAtTop, onScroll } = useListScroll(props.scrollResetKey);
  const cells = useMemo(() => flattenSections(sections), [sections]);
  const getCellKey = useCallback(
    (cell: Cell<Item>) => (cell.type === 'item' ? String(getKey(cell.item)) : JSON.stringify(cell)),
    [getKey],
  );

  const visibleCount = countVisibleCells(
    cells,
    height - BARS_HEIGHT - occupiedHeight,
    getMinRowHeight ?? getListRowHeight,
  );
  // `FlatList` never unmounts its first cells. As part of its header, they can change without rendering the list.
  const leadingCount = getMinRowHeight ? visibleCount + (props.hasSpareRow ? 1 : 0) : 0;
  const isTruncated = isAtTop && leadingCount > 0 && cells.length > leadingCount;
  const hasVirtualCells = !isTruncated && cells.length > leadingCount;
  const reservedHeight = Math.min(cells.length, RESERVED_ROWS.count) * RESERVED_ROWS.height;

  return (
    <RenderItemContext value={renderItem}>
      <CellList
        listRef={listRef}
        // Only a scroll brings the other rows, so a truncated list must always be able to scroll.
        minHeight={isTruncated ? Math.max(reservedHeight, height) : reservedHeight}
        initialNumToRender={hasVirtualCells ? visibleCount + 1 : undefined}
        windowSize={isAtTop ? WINDOW_SIZES.atTop : WINDOW_SIZES.scrolled}
        onScroll={onScroll}
        data={hasVirtualCells ? [MEASURING_CELL, ...(cells.slice(leadingCount) as Cell<never>[])] : NO_VIRTUAL_CELLS}
        keyExtractor={getCellKey}
        ListHeaderComponent={
          <>
            {header !== undefined && <View style={styles.header}>{header}</View>}
            {cells.length === 0 && empty}
            {leadingCount > 0 && (
              <LeadingCells cells={cells.slice(0, leadingCount)} visibleCount={visibleCount} getCellKey={getCellKey} />
            )}
          </>
        }
        ListFooterComponent={footer === undefined || isTruncated ? undefined : <Column gap="md">{footer}</Column>}
        onEndReached={isTruncated ? undefined : props.onEndReached}
      />
    </RenderItemContext>
  );
}

/** A `SectionList` with one untitled section. */
export function List<Item>({ items, ...props }: ListProps<Item> & { items: readonly Item[] }): ReactNode {
  const sections = useMemo(() => [{ items }], [items]);
  return <SectionList sections={sections} {...props} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
