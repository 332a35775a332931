import type { PaymentRequest } from '../../books/payments/payment-commands';
import type { PaymentContext } from '../../books/payments/payment-queries';
import type { Currency } from '../../domain/currency';
import type { IsoDate } from '../../domain/date';
import { type CollectionPlace, isCheque, type Payment, type PaymentMethod } from '../../domain/entry';
import { type Money, parseMoney } from '../../domain/money';
import { type AllocationChoice, type PaymentPlan, planPayment } from '../../domain/payment-plan';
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
}

const BLANK_VALUES = { choices: null, agreedWaiver: 0, recoversWriteOff: true };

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
  const { amount, choices, agreedWaiver, recoversWriteOff, ...fields } = values;
  return {
    ...fields,
    amount: parseMoney(amount, currency, 'amount'),
    choices: choices ? parseChoices(choices, currency) : undefined,
  };
}

export interface PaymentFormPlan extends PaymentPlan {
  amount: Money;
  waivedAmount: Money;
}

/** Invalid input counts as absent. */
export function planPaymentForm(
  values: PaymentFormValues,
  { account: { balance }, debits, writtenOffAmount }: PaymentContext,
  currency: Currency,
): PaymentFormPlan {
  const account = { balance, debits, writtenOffAmount };
  const amount = tryParse(() => parseMoney(values.amount, currency, 'amount')) ?? 0;
  const choices = tryParse(() => parseChoices(values.choices ?? [], currency)) ?? [];
  const options = { choices, recoversWriteOff: values.recoversWriteOff };
  const plan = planPayment(account, amount, options);
  if (values.agreedWaiver !== plan.waivableAmount) return { ...plan, amount, waivedAmount: 0 };
  const waivedAmount = values.agreedWaiver;
  return { ...planPayment(account, amount, { ...options, waivedAmount }), amount, waivedAmount };
}
