import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { IsoDate } from '../../domain/date';
import { FormDateField } from '../../ui/fields/form-fields';
import type { FormFieldProps } from '../../ui/fields/use-form-field';
import { useTranslator } from '../../ui/use-translator';
import { useToday } from './services';

/** A date field that offers no future date. */
export function EntryDateField<Values extends FieldValues>(
  props: FormFieldProps<Values> & { label?: string; minDate?: IsoDate },
): ReactNode {
  const t = useTranslator();
  const today = useToday();
  return <FormDateField label={t('common.date')} today={today} maxDate={today} {...props} />;
}
