import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { listCustomers } from '../../books/customers/customer-list';
import { CUSTOMER_TEXT } from '../../text/customers';
import { TAB_LABELS } from '../../text/home';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { useAppNavigation } from '../navigation';
import { useBooksQuery } from '../common/use-books-query';
import { CustomerList } from './customer-list';

export function CustomersScreen(): ReactNode {
  const navigation = useAppNavigation();
  const customers = useBooksQuery(listCustomers);
  const [searchText, setSearchText] = useState('');
  const footer = (
    <Button icon={UserPlus} label={CUSTOMER_TEXT.newCustomer} onPress={() => navigation.navigate('CustomerForm')} />
  );

  return (
    <Screen title={TAB_LABELS.Customers} scrolls={false} footer={footer}>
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
