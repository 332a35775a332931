import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { listPickerCustomers } from '../../books/customers/customer-list';
import { PAYMENT_TEXT } from '../../text/collecting';
import { CUSTOMER_TEXT } from '../../text/customers';
import { SALE_TEXT } from '../../text/selling';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import type { RouteProps } from '../navigation';
import { SavedEntryBanner } from '../saved-entry/saved-entry-banner';
import { useSavedEntry } from '../saved-entry/saved-entry-context';
import { useBooksQuery } from '../common/use-books-query';
import { NewCustomerSheet } from './customer-form';
import { CustomerList } from './customer-list';

/** The first step of a sale or payment. Its form returns here after saving, ready for the next customer. */
export function CustomerPickerScreen({ navigation, route }: RouteProps<'CustomerPicker'>): ReactNode {
  const { target } = route.params;
  const isSelling = target === 'NewSale';
  const data = useBooksQuery(listPickerCustomers);
  const savedEntry = useSavedEntry();
  const [searchText, setSearchText] = useState('');
  const [isAdding, setIsAdding] = useState(false);

  function openForm(customerId: number): void {
    Keyboard.dismiss();
    setSearchText('');
    setIsAdding(false);
    navigation.navigate(target, { customerId });
  }

  return (
    <Screen
      title={isSelling ? SALE_TEXT.title : PAYMENT_TEXT.title}
      scrolls={false}
      footer={
        <Button
          variant="secondary"
          icon={UserPlus}
          label={CUSTOMER_TEXT.newCustomer}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      {data && (
        <CustomerList
          customers={data.customers}
          regularIds={isSelling ? data.regularIds : undefined}
          searchText={searchText}
          onSearchTextChange={setSearchText}
          onSelect={({ id }) => openForm(id)}
          header={<SavedEntryBanner />}
          scrollResetKey={savedEntry?.entries[0].id}
        />
      )}
      {isAdding && <NewCustomerSheet name={searchText} onSuccess={openForm} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
