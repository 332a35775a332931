import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { Currency } from '../../domain/currency';
import { type BanknoteCount, RUPEE_DENOMINATIONS, sumCash } from '../../domain/day-close';
import { parseDecimal, requireIntegerInRange } from '../../domain/decimal';
import { type Money, parseOptionalMoney } from '../../domain/money';
import { tryParse } from '../../domain/violation';
import { formatMoney, formatMoneyInput, getCurrencyPrefix } from '../../text/format-money';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/layout';
import { ValueRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useCurrency } from '../common/services';
import { useFormAction } from '../common/use-action';
import { type CloseFormState, type CloseValues, getBanknoteField } from './close-form-values';
import { InputRow } from './input-row';

const COUNT_RANGE = { min: 0, max: 99_999 };

function parseBanknoteCount(values: Partial<CloseValues>, denomination: Money): BanknoteCount {
  const field = getBanknoteField(denomination);
  const text = values[field] ?? '';
  const count = text.trim() === '' ? 0 : parseDecimal(text, 0, field);
  return { denomination, count: requireIntegerInRange(count, COUNT_RANGE, field) };
}

function parseTotal(values: Partial<CloseValues>, currency: Currency): Money {
  const banknotes = RUPEE_DENOMINATIONS.map((denomination) => parseBanknoteCount(values, denomination));
  return sumCash(banknotes, parseOptionalMoney(values.coins ?? '', currency, 'coins') ?? 0);
}

function CounterSheet({ form, onClose }: { form: CloseFormState; onClose: () => void }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const typedValues = useWatch({ control: form.control });
  const action = useFormAction(form, {
    kind: 'check',
    execute: async (values) => parseTotal(values, currency),
    onSuccess(total) {
      form.setValue('countedCash', formatMoneyInput(total, currency), { shouldDirty: true });
      onClose();
    },
  });
  const totalText = tryParse(() => formatMoney(parseTotal(typedValues, currency), currency));

  const footer = (
    <>
      <FailureNotice failure={action.failure} />
      <ValueRow isTotal label={t('common.total')} value={totalText ?? t('closing.invalidAmounts')} />
      <Button label={t('closing.useCount')} onPress={action.run} />
    </>
  );
  return (
    <Sheet title={t('closing.countNotes')} footer={footer} onClose={onClose}>
      <RowGroup>
        {RUPEE_DENOMINATIONS.map((denomination) => {
          const amount = tryParse(() => sumCash([parseBanknoteCount(typedValues, denomination)])) ?? 0;
          return (
            <InputRow
              key={denomination}
              form={form}
              name={getBanknoteField(denomination)}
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
    </Sheet>
  );
}

/** A button that adds up rupee notes. It keeps the counts, so that a recount corrects only one denomination. */
export function BanknoteCounter({ form }: { form: CloseFormState }): ReactNode {
  const t = useTranslator();
  const { field } = useController({ control: form.control, name: 'isCountingNotes' });
  return (
    <>
      <Button variant="link" label={t('closing.countNotes')} onPress={() => field.onChange(true)} />
      {field.value && <CounterSheet form={form} onClose={() => field.onChange(false)} />}
    </>
  );
}
