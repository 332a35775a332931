import { type ReactNode, useState } from 'react';
import { BUSINESS_USES, type BusinessUse, type Logo } from '../../domain/business';
import { getCurrency, listCurrencies } from '../../domain/currency';
import { type Unit, UNITS } from '../../domain/quantity';
import { COMMON_TEXT } from '../../text/common';
import { BUSINESS_TEXT, BUSINESS_USE_LABELS } from '../../text/settings';
import { LogoMark } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Chip, TitledChipGroup } from '../../ui/chips';
import { OptionSheet } from '../../ui/fields/option-sheet';
import { SelectField } from '../../ui/fields/select-field';
import { Column, Row, RowGroup, SectionTitle } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { usePorts } from '../common/services';

interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function CurrencyField({ value, onChange }: FieldProps<string>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={BUSINESS_TEXT.currency}
        value={BUSINESS_TEXT.describeCurrency(getCurrency(value))}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={BUSINESS_TEXT.currency}
          options={listCurrencies().map(({ code, name }) => ({ key: code, title: name, value: code }))}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** The last selected unit cannot be deselected. */
export function UnitsField({ value, onChange }: FieldProps<Unit[]>): ReactNode {
  function toggleUnit(unit: Unit): void {
    const units = value.includes(unit) ? value.filter((other) => other !== unit) : [...value, unit];
    if (units.length > 0) onChange(units);
  }
  return (
    <Column>
      <SectionTitle>{BUSINESS_TEXT.units}</SectionTitle>
      <Row wraps>
        {UNITS.map((unit) => (
          <Chip
            key={unit}
            role="checkbox"
            label={unit}
            isSelected={value.includes(unit)}
            onPress={() => toggleUnit(unit)}
          />
        ))}
      </Row>
    </Column>
  );
}

export function BusinessUseField(props: FieldProps<BusinessUse>): ReactNode {
  return (
    <TitledChipGroup
      label={BUSINESS_TEXT.useFor}
      options={BUSINESS_USES}
      getLabel={(use) => BUSINESS_USE_LABELS[use]}
      {...props}
    />
  );
}

export function LogoField({ value, onChange }: FieldProps<Logo | null>): ReactNode {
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
      label={COMMON_TEXT.remove}
      accessibilityLabel={BUSINESS_TEXT.removeLogo}
      onPress={() => onChange(null)}
    />
  ) : (
    <Button variant="link" label={BUSINESS_TEXT.addLogo} onPress={() => void pickLogo()} />
  );
  return (
    <RowGroup>
      <ListRow
        leading={<LogoMark logo={value} />}
        title={BUSINESS_TEXT.logo}
        subtitle={hasFailed ? BUSINESS_TEXT.logoFailed : BUSINESS_TEXT.logoHint}
        subtitleTone={hasFailed ? 'danger' : 'muted'}
        actions={action}
      />
    </RowGroup>
  );
}
