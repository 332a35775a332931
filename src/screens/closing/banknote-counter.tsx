import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { Currency } from '../../domain/currency';
import { type BanknoteCount, RUPEE_DENOMINATIONS, sumCash } from '../../domain/day-close';
import { parseDecimal, requireIntegerInRange } from '../../domain/decimal';
import { type Money, parseOptionalMoney } from '../../domain/money';
import { tryParse } from '../../domain/violation';
import { formatMoney, getCurrencyPrefix } from '../../text/format-money';
import { RowGroup } from '../../ui/layout';
import { ValueRow } from '../../ui/list-row';
import { SheetButton } from '../../ui/sheet-button';
import { useTranslator } from '../../ui/use-translator';
import { FormSheet } from '../common/form-containers';
import { useCurrency } from '../common/services';
import { useFormAction } from '../common/use-action';
import { InputRow } from './input-row';

/** The typed count of each denomination by `getFieldName`, and the amount of `coins`. */
type CounterValues = Record<string, string>;

function getFieldName(denomination: Money): string {
  return `count${denomination}`;
}

const BLANK_VALUES: CounterValues = Object.fromEntries(
  [...RUPEE_DENOMINATIONS.map(getFieldName), 'coins'].map((name) => [name, '']),
);
const COUNT_RANGE = { min: 0, max: 99_999 };

function parseBanknoteCount(values: Partial<CounterValues>, denomination: Money): BanknoteCount {
  const field = getFieldName(denomination);
  const text = values[field] ?? '';
  const count = text.trim() === '' ? 0 : parseDecimal(text, 0, field);
  return { denomination, count: requireIntegerInRange(count, COUNT_RANGE, field) };
}

function parseTotal(values: Partial<CounterValues>, currency: Currency): Money {
  const banknotes = RUPEE_DENOMINATIONS.map((denomination) => parseBanknoteCount(values, denomination));
  return sumCash(banknotes, parseOptionalMoney(values.coins ?? '', currency, 'coins') ?? 0);
}

interface CounterSheetProps {
  defaultValues: CounterValues;
  onSubmit: (values: CounterValues, total: Money) => void;
  onClose: () => void;
}

function CounterSheet({ defaultValues, onSubmit, onClose }: CounterSheetProps): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const form = useForm({ defaultValues });
  const typedValues = useWatch({ control: form.control });
  const action = useFormAction(form, {
    kind: 'check',
    execute: async (values) => onSubmit(values, parseTotal(values, currency)),
    onSuccess: onClose,
  });
  const totalText = tryParse(() => formatMoney(parseTotal(typedValues, currency), currency));

  return (
    <FormSheet
      title={t('closing.countNotes')}
      submitLabel={t('closing.useCount')}
      footer={<ValueRow isTotal label={t('common.total')} value={totalText ?? t('closing.invalidAmounts')} />}
      form={form}
      action={action}
      onClose={onClose}
    >
      <RowGroup>
        {RUPEE_DENOMINATIONS.map((denomination) => {
          const amount = tryParse(() => sumCash([parseBanknoteCount(typedValues, denomination)])) ?? 0;
          return (
            <InputRow
              key={denomination}
              form={form}
              name={getFieldName(denomination)}
              label={t('closing.denomination', { amount: formatMoney(denomination, currency) })}
              detail={amount > 0 ? formatMoney(amount, currency) : undefined}
              prefix="×"
              inputMode="numeric"
            />
          );
        })}
        <InputRow
          form={form}
          name="coins"
          label={t('closing.coins')}
          prefix={getCurrencyPrefix(currency)}
          inputMode="decimal"
        />
      </RowGroup>
    </FormSheet>
  );
}

/** A button that adds up rupee notes. It keeps the counts, so that a recount corrects only one denomination. */
export function BanknoteCounter({ onCount }: { onCount: (total: Money) => void }): ReactNode {
  const t = useTranslator();
  const [storedValues, setStoredValues] = useState(BLANK_VALUES);

  function submitCount(values: CounterValues, total: Money): void {
    setStoredValues(values);
    onCount(total);
  }

  return (
    <SheetButton
      variant="link"
      label={t('closing.countNotes')}
      renderSheet={(onClose) => <CounterSheet defaultValues={storedValues} onSubmit={submitCount} onClose={onClose} />}
    />
  );
}
