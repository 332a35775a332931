import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useMemo } from 'react';
import type { CustomerListItem } from '../../books/customers/customer-list';
import { createCustomerSearch } from '../../domain/customer-search';
import type { Translator } from '../../text/translator';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { getListRowHeight, SectionList } from '../../ui/list';
import type { ListSection } from '../../ui/list-cells';
import { useTranslator } from '../../ui/use-translator';
import { useAppNavigation } from '../routes';

interface CustomerListProps<Item extends CustomerListItem> {
  customers: Item[];
  searchText: string;
  /** These customers come first, in a section of their own. */
  isRegular?: (customer: Item) => boolean;
  /** Its identity must be stable, or every row renders again with the list. */
  renderCustomer: (customer: Item) => ReactNode;
  header?: ReactNode;
  /** See `List`. */
  occupiedHeight?: number;
  /** Shown when the books have no customer. */
  empty: ReactNode;
}

function buildSections<Item extends CustomerListItem>(
  t: Translator,
  customers: Item[],
  isRegular: (customer: Item) => boolean = () => false,
): ListSection<Item>[] {
  const active = customers.filter(({ archivedAt }) => archivedAt === null);
  const regulars = active.filter(isRegular);
  return [
    { title: t('customers.regulars'), items: regulars },
    {
      title: regulars.length > 0 ? t('customers.others') : undefined,
      items: active.filter((item) => !isRegular(item)),
    },
    { title: t('customers.archivedSection'), items: customers.filter(({ archivedAt }) => archivedAt !== null) },
  ];
}

/** For a screen. It cannot be used in a sheet, which would stay on top of the screen that it opens. */
export function NoCustomers(): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  return (
    <Column>
      <EmptyState icon={Users} title={t('customers.empty')} message={t('customers.emptyHint')} />
      <Button variant="secondary" label={t('notebook.title')} onPress={() => navigation.navigate('Notebook')} />
      <Button
        variant="secondary"
        label={t('customers.importCustomers')}
        onPress={() => navigation.navigate('Import')}
      />
    </Column>
  );
}

export function CustomerList<Item extends CustomerListItem>(props: CustomerListProps<Item>): ReactNode {
  const { customers, searchText, isRegular } = props;
  const t = useTranslator();
  const isSearching = searchText.trim() !== '';
  const search = useMemo(() => (isSearching ? createCustomerSearch(customers) : null), [customers, isSearching]);
  const sections = useMemo(
    () => (search ? buildSections(t, search(searchText)) : buildSections(t, customers, isRegular)),
    [t, customers, isRegular, search, searchText],
  );

  return (
    <SectionList
      sections={sections}
      scrollResetKey={searchText}
      getKey={(customer) => customer.id}
      renderItem={props.renderCustomer}
      header={props.header}
      occupiedHeight={props.occupiedHeight}
      getMinRowHeight={getListRowHeight}
      empty={customers.length === 0 ? props.empty : <EmptyState icon={SearchX} title={t('common.noMatches')} />}
    />
  );
}
