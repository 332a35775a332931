import type { ReactNode } from 'react';
import { getEntryDetails } from '../../books/ledger/entry-details';
import { getEntryTitle } from '../../text/entries';
import { formatDate } from '../../text/format-date';
import { joinDetails } from '../../text/format-text';
import { formatReason } from '../../text/presets';
import { Banner } from '../../ui/banner';
import { BlankScreen } from '../../ui/blank-screen';
import { Screen } from '../../ui/screen';
import { Caption } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { AuditHistory } from '../audit/audit-history';
import { useBooksQuery } from '../common/use-books-query';
import type { RouteProps } from '../routes';
import { EntryActions } from './entry-actions';
import { DisputeTrail, OpenDisputeBanner } from './entry-disputes';
import { EntryFields, SaleBreakdown } from './entry-fields';
import { EntryFooter } from './entry-footer';
import { EntryHeadline } from './entry-headline';
import { EntryLinks } from './entry-links';

export function EntryScreen({ route }: RouteProps<'Entry'>): ReactNode {
  const t = useTranslator();
  const details = useBooksQuery(getEntryDetails, route.params.entryId);
  if (!details) return <BlankScreen />;
  const { entry } = details;

  return (
    <Screen
      title={getEntryTitle(t, entry)}
      subtitle={joinDetails(
        entry.kind === 'payment' && t('entry.receipt', { number: entry.number }),
        formatDate(t, entry.date),
      )}
      footer={<EntryFooter details={details} />}
    >
      {entry.voidReason !== null && (
        <Banner tone="muted" title={t('entry.voidTitle')} message={formatReason(t, entry.voidReason)} />
      )}
      <EntryHeadline entry={entry} />
      <OpenDisputeBanner details={details} />
      {entry.kind === 'sale' && <SaleBreakdown sale={entry} lines={details.lines} />}
      <EntryFields details={details} />
      <EntryActions details={details} />
      <EntryLinks details={details} />
      <DisputeTrail details={details} />
      <AuditHistory records={details.history} />
      {entry.importId !== null && <Caption>{t('entry.imported')}</Caption>}
    </Screen>
  );
}
