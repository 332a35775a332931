import type { ReactNode } from 'react';
import type { RoundTally } from '../../books/collect/round-queries';
import type { PaymentMethod } from '../../domain/entry';
import { formatMoney } from '../../text/format-money';
import { RowGroup } from '../../ui/layout';
import { ValueRow } from '../../ui/list-row';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency } from '../common/services';

type Tally = Pick<RoundTally, PaymentMethod | 'expenseAmount'> & Partial<Pick<RoundTally, 'handedCash'>>;

/** How a round's payments come to the cash that its collector owes. */
export function TallyRows({ tally }: { tally: Tally }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const { cash, transfer, cheque, expenseAmount, handedCash = null } = tally;
  return (
    <RowGroup>
      {transfer > 0 && (
        <ValueRow label={t('rounds.keys.transfer')} value={formatMoney(transfer, currency)} tone="muted" />
      )}
      {cheque > 0 && <ValueRow label={t('rounds.keys.cheque')} value={formatMoney(cheque, currency)} tone="muted" />}
      <ValueRow label={t('rounds.cashOnSheet')} value={formatMoney(cash, currency)} />
      {expenseAmount > 0 && <ValueRow label={t('rounds.expenses')} value={formatMoney(-expenseAmount, currency)} />}
      <ValueRow isTotal label={t('rounds.expectedCash')} value={formatMoney(cash - expenseAmount, currency)} />
      {handedCash !== null && (
        <ValueRow isTotal label={t('rounds.handedCash')} value={formatMoney(handedCash, currency)} />
      )}
    </RowGroup>
  );
}
