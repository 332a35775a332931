import type { ReactNode } from 'react';
import type { EntryDetails } from '../../books/ledger/entry-details';
import { DISPUTE_TEXT } from '../../text/disputes';
import { describeDispute } from '../../text/entries';
import { joinDetails } from '../../text/format-text';
import { Banner } from '../../ui/banner';
import { Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { SheetButton } from '../../ui/sheet-button';
import { useCurrency, useToday } from '../common/services';
import { ResolveDisputeSheet } from '../disputes/dispute-sheets';

export function OpenDisputeBanner({ details: { entry, disputes } }: { details: EntryDetails }): ReactNode {
  const dispute = disputes.find(({ status }) => status === 'open');
  if (!dispute) return null;
  return (
    <Banner tone="warning" title={DISPUTE_TEXT.openTitle} message={dispute.reason}>
      <SheetButton
        label={DISPUTE_TEXT.decide}
        renderSheet={(onClose) => <ResolveDisputeSheet disputeId={dispute.id} entry={entry} onClose={onClose} />}
      />
    </Banner>
  );
}

export function DisputeTrail({ details: { disputes } }: { details: EntryDetails }): ReactNode {
  const currency = useCurrency();
  const today = useToday();
  return (
    <Section title={DISPUTE_TEXT.title}>
      {disputes.map((dispute) => (
        <ListRow
          key={dispute.id}
          title={dispute.reason}
          subtitle={joinDetails(describeDispute(dispute, currency, today), dispute.resolution)}
        />
      ))}
    </Section>
  );
}
