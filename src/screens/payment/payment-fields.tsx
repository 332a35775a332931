import { type ReactNode, type Ref, useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';
import { formatMoneyInput } from '../../text/format-money';
import { type FieldHandle, TextField, type TextFieldProps } from '../../ui/fields/text-field';
import { KeypadField } from '../common/money-field';
import { useCurrency } from '../common/services';
import type { PaymentFormValues } from './payment-form-values';
import type { KeypadFieldName, PaymentEditor } from './use-payment-editor';

export function findFieldError({ error }: PaymentEditor, field: keyof PaymentFormValues): string | undefined {
  return error?.field === field ? error.message : undefined;
}

/** Returns a ref that gives `field` the focus each time it gets an error. */
function useErrorFocus({ error }: PaymentEditor, field: keyof PaymentFormValues): Ref<FieldHandle> {
  const fieldRef = useRef<FieldHandle>(null);
  useEffect(() => {
    if (error?.field === field) fieldRef.current?.focus();
  }, [error, field]);
  return fieldRef;
}

interface PaymentFieldProps<Field> {
  editor: PaymentEditor;
  field: Field;
  label: string;
}

/** A field that the keypad writes to. */
export function PaymentNumberField({
  editor,
  field,
  label,
  trailing,
}: PaymentFieldProps<KeypadFieldName> & { trailing?: ReactNode }): ReactNode {
  const currency = useCurrency();
  const { values, plan, input, setInput, typeText } = editor;
  const isAmount = field === 'amount';
  return (
    <KeypadField
      ref={useErrorFocus(editor, field)}
      label={label}
      trailing={trailing}
      isMoney={isAmount}
      variant={isAmount ? 'display' : 'strong'}
      value={isAmount && plan.isAmountSuggested ? formatMoneyInput(plan.amount, currency) : values[field]}
      isActive={input === field}
      error={findFieldError(editor, field)}
      onFocus={() => setInput(field)}
      onChangeText={(text) => typeText(field, text)}
    />
  );
}

type PaymentTextFieldProps = PaymentFieldProps<'chequeNumber' | 'bank' | 'transferReference'> &
  Pick<TextFieldProps, 'inputMode' | 'autoCapitalize'>;

/** A field that takes the system keyboard. */
export function PaymentTextField({
  editor,
  field,
  label,
  inputMode,
  autoCapitalize,
}: PaymentTextFieldProps): ReactNode {
  const activateField = useLatestCallback(() => editor.setInput('text'));
  const changeText = useLatestCallback((text: string) => editor.changeValues({ [field]: text }));
  return (
    <TextField
      ref={useErrorFocus(editor, field)}
      {...{ label, inputMode, autoCapitalize }}
      value={editor.values[field]}
      error={findFieldError(editor, field)}
      onFocus={activateField}
      onChangeText={changeText}
    />
  );
}
