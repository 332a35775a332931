import { type ReactNode, useState } from 'react';
import type { CashCount } from '../../books/closing/cash-count';
import type { DayClose } from '../../books/tables';
import { buildHandover, calculateExpectedCash } from '../../domain/day-close';
import { formatDate, formatDateTime } from '../../text/format-date';
import { describeCashDifference, formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { formatReason } from '../../text/presets';
import { Badge } from '../../ui/badge';
import { RowGroup, Section } from '../../ui/layout';
import { ListRow, ValueRow } from '../../ui/list-row';
import { Sheet, type SheetProps } from '../../ui/sheet';
import { useTranslator } from '../../ui/use-translator';
import { getDifferenceTone } from '../common/difference-tone';
import { useCurrency, useToday } from '../common/services';
import { CashBreakdown, DifferenceCard } from './cash-breakdown';
import { HandoverTable } from './handover-table';

interface CashCountSheetProps extends Pick<SheetProps, 'title' | 'onClose'> {
  count: CashCount;
}

/** The figures of a count as they were stored. */
export function CashCountSheet({ count, ...sheetProps }: CashCountSheetProps): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  return (
    <Sheet {...sheetProps}>
      <HandoverTable totals={count} />
      <CashBreakdown
        totals={count}
        openingCashRow={<ValueRow label={t('closing.openingCash')} value={formatMoney(count.openingCash, currency)} />}
        bankedCashRow={<ValueRow label={t('closing.bankedCash')} value={formatMoney(-count.bankedCash, currency)} />}
        expectedCash={calculateExpectedCash(count)}
      />
      <RowGroup>
        <ValueRow isTotal label={t('closing.countedCash')} value={formatMoney(count.countedCash, currency)} />
        <ValueRow label={t('closing.retainedCash')} value={formatMoney(count.retainedCash, currency)} />
        {count.note !== null && <ValueRow label={t('common.note')} value={count.note} />}
      </RowGroup>
      <DifferenceCard difference={count.difference} />
    </Sheet>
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
        close.countedOn === null
          ? t('closing.counted', { amount: formatMoney(close.countedCash, currency) })
          : t('closing.countedWith', { date: formatDate(t, close.countedOn) }),
        close.reopenReason !== null && formatReason(t, close.reopenReason),
      )}
      badge={isReopened ? { label: t('closing.reopened'), tone: 'muted' } : null}
      value={formatMoney(buildHandover(close).total.total, currency)}
      valueTone={isReopened ? 'muted' : 'text'}
      detail={
        close.countedOn === null && (
          <Badge label={describeCashDifference(t, close.difference, currency)} tone={differenceTone} />
        )
      }
      onPress={onPress}
    />
  );
}

export function ReopenedCounts({ counts }: { counts: CashCount[] }): ReactNode {
  const t = useTranslator();
  const today = useToday();
  const [selectedCount, setSelectedCount] = useState<CashCount | null>(null);
  return (
    <>
      <Section title={t('closing.earlierCloses')}>
        {counts.map((count) => (
          <CloseRow
            key={count.id}
            close={count}
            title={formatDateTime(t, count.closedAt, today)}
            onPress={() => setSelectedCount(count)}
          />
        ))}
      </Section>
      {selectedCount && (
        <CashCountSheet
          title={formatDateTime(t, selectedCount.closedAt, today)}
          count={selectedCount}
          onClose={() => setSelectedCount(null)}
        />
      )}
    </>
  );
}
