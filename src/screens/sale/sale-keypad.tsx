import { type ReactNode, useCallback } from 'react';
import { Keypad } from '../../ui/keypad';
import type { SaleFormProps } from './sale-form-values';

const KEYS = [
  ['1', '2', '3', 'backspace'],
  ['4', '5', '6', '×'],
  ['7', '8', '9', '+'],
  ['.', '0', '00', 'next'],
];

/** "Next" alternates between quantity and rate. The operators apply to the quantity only. */
export function SaleKeypad({ form, keypad }: SaleFormProps): ReactNode {
  const { activeField, activateField, pressKey } = keypad;
  const handleKeyPress = useCallback(
    (key: string) => {
      const isOperator = key === '+' || key === '×';
      if (key === 'next') {
        const firstField = form.getValues('unit') === null ? 'amount' : 'quantity';
        activateField(activeField === 'quantity' ? 'rate' : firstField);
      } else if (!isOperator || activeField === 'quantity') {
        pressKey(key);
      }
    },
    [form, activeField, activateField, pressKey],
  );
  return activeField !== null && <Keypad layout={KEYS} onKeyPress={handleKeyPress} />;
}
