import type { ReactNode } from 'react';
import type { SaleTotals } from '../../domain/sale-total';
import { COMMON_TEXT } from '../../text/common';
import { formatMoney } from '../../text/format-money';
import { SALE_TEXT } from '../../text/selling';
import { LAYOUT, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useCurrency } from '../common/services';

export function SaleTotalRow({ totals }: { totals: SaleTotals | null }): ReactNode {
  const currency = useCurrency();
  const { subtotal = 0, roundOff = 0, total = 0 } = totals ?? {};
  const captions = [
    subtotal === total ? COMMON_TEXT.total : SALE_TEXT.describeSubtotal(formatMoney(subtotal, currency)),
  ];
  if (roundOff !== 0) captions.push(SALE_TEXT.describeRoundOff(formatMoney(roundOff, currency, { showsPlus: true })));
  return (
    <Row accessible style={LAYOUT.fill}>
      <Text variant="barCaption" tone="muted" style={LAYOUT.fill}>
        {captions.join('\n')}
      </Text>
      <Text variant="display">{formatMoney(total, currency)}</Text>
    </Row>
  );
}
