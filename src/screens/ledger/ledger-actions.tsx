import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { buildStatement } from '../../reports/documents/statement';
import { Button, ButtonRow } from '../../ui/button';
import { useTranslator } from '../../ui/use-translator';
import { useCustomerView } from '../customer-view/customer-view-gate';
import { useExport } from '../reports/use-export';

export function LedgerActions({ customerId }: { customerId: number }): ReactNode {
  const t = useTranslator();
  const { exportPdf, exportWorkbook, exportBanner } = useExport();
  const showToCustomer = useCustomerView();
  return (
    <>
      <ButtonRow>
        <Button
          variant="outline"
          label={t('ledger.pdf')}
          accessibilityLabel={t('exporting.pdf')}
          onPress={() => exportPdf(buildStatement, customerId)}
        />
        <Button
          variant="outline"
          label={t('ledger.excel')}
          accessibilityLabel={t('exporting.workbook')}
          onPress={() => exportWorkbook(buildStatement, customerId)}
        />
        <Button
          variant="outline"
          icon={Eye}
          label={t('ledger.showToCustomer')}
          onPress={() => showToCustomer(customerId)}
        />
      </ButtonRow>
      {exportBanner}
    </>
  );
}
