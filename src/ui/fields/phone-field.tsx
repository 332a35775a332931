import countryNames from 'countries-list/minimal/countries.en.min.json';
import { getCountries, getCountryCallingCode } from 'libphonenumber-js/min';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { CountryCode, PhoneInput } from '../../domain/phone-number';
import { Row } from '../layout';
import { useTranslator } from '../use-translator';
import { type Option, OptionSheet } from './option-sheet';
import { SelectField } from './select-field';
import { TextField } from './text-field';
import { type FormFieldProps, useFormField } from './use-form-field';

function listCountryOptions(): Option<CountryCode>[] {
  const collator = new Intl.Collator('en');
  return getCountries()
    .map((country) => ({ key: country, title: countryNames[country], value: `+${getCountryCallingCode(country)}` }))
    .sort((first, second) => collator.compare(first.title, second.title));
}

interface PhoneFieldProps<Values extends FieldValues> extends FormFieldProps<Values, PhoneInput> {
  onCountryChange?: (previousCountry: CountryCode, country: CountryCode) => void;
}

export function FormPhoneField<Values extends FieldValues>(props: PhoneFieldProps<Values>): ReactNode {
  const t = useTranslator();
  const { ref, value: phone, onChange, error } = useFormField<Values, PhoneInput>(props);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectCountry(country: CountryCode): void {
    onChange({ ...phone, country });
    props.onCountryChange?.(phone.country, country);
  }

  return (
    <Row wraps style={styles.row}>
      <SelectField
        label={t('common.countryCode')}
        value={`${phone.country} +${getCountryCallingCode(phone.country)}`}
        onPress={() => setIsPickerOpen(true)}
      />
      <View style={styles.number}>
        <TextField
          ref={ref}
          label={t('common.phone')}
          inputMode="tel"
          value={phone.nationalNumber}
          onChangeText={(nationalNumber) => onChange({ ...phone, nationalNumber })}
          error={error}
        />
      </View>
      {isPickerOpen && (
        <OptionSheet
          title={t('common.countryCode')}
          options={listCountryOptions()}
          onSelect={selectCountry}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' }, number: { flexGrow: 1, flexBasis: 150 } });
