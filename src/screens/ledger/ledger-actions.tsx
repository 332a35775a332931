import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { buildStatement } from '../../reports/documents/statement';
import { LEDGER_TEXT } from '../../text/customers';
import { EXPORT_TEXT } from '../../text/reports';
import { Button, ButtonRow } from '../../ui/button';
import { useCustomerView } from '../customer-view/use-customer-view';
import { useExport } from '../reports/use-export';

export function LedgerActions({ customerId }: { customerId: number }): ReactNode {
  const { exportPdf, exportWorkbook, exportBanner } = useExport();
  const showToCustomer = useCustomerView();
  return (
    <>
      <ButtonRow>
        <Button
          variant="outline"
          label={LEDGER_TEXT.pdf}
          accessibilityLabel={EXPORT_TEXT.pdf}
          onPress={() => exportPdf(buildStatement, customerId)}
        />
        <Button
          variant="outline"
          label={LEDGER_TEXT.excel}
          accessibilityLabel={EXPORT_TEXT.workbook}
          onPress={() => exportWorkbook(buildStatement, customerId)}
        />
        <Button
          variant="outline"
          icon={Eye}
          label={LEDGER_TEXT.showToCustomer}
          onPress={() => showToCustomer(customerId)}
        />
      </ButtonRow>
      {exportBanner}
    </>
  );
}
