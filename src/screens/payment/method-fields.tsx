import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { DateField } from '../../ui/fields/date-field';
import { FormTextField } from '../../ui/fields/form-fields';
import { useTranslator } from '../../ui/use-translator';
import { useToday } from '../common/services';
import type { PaymentFormValues } from './payment-form-values';
import { ReusedReferenceWarning } from './payment-warnings';

interface MethodFieldsProps {
  form: UseFormReturn<PaymentFormValues>;
  editedPaymentId: number | null;
  /** Called when a field takes the system keyboard. */
  onFocus: () => void;
}

function ChequeFields({ form, editedPaymentId, onFocus }: MethodFieldsProps): ReactNode {
  const t = useTranslator();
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
        label={t('payment.chequeNumber')}
        inputMode="numeric"
        onFocus={onFocus}
      />
      <ReusedReferenceWarning method="cheque" reference={chequeNumber} editedPaymentId={editedPaymentId} />
      <FormTextField form={form} name="bank" label={t('payment.bank')} autoCapitalize="words" onFocus={onFocus} />
      <DateField
        label={t('payment.chequeDate')}
        today={today}
        value={chequeDate ?? date}
        onChange={(value) => form.setValue('chequeDate', value, { shouldDirty: true })}
      />
    </>
  );
}

function TransferFields({ form, editedPaymentId, onFocus }: MethodFieldsProps): ReactNode {
  const t = useTranslator();
  const reference = useWatch({ control: form.control, name: 'transferReference' });
  return (
    <>
      <FormTextField
        form={form}
        name="transferReference"
        label={t('payment.reference')}
        autoCapitalize="characters"
        onFocus={onFocus}
      />
      <ReusedReferenceWarning method="transfer" reference={reference} editedPaymentId={editedPaymentId} />
    </>
  );
}

/** The fields that depend on the payment method. */
export function MethodFields(props: MethodFieldsProps): ReactNode {
  const method = useWatch({ control: props.form.control, name: 'method' });
  if (method === 'cash') return null;
  const Fields = method === 'cheque' ? ChequeFields : TransferFields;
  return <Fields {...props} />;
}
