import { type ReactNode, useState } from 'react';
import { BUSINESS_USES, type BusinessUse, type Logo } from '../../domain/business';
import { getCurrency, listCurrencies } from '../../domain/currency';
import { type Unit, UNITS } from '../../domain/quantity';
import type { UnitChange } from '../../domain/units';
import { LogoMark } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Chip, TitledChipGroup } from '../../ui/chips';
import { OptionSheet } from '../../ui/fields/option-sheet';
import { SelectField } from '../../ui/fields/select-field';
import { Column, Row, RowGroup, SectionTitle } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useTranslator } from '../../ui/use-translator';
import { usePorts } from '../common/services';

interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function CurrencyField({ value, onChange }: FieldProps<string>): ReactNode {
  const t = useTranslator();
  const [isOpen, setIsOpen] = useState(false);
  const currency = getCurrency(value);
  return (
    <>
      <SelectField
        label={t('business.currency')}
        value={t('business.currencyName', { name: currency.name, symbol: currency.symbol })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('business.currency')}
          options={listCurrencies().map(({ code, name }) => ({ key: code, title: name, value: code }))}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function UnitsField({ value, onChange }: { value: Unit[]; onChange: (change: UnitChange) => void }): ReactNode {
  const t = useTranslator();
  return (
    <Column>
      <SectionTitle>{t('business.units')}</SectionTitle>
      <Row wraps>
        {UNITS.map((unit) => (
          <Chip
            key={unit}
            role="checkbox"
            label={t(`units.${unit}`)}
            isSelected={value.includes(unit)}
            onPress={() => onChange({ unit, state: value.includes(unit) ? 'off' : 'on' })}
          />
        ))}
      </Row>
      {value.length > 1 && (
        <TitledChipGroup
          label={t('business.defaultUnit')}
          options={UNITS.filter((unit) => value.includes(unit))}
          value={value[0] ?? null}
          getLabel={(unit) => t(`units.${unit}`)}
          onChange={(unit) => onChange({ unit, state: 'default' })}
        />
      )}
    </Column>
  );
}

export function BusinessUseField(props: FieldProps<BusinessUse>): ReactNode {
  const t = useTranslator();
  return (
    <TitledChipGroup
      label={t('business.useFor')}
      options={BUSINESS_USES}
      getLabel={(use) => t(`business.uses.${use}`)}
      {...props}
    />
  );
}

export function LogoField({ value, onChange }: FieldProps<Logo | null>): ReactNode {
  const t = useTranslator();
  const { pickers } = usePorts();
  const [hasFailed, setHasFailed] = useState(false);

  async function pickLogo(): Promise<void> {
    const result = await pickers.pickLogo();
    setHasFailed(result.status === 'failed');
    if (result.status === 'picked') onChange(result.value);
  }

  const action = value ? (
    <Button
      variant="link"
      label={t('common.remove')}
      accessibilityLabel={t('business.removeLogo')}
      onPress={() => onChange(null)}
    />
  ) : (
    <Button variant="link" label={t('business.addLogo')} onPress={() => void pickLogo()} />
  );
  return (
    <RowGroup>
      <ListRow
        leading={<LogoMark logo={value} />}
        title={t('business.logo')}
        subtitle={hasFailed ? t('business.logoFailed') : t('business.logoHint')}
        subtitleTone={hasFailed ? 'danger' : 'muted'}
        actions={action}
      />
    </RowGroup>
  );
}
