import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ChipGroup } from '../chips';
import { Column } from '../layout';
import { DateField, type DateFieldProps } from './date-field';
import { TextField, type TextFieldProps } from './text-field';
import { type FormFieldProps, useFormField } from './use-form-field';

export type FormTextFieldProps<Values extends FieldValues> = FormFieldProps<Values> &
  TextFieldProps & {
    /** Converts between the form's value and the displayed text. */
    mask?: { format: (value: string) => string; unformat: (text: string) => string };
    /** Values offered as chips under the field. */
    suggestions?: { label: string; values: readonly string[] };
  };

export function FormTextField<Values extends FieldValues>(props: FormTextFieldProps<Values>): ReactNode {
  const { form, name, suggestions, mask, ...fieldProps } = props;
  const { ref, value, onChange, error } = useFormField<Values, string>({ form, name });
  return (
    <Column>
      <TextField
        ref={ref}
        value={mask ? mask.format(value) : value}
        onChangeText={(text) => onChange(mask ? mask.unformat(text) : text)}
        error={error}
        {...fieldProps}
      />
      {suggestions && suggestions.values.length > 0 && (
        <ChipGroup<string>
          scrolls
          label={suggestions.label}
          options={suggestions.values}
          value={value}
          getLabel={mask?.format ?? String}
          onChange={onChange}
        />
      )}
    </Column>
  );
}

type FormDateFieldProps<Values extends FieldValues> = FormFieldProps<Values> &
  Omit<DateFieldProps, 'value' | 'onChange'>;

export function FormDateField<Values extends FieldValues>(props: FormDateFieldProps<Values>): ReactNode {
  const { form, name, ...fieldProps } = props;
  const { value, onChange, error } = useFormField<Values, string>({ form, name });
  return <DateField value={value} onChange={onChange} error={error} {...fieldProps} />;
}

interface FormChipGroupProps<Values extends FieldValues, Value extends string> extends FormFieldProps<Values, Value> {
  label: string;
  options: readonly Value[];
  getLabel: (option: Value) => string;
  getDetail?: (option: Value) => string | undefined;
}

export function FormChipGroup<Values extends FieldValues, Value extends string>(
  props: FormChipGroupProps<Values, Value>,
): ReactNode {
  const { form, name, ...groupProps } = props;
  const { value, onChange } = useFormField<Values, Value>({ form, name });
  return <ChipGroup<Value> {...groupProps} value={value} onChange={onChange} />;
}
