import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Divider, SectionTitle } from './layout';
import { RADIUS, SPACING, useColors } from './theme';

export interface ListSection<Item> {
  title?: string;
  items: readonly Item[];
}

interface ListProps<Item> {
  getKey: (item: Item) => string | number;
  /** Rows are recycled: they must not keep state of their own. */
  renderItem: (item: Item) => ReactNode;
  /** Scrolls with the list. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown under the header when there are no items. */
  empty?: ReactNode;
  onEndReached?: () => void;
  /** The list scrolls to the top each time this changes to a defined value. */
  scrollResetKey?: string | number;
}

/** How far beyond the viewport rows are rendered in advance: about three rows. */
const DRAW_DISTANCE = 180;

interface ItemPosition<Item> {
  item: Item;
  isFirst: boolean;
  isLast: boolean;
}

type Cell<Item> = { type: 'title'; title: string } | ({ type: 'item' } & ItemPosition<Item>);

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

/** Its own component, so that a row whose item is unchanged is not rendered again when the list is. */
function ItemCell<Item>({
  item,
  isFirst,
  isLast,
  renderItem,
}: ItemPosition<Item> & Pick<ListProps<Item>, 'renderItem'>): ReactNode {
  const colors = useColors();
  return (
    <View style={[{ backgroundColor: colors.card }, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {renderItem(item)}
    </View>
  );
}

/** A virtualized list that draws each non-empty section as one card. Use it in a `Screen` with `scrolls={false}`. */
export function SectionList<Item>(props: ListProps<Item> & { sections: readonly ListSection<Item>[] }): ReactNode {
  const { sections, getKey, renderItem, header, footer, empty, onEndReached, scrollResetKey } = props;
  const cells = useMemo(() => flattenSections(sections), [sections]);
  const listRef = useRef<FlashListRef<Cell<Item>>>(null);
  useEffect(() => {
    if (scrollResetKey !== undefined) listRef.current?.scrollToTop();
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}

      drawDistance={DRAW_DISTANCE}
      data={cells}
      keyExtractor={(cell) => (cell.type === 'title' ? `title:${cell.title}` : String(getKey(cell.item)))}
      getItemType={(cell) => cell.type}
      renderItem={({ item: cell }) =>
        cell.type === 'title' ? (
          <View style={styles.title}>
            <SectionTitle>{cell.title}</SectionTitle>
          </View>
        ) : (
          <ItemCell {...cell} renderItem={renderItem} />
        )
      }
      ListHeaderComponent={
        header === undefined ? null : (
          <Column gap="md" style={styles.header}>
            {header}
          </Column>
        )
      }
      ListFooterComponent={<Column gap="md">{footer}</Column>}
      ListEmptyComponent={<View>{empty}</View>}
      onEndReached={onEndReached}
      // Enabled by default, it would leave a new first row hidden above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

/** A `SectionList` with one untitled section. */
export function List<Item>({ items, ...props }: ListProps<Item> & { items: readonly Item[] }): ReactNode {
  const sections = useMemo(() => [{ items }], [items]);
  return <SectionList sections={sections} {...props} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  header: { paddingBottom: SPACING.md },
  title: { paddingBottom: SPACING.sm },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card, marginBottom: SPACING.md },
});
