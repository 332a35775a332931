import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { IsoDate } from '../../domain/date';
import { COMMON_TEXT } from '../../text/common';
import { FormDateField } from '../../ui/fields/form-fields';
import type { FormFieldProps } from '../../ui/fields/use-form-field';
import { useToday } from '../common/services';

/** A date field that offers no future date. */
export function EntryDateField<Values extends FieldValues>(
  props: FormFieldProps<Values> & { label?: string; minDate?: IsoDate },
): ReactNode {
  const today = useToday();
  return <FormDateField label={COMMON_TEXT.date} today={today} maxDate={today} {...props} />;
}
