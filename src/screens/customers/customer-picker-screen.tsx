import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { listPickerCustomers } from '../../books/customers/customer-list';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { useTranslator } from '../../ui/use-translator';
import { useBooksQuery } from '../common/use-books-query';
import type { RouteProps } from '../routes';
import { SavedEntryBanner } from '../saved-entry/saved-entry-banner';
import { useSavedEntry } from '../saved-entry/saved-entry-context';
import { NewCustomerSheet } from './customer-form';
import { CustomerList } from './customer-list';

/** The first step of a sale or payment. Its form returns here after saving, ready for the next customer. */
export function CustomerPickerScreen({ navigation, route }: RouteProps<'CustomerPicker'>): ReactNode {
  const t = useTranslator();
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
      title={isSelling ? t('sale.title') : t('payment.title')}
      scrolls={false}
      footer={
        <Button
          variant="secondary"
          icon={UserPlus}
          label={t('customers.newCustomer')}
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
