import type { UseFormReturn } from 'react-hook-form';
import type { CloseDefaults } from '../../books/closing/close-queries';
import type { Currency } from '../../domain/currency';
import { RUPEE_DENOMINATIONS } from '../../domain/day-close';
import { type Money, parseOptionalMoney } from '../../domain/money';
import { formatMoneyInput } from '../../text/format-money';

type CashField = 'openingCash' | 'bankedCash' | 'countedCash' | 'retainedCash';
type BanknoteField = `count${number}`;

/** The note counter's state belongs to this form, so that its draft keeps that too. */
export type CloseValues = Record<CashField | BanknoteField | 'coins' | 'note', string> &
  Record<'includesEarlierDays' | 'isCountingNotes', boolean>;
export type CloseFormState = UseFormReturn<CloseValues>;

export function getBanknoteField(denomination: Money): BanknoteField {
  return `count${denomination}`;
}

export function buildCloseValues(defaults: CloseDefaults, currency: Currency): CloseValues {
  const formatUnlessZero = (amount: Money): string => (amount === 0 ? '' : formatMoneyInput(amount, currency));
  return {
    ...Object.fromEntries(RUPEE_DENOMINATIONS.map((denomination) => [getBanknoteField(denomination), ''])),
    coins: '',
    isCountingNotes: false,
    includesEarlierDays: defaults.includesEarlierDays,
    openingCash: formatUnlessZero(defaults.openingCash),
    bankedCash: formatUnlessZero(defaults.bankedCash),
    retainedCash: formatUnlessZero(defaults.retainedCash),
    countedCash: formatMoneyInput(defaults.countedCash, currency),
    note: defaults.note ?? '',
  };
}

export function parseAmountOrZero(text: string, currency: Currency, field: CashField): Money {
  return parseOptionalMoney(text, currency, field) ?? 0;
}
