import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { findLogo, saveBusinessWithLogo } from '../../books/business/logo';
import type { Logo } from '../../domain/business';
import { splitPhoneNumber } from '../../domain/phone-number';
import { BlankScreen } from '../../ui/blank-screen';
import { FormTextField } from '../../ui/fields/form-fields';
import { FormPhoneField } from '../../ui/fields/phone-field';
import { useTranslator } from '../../ui/use-translator';
import { FormScreen } from '../common/form-containers';
import { useBusiness } from '../common/services';
import { useFormAction } from '../common/use-action';
import { useBooksQuery } from '../common/use-books-query';
import { useFormDraft } from '../common/use-draft';
import { useAppNavigation } from '../routes';
import { BusinessUseField, LogoField } from './business-fields';

function BusinessDetailsForm({ storedLogo }: { storedLogo: Logo | null }): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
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
  const draft = useFormDraft(form);
  const action = useFormAction(form, {
    execute: ({ logo, phone, ...fields }) =>
      draft.write(saveBusinessWithLogo, { ...fields, country: phone.country, phone: phone.nationalNumber }, logo),
    onSuccess: navigation.goBack,
  });

  return (
    <FormScreen title={t('business.title')} form={form} action={action} submitLabel={t('common.save')}>
      <FormTextField form={form} name="name" label={t('business.name')} autoCapitalize="words" />
      <FormPhoneField form={form} name="phone" />
      <FormTextField form={form} name="address" label={t('business.address')} multiline />
      <FormTextField form={form} name="taxNumber" label={t('business.taxNumber')} autoCapitalize="characters" />
      {business.currencyCode === 'INR' && (
        <FormTextField
          form={form}
          name="upiId"
          label={t('business.upiId')}
          hint={t('business.upiHint')}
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
