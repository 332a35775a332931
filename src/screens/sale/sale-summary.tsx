import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Account } from '../../books/customers/account';
import type { Money } from '../../domain/money';
import type { SaleTotals } from '../../domain/sale-total';
import { COMMON_TEXT } from '../../text/common';
import { formatMoney } from '../../text/format-money';
import { SALE_TEXT } from '../../text/selling';
import { Banner } from '../../ui/banner';
import { LAYOUT, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useCurrency } from '../shared/services';

export function SaleTotalRow({ totals }: { totals: SaleTotals | null }): ReactNode {
  const currency = useCurrency();
  const { subtotal = 0, roundOff = 0, total = 0 } = totals ?? {};
  return (
    <Row accessible>
      <View style={LAYOUT.fill}>
        <Caption numberOfLines={1}>
          {subtotal === total ? COMMON_TEXT.total : SALE_TEXT.describeSubtotal(formatMoney(subtotal, currency))}
        </Caption>
        {roundOff !== 0 && (
          <Caption numberOfLines={1}>
            {SALE_TEXT.describeRoundOff(formatMoney(roundOff, currency, { showsPlus: true }))}
          </Caption>
        )}
      </View>
      <Text variant="display">{formatMoney(total, currency)}</Text>
    </Row>
  );
}

export function CreditLimitWarning({ account, newBalance }: { account: Account; newBalance: Money }): ReactNode {
  const currency = useCurrency();
  const { creditLimit, unclearedAmount } = account;
  if (creditLimit === null || newBalance <= creditLimit) return null;
  const sentences = [
    SALE_TEXT.describeOverLimit(formatMoney(newBalance, currency), formatMoney(creditLimit, currency)),
  ];
  if (unclearedAmount > 0) sentences.push(SALE_TEXT.describeUnclearedCheques(formatMoney(unclearedAmount, currency)));
  return <Banner tone="warning" message={sentences.join(' ')} />;
}
