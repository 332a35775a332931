import { useCallback, useRef, useState } from 'react';
import type { FieldPathByValue, FieldValues, PathValue, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { TextFieldProps } from '../../ui/fields/text-field';
import { applyKey } from '../../ui/keypad-input';
import { usePorts } from './services';

export interface AmountKeypad<Field> {
  /** Null while the keypad is hidden, as it must be when a text field has the system keyboard. */
  activeField: Field | null;
  /** The next digit replaces the field's value, as it would with the text selected, unless it ends in an operator. */
  activateField: (field: Field) => void;
  hideKeypad: () => void;
  pressKey: (key: string) => void;
  /** Props that connect a form field to the keypad instead of the system keyboard. */
  getFieldProps: (field: Field) => Partial<TextFieldProps> & { name: Field };
}

/** Routes the keys of a `Keypad` to one of the form's numeric fields. */
export function useAmountKeypad<Values extends FieldValues, Field extends FieldPathByValue<Values, string>>(
  form: UseFormReturn<Values>,
  initialField: Field | null,
): AmountKeypad<Field> {
  const { haptics } = usePorts();
  const [activeField, setActiveField] = useState(initialField);
  const isFirstKeyRef = useRef(true);

  const activateField = useCallback((field: Field) => {
    isFirstKeyRef.current = true;
    setActiveField(field);
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  const pressKey = useCallback(
    (key: string) => {
      if (activeField === null) return;
      const text: string = form.getValues(activeField);
      const newText = applyKey(text, key, isFirstKeyRef.current);
      isFirstKeyRef.current = false;
      haptics.playFeedback('keyPress');
      form.clearErrors(activeField);
      form.setValue(activeField, newText as PathValue<Values, Field>, { shouldDirty: true });
    },
    [form, activeField, haptics],
  );

  return {
    activeField,
    activateField,
    pressKey,
    hideKeypad: () => setActiveField(null),
    getFieldProps: (field) => ({
      name: field,
      inputMode: 'none',
      selectTextOnFocus: true,
      isActive: field === activeField,
      onFocus: () => activateField(field),
      onChange: () => (isFirstKeyRef.current = false),
    }),
  };
}
