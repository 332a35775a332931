import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { ItemSuggestion } from '../../books/sales/item-suggestions';
import { joinDetails } from '../../text/format-text';
import { formatLabel } from '../../text/presets';
import { Button, IconButton } from '../../ui/button';
import { ChipGroup } from '../../ui/chips';
import { FieldError } from '../../ui/fields/field-frame';
import { Column, LAYOUT, Row } from '../../ui/layout';
import { useTranslator } from '../../ui/use-translator';
import { useBusiness } from '../common/services';
import { getItemKey, ItemSheet } from './item-sheet';
import type { ItemChoice, SaleFormProps } from './sale-form-values';
import { useLineActions } from './use-line-actions';

const MAX_CHIP_COUNT = 8;

/** The customer's usual fish, and a search for any other. */
export function ItemChips({ items, ...props }: SaleFormProps & { items: ItemSuggestion[] }): ReactNode {
  const t = useTranslator();
  const { control } = props.form;
  const [defaultUnit] = useBusiness().units;
  const [name, unit] = useWatch({ control, name: ['item', 'unit'] });
  const { errors } = useFormState({ control, name: 'item' });
  const { selectItem } = useLineActions(props);
  const [isSearching, setIsSearching] = useState(false);

  const selectedKey = getItemKey({ name, unit });
  const usualItems = items.slice(0, MAX_CHIP_COUNT);
  const isListed = name === '' || usualItems.some((item) => getItemKey(item) === selectedKey);
  const chips = (isListed ? usualItems : [{ name, unit }, ...usualItems]).map(
    (item) => [getItemKey(item), item] as const,
  );
  const itemsByKey: Record<string, ItemChoice> = Object.fromEntries(chips);

  function chooseItem(item?: ItemChoice): void {
    setIsSearching(false);
    if (item) selectItem(item);
  }

  function getChipLabel(key: string): string {
    const item = itemsByKey[key];
    if (!item) return '';
    return joinDetails(
      formatLabel(t, item.name),
      item.unit !== defaultUnit && item.unit !== null && t(`units.${item.unit}`),
    );
  }

  return (
    <Column gap="xs">
      {chips.length === 0 ? (
        <Button variant="outline" icon={Search} label={t('sale.chooseFish')} onPress={() => setIsSearching(true)} />
      ) : (
        <Row gap="xs">
          <View style={LAYOUT.fill}>
            <ChipGroup
              scrolls
              label={t('sale.fish')}
              options={Object.keys(itemsByKey)}
              value={selectedKey}
              getLabel={getChipLabel}
              onChange={(key) => chooseItem(itemsByKey[key])}
            />
          </View>
          <IconButton icon={Search} tone="primary" label={t('sale.chooseFish')} onPress={() => setIsSearching(true)} />
        </Row>
      )}
      <FieldError error={errors.item?.message} />
      {isSearching && <ItemSheet items={items} onSelect={chooseItem} onClose={() => setIsSearching(false)} />}
    </Column>
  );
}
