import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { getEntryDetails } from '../../books/ledger/entry-details';
import { isVoid } from '../../domain/entry';
import { buildBill } from '../../reports/documents/bill';
import { getEntryTitle } from '../../text/entries';
import { formatDate } from '../../text/format-date';
import { joinDetails } from '../../text/format-text';
import { formatReason } from '../../text/presets';
import { Banner } from '../../ui/banner';
import { BlankScreen } from '../../ui/blank-screen';
import { IconButton } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Caption } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { AuditHistory } from '../audit/audit-history';
import { useBooksQuery } from '../common/use-books-query';
import { useExport } from '../reports/use-export';
import type { RouteProps } from '../routes';
import { BankActions } from './bank-actions';
import { DisputeTrail, OpenDisputeBanner } from './entry-disputes';
import { EntryFooter } from './entry-footer';
import { EntryLinks } from './entry-links';
import { EntryReceipt } from './entry-receipt';

export function EntryScreen({ route }: RouteProps<'Entry'>): ReactNode {
  const t = useTranslator();
  const details = useBooksQuery(getEntryDetails, route.params.entryId);
  const { exportPdf, exportBanner } = useExport(details && { customerId: details.entry.customerId });
  if (!details) return <BlankScreen />;
  const { entry } = details;

  return (
    <Screen
      title={getEntryTitle(t, entry)}
      subtitle={joinDetails(
        entry.kind === 'payment' && t('entry.receipt', { number: entry.number }),
        formatDate(t, entry.date),
      )}
      actions={
        entry.kind === 'sale' &&
        !isVoid(entry) && (
          <IconButton
            tone="primary"
            icon={FileText}
            label={t('exporting.pdf')}
            onPress={() => exportPdf(buildBill, entry.id)}
          />
        )
      }
      footer={isVoid(entry) ? undefined : <EntryFooter details={details} />}
    >
      {entry.voidReason !== null && (
        <Banner tone="muted" title={t('entry.voidTitle')} message={formatReason(t, entry.voidReason)} />
      )}
      {exportBanner}
      <OpenDisputeBanner details={details} />
      <EntryReceipt details={details} />
      <BankActions details={details} />
      <EntryLinks details={details} />
      <DisputeTrail details={details} />
      <AuditHistory
        records={details.history}
        isRelated={(record) => record.entity === 'dispute' || record.entityId !== entry.id}
      />
      {entry.importId !== null && <Caption>{t('entry.imported')}</Caption>}
    </Screen>
  );
}
