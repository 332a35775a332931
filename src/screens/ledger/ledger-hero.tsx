import type { ReactNode } from 'react';
import type { LedgerSummary } from '../../books/ledger/ledger-page';
import { buildStatement } from '../../reports/documents/statement';
import { CompactButton } from '../../ui/bar-buttons';
import { ButtonRow } from '../../ui/button';
import { Hero } from '../../ui/hero';
import { Caption } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { BalanceSummary } from '../common/balance-card';
import { useCustomerView } from '../customer-view/customer-view-gate';
import { useExport } from '../reports/use-export';
import { useAppNavigation } from '../routes';

export function LedgerHero({ account, usualPaymentDays }: LedgerSummary): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const { exportPdf, exportWorkbook, exportBanner } = useExport();
  const showToCustomer = useCustomerView();
  const customerId = account.id;
  return (
    <>
      <Hero>
        <BalanceSummary account={account} />
        {usualPaymentDays !== null && <Caption>{t('ledger.usualPaymentDays', { count: usualPaymentDays })}</Caption>}
        <ButtonRow>
          <CompactButton
            label={t('ledger.statement')}
            onPress={() => navigation.navigate('Statement', { customerId })}
          />
          <CompactButton label={t('exporting.pdf')} onPress={() => exportPdf(buildStatement, customerId)} />
          <CompactButton label={t('exporting.workbook')} onPress={() => exportWorkbook(buildStatement, customerId)} />
          <CompactButton label={t('ledger.showToCustomer')} onPress={() => showToCustomer(customerId)} />
        </ButtonRow>
      </Hero>
      {exportBanner}
    </>
  );
}
