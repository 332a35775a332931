import type { EntryColumns, Payment } from '../../domain/entry';
import { type Money, requireNonNegativeAmount, requirePositiveAmount } from '../../domain/money';
import { calculateRecovery, parsePayment, type PaymentInput } from '../../domain/payment';
import { RuleError } from '../../domain/violation';
import { groupBy, sumBy } from '../../lib/collections';
import { reserveNumbers } from '../business/sequences';
import type { Transaction } from '../context';
import { editEntry, type EditOptions } from '../corrections/edit-entry';
import { getCustomer } from '../customers/customer-store';
import { getWrittenOffAmount, requireWithinBalance } from '../entries/adjustment-limits';
import { getActivePayment } from '../entries/entry-queries';
import { insertEntry } from '../entries/entry-writes';
import { requireOpenDay } from '../entries/guards';
import { insertRecovery } from '../entries/recoveries';
import { settleAccount } from '../entries/settle-account';

/** The part of a payment that the owner assigns to one bill. */
export interface AllocationChoice {
  debitId: number;
  amount: Money;
}

export interface PaymentRequest extends PaymentInput {
  customerId: number;
  /** Whatever is not chosen is allocated oldest first. */
  choices?: AllocationChoice[];
}

export interface NewPaymentRequest extends PaymentRequest {
  /** "Waive the rest": recorded as a waiver tied to the payment. */
  waivedAmount?: Money;
  /** Whether an excess recovers earlier write-offs instead of becoming an advance. Defaults to true. */
  recoversWriteOff?: boolean;
  /** Set by `presentChequeAgain`. */
  presentedFromId?: number;
  /** Set by `recordCounterSale`. */
  paidWithSaleId?: number;
}

export interface RecordedPayment {
  payment: Payment;
  /** The customer's balance after the payment and its tied adjustments. */
  balance: Money;
}

/** In an edit, what `editedPaymentId` already pays of a bill counts as open. */
async function requireValidChoices(tx: Transaction, request: PaymentRequest, editedPaymentId?: number): Promise<void> {
  const { choices = [], customerId } = request;
  for (const [debitId, group] of groupBy(choices, (choice) => choice.debitId)) {
    const [debit] = await tx.driver.query<{ available: Money }>(
      `SELECT openAmount + (SELECT ifnull(sum(amount), 0) FROM allocation
         WHERE debitId = entry.id AND creditId = ? AND endDate IS NULL) AS available
       FROM entry WHERE id = ? AND customerId = ? AND amount > 0`,
      [editedPaymentId ?? null, debitId, customerId],
    );
    const maxAmount = debit?.available ?? 0;
    if (sumBy(group, (choice) => requirePositiveAmount(choice.amount, 'choices')) > maxAmount) {
      throw new RuleError({ code: 'exceedsOpenAmount', maxAmount }, 'choices');
    }
  }
  if (sumBy(choices, (choice) => choice.amount) > request.amount) {
    throw new RuleError({ code: 'choicesExceedPayment' }, 'choices');
  }
}

export async function recordPayment(tx: Transaction, request: NewPaymentRequest): Promise<RecordedPayment> {
  const { customerId, date, choices = [], waivedAmount = 0, recoversWriteOff = true } = request;
  const fields = parsePayment(request);
  await requireOpenDay(tx, date);
  await requireValidChoices(tx, request);
  const customer = await getCustomer(tx, customerId);
  const remainder = customer.balance - request.amount;
  if (requireNonNegativeAmount(waivedAmount, 'waivedAmount') > 0) {
    await requireWithinBalance(tx, { customerId, date, amount: waivedAmount, balance: remainder }, 'waivedAmount');
  }
  const writtenOff = recoversWriteOff && remainder < 0 ? await getWrittenOffAmount(tx, customerId) : 0;
  const recovery = calculateRecovery(request.amount, customer.balance, writtenOff);

  const paymentId = await insertEntry(tx, {
    kind: 'payment',
    customerId,
    ...fields,
    number: String(await reserveNumbers(tx, 'receipt')),
    chequeStatus: fields.method === 'cheque' ? 'pending' : null,
    presentedFromId: request.presentedFromId,
    paidWithSaleId: request.paidWithSaleId,
  });
  const preferences = choices.map((choice) => ({ ...choice, creditId: paymentId }));
  if (recovery > 0) await insertRecovery(tx, { id: paymentId, customerId, date }, recovery);
  if (waivedAmount > 0) {
    const waiverId = await insertEntry(tx, {
      kind: 'waiver',
      customerId,
      parentId: paymentId,
      date,
      amount: -waivedAmount,
    });
    preferences.push(...choices.map(({ debitId }) => ({ debitId, creditId: waiverId, amount: waivedAmount })));
  }

  const balance = await settleAccount(tx, customerId, preferences);
  return { payment: await getActivePayment(tx, paymentId), balance };
}

/** The bank's confirmation no longer applies once the edit changes what the bank confirmed. */
function isConfirmationValid(before: Payment, after: Pick<EntryColumns, keyof PaymentInput>): boolean {
  return (
    before.method !== 'cash' &&
    before.confirmedOn !== null &&
    before.method === after.method &&
    before.amount === after.amount &&
    before.confirmedOn >= after.date &&
    before.confirmedOn >= (after.chequeDate ?? after.date)
  );
}

/** Without `choices` the payment keeps its allocations; an empty array reallocates it oldest first. */
export async function editPayment(
  tx: Transaction,
  paymentId: number,
  request: PaymentRequest & EditOptions,
): Promise<void> {
  const { customerId, reason, decisions } = request;
  const before = await getActivePayment(tx, paymentId);
  const fields = parsePayment(request);
  await requireValidChoices(tx, request, paymentId);

  const confirmation: Partial<EntryColumns> = isConfirmationValid(before, fields)
    ? {}
    : { confirmedOn: null, bankReference: null, chequeStatus: fields.method === 'cheque' ? 'pending' : null };
  await editEntry(tx, {
    before,
    changes: { customerId, ...fields, ...confirmation },
    preferences: request.choices?.map((choice) => ({ ...choice, creditId: paymentId })),
    reason,
    decisions,
  });
}
