import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import type { Customer } from '../../books/tables';
import { RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { useTranslator } from '../../ui/use-translator';
import { useAppNavigation } from '../routes';

export function LedgerMenu({ customer, onClose }: { customer: Customer; onClose: () => void }): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();

  function openRoute(route: 'CustomerForm' | 'Adjustment' | 'MergeCustomers'): void {
    onClose();
    navigation.navigate(route, { customerId: customer.id });
  }

  return (
    <Sheet title={customer.name} onClose={onClose}>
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
  );
}
