import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { CustomerField } from '../customers/customer-sheet';
import { ReasonField } from './reason-field';

interface EditValues {
  customerId: number;
  reason: string;
}

interface EditFieldsProps<Values extends EditValues> {
  form: UseFormReturn<Values>;
  customerName: string;
  reasons: readonly string[];
  onFocus: () => void;
}

/** The fields that an edit adds to the sale and payment forms. */
export function EditFields<Values extends EditValues>(props: EditFieldsProps<Values>): ReactNode {
  // UseFormReturn is invariant in its values, although only the fields of EditValues are used here.
  const form = props.form as unknown as UseFormReturn<EditValues>;
  return (
    <>
      <CustomerField
        name={props.customerName}
        onChange={(id) => form.setValue('customerId', id, { shouldDirty: true })}
      />
      <ReasonField form={form} name="reason" suggestions={props.reasons} onFocus={props.onFocus} />
    </>
  );
}
