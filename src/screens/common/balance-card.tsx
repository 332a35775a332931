import type { ReactNode } from 'react';
import type { Account } from '../../books/customers/account';
import { formatMoney, getBalanceLabel } from '../../text/format-money';
import { Badge } from '../../ui/badge';
import { HeroFigure } from '../../ui/hero';
import { Card } from '../../ui/layout';
import { Caption } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency } from './services';

/** The content of a `Hero` or a `Card`. */
export function BalanceSummary({ account }: { account: Account }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const { balance, overdueAmount, unclearedAmount, bouncedChequeCount } = account;
  return (
    <>
      <HeroFigure
        label={getBalanceLabel(t, balance)}
        value={formatMoney(Math.abs(balance), currency)}
        trailing={
          overdueAmount > 0 && (
            <Badge tone="danger" label={t('balance.amountOverdue', { amount: formatMoney(overdueAmount, currency) })} />
          )
        }
      />
      {unclearedAmount > 0 && (
        <Caption tone="warning">{t('ledger.uncleared', { amount: formatMoney(unclearedAmount, currency) })}</Caption>
      )}
      {bouncedChequeCount > 0 && (
        <Caption tone="danger">{t('ledger.bouncedCount', { count: bouncedChequeCount })}</Caption>
      )}
    </>
  );
}

export function BalanceCard({ account }: { account: Account }): ReactNode {
  return (
    <Card gap="xs">
      <BalanceSummary account={account} />
    </Card>
  );
}
