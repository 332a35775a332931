import { replaceEqualDeep } from '@tanstack/react-query';
import { createContext, memo, type ReactNode, useContext, useDeferredValue } from 'react';
import { type CellRendererProps, StyleSheet, View } from 'react-native';
import { Divider, SectionTitle } from './layout';
import { RADIUS, SPACING, useColors } from './theme';

export interface ListSection<Item> {
  title?: string;
  items: readonly Item[];
}

interface ItemCell<Item> {
  type: 'item';
  item: Item;
  isFirst: boolean;
  isLast: boolean;
}

type ContentCell<Item> = { type: 'title'; title: string } | ItemCell<Item>;

/** A `measuring` cell is invisible. `FlatList` mounts rows ahead of a fast scroll only once it has measured a cell. */
export type Cell<Item> = ContentCell<Item> | { type: 'measuring' };

const TITLE_HEIGHT = 28;

export function flattenSections<Item>(sections: readonly ListSection<Item>[]): ContentCell<Item>[] {
  const cells: ContentCell<Item>[] = [];
  for (const { title, items } of sections) {
    if (title !== undefined && items.length > 0) cells.push({ type: 'title', title });
    items.forEach((item, index) => {
      cells.push({ type: 'item', item, isFirst: index === 0, isLast: index === items.length - 1 });
    });
  }
  return cells;
}

/** Returns how many of the first `cells` are sure to fill `height`. */
export function countVisibleCells<Item>(
  cells: ContentCell<Item>[],
  height: number,
  getMinRowHeight: (item: Item) => number,
): number {
  let filledHeight = 0;
  for (const [index, cell] of cells.entries()) {
    filledHeight += cell.type === 'title' ? TITLE_HEIGHT : getMinRowHeight(cell.item);
    if (filledHeight >= height) return index + 1;
  }
  return Math.max(cells.length, 1);
}

type RenderItem = (item: never) => ReactNode;

export const RenderItemContext = createContext<RenderItem>(() => null);

/** A refresh that moves a row to another index gives its item a new identity. */
function isEqualByValue(previous: unknown, next: unknown): boolean {
  return replaceEqualDeep(previous, next) === previous;
}

const ItemContent = memo(function ItemContent(props: { item: unknown; renderItem: RenderItem }): ReactNode {
  return props.renderItem(props.item as never);
}, isEqualByValue);

type CellViewProps = Pick<CellRendererProps<Cell<unknown>>, 'item' | 'onLayout' | 'onFocusCapture'>;

function CellContainer({ item: cell, onLayout, onFocusCapture }: CellViewProps): ReactNode {
  const colors = useColors();
  const renderItem = useContext(RenderItemContext);
  if (cell.type === 'measuring') return <View onLayout={onLayout} style={styles.measuring} />;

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

/**
 * Takes the place of the view that `FlatList` puts around each cell, and draws the cell's content itself. As `children`,
 * the content would be new on each render of the list, and no cell could skip that render.
 */
export const CellView = memo(
  CellContainer,
  (previous, next) => previous.onLayout === next.onLayout && isEqualByValue(previous.item, next.item),
);

interface LeadingCellsProps<Item> {
  cells: Cell<Item>[];
  visibleCount: number;
  getCellKey: (cell: Cell<Item>) => string;
}

/** Renders `cells` without virtualization. A new one at index `visibleCount` mounts in a later commit. */
export function LeadingCells<Item>({ cells, visibleCount, getCellKey }: LeadingCellsProps<Item>): ReactNode {
  const spareCell = cells[visibleCount];
  const spareKey = spareCell && getCellKey(spareCell);
  const mountedCells = useDeferredValue(spareKey) === spareKey ? cells : cells.slice(0, visibleCount);
  return mountedCells.map((cell) => <CellView key={getCellKey(cell)} item={cell} />);
}

const styles = StyleSheet.create({
  measuring: { height: 1, marginTop: -1 },
  title: { paddingBottom: SPACING.sm },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card, marginBottom: SPACING.md },
});
