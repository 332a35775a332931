import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { type CustomerListItem, listCustomers } from '../../books/customers/customer-list';
import { EmptyState } from '../../ui/empty-state';
import { SearchField } from '../../ui/fields/search-field';
import { SelectField } from '../../ui/fields/select-field';
import { Toolbar } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { useTranslator } from '../../ui/use-translator';
import { useBooksQuery } from '../common/use-books-query';
import { CustomerList } from './customer-list';
import { CustomerRow } from './customer-row';

export function CustomerSheet(props: {
  onSelect: (customer: CustomerListItem) => void;
  onClose: () => void;
}): ReactNode {
  const t = useTranslator();
  const { onSelect } = props;
  const customers = useBooksQuery(listCustomers);
  const [searchText, setSearchText] = useState('');
  return (
    <Sheet title={t('customers.customer')} scrolls={false} onClose={props.onClose}>
      <Toolbar>
        <SearchField label={t('customers.search')} value={searchText} onChangeText={setSearchText} />
      </Toolbar>
      {customers && (
        <CustomerList
          customers={customers}
          searchText={searchText}
          renderCustomer={(customer) => <CustomerRow customer={customer} onSelect={onSelect} />}
          empty={<EmptyState icon={Users} title={t('customers.empty')} message={t('customers.emptySheetHint')} />}
        />
      )}
    </Sheet>
  );
}

export function CustomerField({ name, onChange }: { name: string; onChange: (customerId: number) => void }): ReactNode {
  const t = useTranslator();
  const [isOpen, setIsOpen] = useState(false);

  function selectCustomer({ id }: CustomerListItem): void {
    onChange(id);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField label={t('customers.customer')} value={name} onPress={() => setIsOpen(true)} />
      {isOpen && <CustomerSheet onSelect={selectCustomer} onClose={() => setIsOpen(false)} />}
    </>
  );
}
