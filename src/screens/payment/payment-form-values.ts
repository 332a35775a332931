import type { PaymentRequest } from '../../books/payments/payment-commands';
import type { PaymentContext } from '../../books/payments/payment-queries';
import { type CrateInput, formatCrateInput, parseCrateInput } from '../../domain/crates';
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
  /** Null for as much as is left of the bill. */
  amount: string | null;
}

export interface PaymentFormValues extends CrateInput {
  customerId: number;
  date: IsoDate;
  /** Holds only what the owner entered. Until then the form shows, and saves, the suggested amount. */
  amount: string;
  /** Keeps the suggestion from coming back when the owner deletes the last digit. */
  isAmountTouched: boolean;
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

export function buildNewPaymentValues(context: PaymentContext, today: IsoDate): PaymentFormValues {
  return {
    ...BLANK_VALUES,
    ...formatCrateInput(),
    customerId: context.account.id,
    date: today,
    amount: '',
    isAmountTouched: false,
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
    ...formatCrateInput(payment),
    customerId,
    date,
    amount: formatMoneyInput(payment.amount, currency),
    isAmountTouched: true,
    method,
    place,
    chequeNumber: cheque?.chequeNumber ?? '',
    bank: cheque?.bank ?? '',
    chequeDate: cheque?.chequeDate ?? null,
    transferReference: payment.method === 'transfer' ? (payment.transferReference ?? '') : '',
  };
}

export interface AmountOption {
  name: 'overdue' | 'dueToday' | 'withToday' | 'everything';
  amount: Money;
}

/** Returns the distinct sums that a customer is likely to pay, smallest first. */
export function listAmountOptions({ account, debits, today }: PaymentContext): AmountOption[] {
  const { overdueAmount, balance } = account;
  const dueToday = sumBy(debits, (debit) => (debit.dueDate === today.date ? debit.openAmount : 0));
  const options: AmountOption[] = [
    { name: 'overdue', amount: overdueAmount },
    { name: overdueAmount > 0 ? 'withToday' : 'dueToday', amount: overdueAmount + dueToday },
    { name: 'everything', amount: balance },
  ];
  return options.filter(({ amount }, index) => amount > (options[index - 1]?.amount ?? 0));
}

/** Ignores the choice of a bill that is no longer open, as in a restored draft. */
function parseChoices(choices: ChoiceInput[], { debits }: PaymentContext, currency: Currency): AllocationChoice[] {
  return choices.flatMap(({ debitId, amount }) => {
    const debit = debits.find(({ id }) => id === debitId);
    if (!debit) return [];
    return { debitId, amount: amount === null ? debit.openAmount : parseMoney(amount, currency, 'choices') };
  });
}

/** Returns the sum of the chosen bills, or else what is due. Null once the owner has entered an amount. */
function findSuggestedAmount(
  values: PaymentFormValues,
  context: PaymentContext,
  choices: AllocationChoice[],
): Money | null {
  if (values.isAmountTouched || values.amount !== '') return null;
  if (choices.length > 0) return sumBy(choices, (choice) => choice.amount);
  return listAmountOptions(context).find(({ name }) => name !== 'everything')?.amount ?? null;
}

export function parsePaymentRequest(
  values: PaymentFormValues,
  context: PaymentContext,
  currency: Currency,
): PaymentRequest {
  const { amount, isAmountTouched, agreedWaiver, recoversWriteOff, cratesOut, cratesBack, ...fields } = values;
  const choices = values.choices ? parseChoices(values.choices, context, currency) : undefined;
  return {
    ...fields,
    choices,
    crates: parseCrateInput(values),
    amount: findSuggestedAmount(values, context, choices ?? []) ?? parseMoney(amount, currency, 'amount'),
  };
}

export interface PaymentFormPlan extends PaymentPlan {
  amount: Money;
  isAmountSuggested: boolean;
  choices: AllocationChoice[];
  waivedAmount: Money;
}

/** Invalid input counts as absent. */
export function planPaymentForm(
  values: PaymentFormValues,
  context: PaymentContext,
  currency: Currency,
): PaymentFormPlan {
  const account = { ...context, balance: context.account.balance };
  const choices = (values.choices ?? []).flatMap(
    (choice) => tryParse(() => parseChoices([choice], context, currency)) ?? [],
  );
  const suggestedAmount = findSuggestedAmount(values, context, choices);
  const amount = suggestedAmount ?? tryParse(() => parseMoney(values.amount, currency, 'amount')) ?? 0;
  const options = { choices, recoversWriteOff: values.recoversWriteOff };
  const unwaived = planPayment(account, amount, options);
  const waivedAmount = values.agreedWaiver === unwaived.waivableAmount ? values.agreedWaiver : 0;
  const plan = waivedAmount === 0 ? unwaived : planPayment(account, amount, { ...options, waivedAmount });
  return { ...plan, amount, isAmountSuggested: suggestedAmount !== null, choices, waivedAmount };
}
