import { NavigationContext } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/react-query';
import {
  createContext,
  memo,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { type CellRendererProps, FlatList, StyleSheet, View } from 'react-native';
import { SafeAreaFrameContext } from 'react-native-safe-area-context';
import { Column, Divider, SectionTitle } from './layout';
import { RADIUS, SPACING, useColors } from './theme';
import { useRouteKey } from './use-route-state';

export interface ListSection<Item> {
  title?: string;
  items: readonly Item[];
}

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
  footer?: ReactNode;
  /** Shown under the header when there are no items. */
  empty?: ReactNode;
  onEndReached?: () => void;
  /** The list scrolls to the top each time this changes to a defined value. */
  scrollResetKey?: string | number;
}

const USUAL_SCREEN_HEIGHT = 740;
const TITLE_HEIGHT = 28;
/** Of a screen's header and footer together. */
const BARS_HEIGHT = 130;
/** In viewports of mounted rows. At its top a list mounts only the visible rows, so it opens in one commit. */
const WINDOW_SIZES = { atTop: 1, scrolled: 5 };
/** The content keeps room for unmounted rows, because a fling stops where the content ends. No row is shorter. */
const RESERVED_ROWS = { count: 30, height: 40 };

interface ItemCell<Item> {
  type: 'item';
  item: Item;
  isFirst: boolean;
  isLast: boolean;
}

type Cell<Item> = { type: 'title'; title: string } | ItemCell<Item>;

function flattenSections<Item>(sections: readonly ListSection<Item>[]): Cell<Item>[] {
  const cells: Cell<Item>[] = [];
  for (const { title, items } of sections) {
    if (title !== undefined && items.length > 0) cells.push({ type: 'title', title });
    items.forEach((item, index) => {
      cells.push({ type: 'item', item, isFirst: index === 0, isLast: index === items.length - 1 });
    });
  }
  return cells;
}

/** `getMinRowHeight` for a `ListRow` and its divider. */
export function getListRowHeight(): number {
  return 61;
}

/** Returns how many of the first `cells` are sure to fill `height`. */
function countVisibleCells<Item>(cells: Cell<Item>[], height: number, getMinRowHeight: (item: Item) => number): number {
  let filledHeight = 0;
  for (const [index, cell] of cells.entries()) {
    filledHeight += cell.type === 'title' ? TITLE_HEIGHT : getMinRowHeight(cell.item);
    if (filledHeight >= height) return index + 1;
  }
  return Math.max(cells.length, 1);
}

type RenderItem = (item: never) => ReactNode;

const RenderItemContext = createContext<RenderItem>(() => null);

function CellView({ item: cell, onLayout, onFocusCapture }: CellRendererProps<Cell<unknown>>): ReactNode {
  const colors = useColors();
  const renderItem = useContext(RenderItemContext);
  const style =
    cell.type === 'title'
      ? styles.title
      : [{ backgroundColor: colors.card }, cell.isFirst && styles.first, cell.isLast && styles.last];
  return (
    <View style={style} {...{ onLayout, onFocusCapture }}>
      {cell.type === 'item' && !cell.isFirst && <Divider />}
      {cell.type === 'title' ? (
        <SectionTitle>{cell.title}</SectionTitle>
      ) : (
        <ItemContent item={cell.item} renderItem={renderItem} />
      )}
    </View>
  );
}

/** A refresh that moves a row to another index gives its item a new identity. */
function isEqualByValue(previous: unknown, next: unknown): boolean {
  return replaceEqualDeep(previous, next) === previous;
}

const ItemContent = memo(function ItemContent({
  item,
  renderItem,
}: {
  item: unknown;
  renderItem: RenderItem;
}): ReactNode {
  return renderItem(item as never);
}, isEqualByValue);

/**
 * Takes the place of the view that `FlatList` puts around each cell, and draws the cell's content itself. As `children`,
 * the content would be new on each render of the list, and no cell could skip that render.
 */
const MemoizedCellView = memo(
  CellView,
  (previous, next) => previous.onLayout === next.onLayout && isEqualByValue(previous.item, next.item),
);

const renderNothing = (): null => null;

/** A virtualized list that draws each non-empty section as one card. Use it in a `Screen` with `scrolls={false}`. */
export function SectionList<Item>(props: ListProps<Item> & { sections: readonly ListSection<Item>[] }): ReactNode {
  const { sections, getKey, renderItem, header, occupiedHeight = 0, footer, empty, scrollResetKey } = props;
  const height = useContext(SafeAreaFrameContext)?.height ?? USUAL_SCREEN_HEIGHT;
  const cells = useMemo(() => flattenSections(sections), [sections]);
  const listRef = useRef<FlatList<Cell<Item>>>(null);
  const navigation = useContext(NavigationContext);
  const routeKey = useRouteKey();
  const [isAtTop, setIsAtTop] = useState(true);
  const scrollToTop = useEffectEvent(() => {
    if (!isAtTop) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  });
  useEffect(() => {
    if (scrollResetKey !== undefined) scrollToTop();
  }, [scrollResetKey]);
  // A screen that is removed from under another gets no blur event.
  useEffect(() => scrollToTop(), [routeKey]);
  // A reused screen drops its scrolled rows when it closes, which would otherwise delay its next opening.
  useEffect(
    () =>
      navigation?.addListener('blur', () => {
        if (navigation.getState().routes.some(({ key }) => key === routeKey)) return;
        scrollToTop();
        setIsAtTop(true);
      }),
    [navigation, routeKey],
  );

  const visibleCount = countVisibleCells(
    cells,
    height - BARS_HEIGHT - occupiedHeight,
    props.getMinRowHeight ?? getListRowHeight,
  );
  // Given more cells, `FlatList` mounts and unmounts some of them each time a refresh moves the rows.
  const isTruncated = isAtTop && props.getMinRowHeight !== undefined && cells.length > visibleCount;
  const reservedHeight = Math.min(cells.length, RESERVED_ROWS.count) * RESERVED_ROWS.height;
  // Only a scroll brings the other rows, so a truncated list must always be able to scroll.
  const minHeight = isTruncated ? Math.max(reservedHeight, height) : reservedHeight;

  return (
    <RenderItemContext value={renderItem}>
      <FlatList
        ref={listRef}
        initialNumToRender={visibleCount}
        windowSize={isAtTop ? WINDOW_SIZES.atTop : WINDOW_SIZES.scrolled}
        onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= 0)}
        // On by default on Android, where it can detach a focused field or leave rows blank.
        removeClippedSubviews={false}
        data={isTruncated ? cells.slice(0, visibleCount) : cells}
        keyExtractor={(cell) => (cell.type === 'title' ? `title:${cell.title}` : String(getKey(cell.item)))}
        CellRendererComponent={MemoizedCellView}
        renderItem={renderNothing}
        ListHeaderComponent={header === undefined ? null : <>{header}</>}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={footer === undefined || isTruncated ? null : <Column gap="md">{footer}</Column>}
        ListEmptyComponent={<View>{empty}</View>}
        onEndReached={isTruncated ? undefined : props.onEndReached}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { minHeight }]}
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
  title: { paddingBottom: SPACING.sm },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card, marginBottom: SPACING.md },
});
