import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { findOpeningBalance } from '../../books/adjustments/opening-balance';
import type { ReadContext } from '../../books/context';
import { type CustomerListItem, listCustomers } from '../../books/customers/customer-list';
import { mergeCustomers } from '../../books/customers/merge-customers';
import { formatPhoneNumber } from '../../domain/phone-number';
import { createDuplicateCustomerFinder } from '../../domain/similar-names';
import { formatBalance } from '../../text/format-money';
import { InlineWarning } from '../../ui/banner';
import { BlankScreen } from '../../ui/blank-screen';
import { TitledChipGroup } from '../../ui/chips';
import { EmptyState } from '../../ui/empty-state';
import { SearchField } from '../../ui/fields/search-field';
import { RowGroup } from '../../ui/layout';
import { ValueRow } from '../../ui/list-row';
import { Screen, Toolbar } from '../../ui/screen';
import { Caption } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { FormScreen } from '../common/form-containers';
import { ReasonField } from '../common/reason-field';
import { useBooks, useCurrency } from '../common/services';
import { useFormAction } from '../common/use-action';
import { useBooksQuery } from '../common/use-books-query';
import { type RouteProps, useAppNavigation } from '../routes';
import { CustomerList } from './customer-list';
import { CustomerRow } from './customer-row';

async function haveBothOpeningBalances(context: ReadContext, firstId: number, secondId: number): Promise<boolean> {
  return (
    (await findOpeningBalance(context, firstId)) !== null && (await findOpeningBalance(context, secondId)) !== null
  );
}

function describeCustomer({ area, phone }: CustomerListItem): string {
  return [area, phone === null ? null : formatPhoneNumber(phone)].filter((line) => line !== null).join('\n');
}

function MergeForm({ first, second }: Record<'first' | 'second', CustomerListItem>): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const currency = useCurrency();
  const navigation = useAppNavigation();
  const [keptId, setKeptId] = useState(Math.min(first.id, second.id));
  const mergedId = keptId === first.id ? second.id : first.id;
  const getById = (id: number): CustomerListItem => (id === first.id ? first : second);
  const hasTwoOpeningBalances = useBooksQuery(haveBothOpeningBalances, first.id, second.id);
  const form = useForm({ defaultValues: { reason: '' } });
  const action = useFormAction(form, {
    execute: ({ reason }) => books.write(mergeCustomers, { keptId, mergedId, reason }),
    onSuccess() {
      // A screen further down the stack may show the customer who no longer exists.
      navigation.popToTop();
      navigation.navigate('Ledger', { customerId: keptId });
    },
  });

  return (
    <FormScreen
      title={t('merging.title')}
      form={form}
      action={action}
      footer={<InlineWarning message={t('merging.warning')} />}
      submitLabel={t('merging.submit')}
    >
      <RowGroup>
        <CustomerRow customer={first} subtitle={describeCustomer(first)} />
        <CustomerRow customer={second} subtitle={describeCustomer(second)} />
        <ValueRow
          isTotal
          label={t('merging.total')}
          value={formatBalance(t, first.balance + second.balance, currency)}
        />
      </RowGroup>
      {hasTwoOpeningBalances && <InlineWarning message={t('merging.twoOpeningBalances')} />}
      <TitledChipGroup
        label={t('merging.keep')}
        options={[first.id, second.id]}
        value={keptId}
        getLabel={(id) => getById(id).name}
        getDetail={(id) => t('ledger.customerNumber', { number: String(getById(id).customerNumber) })}
        onChange={setKeptId}
      />
      <Caption>{t('merging.keepHint')}</Caption>
      <ReasonField form={form} name="reason" suggestions={['enteredTwice']} />
    </FormScreen>
  );
}

/** Returns the customers other than `customer`, with a likely duplicate first. */
function listCandidates(customers: CustomerListItem[], customer: CustomerListItem): CustomerListItem[] {
  const others = customers.filter((other) => other !== customer);
  const finder = createDuplicateCustomerFinder(others);
  const duplicates = [finder.findByPhone(customer.phone), finder.findByName(customer.name)];
  return [...new Set([...duplicates.flatMap((duplicate) => duplicate?.customer ?? []), ...others])];
}

export function MergeCustomersScreen({ navigation, route }: RouteProps<'MergeCustomers'>): ReactNode {
  const t = useTranslator();
  const customers = useBooksQuery(listCustomers);
  const [searchText, setSearchText] = useState('');
  const first = customers?.find(({ id }) => id === route.params.customerId);
  const second = customers?.find(({ id }) => id === route.params.otherId);
  if (!customers || !first) return <BlankScreen />;
  if (second) return <MergeForm first={first} second={second} />;

  return (
    <Screen title={t('merging.title')} subtitle={t('merging.question', { name: first.name })} scrolls={false}>
      <Toolbar>
        <SearchField label={t('customers.search')} value={searchText} onChangeText={setSearchText} />
      </Toolbar>
      <CustomerList
        customers={listCandidates(customers, first)}
        searchText={searchText}
        renderCustomer={(customer) => (
          <CustomerRow
            customer={customer}
            onSelect={({ id }) => navigation.push('MergeCustomers', { customerId: first.id, otherId: id })}
          />
        )}
        empty={<EmptyState icon={Users} title={t('merging.empty')} />}
      />
    </Screen>
  );
}
