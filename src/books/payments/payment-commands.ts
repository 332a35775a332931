import type { AllocationPreference } from '../../domain/allocation';
import { type CrateCounts, parseCrateCounts } from '../../domain/crates';
import type { Decisions } from '../../domain/decisions';
import type { Payment } from '../../domain/entry';
import { type Money, requireNonNegativeAmount, requirePositiveAmount } from '../../domain/money';
import { getConfirmationChanges, parsePayment, type PaymentInput } from '../../domain/payment';
import {
  allocatePayment,
  type AllocationChoice,
  type PayerAccount,
  type PaymentOptions,
  planPayment,
} from '../../domain/payment-plan';
import { RuleError } from '../../domain/violation';
import { groupBy, sumBy } from '../../lib/collections';
import { reserveNumbers } from '../business/sequences';
import type { ReadContext, Transaction } from '../context';
import { editEntry, type EditOptions } from '../corrections/edit-entry';
import { requireWithinBalance, WRITTEN_OFF_AMOUNT } from '../entries/adjustment-limits';
import { getActivePayment } from '../entries/entry-queries';
import { insertEntry } from '../entries/entry-writes';
import { prepareNewEntry } from '../entries/opening-order';
import { insertRecovery } from '../entries/recoveries';
import { settleAccount } from '../entries/settle-account';
import { readAll } from '../read-all';
import { queryJson } from '../sql/query-rows';
import { listOpenDebits, listPaidParts, type OpenDebit } from './payment-queries';

export interface PaymentRequest extends PaymentInput, Pick<PaymentOptions, 'choices'> {
  customerId: number;
  /** An edit without it keeps the crates as they are. */
  crates?: CrateCounts;
}

export interface NewPaymentRequest extends PaymentRequest, PaymentOptions {
  decisions?: Decisions;
  /** Set by `presentChequeAgain`. */
  presentedFromId?: number;
  /** Set by `recordCounterSale`. */
  paidWithSaleId?: number;
  /** Set by `saveRound`. */
  roundId?: number;
}

export interface RecordedPayment {
  payment: Payment;
  /** The customer's balance after the payment and its tied adjustments. */
  balance: Money;
}

const PAYER_TOTALS = `
  SELECT json_object('balance', balance, 'writtenOffAmount', ${WRITTEN_OFF_AMOUNT}) FROM customer WHERE id = ?1`;

async function getPayerAccount(context: ReadContext, customerId: number): Promise<PayerAccount> {
  const [totals, debits] = await readAll([
    queryJson<Omit<PayerAccount, 'debits'>>(context, PAYER_TOTALS, [customerId]),
    listOpenDebits(context, customerId),
  ]);
  return { ...totals, debits };
}

function requireValidChoices(debits: PayerAccount['debits'], { choices = [] }: PaymentRequest): void {
  for (const [debitId, group] of groupBy(choices, (choice) => choice.debitId)) {
    const maxAmount = debits.find(({ id }) => id === debitId)?.openAmount ?? 0;
    if (sumBy(group, (choice) => requirePositiveAmount(choice.amount, 'choices')) > maxAmount) {
      throw new RuleError({ code: 'exceedsOpenAmount', maxAmount }, 'choices');
    }
  }
}

function createPreferences(creditId: number, parts: readonly AllocationChoice[]): AllocationPreference[] {
  return parts.map((part) => ({ ...part, creditId }));
}

export async function recordPayment(tx: Transaction, request: NewPaymentRequest): Promise<RecordedPayment> {
  const { customerId, date, amount, waivedAmount = 0 } = request;
  const fields = parsePayment(request);
  const account = await prepareNewEntry(tx, request, () => getPayerAccount(tx, customerId));
  requireValidChoices(account.debits, request);
  if (requireNonNegativeAmount(waivedAmount, 'waivedAmount') > 0) {
    const balance = account.balance - amount;
    await requireWithinBalance(tx, { customerId, date, amount: waivedAmount, balance }, 'waivedAmount');
  }
  const plan = planPayment(account, amount, request);

  const paymentId = await insertEntry(tx, {
    kind: 'payment',
    customerId,
    ...fields,
    number: String(await reserveNumbers(tx, 'receipt')),
    chequeStatus: fields.method === 'cheque' ? 'pending' : null,
    presentedFromId: request.presentedFromId,
    paidWithSaleId: request.paidWithSaleId,
    roundId: request.roundId,
    ...parseCrateCounts(request.crates),
  });
  const preferences = createPreferences(paymentId, plan.paidParts);
  if (plan.recoveredAmount > 0) await insertRecovery(tx, { id: paymentId, customerId, date }, plan.recoveredAmount);
  if (waivedAmount > 0) {
    const waiverId = await insertEntry(tx, {
      kind: 'waiver',
      customerId,
      parentId: paymentId,
      date,
      amount: -waivedAmount,
    });
    preferences.push(...createPreferences(waiverId, plan.waivedParts));
  }

  const balance = await settleAccount(tx, customerId, preferences);
  return { payment: await getActivePayment(tx, paymentId), balance };
}

/** What the audit log keeps of the debits that a payment pays. */
export type PaidBill = Pick<OpenDebit, 'kind' | 'number'> & { amount: Money };

function listPaidBills(debits: OpenDebit[], parts: readonly AllocationChoice[]): PaidBill[] {
  const amounts = new Map(parts.map(({ debitId, amount }) => [debitId, amount]));
  return debits.flatMap(({ id, kind, number }) => {
    const amount = amounts.get(id);
    return amount === undefined ? [] : { kind, number, amount };
  });
}

/** Without `choices` the payment keeps its allocations; an empty array reallocates it oldest first. */
export async function editPayment(
  tx: Transaction,
  paymentId: number,
  request: PaymentRequest & EditOptions,
): Promise<void> {
  const { customerId, choices, reason, decisions } = request;
  const before = await getActivePayment(tx, paymentId);
  const fields = parsePayment(request);
  const edit = {
    before,
    changes: {
      customerId,
      ...fields,
      ...getConfirmationChanges(before, fields),
      ...parseCrateCounts(request.crates ?? before),
    },
    reason,
    decisions,
  };
  if (!choices) return editEntry(tx, edit);

  const debits = await listOpenDebits(tx, customerId, paymentId);
  requireValidChoices(debits, request);
  const { paidParts } = allocatePayment(debits, request.amount, { choices });
  const related = {
    before: {
      paidBills: listPaidBills(
        await listOpenDebits(tx, before.customerId, paymentId),
        await listPaidParts(tx, paymentId),
      ),
    },
    after: { paidBills: listPaidBills(debits, paidParts) },
  };
  await editEntry(tx, { ...edit, related, preferences: createPreferences(paymentId, choices) });
}
