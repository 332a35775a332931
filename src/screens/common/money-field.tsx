import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Currency } from '../../domain/currency';
import { getCurrencyPrefix, groupDigits } from '../../text/format-money';
import { FormTextField, type FormTextFieldProps } from '../../ui/fields/form-fields';
import { TextField, type TextFieldProps } from '../../ui/fields/text-field';
import { useCurrency } from './services';

/** Only the app's keypad is safe to group for: on a system keyboard the comma can be the decimal mark. */
function createGroupingMask(currency: Currency): Record<'format' | 'unformat', (text: string) => string> {
  return {
    format: (text) => text.replace(/^[1-9]\d*/, (digits) => groupDigits(digits, currency)),
    unformat: (text) => text.replaceAll(',', ''),
  };
}

/** Holds text: initialize it with `formatMoneyInput`, and read it with `parseMoney`. */
export function MoneyField<Values extends FieldValues>(props: FormTextFieldProps<Values>): ReactNode {
  const currency = useCurrency();

  return <FormTextField inputMode="decimal" prefix={getCurrencyPrefix(currency)} {...props} />;
}

interface KeypadFieldProps extends TextFieldProps {
  isMoney: boolean;
  value: string;
  onChangeText: (text: string) => void;
}

/** A field that the app's keypad writes to, for a screen that keeps its own state. */
export function KeypadField({ isMoney, value, onChangeText, ...props }: KeypadFieldProps): ReactNode {
  const currency = useCurrency();
  const mask = createGroupingMask(currency);
  return (
    <TextField
      selectTextOnFocus
      inputMode="none"
      variant="figure"
      prefix={isMoney ? getCurrencyPrefix(currency) : undefined}
      value={isMoney ? mask.format(value) : value}
      onChangeText={(text) => onChangeText(isMoney ? mask.unformat(text) : text)}
      {...props}
    />
  );
}
