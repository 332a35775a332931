import type { ReactNode } from 'react';
import { listHiddenItems } from '../../books/items/item-store';
import type { ItemSuggestion } from '../../books/sales/item-suggestions';
import { normalizeName } from '../../domain/names';
import { COMMON_FISH, PRESET_CHARGES } from '../../domain/presets';
import type { Unit } from '../../domain/quantity';
import { getLineItemKey, type LineItem } from '../../domain/sale-total';
import { createLabelSearch, formatLabel, resolveLabel } from '../../text/presets';
import type { Translator } from '../../text/translator';
import { SearchField } from '../../ui/fields/search-field';
import { SectionList } from '../../ui/list';
import type { ListSection } from '../../ui/list-cells';
import { ListRow } from '../../ui/list-row';
import { Toolbar } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { useRouteState } from '../../ui/use-route-state';
import { useTranslator } from '../../ui/use-translator';
import { useBusiness } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';

type ItemChoice = Pick<ItemSuggestion, 'name' | 'unit'>;
type ItemOption = ItemChoice & { isNew?: boolean };

function getItemKey({ name, unit }: ItemChoice): string {
  return getLineItemKey({ item: name, unit });
}

function excludeKnown(candidates: ItemOption[], known: ItemChoice[]): ItemOption[] {
  const knownKeys = new Set(known.map(getItemKey));
  return candidates.filter((candidate) => !knownKeys.has(getItemKey(candidate)));
}

interface ItemOptions {
  /** The items that were sold before, and the standard charges. */
  known: ItemOption[];
  /** The common fish that were never sold. */
  common: ItemOption[];
}

function listItemOptions(items: ItemChoice[], hiddenItems: ItemChoice[], [defaultUnit = 'kg']: Unit[]): ItemOptions {
  const listPresets = (names: string[], unit: Unit | null): ItemOption[] =>
    excludeKnown(
      names.map((name) => ({ name, unit })),
      [...items, ...hiddenItems],
    );
  return { known: [...items, ...listPresets(PRESET_CHARGES, null)], common: listPresets(COMMON_FISH, defaultUnit) };
}

/** Returns the typed name as a new item, in each unit in which it is not among `options`. */
function listNewItems(t: Translator, text: string, units: Unit[], options: ItemOptions): ItemOption[] {
  if (text === '') return [];
  const name = resolveLabel(t, text, [...COMMON_FISH, ...PRESET_CHARGES]);
  return excludeKnown(
    [...units, null].map((unit) => ({ name, unit, isNew: true })),
    [...options.known, ...options.common],
  );
}

/** The keyboard's Enter key chooses unseen, so it never takes a name that merely sounds like the typed one. */
function findLiteralMatch(t: Translator, text: string, { known, common }: ItemOptions): ItemOption | undefined {
  const typedKey = normalizeName(text);
  const getKey = (item: ItemOption): string => normalizeName(formatLabel(t, item.name));
  return (
    known.find((item) => getKey(item) === typedKey) ??
    known.find((item) => getKey(item).includes(typedKey)) ??
    common.find((item) => getKey(item).startsWith(typedKey))
  );
}

interface ItemSheetProps {
  items: ItemSuggestion[];
  onSelect: (item: LineItem) => void;
  onClose: () => void;
}

/** Finds a fish or a charge, or adds a new one under the typed name. */
export function ItemSheet({ items, onSelect, onClose }: ItemSheetProps): ReactNode {
  const t = useTranslator();
  const { units } = useBusiness();
  const [searchText, setSearchText] = useRouteState('');
  const text = searchText.trim();
  const options = listItemOptions(
    items.filter(({ isHidden }) => !isHidden),
    useBooksQuery(listHiddenItems) ?? [],
    units,
  );
  const matches = createLabelSearch(t, options.known)(text);
  const newItems = listNewItems(t, text, units, options);
  const sections: ListSection<ItemOption>[] = [
    { items: matches.filter(({ unit }) => unit !== null) },
    { title: t('sale.chargeSection'), items: matches.filter(({ unit }) => unit === null) },
    { title: t('fish.commonSection'), items: createLabelSearch(t, options.common)(text) },
    { title: t('sale.newItemSection'), items: newItems },
  ];

  function selectItem({ name, unit }: ItemChoice): void {
    onSelect({ item: name, unit });
  }

  function selectTypedItem(): void {
    const item = findLiteralMatch(t, text, options) ?? newItems[0];
    if (item && text !== '') selectItem(item);
  }

  return (
    <Sheet title={t('sale.chooseFish')} scrolls={false} onClose={onClose}>
      <Toolbar>
        <SearchField
          autoFocus
          label={t('sale.fishName')}
          value={searchText}
          onChangeText={setSearchText}
          onSubmitEditing={selectTypedItem}
        />
      </Toolbar>
      <SectionList
        sections={sections}
        getKey={getItemKey}
        renderItem={(item) => (
          <ListRow
            title={item.isNew ? t('sale.newItem', { name: formatLabel(t, item.name) }) : formatLabel(t, item.name)}
            subtitle={item.unit === null ? t('sale.amountOnly') : t(`sale.units.${item.unit}`)}
            onPress={() => selectItem(item)}
          />
        )}
      />
    </Sheet>
  );
}
