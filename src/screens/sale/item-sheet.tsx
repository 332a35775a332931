import { type ReactNode, useState } from 'react';
import type { ItemSuggestion } from '../../books/sales/item-suggestions';
import { normalizeName } from '../../domain/names';
import type { Unit } from '../../domain/quantity';
import { SALE_TEXT } from '../../text/selling';
import { SearchField } from '../../ui/fields/search-field';
import { type ListSection, SectionList } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { Toolbar } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { useBusiness } from '../common/services';
import type { ItemChoice } from './sale-form-values';

type ItemOption = ItemChoice & { isNew?: boolean };

export function getItemKey({ name, unit }: ItemChoice): string {
  return `${unit}:${normalizeName(name)}`;
}

function excludeKnown(candidates: ItemOption[], known: ItemChoice[]): ItemOption[] {
  const knownKeys = new Set(known.map(getItemKey));
  return candidates.filter((candidate) => !knownKeys.has(getItemKey(candidate)));
}

function buildSections(items: ItemSuggestion[], units: Unit[], name: string): ListSection<ItemOption>[] {
  const standardCharges = SALE_TEXT.chargeNames.map((chargeName) => ({ name: chargeName, unit: null }));
  const known = [...items, ...excludeKnown(standardCharges, items)];
  const matches = known.filter((item) => normalizeName(item.name).includes(normalizeName(name)));
  const newItems = name === '' ? [] : [...units, null].map((unit) => ({ name, unit, isNew: true }));
  return [
    { items: matches.filter(({ unit }) => unit !== null) },
    { title: SALE_TEXT.chargeSection, items: matches.filter(({ unit }) => unit === null) },
    { title: SALE_TEXT.newItemSection, items: excludeKnown(newItems, known) },
  ];
}

interface ItemSheetProps {
  items: ItemSuggestion[];
  onSelect: (item: ItemChoice) => void;
  onClose: () => void;
}

/** Finds a fish or a charge, or adds a new one under the typed name. */
export function ItemSheet({ items, onSelect, onClose }: ItemSheetProps): ReactNode {
  const { units } = useBusiness();
  const [searchText, setSearchText] = useState('');
  const sections = buildSections(items, units, searchText.trim());

  function selectFirstItem(): void {
    const [first] = sections.flatMap((section) => section.items);
    if (first && searchText.trim() !== '') onSelect(first);
  }

  return (
    <Sheet title={SALE_TEXT.chooseFish} scrolls={false} onClose={onClose}>
      <Toolbar>
        <SearchField
          autoFocus
          label={SALE_TEXT.fishName}
          value={searchText}
          onChangeText={setSearchText}
          onSubmitEditing={selectFirstItem}
        />
      </Toolbar>
      <SectionList
        sections={sections}
        getKey={getItemKey}
        renderItem={(item) => (
          <ListRow
            title={item.isNew ? SALE_TEXT.describeNewItem(item.name) : item.name}
            subtitle={item.unit === null ? SALE_TEXT.amountOnly : SALE_TEXT.describeUnit(item.unit)}
            onPress={() => onSelect(item)}
          />
        )}
      />
    </Sheet>
  );
}
