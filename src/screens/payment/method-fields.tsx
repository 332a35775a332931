import type { ReactNode } from 'react';
import { DateField } from '../../ui/fields/date-field';
import { Column, LAYOUT } from '../../ui/layout';
import { memoizeContainer } from '../../ui/memoize-container';
import { useTranslator } from '../../ui/use-translator';
import { useToday } from '../common/services';
import { PaymentTextField } from './payment-fields';
import { ReusedReferenceWarning } from './payment-warnings';
import type { PaymentEditor } from './use-payment-editor';

const MemoizedColumn = memoizeContainer(Column, ['children']);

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
  return (
    <>
      {method === 'cheque' && <ChequeFields {...props} />}
      {/* Hidden instead of unmounted, because a round alternates between cash and transfers. */}
      <MemoizedColumn gap="md" style={method !== 'transfer' && LAYOUT.hidden}>
        <TransferFields {...props} />
      </MemoizedColumn>
    </>
  );
}
