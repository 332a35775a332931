// Fields of both the customer form and the notebook. Each casts its form, because UseFormReturn is invariant.

import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { listAreas } from '../../books/customers/customer-list';
import type { IsoDate } from '../../domain/date';
import { ChipGroup } from '../../ui/chips';
import { DateField } from '../../ui/fields/date-field';
import { FormDateField, FormTextField } from '../../ui/fields/form-fields';
import { useTranslator } from '../../ui/use-translator';
import { useToday } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import { getOwingSince, type OpeningDates } from './customer-form-values';

type AreaAndCredit = Record<'area' | 'creditDays', string>;

export function AreaAndCreditFields<Values extends AreaAndCredit>(props: { form: UseFormReturn<Values> }): ReactNode {
  const form = props.form as unknown as UseFormReturn<AreaAndCredit>;
  const t = useTranslator();
  const areas = useBooksQuery(listAreas) ?? [];
  return (
    <>
      <FormTextField
        form={form}
        name="area"
        label={t('customers.area')}
        autoCapitalize="words"
        suggestions={{ label: t('customers.knownAreas'), values: areas }}
      />
      <FormTextField form={form} name="creditDays" label={t('customers.creditDays')} inputMode="numeric" />
    </>
  );
}

/** The date on which an opening balance stood, and when it falls due. */
export function OpeningDateFields<Values extends OpeningDates>(props: {
  form: UseFormReturn<Values>;
  hasDueDate: boolean;
}): ReactNode {
  const form = props.form as unknown as UseFormReturn<OpeningDates>;
  const t = useTranslator();
  const today = useToday();
  const [date, typedOwingSince] = useWatch({ control: form.control, name: ['date', 'owingSince'] });
  const owingSince = getOwingSince({ date, owingSince: typedOwingSince });
  const setOwingSince = (value: IsoDate | null): void => form.setValue('owingSince', value, { shouldDirty: true });
  return (
    <>
      <FormDateField form={form} name="date" label={t('customers.openingDate')} today={today} maxDate={today} />
      {props.hasDueDate && (
        <ChipGroup
          label={t('customers.openingDue')}
          options={['afterCreditDays', 'alreadyDue']}
          value={owingSince === null ? 'afterCreditDays' : 'alreadyDue'}
          getLabel={(option) => t(`customers.openingDueOptions.${option}`)}
          onChange={(option) => setOwingSince(option === 'alreadyDue' ? (owingSince ?? date) : null)}
        />
      )}
      {props.hasDueDate && owingSince !== null && (
        <DateField
          label={t('customers.owingSince')}
          today={today}
          maxDate={date}
          value={owingSince}
          onChange={setOwingSince}
        />
      )}
    </>
  );
}
