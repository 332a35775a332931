import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Merge from 'lucide-react-native/icons/merge';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import type { Customer } from '../../books/tables';
import { buildStatement } from '../../reports/documents/statement';
import { joinDetails } from '../../text/format-text';
import { LANGUAGE_NAMES } from '../../text/languages';
import { RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { useTranslator } from '../../ui/use-translator';
import { useCustomerLanguage } from '../common/languages';
import { useBusiness } from '../common/services';
import { useSheetState } from '../common/use-draft';
import { useExport } from '../reports/use-export';
import { useAppNavigation } from '../routes';
import { MessageSettingsSheet } from '../sending/message-settings-sheet';

export function LedgerMenu({ customer, onClose }: { customer: Customer; onClose: () => void }): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const { tracksCrates } = useBusiness();
  const { exportPdf, exportWorkbook, exportBanner } = useExport(customer);
  const getLanguage = useCustomerLanguage();
  const [isChangingMessages, setIsChangingMessages] = useSheetState('messageSettings', false);

  function openRoute(route: 'CustomerForm' | 'Adjustment' | 'MergeCustomers' | 'CustomerCrates'): void {
    onClose();
    navigation.navigate(route, { customerId: customer.id });
  }

  if (isChangingMessages) return <MessageSettingsSheet customer={customer} onClose={onClose} />;
  return (
    <Sheet title={customer.name} onClose={onClose} footer={exportBanner}>
      <RowGroup>
        <ListRow icon={FileText} title={t('exporting.pdf')} onPress={() => exportPdf(buildStatement, customer.id)} />
        <ListRow
          icon={FileSpreadsheet}
          title={t('exporting.workbook')}
          onPress={() => exportWorkbook(buildStatement, customer.id)}
        />
        {tracksCrates && (
          <ListRow
            icon={Package}
            title={t('crates.title')}
            subtitle={t('crates.ledgerHint')}
            onPress={() => openRoute('CustomerCrates')}
          />
        )}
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
          icon={MessageCircle}
          title={t('sending.settings')}
          subtitle={joinDetails(
            t(`sending.channels.${customer.channel ?? 'whatsapp'}`),
            LANGUAGE_NAMES[getLanguage(customer)],
          )}
          onPress={() => setIsChangingMessages(true)}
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
