import { type ReactNode, useState } from 'react';
import { type CustomerListItem, listCustomers } from '../../books/customers/customer-list';
import { SelectField } from '../../ui/fields/select-field';
import { Sheet } from '../../ui/sheet';
import { useTranslator } from '../../ui/use-translator';
import { useBooksQuery } from '../common/use-books-query';
import { CustomerList } from './customer-list';

export function CustomerSheet(props: {
  onSelect: (customer: CustomerListItem) => void;
  onClose: () => void;
}): ReactNode {
  const t = useTranslator();
  const customers = useBooksQuery(listCustomers);
  const [searchText, setSearchText] = useState('');
  return (
    <Sheet title={t('customers.customer')} scrolls={false} onClose={props.onClose}>
      {customers && (
        <CustomerList
          customers={customers}
          searchText={searchText}
          onSearchTextChange={setSearchText}
          onSelect={props.onSelect}
          offersImport={false}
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
