import type { AllocationChoice, PaymentRequest } from '../../books/payments/payment-commands';
import type { OpenDebit, PaymentContext } from '../../books/payments/payment-queries';
import type { Currency } from '../../domain/currency';
import type { IsoDate } from '../../domain/date';
import { type CollectionPlace, isCheque, type Payment, type PaymentMethod } from '../../domain/entry';
import { type PaymentPreview, previewBalance, previewPayment } from '../../domain/entry-preview';
import { type Money, parseMoney } from '../../domain/money';
import { tryParse } from '../../domain/violation';
import { sumBy } from '../../lib/collections';
import { formatMoneyInput } from '../../text/format-money';

export interface ChoiceInput {
  debitId: number;
  amount: string;
}

export interface PaymentFormValues {
  customerId: number;
  date: IsoDate;
  amount: string;
  method: PaymentMethod;
  place: CollectionPlace;
  chequeNumber: string;
  bank: string;
  /** Null follows `date`. */
  chequeDate: IsoDate | null;
  transferReference: string;
  /** Null until the owner chooses: oldest first for a new payment, unchanged for an edited one. */
  choices: ChoiceInput[] | null;
  /** The amount that the owner agreed to waive. It applies only while it is still the waivable amount. */
  agreedWaiver: Money;
  recoversWriteOff: boolean;
  reason: string;
}

const BLANK_VALUES = { choices: null, agreedWaiver: 0, recoversWriteOff: true, reason: '' };

/** What is overdue or, failing that, due today or, failing that, owed. */
function getSuggestedAmount({ account, debits }: PaymentContext, today: IsoDate): Money | null {
  const dueToday = sumBy(debits, (debit) => (debit.dueDate === today ? debit.openAmount : 0));
  return [account.overdueAmount, dueToday, account.balance].find((amount) => amount > 0) ?? null;
}

export function buildNewPaymentValues(context: PaymentContext, currency: Currency, today: IsoDate): PaymentFormValues {
  return {
    ...BLANK_VALUES,
    customerId: context.account.id,
    date: today,
    amount: formatMoneyInput(getSuggestedAmount(context, today), currency),
    method: context.lastMethod ?? 'cash',
    place: context.lastPlace ?? 'field',
    chequeNumber: '',
    bank: '',
    chequeDate: null,
    transferReference: '',
  };
}

export function buildEditPaymentValues(payment: Payment, currency: Currency): PaymentFormValues {
  const { customerId, date, method, place } = payment;
  const cheque = isCheque(payment) ? payment : null;
  return {
    ...BLANK_VALUES,
    customerId,
    date,
    amount: formatMoneyInput(payment.amount, currency),
    method,
    place,
    chequeNumber: cheque?.chequeNumber ?? '',
    bank: cheque?.bank ?? '',
    chequeDate: cheque?.chequeDate ?? null,
    transferReference: payment.method === 'transfer' ? (payment.transferReference ?? '') : '',
  };
}

function parseChoices(choices: ChoiceInput[], currency: Currency): AllocationChoice[] {
  return choices.map(({ debitId, amount }) => ({ debitId, amount: parseMoney(amount, currency, 'choices') }));
}

export function parsePaymentRequest(values: PaymentFormValues, currency: Currency): PaymentRequest {
  const { amount, choices, agreedWaiver, recoversWriteOff, reason, ...fields } = values;
  return {
    ...fields,
    amount: parseMoney(amount, currency, 'amount'),
    choices: choices ? parseChoices(choices, currency) : undefined,
  };
}

export interface PaymentFormPreview extends PaymentPreview<OpenDebit> {
  amount: Money;
  waivedAmount: Money;
  newBalance: Money;
}

/** Invalid input counts as absent. An edit never adds a waiver or a recovery. */
export function previewPaymentForm(
  values: PaymentFormValues,
  { account, debits, writtenOffAmount }: PaymentContext,
  { currency, editedPayment }: { currency: Currency; editedPayment?: Payment },
): PaymentFormPreview {
  const amount = tryParse(() => parseMoney(values.amount, currency, 'amount')) ?? 0;
  const choices = tryParse(() => parseChoices(values.choices ?? [], currency)) ?? [];
  const preview = {
    ...previewPayment({ amount, choices, debits, writtenOffAmount, balance: account.balance }),
    ...(editedPayment && { waivableAmount: 0, recoverableAmount: 0 }),
  };
  const waivedAmount = values.agreedWaiver === preview.waivableAmount ? values.agreedWaiver : 0;
  const recoveredAmount = values.recoversWriteOff ? preview.recoverableAmount : 0;
  const newBalance = previewBalance(account, recoveredAmount - amount - waivedAmount, editedPayment);
  return { ...preview, amount, waivedAmount, newBalance };
}
