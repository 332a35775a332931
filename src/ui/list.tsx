import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Column, Divider, SectionTitle } from './layout';
import { RADIUS, SPACING, useColors } from './theme';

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
  footer?: ReactNode;
  /** Shown under the header when there are no items. */
  empty?: ReactNode;
  onEndReached?: () => void;
  /** The list scrolls to the top each time this changes to a defined value. */
  scrollResetKey?: string | number;
}

/** Rendered in the first commit. They fill the list on a screen 740 dp high. */
const INITIAL_ROW_COUNT = 10;
/** In viewports of mounted rows. Few make opening and searching cheap, and a fling stops where the mounted rows end. */
const WINDOW_SIZES = { atRest: 2, scrolling: 9 };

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
  const listRef = useRef<FlatList<Cell<Item>>>(null);
  const [lastDrag, setLastDrag] = useState<Pick<ListProps<Item>, 'scrollResetKey'> | null>(null);
  const hasScrolled = lastDrag !== null && lastDrag.scrollResetKey === scrollResetKey;
  useEffect(() => {
    if (scrollResetKey !== undefined) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlatList
      ref={listRef}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={hasScrolled ? WINDOW_SIZES.scrolling : WINDOW_SIZES.atRest}
      onScrollBeginDrag={hasScrolled ? undefined : () => setLastDrag({ scrollResetKey })}
      // On by default on Android, where it can detach a focused field or leave rows blank.
      removeClippedSubviews={false}
      data={cells}
      keyExtractor={(cell) => (cell.type === 'title' ? `title:${cell.title}` : String(getKey(cell.item)))}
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
