import { type ReactNode, useCallback } from 'react';
import { Keypad } from '../../ui/keypad';
import type { SaleFormProps } from './sale-form-values';

const KEYS = [
  ['1', '2', '3', 'backspace'],
  ['4', '5', '6', '×'],
  ['7', '8', '9', '+'],
  ['.', '0', '00', 'next'],
];
const OPERATOR_KEYS = ['+', '×'];

/** "Next" alternates between quantity and rate. The operators apply to the quantity only. */
export function SaleKeypad({ form, keypad }: SaleFormProps): ReactNode {
  const { activeField, activateField, pressKey } = keypad;
  const handleKeyPress = useCallback(
    (key: string) => {
      if (key === 'next') {
        const firstField = form.getValues('unit') === null ? 'amount' : 'quantity';
        activateField(activeField === 'quantity' ? 'rate' : firstField);
      } else {
        pressKey(key);
      }
    },
    [form, activeField, activateField, pressKey],
  );
  if (activeField === null) return null;
  const disabledKeys = activeField === 'quantity' ? undefined : OPERATOR_KEYS;
  return <Keypad layout={KEYS} disabledKeys={disabledKeys} onKeyPress={handleKeyPress} />;
}
