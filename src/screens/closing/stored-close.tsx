import { type ReactNode, useState } from 'react';
import type { DayClose } from '../../books/tables';
import { buildHandover, calculateExpectedCash } from '../../domain/day-close';
import { CLOSING_TEXT, describeCashDifference } from '../../text/closing';
import { COMMON_TEXT } from '../../text/common';
import { formatDateTime } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { Badge } from '../../ui/badge';
import { RowGroup, Section } from '../../ui/layout';
import { ListRow, ValueRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { useCurrency, useToday } from '../common/services';
import { CashBreakdown, DifferenceCard, getDifferenceTone } from './cash-breakdown';
import { HandoverTable } from './handover-table';

/** The figures of a close as they were stored. */
export function StoredClose({ close }: { close: DayClose }): ReactNode {
  const currency = useCurrency();
  return (
    <>
      <DifferenceCard difference={close.difference} />
      <HandoverTable totals={close} />
      <CashBreakdown
        totals={close}
        openingCashRow={<ValueRow label={CLOSING_TEXT.openingCash} value={formatMoney(close.openingCash, currency)} />}
        bankedCashRow={<ValueRow label={CLOSING_TEXT.bankedCash} value={formatMoney(-close.bankedCash, currency)} />}
        expectedCash={calculateExpectedCash(close)}
      />
      <RowGroup>
        <ValueRow isTotal label={CLOSING_TEXT.countedCash} value={formatMoney(close.countedCash, currency)} />
        <ValueRow label={CLOSING_TEXT.retainedCash} value={formatMoney(close.retainedCash, currency)} />
        {close.note !== null && <ValueRow label={COMMON_TEXT.note} value={close.note} />}
      </RowGroup>
    </>
  );
}

export function CloseRow({
  close,
  title,
  onPress,
}: {
  close: DayClose;
  title: string;
  onPress: () => void;
}): ReactNode {
  const currency = useCurrency();
  const isReopened = close.reopenedAt !== null;
  const differenceTone = isReopened ? 'muted' : getDifferenceTone(close.difference);
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(CLOSING_TEXT.describeCounted(formatMoney(close.countedCash, currency)), close.reopenReason)}
      badge={isReopened ? { label: CLOSING_TEXT.reopened, tone: 'muted' } : null}
      value={formatMoney(buildHandover(close).total.total, currency)}
      valueTone={isReopened ? 'muted' : 'text'}
      detail={<Badge label={describeCashDifference(close.difference, currency)} tone={differenceTone} />}
      onPress={onPress}
    />
  );
}

export function ReopenedCloses({ closes }: { closes: DayClose[] }): ReactNode {
  const today = useToday();
  const [selectedClose, setSelectedClose] = useState<DayClose | null>(null);
  return (
    <>
      <Section title={CLOSING_TEXT.earlierCloses}>
        {closes.map((close) => (
          <CloseRow
            key={close.id}
            close={close}
            title={formatDateTime(close.closedAt, today)}
            onPress={() => setSelectedClose(close)}
          />
        ))}
      </Section>
      {selectedClose && (
        <Sheet title={formatDateTime(selectedClose.closedAt, today)} onClose={() => setSelectedClose(null)}>
          <StoredClose close={selectedClose} />
        </Sheet>
      )}
    </>
  );
}
