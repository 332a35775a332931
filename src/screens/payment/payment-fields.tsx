import { type ReactNode, type Ref, useEffect, useRef } from 'react';
import { formatMoneyInput } from '../../text/format-money';
import { type FieldHandle, TextField, type TextFieldProps } from '../../ui/fields/text-field';
import { KeypadField } from '../common/money-field';
import { useCurrency } from '../common/services';
import type { PaymentFormValues } from './payment-form-values';
import type { KeypadFieldName, PaymentEditor } from './use-payment-editor';

export function findFieldError(
  { error }: Pick<PaymentEditor, 'error'>,
  field: keyof PaymentFormValues,
): string | undefined {
  return error?.field === field ? error.message : undefined;
}

/** Returns a ref that gives `field` the focus each time it gets an error. */
function useErrorFocus({ error }: Pick<PaymentEditor, 'error'>, field: keyof PaymentFormValues): Ref<FieldHandle> {
  const fieldRef = useRef<FieldHandle>(null);
  useEffect(() => {
    if (error?.field === field) fieldRef.current?.focus();
  }, [error, field]);
  return fieldRef;
}

interface PaymentNumberFieldProps {
  editor: PaymentEditor;
  field: KeypadFieldName;
  label: string;
  trailing?: ReactNode;
}

/** A field that the keypad writes to. */
export function PaymentNumberField({ editor, field, label, trailing }: PaymentNumberFieldProps): ReactNode {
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

/** The part of the editor that a key of the keypad leaves unchanged. */
export type TextEditor = Pick<PaymentEditor, 'error' | 'setInput' | 'changeValues'>;

interface PaymentTextFieldProps extends Pick<TextFieldProps, 'label' | 'value' | 'inputMode' | 'autoCapitalize'> {
  editor: TextEditor;
  field: 'chequeNumber' | 'bank' | 'transferReference';
}

/** A field that takes the system keyboard. */
export function PaymentTextField({ editor, field, ...fieldProps }: PaymentTextFieldProps): ReactNode {
  return (
    <TextField
      ref={useErrorFocus(editor, field)}
      error={findFieldError(editor, field)}
      onFocus={() => editor.setInput('text')}
      onChangeText={(text) => editor.changeValues({ [field]: text })}
      {...fieldProps}
    />
  );
}
