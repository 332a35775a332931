import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useMemo } from 'react';
import type { WorklistRow } from '../../books/collect/worklist';
import { type CustomerListItem, listCustomers } from '../../books/customers/customer-list';
import { createCustomerSearch } from '../../domain/customer-search';
import { EmptyState } from '../../ui/empty-state';
import { SectionList } from '../../ui/list';
import { useTranslator } from '../../ui/use-translator';
import { useBooksQuery } from '../common/use-books-query';
import { CustomerRow } from '../customers/customer-row';
import { type WorklistActions, WorklistItem } from './worklist-row';

interface SearchResultsProps extends WorklistActions {
  searchText: string;
  rows: WorklistRow[];
}

/** Finds any customer, because one who is not due can pay too. Those who are due come first. */
export function SearchResults({ searchText, rows, ...actions }: SearchResultsProps): ReactNode {
  const t = useTranslator();
  const customers = useBooksQuery(listCustomers);
  const searchCustomers = useMemo(() => createCustomerSearch(customers ?? []), [customers]);
  if (!customers) return null;

  const rowsByCustomerId = new Map(rows.map((row) => [row.customerId, row]));
  const matches = searchCustomers(searchText);
  const sections = [
    { items: matches.filter(({ id }) => rowsByCustomerId.has(id)) },
    { title: t('collect.notDue'), items: matches.filter(({ id }) => !rowsByCustomerId.has(id)) },
  ];

  function renderMatch(customer: CustomerListItem): ReactNode {
    const row = rowsByCustomerId.get(customer.id);
    return row ? (
      <WorklistItem row={row} {...actions} />
    ) : (
      <CustomerRow customer={customer} onSelect={({ id }) => actions.onSelect(id)} />
    );
  }

  return (
    <SectionList
      sections={sections}
      scrollResetKey={searchText}
      getKey={({ id }) => id}
      renderItem={renderMatch}
      empty={<EmptyState icon={Search} title={t('common.noMatches')} />}
    />
  );
}
