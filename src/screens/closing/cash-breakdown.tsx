import type { ReactNode } from 'react';
import { buildHandover, type DayTotals } from '../../domain/day-close';
import type { Money } from '../../domain/money';
import { describeCashDifference, formatMoney } from '../../text/format-money';
import { Card, LAYOUT, Row, RowGroup } from '../../ui/layout';
import { ValueRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { useTranslator } from '../../ui/use-translator';
import { getDifferenceTone } from '../common/difference-tone';
import { useCurrency } from '../common/services';

interface CashBreakdownProps {
  totals: DayTotals;
  openingCashRow: ReactNode;
  bankedCashRow: ReactNode;
  /** Null while a typed amount is invalid. */
  expectedCash: Money | null;
}

export function CashBreakdown({ totals, openingCashRow, bankedCashRow, expectedCash }: CashBreakdownProps): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const { cashExpenses, cashRefunds } = totals;
  const expectedText = expectedCash === null ? t('closing.invalidAmounts') : formatMoney(expectedCash, currency);
  return (
    <RowGroup>
      {openingCashRow}
      <ValueRow label={t('closing.cashReceived')} value={formatMoney(buildHandover(totals).cash.total, currency)} />
      <ValueRow label={t('closing.cashExpenses')} value={formatMoney(-cashExpenses, currency)} />
      {cashRefunds > 0 && <ValueRow label={t('closing.cashRefunds')} value={formatMoney(-cashRefunds, currency)} />}
      {bankedCashRow}
      <ValueRow isTotal label={t('closing.expectedCash')} value={expectedText} />
    </RowGroup>
  );
}

export function DifferenceCard({ difference }: { difference: Money }): ReactNode {
  const t = useTranslator();
  const colors = useColors();
  const currency = useCurrency();
  const tone = getDifferenceTone(difference);
  return (
    <Card accessible role="status" aria-live="polite" style={{ backgroundColor: colors[`${tone}Soft`] }}>
      <Row wraps>
        <Text tone={tone}>{t('closing.difference')}</Text>
        <Text variant="figure" tone={tone} align="right" style={LAYOUT.grow}>
          {describeCashDifference(t, difference, currency)}
        </Text>
      </Row>
    </Card>
  );
}
