import { type ReactNode, useState } from 'react';
import type { ItemSuggestion } from '../../books/sales/item-suggestions';
import { normalizeName } from '../../domain/names';
import { getLabelKey, PRESET_CHARGES } from '../../domain/presets';
import type { Unit } from '../../domain/quantity';
import { formatLabel, resolveLabel } from '../../text/presets';
import type { Translator } from '../../text/translator';
import { SearchField } from '../../ui/fields/search-field';
import { type ListSection, SectionList } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { Toolbar } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { useTranslator } from '../../ui/use-translator';
import { useBusiness } from '../common/services';
import type { ItemChoice } from './sale-form-values';

type ItemOption = ItemChoice & { isNew?: boolean };

export function getItemKey({ name, unit }: ItemChoice): string {
  return `${unit}:${getLabelKey(name)}`;
}

function excludeKnown(candidates: ItemOption[], known: ItemChoice[]): ItemOption[] {
  const knownKeys = new Set(known.map(getItemKey));
  return candidates.filter((candidate) => !knownKeys.has(getItemKey(candidate)));
}

function buildSections(
  t: Translator,
  items: ItemSuggestion[],
  units: Unit[],
  searchText: string,
): ListSection<ItemOption>[] {
  const standardCharges = PRESET_CHARGES.map((chargeName) => ({ name: chargeName, unit: null }));
  const known = [...items, ...excludeKnown(standardCharges, items)];
  const matches = known.filter((item) =>
    `${normalizeName(formatLabel(t, item.name))}\n${getLabelKey(item.name)}`.includes(normalizeName(searchText)),
  );
  const name = resolveLabel(t, searchText, PRESET_CHARGES);
  const newItems = name === '' ? [] : [...units, null].map((unit) => ({ name, unit, isNew: true }));
  return [
    { items: matches.filter(({ unit }) => unit !== null) },
    { title: t('sale.chargeSection'), items: matches.filter(({ unit }) => unit === null) },
    { title: t('sale.newItemSection'), items: excludeKnown(newItems, known) },
  ];
}

interface ItemSheetProps {
  items: ItemSuggestion[];
  onSelect: (item: ItemChoice) => void;
  onClose: () => void;
}

/** Finds a fish or a charge, or adds a new one under the typed name. */
export function ItemSheet({ items, onSelect, onClose }: ItemSheetProps): ReactNode {
  const t = useTranslator();
  const { units } = useBusiness();
  const [searchText, setSearchText] = useState('');
  const sections = buildSections(t, items, units, searchText.trim());

  function selectFirstItem(): void {
    const [first] = sections.flatMap((section) => section.items);
    if (first && searchText.trim() !== '') onSelect(first);
  }

  return (
    <Sheet title={t('sale.chooseFish')} scrolls={false} onClose={onClose}>
      <Toolbar>
        <SearchField
          autoFocus
          label={t('sale.fishName')}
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
            title={item.isNew ? t('sale.newItem', { name: formatLabel(t, item.name) }) : formatLabel(t, item.name)}
            subtitle={item.unit === null ? t('sale.amountOnly') : t(`sale.units.${item.unit}`)}
            onPress={() => onSelect(item)}
          />
        )}
      />
    </Sheet>
  );
}
