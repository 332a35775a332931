import type { ReactNode } from 'react';
import type { OpenDebit } from '../../books/payments/payment-queries';
import { getEntryTitle } from '../../text/entries';
import { formatMoney } from '../../text/format-money';
import type { Translator } from '../../text/translator';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { CheckRow } from '../../ui/toggle-row';
import { useRouteState } from '../../ui/use-route-state';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency } from '../common/services';
import { ChooseBillsSheet } from './choose-bills-sheet';
import type { ChoiceInput } from './payment-form-values';
import type { PaymentEditor } from './use-payment-editor';

interface AllocationCardProps {
  editor: PaymentEditor;
  debits: OpenDebit[];
  isEditing: boolean;
}

const MAX_NAMED_DEBITS = 3;

function describePaidDebits(t: Translator, debits: OpenDebit[]): string {
  if (debits.length > MAX_NAMED_DEBITS) return t('payment.paysMany', { count: debits.length });
  return t('payment.pays', { titles: debits.map((debit) => getEntryTitle(t, debit)).join(', ') });
}

function describeAllocation(
  t: Translator,
  paidDebits: OpenDebit[],
  choices: ChoiceInput[],
): { title: string; subtitle: string } {
  return {
    title: paidDebits.length === 0 ? t('payment.paysNothing') : describePaidDebits(t, paidDebits),
    subtitle: choices.length === 0 ? t('payment.oldestFirst') : t('payment.chosen'),
  };
}

/** The offers to waive a shortfall or recover a write-off, and what the payment pays. */
export function AllocationCard({ editor, debits, isEditing }: AllocationCardProps): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const { plan, changeValues } = editor;
  const { choices } = editor.values;
  const [isChoosing, setIsChoosing] = useRouteState(false);
  const { waivableAmount, recoverableAmount } = plan;
  const paidIds = new Set(plan.paidParts.map(({ debitId }) => debitId));
  const paidDebits = debits.filter(({ id }) => paidIds.has(id));

  return (
    <>
      <RowGroup>
        {!isEditing && waivableAmount > 0 && (
          <CheckRow
            title={t('payment.waiver', { amount: formatMoney(waivableAmount, currency) })}
            subtitle={t('payment.waiveHint')}
            value={plan.waivedAmount > 0}
            onChange={(isWaived) => changeValues({ agreedWaiver: isWaived ? waivableAmount : 0 })}
          />
        )}
        {!isEditing && recoverableAmount > 0 && (
          <CheckRow
            title={t('payment.recovery', { amount: formatMoney(recoverableAmount, currency) })}
            subtitle={t('payment.recoverHint')}
            value={plan.recoveredAmount > 0}
            onChange={(recoversWriteOff) => changeValues({ recoversWriteOff })}
          />
        )}
        {debits.length > 0 && (
          <ListRow
            {...(isEditing && !choices
              ? { title: t('payment.unchanged') }
              : describeAllocation(t, paidDebits, choices ?? []))}
            actions={<Button variant="link" label={t('payment.choose')} onPress={() => setIsChoosing(true)} />}
          />
        )}
      </RowGroup>
      {isChoosing && <ChooseBillsSheet editor={editor} debits={debits} onClose={() => setIsChoosing(false)} />}
    </>
  );
}
