import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import { type ReactNode, useState } from 'react';
import type { Customer } from '../../books/tables';
import { CUSTOMER_TEXT, LEDGER_TEXT } from '../../text/customers';
import { IconButton } from '../../ui/button';
import { RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { useAppNavigation } from '../navigation';

export function LedgerMenu({ customer }: { customer: Customer }): ReactNode {
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function openRoute(route: 'CustomerForm' | 'Statement' | 'Adjustment'): void {
    setIsOpen(false);
    navigation.navigate(route, { customerId: customer.id });
  }

  return (
    <>
      <IconButton icon={EllipsisVertical} label={LEDGER_TEXT.moreActions} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={customer.name} onClose={() => setIsOpen(false)}>
          <RowGroup>
            <ListRow
              icon={FileText}
              title={LEDGER_TEXT.statement}
              subtitle={LEDGER_TEXT.statementHint}
              onPress={() => openRoute('Statement')}
            />
            <ListRow
              icon={Scale}
              title={LEDGER_TEXT.adjust}
              subtitle={LEDGER_TEXT.adjustHint}
              onPress={() => openRoute('Adjustment')}
            />
            <ListRow
              icon={Pencil}
              title={CUSTOMER_TEXT.editCustomer}
              subtitle={customer.notes}
              onPress={() => openRoute('CustomerForm')}
            />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
