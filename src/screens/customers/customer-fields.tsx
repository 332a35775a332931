import type { ReactNode } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { isNameTaken, listAreas } from '../../books/customers/customer-list';
import { normalizeName } from '../../domain/names';
import { CUSTOMER_TEXT } from '../../text/customers';
import { Disclosure } from '../../ui/disclosure';
import { DateField } from '../../ui/fields/date-field';
import { FormChipGroup, FormDateField, FormTextField } from '../../ui/fields/form-fields';
import { FormPhoneField } from '../../ui/fields/phone-field';
import { MoneyField } from '../common/money-field';
import { ReasonField } from '../common/reason-field';
import { useToday } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import { type CustomerFormValues, getOwingSince, type StoredCustomer } from './customer-form-values';

interface CustomerFieldsProps extends Partial<StoredCustomer> {
  form: UseFormReturn<CustomerFormValues>;
}

function NameField({ form, customer }: CustomerFieldsProps): ReactNode {
  const name = useWatch({ control: form.control, name: 'name' });
  const isTaken = useBooksQuery(isNameTaken, normalizeName(name), customer?.id ?? null);
  return (
    <FormTextField
      form={form}
      name="name"
      label={CUSTOMER_TEXT.name}
      hint={isTaken ? CUSTOMER_TEXT.nameTaken : undefined}
      autoCapitalize="words"
    />
  );
}

function OpeningBalanceFields({ form, opening }: CustomerFieldsProps): ReactNode {
  const today = useToday();
  const [direction, date, owingSince] = useWatch({ control: form.control, name: ['direction', 'date', 'owingSince'] });
  const { dirtyFields } = useFormState({ control: form.control });
  const isChanged = (['amount', 'direction', 'date', 'owingSince'] as const).some((name) => dirtyFields[name]);
  return (
    <>
      <MoneyField form={form} name="amount" label={CUSTOMER_TEXT.openingBalance} />
      <FormChipGroup
        form={form}
        name="direction"
        label={CUSTOMER_TEXT.openingDirection}
        labels={CUSTOMER_TEXT.openingDirections}
      />
      <FormDateField form={form} name="date" label={CUSTOMER_TEXT.openingDate} today={today} maxDate={today} />
      {direction === 'owes' && (
        <DateField
          label={CUSTOMER_TEXT.owingSince}
          today={today}
          maxDate={date}
          value={getOwingSince({ date, owingSince })}
          onChange={(value) => form.setValue('owingSince', value, { shouldDirty: true })}
        />
      )}
      {opening && isChanged && <ReasonField form={form} name="reason" suggestions={CUSTOMER_TEXT.openingReasons} />}
    </>
  );
}

export function CustomerFields(props: CustomerFieldsProps): ReactNode {
  const { form, customer } = props;
  // In a sheet these fields remount after the lock, and what was typed must not fold away.
  const { creditLimit, notes, amount } = form.getValues();
  const areas = useBooksQuery(listAreas) ?? [];
  return (
    <>
      <NameField {...props} />
      <FormPhoneField form={form} name="phone" />
      <FormTextField
        form={form}
        name="area"
        label={CUSTOMER_TEXT.area}
        autoCapitalize="words"
        suggestions={{ label: CUSTOMER_TEXT.knownAreas, values: areas }}
      />
      <FormTextField form={form} name="creditDays" label={CUSTOMER_TEXT.creditDays} inputMode="numeric" />
      <Disclosure
        label={CUSTOMER_TEXT.moreDetails}
        isInitiallyOpen={customer !== undefined || creditLimit !== '' || notes !== ''}
      >
        <MoneyField
          form={form}
          name="creditLimit"
          label={CUSTOMER_TEXT.creditLimit}
          hint={CUSTOMER_TEXT.creditLimitHint}
        />
        <FormTextField form={form} name="notes" label={CUSTOMER_TEXT.notes} hint={CUSTOMER_TEXT.notesHint} multiline />
      </Disclosure>
      <Disclosure label={CUSTOMER_TEXT.openingBalance} isInitiallyOpen={amount !== ''}>
        <OpeningBalanceFields {...props} />
      </Disclosure>
    </>
  );
}
