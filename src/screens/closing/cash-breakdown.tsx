import type { ReactNode } from 'react';
import { buildHandover, type DayTotals } from '../../domain/day-close';
import type { Money } from '../../domain/money';
import { CLOSING_TEXT, describeCashDifference } from '../../text/closing';
import { formatMoney } from '../../text/format-money';
import { Card, LAYOUT, Row, RowGroup } from '../../ui/layout';
import { ValueRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { type Tone, useColors } from '../../ui/theme';
import { useCurrency } from '../common/services';

interface CashBreakdownProps {
  totals: DayTotals;
  openingCashRow: ReactNode;
  bankedCashRow: ReactNode;
  /** Null while a typed amount is invalid. */
  expectedCash: Money | null;
}

export function CashBreakdown({ totals, openingCashRow, bankedCashRow, expectedCash }: CashBreakdownProps): ReactNode {
  const currency = useCurrency();
  const { cashExpenses, cashRefunds } = totals;
  const expectedText = expectedCash === null ? CLOSING_TEXT.invalidAmounts : formatMoney(expectedCash, currency);
  return (
    <RowGroup>
      {openingCashRow}
      <ValueRow label={CLOSING_TEXT.cashReceived} value={formatMoney(buildHandover(totals).cash.total, currency)} />
      <ValueRow label={CLOSING_TEXT.cashExpenses} value={formatMoney(-cashExpenses, currency)} />
      {cashRefunds > 0 && <ValueRow label={CLOSING_TEXT.cashRefunds} value={formatMoney(-cashRefunds, currency)} />}
      {bankedCashRow}
      <ValueRow isTotal label={CLOSING_TEXT.expectedCash} value={expectedText} />
    </RowGroup>
  );
}

export function getDifferenceTone(difference: Money): Tone {
  if (difference === 0) return 'success';
  return difference < 0 ? 'danger' : 'warning';
}

export function DifferenceCard({ difference }: { difference: Money }): ReactNode {
  const colors = useColors();
  const currency = useCurrency();
  const tone = getDifferenceTone(difference);
  return (
    <Card accessible role="status" aria-live="polite" style={{ backgroundColor: colors[`${tone}Soft`] }}>
      <Row wraps>
        <Text tone={tone}>{CLOSING_TEXT.difference}</Text>
        <Text variant="figure" tone={tone} align="right" style={LAYOUT.grow}>
          {describeCashDifference(difference, currency)}
        </Text>
      </Row>
    </Card>
  );
}
