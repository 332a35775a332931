import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { COMMON_TEXT } from '../../text/common';
import { FormTextField } from '../../ui/fields/form-fields';
import type { FormFieldProps } from '../../ui/fields/use-form-field';

export function ReasonField<Values extends FieldValues>(
  props: FormFieldProps<Values> & { suggestions: readonly string[]; onFocus?: () => void },
): ReactNode {
  const suggestions = { label: COMMON_TEXT.commonReasons, values: props.suggestions };
  return <FormTextField {...props} label={COMMON_TEXT.reason} suggestions={suggestions} />;
}
