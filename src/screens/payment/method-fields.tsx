import { Activity, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { DateField } from '../../ui/fields/date-field';
import { useTranslator } from '../../ui/use-translator';
import { useToday } from '../common/services';
import { PaymentTextField, type TextEditor } from './payment-fields';
import { ReusedReferenceWarning } from './payment-warnings';
import type { PaymentEditor } from './use-payment-editor';

interface MethodFieldsProps {
  editor: PaymentEditor;
  editedPaymentId: number | null;
}

/** The fields that depend on the payment method. The others stay mounted, because the next customer may need them. */
export function MethodFields({ editor, editedPaymentId }: MethodFieldsProps): ReactNode {
  const t = useTranslator();
  const today = useToday();
  const { method, chequeNumber, bank, chequeDate, date, transferReference } = editor.values;
  const setInput = useLatestCallback(editor.setInput);
  const changeValues = useLatestCallback(editor.changeValues);
  const textEditor: TextEditor = { error: editor.error, setInput, changeValues };
  return (
    <>
      <Activity mode={method === 'cheque' ? 'visible' : 'hidden'}>
        <PaymentTextField
          editor={textEditor}
          field="chequeNumber"
          value={chequeNumber}
          label={t('payment.chequeNumber')}
          inputMode="numeric"
        />
        <ReusedReferenceWarning method="cheque" reference={chequeNumber} editedPaymentId={editedPaymentId} />
        <PaymentTextField
          editor={textEditor}
          field="bank"
          value={bank}
          label={t('payment.bank')}
          autoCapitalize="words"
        />
        <DateField
          label={t('payment.chequeDate')}
          today={today}
          value={chequeDate ?? date}
          onChange={(value) => changeValues({ chequeDate: value })}
        />
      </Activity>
      <Activity mode={method === 'transfer' ? 'visible' : 'hidden'}>
        <PaymentTextField
          editor={textEditor}
          field="transferReference"
          value={transferReference}
          label={t('payment.reference')}
          autoCapitalize="characters"
        />
        <ReusedReferenceWarning method="transfer" reference={transferReference} editedPaymentId={editedPaymentId} />
      </Activity>
    </>
  );
}
