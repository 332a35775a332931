import type { ReactNode } from 'react';
import type { Account } from '../../books/customers/account';
import { LEDGER_TEXT } from '../../text/customers';
import { describeAmountOverdue } from '../../text/entries';
import { formatMoney, getBalanceLabel } from '../../text/format-money';
import { Badge } from '../../ui/badge';
import { Card, LAYOUT, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useCurrency } from '../common/services';

export function BalanceCard({ account }: { account: Account }): ReactNode {
  const currency = useCurrency();
  const { balance, overdueAmount, unclearedAmount, bouncedChequeCount } = account;
  return (
    <Card accessible gap="xs">
      <Caption>{getBalanceLabel(balance)}</Caption>
      <Row wraps>
        <Text variant="display" tone={balance < 0 ? 'success' : 'text'} style={LAYOUT.grow}>
          {formatMoney(Math.abs(balance), currency)}
        </Text>
        {overdueAmount > 0 && (
          <Badge tone="danger" label={describeAmountOverdue(formatMoney(overdueAmount, currency))} />
        )}
      </Row>
      {unclearedAmount > 0 && (
        <Caption tone="warning">{LEDGER_TEXT.describeUncleared(formatMoney(unclearedAmount, currency))}</Caption>
      )}
      {bouncedChequeCount > 0 && (
        <Caption tone="danger">{LEDGER_TEXT.describeBouncedCount(bouncedChequeCount)}</Caption>
      )}
    </Card>
  );
}
