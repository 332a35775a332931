import BookUser from 'lucide-react-native/icons/book-user';
import { type ReactNode, useMemo } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { listCustomers } from '../../books/customers/customer-list';
import { parsePhoneNumber, splitPhoneNumber } from '../../domain/phone-number';
import { createDuplicateCustomerFinder } from '../../domain/similar-names';
import { tryParse } from '../../domain/violation';
import { IconButton } from '../../ui/button';
import { Disclosure } from '../../ui/disclosure';
import { FormChipGroup, FormTextField } from '../../ui/fields/form-fields';
import { FormPhoneField } from '../../ui/fields/phone-field';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { MoneyField } from '../common/money-field';
import { useBooksQuery } from '../common/use-books-query';
import type { CustomerFormValues, StoredCustomer } from './customer-form-values';
import { DuplicateWarning } from './duplicate-warning';
import { AreaAndCreditFields, OpeningDateFields } from './terms-fields';
import { useContactPicker } from './use-contact-picker';

interface CustomerFieldsProps extends Partial<StoredCustomer> {
  form: UseFormReturn<CustomerFormValues>;
  /** Unfolds every field, so that no value of a restored draft is saved unseen. */
  isRestored?: boolean;
}

/** The name and phone fields, each of which points out a customer that it may repeat. */
function IdentityFields({ form, customer }: CustomerFieldsProps): ReactNode {
  const t = useTranslator();
  const [name, phone] = useWatch({ control: form.control, name: ['name', 'phone'] });
  const customers = useBooksQuery(listCustomers);
  const editedId = customer?.id;
  const finder = useMemo(
    () => createDuplicateCustomerFinder((customers ?? []).filter(({ id }) => id !== editedId)),
    [customers, editedId],
  );
  const phoneNumber = tryParse(() => parsePhoneNumber(phone.nationalNumber, phone.country));
  const contactPicker = useContactPicker({ name, phone: phoneNumber }, (identity) => {
    form.clearErrors(['name', 'phone']);
    form.setValue('name', identity.name, { shouldDirty: true });
    if (identity.phone !== phoneNumber)
      form.setValue('phone', splitPhoneNumber(identity.phone, phone.country), { shouldDirty: true });
  });
  return (
    <>
      <FormTextField
        form={form}
        name="name"
        label={t('customers.name')}
        autoCapitalize="words"
        trailing={
          <IconButton icon={BookUser} tone="primary" label={t('customers.fromContacts')} onPress={contactPicker.run} />
        }
      />
      <FailureNotice failure={contactPicker.failure} />
      {name !== customer?.name && <DuplicateWarning duplicate={finder.findByName(name)} />}
      <FormPhoneField form={form} name="phone" />
      {phoneNumber !== customer?.phone && <DuplicateWarning duplicate={finder.findByPhone(phoneNumber)} />}
    </>
  );
}

function OpeningBalanceFields({ form }: CustomerFieldsProps): ReactNode {
  const t = useTranslator();
  const direction = useWatch({ control: form.control, name: 'direction' });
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
      <OpeningDateFields form={form} hasDueDate={direction === 'owes'} />
    </>
  );
}

export function CustomerFields(props: CustomerFieldsProps): ReactNode {
  const { form, customer, opening, isRestored = false } = props;
  const t = useTranslator();

  return (
    <>
      <IdentityFields {...props} />
      <AreaAndCreditFields form={form} />
      <FormTextField
        form={form}
        name="customerNumber"
        label={t('customers.customerNumber')}
        hint={customer ? undefined : t('customers.customerNumberHint')}
        inputMode="numeric"
      />
      <Disclosure label={t('customers.moreDetails')} isInitiallyOpen={isRestored || customer !== undefined}>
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
      <Disclosure
        label={t('customers.billingDetails')}
        isInitiallyOpen={isRestored || Boolean(customer?.address ?? customer?.taxNumber)}
      >
        <FormTextField
          form={form}
          name="address"
          label={t('business.address')}
          hint={t('customers.billingHint')}
          multiline
        />
        <FormTextField form={form} name="taxNumber" label={t('business.taxNumber')} autoCapitalize="characters" />
      </Disclosure>
      <Disclosure label={t('customers.openingBalance')} isInitiallyOpen={isRestored || Boolean(opening)}>
        <OpeningBalanceFields {...props} />
      </Disclosure>
    </>
  );
}
