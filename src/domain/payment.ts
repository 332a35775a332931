import type { Currency } from './currency';
import { getLaterDate, type IsoDate, requireValidDate } from './date';
import type { ChequePayment, CollectionPlace, EntryColumns, Payment, PaymentMethod } from './entry';
import { type Money, requirePositiveAmount } from './money';
import { parseNote, parseOptionalText } from './strings';
import { RuleError } from './violation';

export interface PaymentInput {
  date: IsoDate;
  /** The amount received: positive. */
  amount: Money;
  method: PaymentMethod;
  place: CollectionPlace;
  chequeNumber?: string | null;
  bank?: string | null;
  /** Defaults to `date`. May be in the future. */
  chequeDate?: IsoDate | null;
  transferReference?: string | null;
  note?: string | null;
}

/** Returns entry columns: `amount` is negated, and the fields of other methods are null. */
export function parsePayment(input: PaymentInput): Pick<EntryColumns, keyof PaymentInput> {
  const { date, method, place } = input;
  const amount = -requirePositiveAmount(input.amount, 'amount');
  const isCheque = method === 'cheque';
  const chequeNumber = isCheque ? parseOptionalText(input.chequeNumber, 'chequeNumber') : null;
  if (isCheque && chequeNumber === null) throw new RuleError({ code: 'chequeNumberRequired' }, 'chequeNumber');
  return {
    date,
    amount,
    method,
    place,
    chequeNumber,
    bank: isCheque ? parseOptionalText(input.bank, 'bank') : null,
    chequeDate: isCheque ? requireValidDate(input.chequeDate ?? date, 'chequeDate') : null,
    transferReference: method === 'transfer' ? parseOptionalText(input.transferReference, 'transferReference') : null,
    note: parseNote(input.note),
  };
}

/** Returns the columns that take back the bank's confirmation, if the edit changes what the bank confirmed. */
export function getConfirmationChanges(
  before: Payment,
  after: Pick<EntryColumns, 'date' | 'amount' | 'method'> & { chequeDate?: IsoDate | null },
): Partial<EntryColumns> {
  const staysConfirmed =
    before.method !== 'cash' &&
    before.confirmedOn !== null &&
    before.method === after.method &&
    before.amount === after.amount &&
    before.confirmedOn >= after.date &&
    before.confirmedOn >= (after.chequeDate ?? after.date);
  if (staysConfirmed) return {};
  return { confirmedOn: null, bankReference: null, chequeStatus: after.method === 'cheque' ? 'pending' : null };
}

/** Returns the part of a payment that would become an advance although `writtenOff` was forgiven earlier. */
export function calculateRecovery(paymentAmount: Money, balanceBefore: Money, writtenOff: Money): Money {
  const excess = paymentAmount - Math.max(balanceBefore, 0);
  return Math.max(Math.min(excess, writtenOff), 0);
}

/** A cheque can neither clear nor bounce before it was received, or before the date written on it. */
export function getEarliestBankDate(cheque: Pick<ChequePayment, 'date' | 'chequeDate'>): IsoDate {
  return getLaterDate(cheque.date, cheque.chequeDate);
}

export function isPostDated({ chequeDate }: { chequeDate: IsoDate | null }, today: IsoDate): boolean {
  return chequeDate !== null && chequeDate > today;
}

/** Indian income tax law bars receiving ₹2,00,000 or more in cash from one person in one day. */
export const INR_DAILY_CASH_LIMIT: Money = 200_000_00;

export function reachesDailyCashLimit(cashReceived: Money, currency: Currency): boolean {
  return currency.code === 'INR' && cashReceived >= INR_DAILY_CASH_LIMIT;
}
