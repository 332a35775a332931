import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { ReasonCode } from '../../text/presets';
import { ReasonField } from '../common/reason-field';
import { CustomerField } from './customer-sheet';

interface EditValues {
  customerId: number;
  reason: string;
}

interface EditFieldsProps<Values extends EditValues> {
  form: UseFormReturn<Values>;
  customerName: string;
  reasons: readonly ReasonCode[];
  onFocus: () => void;
  onCustomerChange?: () => void;
}

/** The fields that an edit adds to the sale and payment forms. */
export function EditFields<Values extends EditValues>(props: EditFieldsProps<Values>): ReactNode {
  // UseFormReturn is invariant in its values, although only the fields of EditValues are used here.
  const form = props.form as unknown as UseFormReturn<EditValues>;

  function changeCustomer(customerId: number): void {
    if (customerId === form.getValues('customerId')) return;
    form.setValue('customerId', customerId, { shouldDirty: true });
    props.onCustomerChange?.();
  }

  return (
    <>
      <CustomerField name={props.customerName} onChange={changeCustomer} />
      <ReasonField form={form} name="reason" suggestions={props.reasons} onFocus={props.onFocus} />
    </>
  );
}
