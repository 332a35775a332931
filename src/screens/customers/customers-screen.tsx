import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import {
  CUSTOMER_ORDERS,
  type CustomerListItem,
  type CustomerOrder,
  listCustomers,
} from '../../books/customers/customer-list';
import type { IsoDate } from '../../domain/date';
import { formatInlineDate } from '../../text/format-date';
import { BarLink } from '../../ui/bar-buttons';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chips';
import { SearchField } from '../../ui/fields/search-field';
import { LAYOUT, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { useTranslator } from '../../ui/use-translator';
import { useToday } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import { useOpenScreen } from '../common/use-open-screen';
import { useAppNavigation } from '../routes';
import { CustomerList, NoCustomers } from './customer-list';
import { CustomerRow } from './customer-row';

function LedgerLink({ customer }: { customer: CustomerListItem }): ReactNode {
  const t = useTranslator();
  const today = useToday();
  const { openScreen, prefetchScreen } = useOpenScreen();
  const { lastSaleDate } = customer;

  function describeLastSale(date: IsoDate | null): string {
    return date === null
      ? t('customers.neverBought')
      : t('customers.lastBought', { date: formatInlineDate(t, date, today) });
  }

  return (
    <CustomerRow
      customer={customer}
      subtitle={lastSaleDate === undefined ? undefined : describeLastSale(lastSaleDate)}
      onSelect={({ id }) => void openScreen('Ledger', { customerId: id })}
      onTouchDown={({ id }) => prefetchScreen('Ledger', { customerId: id })}
    />
  );
}

export function CustomersScreen(): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const [order, setOrder] = useState<CustomerOrder>('name');
  const [showsOrders, setShowsOrders] = useState(false);
  const [searchText, setSearchText] = useState('');
  const customers = useBooksQuery(listCustomers, order);

  const header = (
    <>
      <Row gap="xs">
        <View style={LAYOUT.fill}>
          <SearchField label={t('customers.search')} value={searchText} onChangeText={setSearchText} />
        </View>
        {!showsOrders && <BarLink label={t('customers.sort')} onPress={() => setShowsOrders(true)} />}
      </Row>
      {showsOrders && (
        <ChipGroup
          label={t('customers.sort')}
          options={CUSTOMER_ORDERS}
          value={order}
          getLabel={(option) => t(`customers.orders.${option}`)}
          onChange={setOrder}
        />
      )}
    </>
  );
  const footer = (
    <Button icon={UserPlus} label={t('customers.newCustomer')} onPress={() => navigation.navigate('CustomerForm')} />
  );

  return (
    <Screen
      title={t('tabs.Customers')}
      actions={<BarLink label={t('customers.addMany')} onPress={() => navigation.navigate('Notebook')} />}
      scrolls={false}
      footer={footer}
    >
      {customers && (
        <CustomerList
          customers={customers}
          searchText={searchText}
          renderCustomer={(customer) => <LedgerLink customer={customer} />}
          header={customers.length > 0 ? header : undefined}
          empty={<NoCustomers />}
        />
      )}
    </Screen>
  );
}
