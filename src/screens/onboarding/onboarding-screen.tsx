import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { saveBusinessWithLogo } from '../../books/business/logo';
import type { Logo } from '../../domain/business';
import { splitPhoneNumber } from '../../domain/phone-number';
import { LogoMark } from '../../ui/avatar';
import { FormTextField } from '../../ui/fields/form-fields';
import { FormPhoneField } from '../../ui/fields/phone-field';
import { Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useTranslator } from '../../ui/use-translator';
import { FormScreen } from '../common/form-containers';
import { useBooks, useBusiness } from '../common/services';
import { useFormAction } from '../common/use-action';
import type { RouteProps } from '../routes';
import { BusinessUseField, CurrencyField, LogoField, UnitsField } from '../settings/business-fields';

export function OnboardingScreen({ navigation }: RouteProps<'Onboarding'>): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const { name, country, currencyCode, units, useFor } = useBusiness();
  const form = useForm({
    defaultValues: {
      name,
      phone: splitPhoneNumber(null, country),
      currencyCode,
      units,
      useFor,
      logo: null as Logo | null,
    },
  });
  const action = useFormAction(form, {
    execute: ({ logo, phone, ...fields }) =>
      books.write(saveBusinessWithLogo, { ...fields, country: phone.country, phone: phone.nationalNumber }, logo),
  });
  const { control } = form;

  return (
    <FormScreen
      title={t('onboarding.title')}
      subtitle={t('onboarding.subtitle')}
      leading={<LogoMark logo={null} />}
      form={form}
      action={action}
      submitLabel={t('onboarding.start')}
    >
      <FormTextField form={form} name="name" label={t('business.name')} autoCapitalize="words" />
      <FormPhoneField form={form} name="phone" />
      <Controller control={control} name="currencyCode" render={({ field }) => <CurrencyField {...field} />} />
      <Controller control={control} name="units" render={({ field }) => <UnitsField {...field} />} />
      <Controller control={control} name="useFor" render={({ field }) => <BusinessUseField {...field} />} />
      <Controller control={control} name="logo" render={({ field }) => <LogoField {...field} />} />
      <Section title={t('onboarding.restoreTitle')}>
        <ListRow
          icon={CloudDownload}
          title={t('onboarding.restoreFromDrive')}
          onPress={() => navigation.navigate('Restore', { source: 'drive' })}
        />
        <ListRow
          icon={FileUp}
          title={t('onboarding.restoreFromFile')}
          onPress={() => navigation.navigate('Restore', { source: 'file' })}
        />
      </Section>
    </FormScreen>
  );
}
