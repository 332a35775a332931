import { type ReactNode, useState } from 'react';
import type { DayClose } from '../../books/tables';
import { buildHandover, calculateExpectedCash } from '../../domain/day-close';
import { formatDateTime } from '../../text/format-date';
import { describeCashDifference, formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { formatReason } from '../../text/presets';
import { Badge } from '../../ui/badge';
import { RowGroup, Section } from '../../ui/layout';
import { ListRow, ValueRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency, useToday } from '../common/services';
import { CashBreakdown, DifferenceCard, getDifferenceTone } from './cash-breakdown';
import { HandoverTable } from './handover-table';

/** The figures of a close as they were stored. */
export function StoredClose({ close }: { close: DayClose }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  return (
    <>
      <DifferenceCard difference={close.difference} />
      <HandoverTable totals={close} />
      <CashBreakdown
        totals={close}
        openingCashRow={<ValueRow label={t('closing.openingCash')} value={formatMoney(close.openingCash, currency)} />}
        bankedCashRow={<ValueRow label={t('closing.bankedCash')} value={formatMoney(-close.bankedCash, currency)} />}
        expectedCash={calculateExpectedCash(close)}
      />
      <RowGroup>
        <ValueRow isTotal label={t('closing.countedCash')} value={formatMoney(close.countedCash, currency)} />
        <ValueRow label={t('closing.retainedCash')} value={formatMoney(close.retainedCash, currency)} />
        {close.note !== null && <ValueRow label={t('common.note')} value={close.note} />}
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
  const t = useTranslator();
  const currency = useCurrency();
  const isReopened = close.reopenedAt !== null;
  const differenceTone = isReopened ? 'muted' : getDifferenceTone(close.difference);
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(
        t('closing.counted', { amount: formatMoney(close.countedCash, currency) }),
        close.reopenReason !== null && formatReason(t, close.reopenReason),
      )}
      badge={isReopened ? { label: t('closing.reopened'), tone: 'muted' } : null}
      value={formatMoney(buildHandover(close).total.total, currency)}
      valueTone={isReopened ? 'muted' : 'text'}
      detail={<Badge label={describeCashDifference(t, close.difference, currency)} tone={differenceTone} />}
      onPress={onPress}
    />
  );
}

export function ReopenedCloses({ closes }: { closes: DayClose[] }): ReactNode {
  const t = useTranslator();
  const today = useToday();
  const [selectedClose, setSelectedClose] = useState<DayClose | null>(null);
  return (
    <>
      <Section title={t('closing.earlierCloses')}>
        {closes.map((close) => (
          <CloseRow
            key={close.id}
            close={close}
            title={formatDateTime(t, close.closedAt, today)}
            onPress={() => setSelectedClose(close)}
          />
        ))}
      </Section>
      {selectedClose && (
        <Sheet title={formatDateTime(t, selectedClose.closedAt, today)} onClose={() => setSelectedClose(null)}>
          <StoredClose close={selectedClose} />
        </Sheet>
      )}
    </>
  );
}
