import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { closeDay } from '../../books/closing/close-commands';
import type { CloseState } from '../../books/closing/close-queries';
import { calculateCashDifference, calculateExpectedCash } from '../../domain/day-close';
import { type Money, parseMoney, parseOptionalMoney } from '../../domain/money';
import { tryParse } from '../../domain/violation';
import { describeCashDifference, formatMoneyInput, getCurrencyPrefix } from '../../text/format-money';
import { Button } from '../../ui/button';
import { Disclosure } from '../../ui/disclosure';
import { FieldWithAction } from '../../ui/fields/field-with-action';
import { FormTextField } from '../../ui/fields/form-fields';
import type { ScreenProps } from '../../ui/screen';
import { useTranslator } from '../../ui/use-translator';
import { FormScreen } from '../common/form-containers';
import { MoneyField } from '../common/money-field';
import { useCurrency } from '../common/services';
import { useFormAction } from '../common/use-action';
import { useFormDraft } from '../common/use-draft';
import { useAppNavigation } from '../routes';
import { BanknoteCounter } from './banknote-counter';
import { CashBreakdown, DifferenceCard } from './cash-breakdown';
import { HandoverTable } from './handover-table';
import { InputRow } from './input-row';

export function CloseForm({ state, children, ...screenProps }: ScreenProps & { state: CloseState }): ReactNode {
  const t = useTranslator();
  const { date, totals, defaults } = state;
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const symbol = getCurrencyPrefix(currency);
  const formatDefault = (amount: Money): string => (amount === 0 ? '' : formatMoneyInput(amount, currency));
  const parseOrZero = (text: string, field: string): Money => parseOptionalMoney(text, currency, field) ?? 0;

  const form = useForm({
    defaultValues: {
      openingCash: formatDefault(defaults.openingCash),
      bankedCash: formatDefault(defaults.bankedCash),
      retainedCash: formatDefault(defaults.retainedCash),
      countedCash: '',
      note: '',
    },
  });
  const draft = useFormDraft(form);
  const action = useFormAction(form, {
    execute: (values) =>
      draft.write(closeDay, {
        date,
        confirmedTotals: totals,
        openingCash: parseOrZero(values.openingCash, 'openingCash'),
        bankedCash: parseOrZero(values.bankedCash, 'bankedCash'),
        countedCash: parseMoney(values.countedCash, currency, 'countedCash'),
        retainedCash: parseOrZero(values.retainedCash, 'retainedCash'),
        note: values.note,
      }),
  });

  const [openingText, bankedText, countedText] = useWatch({
    control: form.control,
    name: ['openingCash', 'bankedCash', 'countedCash'],
  });
  const movements = tryParse(() => ({
    ...totals,
    openingCash: parseOrZero(openingText, 'openingCash'),
    bankedCash: parseOrZero(bankedText, 'bankedCash'),
  }));
  const countedCash = tryParse(() => parseMoney(countedText, currency, 'countedCash'));
  const difference = movements && countedCash !== null ? calculateCashDifference(movements, countedCash) : null;
  // The keyboard can cover the card below the field, so the field's label repeats the difference.
  const countLabelDetail = difference === null ? undefined : describeCashDifference(t, difference, currency);

  function fillCountedCash(total: Money): void {
    form.clearErrors('countedCash');
    form.setValue('countedCash', formatMoneyInput(total, currency), { shouldDirty: true });
  }

  return (
    <FormScreen {...screenProps} form={form} action={action} submitLabel={t('closing.closeDay')}>
      <HandoverTable totals={totals} />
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
        expectedCash={movements && calculateExpectedCash(movements)}
      />
      <FieldWithAction action={currency.code === 'INR' && <BanknoteCounter onCount={fillCountedCash} />}>
        <MoneyField
          form={form}
          name="countedCash"
          label={t('closing.countedCash')}
          labelDetail={countLabelDetail}
          variant="display"
        />
      </FieldWithAction>
      {difference !== null && <DifferenceCard difference={difference} />}
      <Disclosure label={t('closing.moreFields')} isInitiallyOpen={defaults.retainedCash > 0}>
        <MoneyField
          form={form}
          name="retainedCash"
          label={t('closing.retainedCash')}
          hint={t('closing.retainedCashHint')}
        />
        <FormTextField form={form} name="note" label={t('common.note')} />
      </Disclosure>
      <Button
        variant="secondary"
        icon={Wallet}
        label={t('closing.addExpense')}
        onPress={() => navigation.navigate('ExpenseForm', { date })}
      />
      {children}
    </FormScreen>
  );
}
