import type { ReactNode } from 'react';
import type { EntryDetails } from '../../books/ledger/entry-details';
import { describeDispute } from '../../text/entries';
import { joinDetails } from '../../text/format-text';
import { formatReason } from '../../text/presets';
import { Banner } from '../../ui/banner';
import { Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useTranslator } from '../../ui/use-translator';
import { DraftSheetButton } from '../common/draft-sheet-button';
import { useCurrency, useToday } from '../common/services';
import { ResolveDisputeSheet } from '../disputes/dispute-sheets';

export function OpenDisputeBanner({ details: { entry, disputes } }: { details: EntryDetails }): ReactNode {
  const t = useTranslator();
  const dispute = disputes.find(({ status }) => status === 'open');
  if (!dispute) return null;
  return (
    <Banner tone="warning" title={t('disputes.openTitle')} message={formatReason(t, dispute.reason)}>
      <DraftSheetButton
        sheetName="resolveDispute"
        label={t('disputes.decide')}
        renderSheet={(onClose) => <ResolveDisputeSheet disputeId={dispute.id} entry={entry} onClose={onClose} />}
      />
    </Banner>
  );
}

export function DisputeTrail({ details: { disputes } }: { details: EntryDetails }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const today = useToday();
  return (
    <Section title={t('disputes.title')}>
      {disputes.map((dispute) => (
        <ListRow
          key={dispute.id}
          title={formatReason(t, dispute.reason)}
          subtitle={joinDetails(describeDispute(t, dispute, currency, today), dispute.resolution)}
        />
      ))}
    </Section>
  );
}
