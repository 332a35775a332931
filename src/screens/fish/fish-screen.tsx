import Fish from 'lucide-react-native/icons/fish';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useMemo, useState } from 'react';
import { type ListedItem, listItems } from '../../books/items/item-store';
import { formatInlineDate } from '../../text/format-date';
import { joinDetails } from '../../text/format-text';
import { createLabelSearch, formatLabel } from '../../text/presets';
import type { Translator } from '../../text/translator';
import { EmptyState } from '../../ui/empty-state';
import { SearchField } from '../../ui/fields/search-field';
import { SectionList } from '../../ui/list';
import type { ListSection } from '../../ui/list-cells';
import { ListRow } from '../../ui/list-row';
import { Screen, Toolbar } from '../../ui/screen';
import { useTranslator } from '../../ui/use-translator';
import { useToday } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import { useSheetState } from '../common/use-draft';
import { useAppNavigation } from '../routes';
import { FishSheet } from './fish-sheet';

function buildSections(t: Translator, items: ListedItem[]): ListSection<ListedItem>[] {
  const visible = items.filter(({ hiddenAt }) => hiddenAt === null);
  return [
    { items: visible.filter(({ unit }) => unit !== null) },
    { title: t('sale.chargeSection'), items: visible.filter(({ unit }) => unit === null) },
    { title: t('fish.hiddenSection'), items: items.filter(({ hiddenAt }) => hiddenAt !== null) },
  ];
}

function FishRow({ item, onSelect }: { item: ListedItem; onSelect: (item: ListedItem) => void }): ReactNode {
  const t = useTranslator();
  const today = useToday();
  const { unit, lastSaleDate } = item;
  const subtitle = joinDetails(
    unit === null ? t('sale.amountOnly') : t(`sale.units.${unit}`),
    lastSaleDate !== null && t('fish.lastSold', { date: formatInlineDate(t, lastSaleDate, today) }),
  );
  return <ListRow title={formatLabel(t, item.name)} subtitle={subtitle} onPress={() => onSelect(item)} />;
}

function NoFish(): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const action = {
    label: t('ledger.newSale'),
    onPress: () => navigation.navigate('CustomerPicker', { target: 'NewSale' }),
  };
  return <EmptyState icon={Fish} title={t('fish.empty')} message={t('fish.emptyHint')} action={action} />;
}

function FishList({ items }: { items: ListedItem[] }): ReactNode {
  const t = useTranslator();
  const [searchText, setSearchText] = useState('');
  const [editedItem, setEditedItem] = useSheetState<ListedItem | null>('fish', null);
  const searchItems = useMemo(() => createLabelSearch(t, items), [t, items]);
  if (items.length === 0) return <NoFish />;
  return (
    <>
      <Toolbar>
        <SearchField label={t('common.search')} value={searchText} onChangeText={setSearchText} />
      </Toolbar>
      <SectionList
        sections={buildSections(t, searchItems(searchText))}
        getKey={(item) => item.id}
        renderItem={(item) => <FishRow item={item} onSelect={setEditedItem} />}
        empty={<EmptyState icon={SearchX} title={t('common.noMatches')} />}
      />
      {editedItem && <FishSheet item={editedItem} items={items} onClose={() => setEditedItem(null)} />}
    </>
  );
}

export function FishScreen(): ReactNode {
  const t = useTranslator();
  const items = useBooksQuery(listItems);
  return (
    <Screen title={t('fish.title')} scrolls={false}>
      {items && <FishList items={items} />}
    </Screen>
  );
}
