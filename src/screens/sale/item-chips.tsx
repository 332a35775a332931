import Search from 'lucide-react-native/icons/search';
import type { ComponentPropsWithRef, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ItemSuggestion } from '../../books/sales/item-suggestions';
import { COMMON_FISH } from '../../domain/presets';
import type { Unit } from '../../domain/quantity';
import { getLineItemKey, type LineItem } from '../../domain/sale-total';
import { describeItem } from '../../text/entries';
import { IconButton } from '../../ui/button';
import { Chip } from '../../ui/chips';
import { memoizeContainer } from '../../ui/memoize-container';
import { MIN_TOUCH_SIZE, RADIUS, useColors } from '../../ui/theme';
import { useRouteState } from '../../ui/use-route-state';
import { useScrollPosition } from '../../ui/use-scroll-position';
import { useTranslator } from '../../ui/use-translator';
import { useBusiness } from '../common/services';
import { ItemSheet } from './item-sheet';

const MAX_CHIP_COUNT = 8;
export const CHIP_GAP = 6;

/** Before any fish has been sold, the common ones stand in. */
function listUsualItems(items: ItemSuggestion[], defaultUnit: Unit = 'kg'): LineItem[] {
  const offered =
    items.length === 0
      ? COMMON_FISH.map((name) => ({ name, unit: defaultUnit }))
      : items.filter(({ isHidden }) => !isHidden);
  return offered.slice(0, MAX_CHIP_COUNT).map(({ name, unit }) => ({ item: name, unit }));
}

const ChipArea = memoizeContainer<ComponentPropsWithRef<typeof ScrollView>>(ScrollView, ['children']);

interface ItemChipsProps {
  items: ItemSuggestion[];
  /** The item of the open line. */
  item: string;
  unit: Unit | null;
  onChoose: (item: LineItem) => void;
}

/** A search for any fish, then the customer's usual ones. It shows two rows, or one where the screen is short. */
export function ItemChips({ items, item, unit, onChoose }: ItemChipsProps): ReactNode {
  const t = useTranslator();
  const colors = useColors();
  const [defaultUnit] = useBusiness().units;
  const { scrollRef, scrollProps } = useScrollPosition();
  const [isSearching, setIsSearching] = useRouteState(false);
  // A fish that was not chosen from the chips goes first, where it is sure to be visible.
  const [firstItem, setFirstItem] = useRouteState<LineItem | null>(item === '' ? null : { item, unit });

  const usualItems = listUsualItems(items, defaultUnit);
  const chips = new Map(
    (firstItem ? [firstItem, ...usualItems] : usualItems).map((chip) => [getLineItemKey(chip), chip]),
  );
  const selectedKey = getLineItemKey({ item, unit });

  function chooseFoundItem(foundItem: LineItem): void {
    setIsSearching(false);
    setFirstItem(foundItem);
    onChoose(foundItem);
  }

  return (
    <ChipArea
      ref={scrollRef}
      {...scrollProps}
      nestedScrollEnabled
      style={styles.area}
      keyboardShouldPersistTaps="always"
      showsVerticalScrollIndicator={false}
    >
      <View role="radiogroup" aria-label={t('sale.fish')} style={styles.chips}>
        <IconButton
          icon={Search}
          tone="primary"
          label={t('sale.chooseFish')}
          onPress={() => setIsSearching(true)}
          style={[styles.search, { backgroundColor: colors.primarySoft }]}
        />
        {[...chips].map(([key, chip], index) => (
          <Chip
            isCompact
            key={index}
            label={describeItem(t, chip, defaultUnit)}
            isSelected={key === selectedKey}
            onPress={() => onChoose(chip)}
          />
        ))}
      </View>
      {isSearching && <ItemSheet items={items} onSelect={chooseFoundItem} onClose={() => setIsSearching(false)} />}
    </ChipArea>
  );
}

const styles = StyleSheet.create({
  area: { height: MIN_TOUCH_SIZE, flexGrow: 1000, maxHeight: 2 * MIN_TOUCH_SIZE + CHIP_GAP },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: CHIP_GAP },
  search: { borderRadius: RADIUS.control },
});
