import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { findLogo, saveBusinessWithLogo } from '../../books/business/logo';
import type { Logo } from '../../domain/business';
import { splitPhoneNumber } from '../../domain/phone-number';
import { COMMON_TEXT } from '../../text/common';
import { BUSINESS_TEXT } from '../../text/settings';
import { BlankScreen } from '../../ui/blank-screen';
import { FormTextField } from '../../ui/fields/form-fields';
import { FormPhoneField } from '../../ui/fields/phone-field';
import { useAppNavigation } from '../navigation';
import { FormScreen } from '../common/form-containers';
import { useBooks, useBusiness } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import { useFormCommand } from '../common/use-command';
import { BusinessUseField, LogoField } from './business-fields';

function BusinessDetailsForm({ storedLogo }: { storedLogo: Logo | null }): ReactNode {
  const navigation = useAppNavigation();
  const books = useBooks();
  const business = useBusiness();
  const form = useForm({
    defaultValues: {
      name: business.name,
      phone: splitPhoneNumber(business.phone, business.country),
      address: business.address ?? '',
      taxNumber: business.taxNumber ?? '',
      upiId: business.upiId ?? '',
      useFor: business.useFor,
      logo: storedLogo,
    },
  });
  const command = useFormCommand(form, {
    execute: ({ logo, phone, ...fields }) =>
      books.write(saveBusinessWithLogo, { ...fields, country: phone.country, phone: phone.nationalNumber }, logo),
    onSuccess: navigation.goBack,
  });

  return (
    <FormScreen title={BUSINESS_TEXT.title} form={form} command={command} submitLabel={COMMON_TEXT.save}>
      <FormTextField form={form} name="name" label={BUSINESS_TEXT.name} autoCapitalize="words" />
      <FormPhoneField form={form} name="phone" />
      <FormTextField form={form} name="address" label={BUSINESS_TEXT.address} multiline />
      <FormTextField form={form} name="taxNumber" label={BUSINESS_TEXT.taxNumber} autoCapitalize="characters" />
      {business.currencyCode === 'INR' && (
        <FormTextField
          form={form}
          name="upiId"
          label={BUSINESS_TEXT.upiId}
          hint={BUSINESS_TEXT.upiHint}
          inputMode="email"
          autoCapitalize="none"
        />
      )}
      <Controller control={form.control} name="useFor" render={({ field }) => <BusinessUseField {...field} />} />
      <Controller control={form.control} name="logo" render={({ field }) => <LogoField {...field} />} />
    </FormScreen>
  );
}

export function BusinessDetailsScreen(): ReactNode {
  const logo = useBooksQuery(findLogo);
  return logo === undefined ? <BlankScreen /> : <BusinessDetailsForm storedLogo={logo} />;
}
