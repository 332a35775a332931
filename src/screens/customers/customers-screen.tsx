import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { listCustomers } from '../../books/customers/customer-list';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { useTranslator } from '../../ui/use-translator';
import { useBooksQuery } from '../common/use-books-query';
import { useAppNavigation } from '../routes';
import { CustomerList } from './customer-list';

export function CustomersScreen(): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const customers = useBooksQuery(listCustomers);
  const [searchText, setSearchText] = useState('');
  const footer = (
    <Button icon={UserPlus} label={t('customers.newCustomer')} onPress={() => navigation.navigate('CustomerForm')} />
  );

  return (
    <Screen title={t('tabs.Customers')} scrolls={false} footer={footer}>
      {customers && (
        <CustomerList
          customers={customers}
          searchText={searchText}
          onSearchTextChange={setSearchText}
          onSelect={({ id }) => navigation.navigate('Ledger', { customerId: id })}
        />
      )}
    </Screen>
  );
}
