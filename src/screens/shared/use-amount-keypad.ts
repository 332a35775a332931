import { useCallback, useRef, useState } from 'react';
import type { FieldPathByValue, FieldValues, PathValue, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { TextFieldProps } from '../../ui/fields/text-field';
import { usePorts } from './services';

export interface AmountKeypad<Field> {
  /** Null while a text field has the system keyboard, when the keypad must be hidden. */
  activeField: Field | null;
  /** The next digit replaces the field's value, as it would with the text selected. */
  activateField: (field: Field) => void;
  hideKeypad: () => void;
  pressKey: (key: string) => void;
  /** Props that connect a form field to the keypad instead of the system keyboard. */
  getFieldProps: (field: Field) => Partial<TextFieldProps> & { name: Field };
}

function applyKey(text: string, key: string, replacesText: boolean): string {
  if (key === 'backspace') return text.slice(0, -1);
  if (key === '+' || key === '×') return text === '' ? text : text.replace(/[+×]$/, '') + key;
  if (replacesText) return key;
  return key === '.' && /\.\d*$/.test(text) ? text : text + key;
}

/** Routes the keys of a `Keypad` to one of the form's numeric fields. */
export function useAmountKeypad<Values extends FieldValues, Field extends FieldPathByValue<Values, string>>(
  form: UseFormReturn<Values>,
  initialField: Field | null,
): AmountKeypad<Field> {
  const { haptics } = usePorts();
  const [activeField, setActiveField] = useState(initialField);
  const untouchedTextRef = useRef<string | null>(initialField === null ? null : form.getValues(initialField));

  const activateField = useCallback(
    (field: Field) => {
      untouchedTextRef.current = form.getValues(field);
      setActiveField(field);
      if (Keyboard.isVisible()) Keyboard.dismiss();
    },
    [form],
  );

  const pressKey = useCallback(
    (key: string) => {
      if (activeField === null) return;
      const text: string = form.getValues(activeField);
      const newText = applyKey(text, key, text === untouchedTextRef.current);
      untouchedTextRef.current = null;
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
    }),
  };
}
