import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { getCurrencyPrefix, groupDigits } from '../../text/format-money';
import { FormTextField, type FormTextFieldProps } from '../../ui/fields/form-fields';
import { useCurrency } from './services';

/** Holds text: initialize it with `formatMoneyInput`, and read it with `parseMoney`. */
export function MoneyField<Values extends FieldValues>(props: FormTextFieldProps<Values>): ReactNode {
  const currency = useCurrency();
  // Only the app's keypad is safe to group for: on a system keyboard the comma can be the decimal mark.
  const mask =
    props.inputMode === 'none'
      ? {
          format: (text: string) => text.replace(/^[1-9]\d*/, (digits) => groupDigits(digits, currency)),
          unformat: (text: string) => text.replaceAll(',', ''),
        }
      : undefined;
  return <FormTextField inputMode="decimal" prefix={getCurrencyPrefix(currency)} mask={mask} {...props} />;
}
