import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactNode, useState } from 'react';
import { Controller, useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { saveBusinessWithLogo } from '../../books/business/logo';
import type { Business, Logo } from '../../domain/business';
import { followCountry, getCurrency } from '../../domain/currency';
import { type CountryCode, type PhoneInput, splitPhoneNumber } from '../../domain/phone-number';
import { applyUnitChange } from '../../domain/units';
import { joinDetails, joinList } from '../../text/format-text';
import { LogoMark } from '../../ui/avatar';
import { FormTextField } from '../../ui/fields/form-fields';
import { FormPhoneField } from '../../ui/fields/phone-field';
import { Hero } from '../../ui/hero';
import { RowGroup, Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useTapGuard } from '../../ui/tap-guard';
import { Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { FormScreen } from '../common/form-containers';
import { useBusiness } from '../common/services';
import { useFormAction } from '../common/use-action';
import { useFormDraft } from '../common/use-draft';
import type { RouteProps } from '../routes';
import { BusinessUseField, CurrencyField, LogoField, UnitsField } from '../settings/business-fields';
import { LanguageChooser } from '../settings/language-fields';

interface OnboardingValues extends Pick<Business, 'name' | 'currencyCode' | 'units' | 'useFor'> {
  phone: PhoneInput;
  logo: Logo | null;
}

/** One line that states the defaults, and opens into their fields. */
function DefaultSettings({ form }: { form: UseFormReturn<OnboardingValues> }): ReactNode {
  const t = useTranslator();
  const [isOpen, setIsOpen] = useState(false);
  useTapGuard(isOpen);
  const { control } = form;
  const [currencyCode, units, useFor] = useWatch({ control, name: ['currencyCode', 'units', 'useFor'] });

  if (isOpen) {
    return (
      <>
        <Controller control={control} name="currencyCode" render={({ field }) => <CurrencyField {...field} />} />
        <UnitsField value={units} onChange={(change) => form.setValue('units', applyUnitChange(units, change))} />
        <Controller control={control} name="useFor" render={({ field }) => <BusinessUseField {...field} />} />
        <Controller control={control} name="logo" render={({ field }) => <LogoField {...field} />} />
      </>
    );
  }
  const { name, symbol } = getCurrency(currencyCode);
  const unitNames = joinList(
    t,
    units.map((unit) => t(`units.${unit}`)),
    'and',
  );
  return (
    <RowGroup>
      <ListRow
        title={t('onboarding.defaults')}
        subtitle={joinDetails(t('business.currencyName', { name, symbol }), unitNames, t(`business.uses.${useFor}`))}
        onPress={() => setIsOpen(true)}
      />
    </RowGroup>
  );
}

export function OnboardingScreen({ navigation }: RouteProps<'Onboarding'>): ReactNode {
  const t = useTranslator();
  const { name, country, currencyCode, units, useFor } = useBusiness();
  const form = useForm<OnboardingValues>({
    defaultValues: {
      name,
      phone: splitPhoneNumber(null, country),
      currencyCode,
      units,
      useFor,
      logo: null,
    },
  });
  const draft = useFormDraft(form);
  const action = useFormAction(form, {
    execute: ({ logo, phone, ...fields }) =>
      draft.write(saveBusinessWithLogo, { ...fields, country: phone.country, phone: phone.nationalNumber }, logo),
  });

  function changeCurrency(previousCountry: CountryCode, newCountry: CountryCode): void {
    form.setValue('currencyCode', followCountry(form.getValues('currencyCode'), previousCountry, newCountry));
  }

  return (
    <FormScreen
      hasHero
      title={t('onboarding.title')}
      subtitle={t('onboarding.subtitle')}
      leading={<LogoMark logo={null} />}
      form={form}
      action={action}
      submitLabel={t('onboarding.start')}
    >
      <Hero>
        <Text variant="barAction">{t('welcome.tagline')}</Text>
      </Hero>
      <LanguageChooser />
      <FormTextField form={form} name="name" label={t('business.name')} autoCapitalize="words" />
      <FormPhoneField form={form} name="phone" onCountryChange={changeCurrency} />
      <DefaultSettings form={form} />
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
