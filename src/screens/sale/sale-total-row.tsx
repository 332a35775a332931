import type { ReactNode } from 'react';
import type { SaleTotals } from '../../domain/sale-total';
import { formatMoney } from '../../text/format-money';
import { LAYOUT, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency } from '../common/services';

export function SaleTotalRow({ totals }: { totals: SaleTotals | null }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const { subtotal = 0, roundOff = 0, total = 0 } = totals ?? {};
  const captions = [
    subtotal === total ? t('common.total') : t('sale.subtotal', { amount: formatMoney(subtotal, currency) }),
  ];
  if (roundOff !== 0)
    captions.push(t('sale.roundOff', { amount: formatMoney(roundOff, currency, { showsPlus: true }) }));
  return (
    <Row accessible style={LAYOUT.fill}>
      <Text variant="barCaption" tone="muted" style={LAYOUT.fill}>
        {captions.join('\n')}
      </Text>
      <Text variant="display">{formatMoney(total, currency)}</Text>
    </Row>
  );
}
