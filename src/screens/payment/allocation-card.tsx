import { type ReactNode, useState } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import type { OpenDebit } from '../../books/payments/payment-queries';
import { PAYMENT_TEXT } from '../../text/collecting';
import { formatMoney } from '../../text/format-money';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { CheckRow } from '../../ui/toggle-row';
import { useCurrency } from '../common/services';
import { ChooseBillsSheet } from './choose-bills-sheet';
import type { ChoiceInput, PaymentFormPreview, PaymentFormValues } from './payment-form-values';

interface AllocationCardProps {
  form: UseFormReturn<PaymentFormValues>;
  debits: OpenDebit[];
  preview: PaymentFormPreview;
  isEditing: boolean;
}

function describeAllocation(paidDebits: OpenDebit[], choices: ChoiceInput[]): { title: string; subtitle: string } {
  return {
    title: paidDebits.length === 0 ? PAYMENT_TEXT.paysNothing : PAYMENT_TEXT.describePaidDebits(paidDebits),
    subtitle: choices.length === 0 ? PAYMENT_TEXT.oldestFirst : PAYMENT_TEXT.chosen,
  };
}

/** What the payment pays, with the offers to waive a shortfall or recover a write-off. */
export function AllocationCard({ form, debits, preview, isEditing }: AllocationCardProps): ReactNode {
  const currency = useCurrency();
  const [choices, recoversWriteOff] = useWatch({ control: form.control, name: ['choices', 'recoversWriteOff'] });
  const { dirtyFields } = useFormState({ control: form.control, name: 'amount' });
  const [isChoosing, setIsChoosing] = useState(false);
  const isAmountSuggested = !isEditing && !dirtyFields.amount;
  const { paidDebits, waivableAmount, waivedAmount, recoverableAmount } = preview;

  return (
    <>
      <RowGroup>
        {debits.length > 0 && (
          <ListRow
            {...(isEditing && !choices
              ? { title: PAYMENT_TEXT.unchanged }
              : describeAllocation(paidDebits, choices ?? []))}
            actions={<Button variant="link" label={PAYMENT_TEXT.choose} onPress={() => setIsChoosing(true)} />}
          />
        )}
        {waivableAmount > 0 && (
          <CheckRow
            title={PAYMENT_TEXT.describeWaiver(formatMoney(waivableAmount, currency))}
            subtitle={PAYMENT_TEXT.waiveHint}
            value={waivedAmount > 0}
            onChange={(isWaived) => form.setValue('agreedWaiver', isWaived ? waivableAmount : 0)}
          />
        )}
        {recoverableAmount > 0 && (
          <CheckRow
            title={PAYMENT_TEXT.describeRecovery(formatMoney(recoverableAmount, currency))}
            subtitle={PAYMENT_TEXT.recoverHint}
            value={recoversWriteOff}
            onChange={(value) => form.setValue('recoversWriteOff', value)}
          />
        )}
      </RowGroup>
      {isChoosing && (
        <ChooseBillsSheet
          form={form}
          debits={debits}
          isAmountSuggested={isAmountSuggested}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
