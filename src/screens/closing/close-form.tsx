import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { closeDay } from '../../books/closing/close-commands';
import type { CloseState } from '../../books/closing/close-queries';
import { calculateCashDifference, calculateExpectedCash } from '../../domain/day-close';
import { type Money, parseMoney, parseOptionalMoney } from '../../domain/money';
import { tryParse } from '../../domain/violation';
import { CLOSING_TEXT, describeCashDifference } from '../../text/closing';
import { COMMON_TEXT } from '../../text/common';
import { formatMoneyInput, getCurrencyPrefix } from '../../text/format-money';
import { Button } from '../../ui/button';
import { Disclosure } from '../../ui/disclosure';
import { FieldWithAction } from '../../ui/fields/field-with-action';
import { FormTextField } from '../../ui/fields/form-fields';
import type { ScreenProps } from '../../ui/screen';
import { FormScreen } from '../common/form-containers';
import { MoneyField } from '../common/money-field';
import { useBooks, useCurrency } from '../common/services';
import { useFormCommand } from '../common/use-command';
import { useAppNavigation } from '../navigation';
import { BanknoteCounter } from './banknote-counter';
import { CashBreakdown, DifferenceCard } from './cash-breakdown';
import { HandoverTable } from './handover-table';
import { InputRow } from './input-row';

export function CloseForm({ state, children, ...screenProps }: ScreenProps & { state: CloseState }): ReactNode {
  const { date, totals, defaults } = state;
  const navigation = useAppNavigation();
  const books = useBooks();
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
  const command = useFormCommand(form, {
    execute: (values) =>
      books.write(closeDay, {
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
  const countLabelDetail = difference === null ? undefined : describeCashDifference(difference, currency);

  function fillCountedCash(total: Money): void {
    form.clearErrors('countedCash');
    form.setValue('countedCash', formatMoneyInput(total, currency), { shouldDirty: true });
  }

  return (
    <FormScreen {...screenProps} form={form} command={command} submitLabel={CLOSING_TEXT.closeDay}>
      <HandoverTable totals={totals} />
      <CashBreakdown
        totals={totals}
        openingCashRow={
          <InputRow
            form={form}
            name="openingCash"
            label={CLOSING_TEXT.openingCash}
            prefix={symbol}
            inputMode="decimal"
          />
        }
        bankedCashRow={
          <InputRow
            form={form}
            name="bankedCash"
            label={CLOSING_TEXT.bankedCash}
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
          label={CLOSING_TEXT.countedCash}
          labelDetail={countLabelDetail}
          variant="display"
        />
      </FieldWithAction>
      {difference !== null && <DifferenceCard difference={difference} />}
      <Disclosure label={CLOSING_TEXT.moreFields} isInitiallyOpen={defaults.retainedCash > 0}>
        <MoneyField
          form={form}
          name="retainedCash"
          label={CLOSING_TEXT.retainedCash}
          hint={CLOSING_TEXT.retainedCashHint}
        />
        <FormTextField form={form} name="note" label={COMMON_TEXT.note} />
      </Disclosure>
      <Button
        variant="outline"
        icon={Wallet}
        label={CLOSING_TEXT.addExpense}
        onPress={() => navigation.navigate('ExpenseForm', { date })}
      />
      {children}
    </FormScreen>
  );
}
