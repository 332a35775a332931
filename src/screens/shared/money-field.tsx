import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { getCurrencyPrefix } from '../../text/format-money';
import { FormTextField, type FormTextFieldProps } from '../../ui/fields/form-fields';
import { useCurrency } from './services';

/** Holds text: initialize it with `formatMoneyInput`, and read it with `parseMoney`. */
export function MoneyField<Values extends FieldValues>(props: FormTextFieldProps<Values>): ReactNode {
  return <FormTextField inputMode="decimal" prefix={getCurrencyPrefix(useCurrency())} {...props} />;
}
