import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { calculateCashDifference, calculateExpectedCash, type DayTotals } from '../../domain/day-close';
import { parseMoney } from '../../domain/money';
import { tryParse } from '../../domain/violation';
import { describeCashDifference, getCurrencyPrefix } from '../../text/format-money';
import { Banner } from '../../ui/banner';
import { FieldWithAction } from '../../ui/fields/field-with-action';
import { useTranslator } from '../../ui/use-translator';
import { MoneyField } from '../common/money-field';
import { useCurrency } from '../common/services';
import { BanknoteCounter } from './banknote-counter';
import { CashBreakdown, DifferenceCard } from './cash-breakdown';
import { type CloseFormState, parseAmountOrZero } from './close-form-values';
import { InputRow } from './input-row';

/** The expected cash, the count and their difference. */
export function CashCountFields({ form, totals }: { form: CloseFormState; totals: DayTotals }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const symbol = getCurrencyPrefix(currency);
  const [openingText, bankedText, countedText] = useWatch({
    control: form.control,
    name: ['openingCash', 'bankedCash', 'countedCash'],
  });
  const movements = tryParse(() => ({
    ...totals,
    openingCash: parseAmountOrZero(openingText, currency, 'openingCash'),
    bankedCash: parseAmountOrZero(bankedText, currency, 'bankedCash'),
  }));
  const expectedCash = movements && calculateExpectedCash(movements);
  const countedCash = tryParse(() => parseMoney(countedText, currency, 'countedCash'));
  const difference = movements && countedCash !== null ? calculateCashDifference(movements, countedCash) : null;
  // The keyboard can cover the card below the field, so the field's label repeats the difference.
  const countLabelDetail = difference === null ? undefined : describeCashDifference(t, difference, currency);

  return (
    <>
      <CashBreakdown
        totals={totals}
        openingCashRow={
          <InputRow
            form={form}
            name="openingCash"
            label={t('closing.openingCash')}
            prefix={symbol}
            inputMode="decimal"
          />
        }
        bankedCashRow={
          <InputRow
            form={form}
            name="bankedCash"
            label={t('closing.bankedCash')}
            prefix={`−${symbol}`}
            inputMode="decimal"
          />
        }
        expectedCash={expectedCash}
      />
      {expectedCash !== null && expectedCash < 0 && <Banner tone="warning" message={t('closing.negativeCashHint')} />}
      <FieldWithAction action={currency.code === 'INR' && <BanknoteCounter form={form} />}>
        <MoneyField
          form={form}
          name="countedCash"
          label={t('closing.countedCash')}
          labelDetail={countLabelDetail}
          variant="display"
        />
      </FieldWithAction>
      {difference !== null && <DifferenceCard difference={difference} />}
    </>
  );
}
