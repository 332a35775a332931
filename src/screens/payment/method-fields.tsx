import type { ReactNode } from 'react';
import { DateField } from '../../ui/fields/date-field';
import { useTranslator } from '../../ui/use-translator';
import { useToday } from '../common/services';
import { PaymentTextField } from './payment-fields';
import { ReusedReferenceWarning } from './payment-warnings';
import type { PaymentEditor } from './use-payment-editor';

interface MethodFieldsProps {
  editor: PaymentEditor;
  editedPaymentId: number | null;
}

function ChequeFields({ editor, editedPaymentId }: MethodFieldsProps): ReactNode {
  const t = useTranslator();
  const today = useToday();
  const { chequeNumber, chequeDate, date } = editor.values;
  return (
    <>
      <PaymentTextField editor={editor} field="chequeNumber" label={t('payment.chequeNumber')} inputMode="numeric" />
      <ReusedReferenceWarning method="cheque" reference={chequeNumber} editedPaymentId={editedPaymentId} />
      <PaymentTextField editor={editor} field="bank" label={t('payment.bank')} autoCapitalize="words" />
      <DateField
        label={t('payment.chequeDate')}
        today={today}
        value={chequeDate ?? date}
        onChange={(value) => editor.changeValues({ chequeDate: value })}
      />
    </>
  );
}

function TransferFields({ editor, editedPaymentId }: MethodFieldsProps): ReactNode {
  const t = useTranslator();
  const reference = editor.values.transferReference;
  return (
    <>
      <PaymentTextField
        editor={editor}
        field="transferReference"
        label={t('payment.reference')}
        autoCapitalize="characters"
      />
      <ReusedReferenceWarning method="transfer" reference={reference} editedPaymentId={editedPaymentId} />
    </>
  );
}

/** The fields that depend on the payment method. */
export function MethodFields(props: MethodFieldsProps): ReactNode {
  const { method } = props.editor.values;
  if (method === 'cash') return null;
  const Fields = method === 'cheque' ? ChequeFields : TransferFields;
  return <Fields {...props} />;
}
