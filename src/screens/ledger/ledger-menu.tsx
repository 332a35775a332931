import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import { type ReactNode, useState } from 'react';
import type { Customer } from '../../books/tables';
import { IconButton } from '../../ui/button';
import { RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { useTranslator } from '../../ui/use-translator';
import { useAppNavigation } from '../routes';

export function LedgerMenu({ customer }: { customer: Customer }): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function openRoute(route: 'CustomerForm' | 'Adjustment' | 'MergeCustomers'): void {
    setIsOpen(false);
    navigation.navigate(route, { customerId: customer.id });
  }

  return (
    <>
      <IconButton icon={EllipsisVertical} label={t('ledger.moreActions')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={customer.name} onClose={() => setIsOpen(false)}>
          <RowGroup>
            <ListRow
              icon={Scale}
              title={t('ledger.adjust')}
              subtitle={t('ledger.adjustHint')}
              onPress={() => openRoute('Adjustment')}
            />
            <ListRow
              icon={Pencil}
              title={t('customers.editCustomer')}
              subtitle={customer.notes}
              onPress={() => openRoute('CustomerForm')}
            />
            <ListRow
              icon={Merge}
              title={t('merging.title')}
              subtitle={t('ledger.mergeHint')}
              onPress={() => openRoute('MergeCustomers')}
            />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
