import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useMemo } from 'react';
import type { CustomerListItem } from '../../books/customers/customer-list';
import { createCustomerSearch } from '../../domain/customer-search';
import type { Translator } from '../../text/translator';
import { EmptyState } from '../../ui/empty-state';
import { SearchField } from '../../ui/fields/search-field';
import { type ListSection, SectionList } from '../../ui/list';
import { useTranslator } from '../../ui/use-translator';
import { useAppNavigation } from '../routes';
import { CustomerRow } from './customer-row';

interface CustomerListProps {
  customers: CustomerListItem[];
  /** These customers come first, in this order and in a section of their own. */
  regularIds?: number[];
  searchText: string;
  onSearchTextChange: (text: string) => void;
  onSelect: (customer: CustomerListItem) => void;
  /** Shown above the search field. */
  header?: ReactNode;
  scrollResetKey?: number;
  /** Whether an empty list links to Import. A sheet cannot: it would stay on top of that screen. */
  offersImport?: boolean;
}

function buildSections(
  t: Translator,
  customers: CustomerListItem[],
  regularIds: number[] = [],
): ListSection<CustomerListItem>[] {
  const active = new Map(customers.filter(({ archivedAt }) => archivedAt === null).map((item) => [item.id, item]));
  const regulars = regularIds.flatMap((id) => active.get(id) ?? []);
  for (const id of regularIds) active.delete(id);
  return [
    { title: t('customers.regulars'), items: regulars },
    { title: regulars.length > 0 ? t('customers.others') : undefined, items: [...active.values()] },
    { title: t('customers.archivedSection'), items: customers.filter(({ archivedAt }) => archivedAt !== null) },
  ];
}

function NoCustomers({ offersImport = true }: Pick<CustomerListProps, 'offersImport'>): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  if (!offersImport)
    return <EmptyState icon={Users} title={t('customers.empty')} message={t('customers.emptySheetHint')} />;
  const action = { label: t('customers.importCustomers'), onPress: () => navigation.navigate('Import') };
  return <EmptyState icon={Users} title={t('customers.empty')} message={t('customers.emptyHint')} action={action} />;
}

export function CustomerList(props: CustomerListProps): ReactNode {
  const { customers, regularIds, searchText, onSearchTextChange, onSelect, header } = props;
  const t = useTranslator();
  const isSearching = searchText.trim() !== '';
  const search = useMemo(() => (isSearching ? createCustomerSearch(customers) : null), [customers, isSearching]);
  const sections = useMemo(
    () => (search ? buildSections(t, search(searchText)) : buildSections(t, customers, regularIds)),
    [t, customers, regularIds, search, searchText],
  );

  return (
    <SectionList
      sections={sections}
      scrollResetKey={props.scrollResetKey}
      getKey={(customer) => customer.id}
      renderItem={(customer) => <CustomerRow customer={customer} onPress={() => onSelect(customer)} />}
      header={
        <>
          {header}
          <SearchField label={t('customers.search')} value={searchText} onChangeText={onSearchTextChange} />
        </>
      }
      empty={
        customers.length === 0 ? (
          <NoCustomers offersImport={props.offersImport} />
        ) : (
          <EmptyState icon={SearchX} title={t('common.noMatches')} />
        )
      }
    />
  );
}
