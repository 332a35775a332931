import type { ReactNode } from 'react';
import type { Account } from '../../books/customers/account';
import { formatMoney, getBalanceLabel } from '../../text/format-money';
import { Badge } from '../../ui/badge';
import { Card, LAYOUT, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency } from './services';

export function BalanceCard({ account }: { account: Account }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const { balance, overdueAmount, unclearedAmount, bouncedChequeCount } = account;
  return (
    <Card accessible gap="xs">
      <Caption>{getBalanceLabel(t, balance)}</Caption>
      <Row wraps>
        <Text variant="display" tone={balance < 0 ? 'success' : 'text'} style={LAYOUT.grow}>
          {formatMoney(Math.abs(balance), currency)}
        </Text>
        {overdueAmount > 0 && (
          <Badge tone="danger" label={t('balance.amountOverdue', { amount: formatMoney(overdueAmount, currency) })} />
        )}
      </Row>
      {unclearedAmount > 0 && (
        <Caption tone="warning">{t('ledger.uncleared', { amount: formatMoney(unclearedAmount, currency) })}</Caption>
      )}
      {bouncedChequeCount > 0 && (
        <Caption tone="danger">{t('ledger.bouncedCount', { count: bouncedChequeCount })}</Caption>
      )}
    </Card>
  );
}
