import type { ReactNode } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { isNameTaken, listAreas } from '../../books/customers/customer-list';
import { normalizeName } from '../../domain/names';
import { Disclosure } from '../../ui/disclosure';
import { DateField } from '../../ui/fields/date-field';
import { FormChipGroup, FormDateField, FormTextField } from '../../ui/fields/form-fields';
import { FormPhoneField } from '../../ui/fields/phone-field';
import { useTranslator } from '../../ui/use-translator';
import { MoneyField } from '../common/money-field';
import { ReasonField } from '../common/reason-field';
import { useToday } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import { type CustomerFormValues, getOwingSince, type StoredCustomer } from './customer-form-values';

interface CustomerFieldsProps extends Partial<StoredCustomer> {
  form: UseFormReturn<CustomerFormValues>;
}

function NameField({ form, customer }: CustomerFieldsProps): ReactNode {
  const t = useTranslator();
  const name = useWatch({ control: form.control, name: 'name' });
  const isTaken = useBooksQuery(isNameTaken, normalizeName(name), customer?.id ?? null);
  return (
    <FormTextField
      form={form}
      name="name"
      label={t('customers.name')}
      hint={isTaken ? t('customers.nameTaken') : undefined}
      autoCapitalize="words"
    />
  );
}

function OpeningBalanceFields({ form, opening }: CustomerFieldsProps): ReactNode {
  const t = useTranslator();
  const today = useToday();
  const [direction, date, owingSince] = useWatch({ control: form.control, name: ['direction', 'date', 'owingSince'] });
  const { dirtyFields } = useFormState({ control: form.control });
  const isChanged = (['amount', 'direction', 'date', 'owingSince'] as const).some((name) => dirtyFields[name]);
  return (
    <>
      <MoneyField form={form} name="amount" label={t('customers.openingBalance')} />
      <FormChipGroup
        form={form}
        name="direction"
        label={t('customers.openingDirection')}
        options={['owes', 'advance']}
        getLabel={(option) => t(`customers.openingDirections.${option}`)}
      />
      <FormDateField form={form} name="date" label={t('customers.openingDate')} today={today} maxDate={today} />
      {direction === 'owes' && (
        <DateField
          label={t('customers.owingSince')}
          today={today}
          maxDate={date}
          value={getOwingSince({ date, owingSince })}
          onChange={(value) => form.setValue('owingSince', value, { shouldDirty: true })}
        />
      )}
      {opening && isChanged && (
        <ReasonField form={form} name="reason" suggestions={['wrongAmount', 'agreedWithCustomer']} />
      )}
    </>
  );
}

export function CustomerFields(props: CustomerFieldsProps): ReactNode {
  const { form, customer, opening } = props;
  const t = useTranslator();

  const areas = useBooksQuery(listAreas) ?? [];
  return (
    <>
      <NameField {...props} />
      <FormPhoneField form={form} name="phone" />
      <FormTextField
        form={form}
        name="area"
        label={t('customers.area')}
        autoCapitalize="words"
        suggestions={{ label: t('customers.knownAreas'), values: areas }}
      />
      <FormTextField form={form} name="creditDays" label={t('customers.creditDays')} inputMode="numeric" />
      <Disclosure label={t('customers.moreDetails')} isInitiallyOpen={customer !== undefined}>
        <MoneyField
          form={form}
          name="creditLimit"
          label={t('customers.creditLimit')}
          hint={t('customers.creditLimitHint')}
        />
        <FormTextField
          form={form}
          name="notes"
          label={t('customers.notes')}
          hint={t('customers.notesHint')}
          multiline
        />
      </Disclosure>
      <Disclosure label={t('customers.openingBalance')} isInitiallyOpen={Boolean(opening)}>
        <OpeningBalanceFields {...props} />
      </Disclosure>
    </>
  );
}
