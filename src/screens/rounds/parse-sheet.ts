// The running totals and the request come from the same parsers.

import type { RoundResult, StopResult } from '../../books/collect/round-commands';
import { getAmountToCollect, type RoundStop } from '../../books/collect/round-stops';
import { parseCrateInput } from '../../domain/crates';
import type { Currency } from '../../domain/currency';
import type { PaymentMethod } from '../../domain/entry';
import { type Money, parseMoney, parseOptionalMoney, requirePositiveAmount } from '../../domain/money';
import { RuleError, tryParse, type Violation } from '../../domain/violation';
import { sumBy } from '../../lib/collections';
import { type FieldPosition, getStopInput, type SheetEditor, type StopField, type StopInput } from './sheet-editor';

/** What the Full key fills in: the part of the row's amount that is neither paid nor in `otherRowsAmount`. */
export function getFullAmount(stop: RoundStop, otherRowsAmount: Money): Money {
  const unpaidAmount = Math.min(stop.unpaidAmount, stop.currentBalance) - otherRowsAmount;
  return Math.max(Math.min(getAmountToCollect(stop), unpaidAmount), 0);
}

export function readTypedAmount(text: string, currency: Currency): Money {
  return tryParse(() => parseOptionalMoney(text, currency, 'amount')) ?? 0;
}

/** Sums what is typed on the same customer's other rows, which a second payment or a merge makes. */
export function sumOtherRows(
  { stopNumber, customerId }: RoundStop,
  stops: readonly RoundStop[],
  editor: SheetEditor,
  currency: Currency,
): Money {
  const otherStops = stops.filter((other) => other.customerId === customerId && other.stopNumber !== stopNumber);
  return sumBy(otherStops, (other) => readTypedAmount(getStopInput(editor, other.stopNumber).amount, currency));
}

/** Blank and 0 are both nothing. */
function parseStop(stopNumber: number, input: StopInput, currency: Currency): StopResult {
  const { method, chequeNumber } = input;
  const amount = parseOptionalMoney(input.amount, currency, 'amount') ?? 0;
  const hasChequeNumber = method === 'cheque' && chequeNumber.trim() !== '';
  if (amount === 0 && hasChequeNumber) throw new RuleError({ code: 'required' }, 'amount');
  if (amount > 0 && method === 'cheque' && !hasChequeNumber)
    throw new RuleError({ code: 'chequeNumberRequired' }, 'chequeNumber');
  const payment = amount === 0 ? null : { amount: requirePositiveAmount(amount, 'amount'), method, chequeNumber };
  return { stopNumber, payment, crates: parseCrateInput(input) };
}

export interface StopError extends FieldPosition {
  violation: Violation;
}

export function findStopError({ inputs }: SheetEditor, currency: Currency): StopError | null {
  for (const [key, input] of Object.entries(inputs)) {
    try {
      parseStop(Number(key), input, currency);
    } catch (error) {
      if (!(error instanceof RuleError)) throw error;
      return { stopNumber: Number(key), field: error.field as StopField, violation: error.violation };
    }
  }
  return null;
}

export interface SheetTotals extends Record<PaymentMethod, Money> {
  paidCount: number;
  expenseAmount: Money;
}

/** Invalid input counts as absent. */
export function calculateSheetTotals({ inputs, expenses }: SheetEditor, currency: Currency): SheetTotals {
  const payments = Object.values(inputs).map(({ method, amount }) => ({
    method,
    amount: readTypedAmount(amount, currency),
  }));
  const sumMethod = (method: PaymentMethod): Money =>
    sumBy(payments, (payment) => (payment.method === method ? payment.amount : 0));
  return {
    cash: sumMethod('cash'),
    transfer: sumMethod('transfer'),
    cheque: sumMethod('cheque'),
    paidCount: payments.filter(({ amount }) => amount > 0).length,
    expenseAmount: sumBy(expenses, ({ amount }) => readTypedAmount(amount, currency)),
  };
}

/** The `field` of a violation in the expense at `index`. */
export function getExpenseField(index: number): string {
  return `expenses.${index}`;
}

export function parseSheet(editor: SheetEditor, currency: Currency): Omit<RoundResult, 'date'> {
  const expenses = editor.expenses.map(({ category, amount }, index) => ({
    category,
    amount: parseOptionalMoney(amount, currency, getExpenseField(index)) ?? 0,
  }));
  return {
    stops: Object.entries(editor.inputs).map(([key, input]) => parseStop(Number(key), input, currency)),
    expenses: expenses.filter(({ amount }) => amount > 0),
    handedCash: parseMoney(editor.handedCash, currency, 'handedCash'),
  };
}
