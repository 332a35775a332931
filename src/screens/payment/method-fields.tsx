import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import type { Money } from '../../domain/money';
import { PAYMENT_TEXT } from '../../text/collecting';
import { DateField } from '../../ui/fields/date-field';
import { FormTextField } from '../../ui/fields/form-fields';
import { useToday } from '../shared/services';
import { UpiCard } from '../shared/upi-card';
import type { PaymentFormValues } from './payment-form-values';
import { CashLimitWarning, ReusedReferenceWarning } from './payment-warnings';

interface MethodFieldsProps {
  form: UseFormReturn<PaymentFormValues>;
  amount: Money;
  editedPaymentId: number | null;
  /** Called when a field takes the system keyboard. */
  onFocus: () => void;
}

function ChequeFields({ form, editedPaymentId, onFocus }: MethodFieldsProps): ReactNode {
  const today = useToday();
  const [chequeNumber, chequeDate, date] = useWatch({
    control: form.control,
    name: ['chequeNumber', 'chequeDate', 'date'],
  });
  return (
    <>
      <FormTextField
        form={form}
        name="chequeNumber"
        label={PAYMENT_TEXT.chequeNumber}
        inputMode="numeric"
        onFocus={onFocus}
      />
      <ReusedReferenceWarning method="cheque" reference={chequeNumber} editedPaymentId={editedPaymentId} />
      <FormTextField form={form} name="bank" label={PAYMENT_TEXT.bank} autoCapitalize="words" onFocus={onFocus} />
      <DateField
        label={PAYMENT_TEXT.chequeDate}
        today={today}
        value={chequeDate ?? date}
        onChange={(value) => form.setValue('chequeDate', value, { shouldDirty: true })}
      />
    </>
  );
}

function TransferFields({ form, amount, editedPaymentId, onFocus }: MethodFieldsProps): ReactNode {
  const reference = useWatch({ control: form.control, name: 'transferReference' });
  return (
    <>
      {editedPaymentId === null && <UpiCard amount={amount} />}
      <FormTextField
        form={form}
        name="transferReference"
        label={PAYMENT_TEXT.reference}
        autoCapitalize="characters"
        onFocus={onFocus}
      />
      <ReusedReferenceWarning method="transfer" reference={reference} editedPaymentId={editedPaymentId} />
    </>
  );
}

/** The fields and warnings that depend on the payment method. */
export function MethodFields(props: MethodFieldsProps): ReactNode {
  const [method, customerId, date] = useWatch({ control: props.form.control, name: ['method', 'customerId', 'date'] });
  if (method === 'cheque') return <ChequeFields {...props} />;
  if (method === 'transfer') return <TransferFields {...props} />;
  return (
    <CashLimitWarning
      customerId={customerId}
      date={date}
      amount={props.amount}
      editedPaymentId={props.editedPaymentId}
    />
  );
}
