import type { RefCallback } from 'react';
import { type FieldPathByValue, type FieldValues, useController, type UseFormReturn } from 'react-hook-form';
import type { FieldHandle } from './text-field';

export interface FormFieldProps<Values extends FieldValues, Value = string> {
  form: UseFormReturn<Values>;
  name: FieldPathByValue<Values, Value>;
}

interface FormField<Value> {
  /** Lets the form focus the field when it has an error. */
  ref: RefCallback<FieldHandle>;
  value: Value;
  error: string | undefined;
  /** Also clears the field's error. */
  onChange: (value: Value) => void;
}

export function useFormField<Values extends FieldValues, Value>(
  props: FormFieldProps<Values, Value>,
): FormField<Value> {
  const { form, name } = props;
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  return {
    ref,
    value,
    error: error?.message,
    onChange(newValue) {
      if (error) form.clearErrors(name);
      onChange(newValue);
    },
  };
}
