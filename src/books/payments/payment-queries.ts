import type { IsoDate } from '../../domain/date';
import type { CollectionPlace, EntryColumns, Payment, PaymentMethod } from '../../domain/entry';
import type { Money } from '../../domain/money';
import type { AllocationChoice } from '../../domain/payment-plan';
import type { ReadContext } from '../context';
import { type Account, ACCOUNT_PROPERTIES } from '../customers/account';
import { WRITTEN_OFF_AMOUNT } from '../entries/adjustment-limits';
import { getActivePayment } from '../entries/entry-queries';
import { type EntrySummary, listEntrySummaries } from '../entries/entry-summary';
import { readAll } from '../read-all';
import { buildDayClosedSql } from '../sql/conditions';
import { buildJsonBoolean, buildJsonObject, queryJson, queryJsonRows } from '../sql/query-rows';

export type OpenDebit = Pick<
  EntryColumns,
  'id' | 'kind' | 'number' | 'method' | 'chequeNumber' | 'date' | 'openAmount'
> & {
  dueDate: IsoDate;
};

/** What a payment form warns of on its date. */
export interface PaymentDay {
  date: IsoDate;
  isClosed: boolean;
  /** From this customer, in other payments. */
  cashReceived: Money;
}

export interface PaymentDayRequest {
  customerId: number;
  date: IsoDate;
  editedPaymentId: number | null;
}

export interface PaymentContext {
  account: Account;
  today: PaymentDay;
  debits: OpenDebit[];
  writtenOffAmount: Money;
  /** The method of this customer's last payment. */
  lastMethod: PaymentMethod | null;
  /** Where the owner last collected, from any customer. */
  lastPlace: CollectionPlace | null;
}

const OPEN_DEBIT_COLUMNS = ['id', 'kind', 'number', 'method', 'chequeNumber', 'date', 'dueDate', 'openAmount'] as const;

const OPEN_DEBITS = `
  SELECT id, kind, number, method, chequeNumber, date, dueDate, sum(part) AS openAmount
  FROM (
    SELECT id, openAmount AS part FROM entry INDEXED BY entry_open
    WHERE customerId = ? AND openAmount <> 0 AND dueDate IS NOT NULL
    UNION ALL SELECT debitId, amount FROM allocation WHERE creditId = ? AND endDate IS NULL)
  CROSS JOIN entry USING (id) WHERE customerId = ? GROUP BY id ORDER BY date, id`;

/** `?1` to `?3` are the customer id, the date and the edited payment's id. */
const CASH_RECEIVED = `(
  SELECT ifnull(sum(-amount), 0) FROM entry
  WHERE customerId = ?1 AND date = ?2 AND id IS NOT ?3 AND kind = 'payment' AND method = 'cash' AND voidReason IS NULL)`;

const PAYMENT_DAY = buildJsonObject({
  date: '?2',
  isClosed: buildJsonBoolean(buildDayClosedSql('?2')),
  cashReceived: CASH_RECEIVED,
});

// A payment saved together with its bill is taken at the counter, and says nothing about where the round is. A cheque
// that is presented again is no new collection at all.
const PAYER_STATE = buildJsonObject({
  account: buildJsonObject(ACCOUNT_PROPERTIES),
  today: PAYMENT_DAY,
  writtenOffAmount: WRITTEN_OFF_AMOUNT,
  lastMethod: `(
    SELECT method FROM entry WHERE customerId = ?1 AND kind = 'payment' AND voidReason IS NULL AND presentedFromId IS NULL
    ORDER BY date DESC, id DESC LIMIT 1)`,
  lastPlace: `(
    SELECT place FROM entry WHERE kind = 'payment' AND voidReason IS NULL AND id > (SELECT max(id) - 1000 FROM entry)
      AND paidWithSaleId IS NULL AND NOT EXISTS (SELECT 1 FROM waitingBill WHERE paymentId = entry.id)
      AND presentedFromId IS NULL
    ORDER BY id DESC LIMIT 1)`,
});

/** Returns the customer's open debits, oldest first. What `editedPaymentId` has paid counts as open. */
export function listOpenDebits(
  context: ReadContext,
  customerId: number,
  editedPaymentId: number | null = null,
): Promise<OpenDebit[]> {
  return queryJsonRows(context, OPEN_DEBIT_COLUMNS, OPEN_DEBITS, [customerId, editedPaymentId, customerId]);
}

/** Returns what a credit pays of each debit or, with `hasBounced`, what it paid until its cheque bounced. */
export function listPaidParts(
  { driver }: ReadContext,
  creditId: number,
  hasBounced = false,
): Promise<AllocationChoice[]> {
  return driver.query(
    `SELECT debitId, sum(amount) AS amount FROM allocation WHERE creditId = ? AND (endDate IS NOT NULL) = ?
     GROUP BY debitId ORDER BY min(id)`,
    [creditId, Number(hasBounced)],
  );
}

export async function getPaymentContext(
  context: ReadContext,
  customerId: number,
  editedPaymentId: number | null,
): Promise<PaymentContext> {
  const statement = `SELECT ${PAYER_STATE} FROM customer WHERE id = ?1`;
  const [payerState, debits] = await readAll([
    queryJson<Omit<PaymentContext, 'debits'>>(context, statement, [customerId, context.today, editedPaymentId]),
    listOpenDebits(context, customerId, editedPaymentId),
  ]);
  return { ...payerState, debits };
}

/** Returns the latest other payment with this cheque number or transfer reference. */
export async function findPaymentByReference(
  context: ReadContext,
  request: { method: 'cheque' | 'transfer'; reference: string; editedPaymentId: number | null },
): Promise<EntrySummary | null> {
  const condition =
    request.method === 'cheque' ? 'entry.chequeNumber = ?' : 'entry.transferReference = ? COLLATE NOCASE';
  const [payment] = await listEntrySummaries(
    context,
    `WHERE ${condition} AND entry.id IS NOT ? AND entry.kind = 'payment' AND entry.voidReason IS NULL
     ORDER BY entry.id DESC LIMIT 1`,
    [request.reference.trim(), request.editedPaymentId],
  );
  return payment ?? null;
}

export function getPaymentDay(context: ReadContext, request: PaymentDayRequest): Promise<PaymentDay> {
  return queryJson(context, `SELECT ${PAYMENT_DAY}`, [request.customerId, request.date, request.editedPaymentId]);
}

export async function sumCashReceived(context: ReadContext, request: PaymentDayRequest): Promise<Money> {
  return (await getPaymentDay(context, request)).cashReceived;
}

/** `customerId` is the customer that the form moves the payment to, or null for the payment's own. */
export async function getEditedPayment(
  context: ReadContext,
  paymentId: number,
  customerId: number | null,
): Promise<{ payment: Payment; context: PaymentContext }> {
  const payment = await getActivePayment(context, paymentId);
  return { payment, context: await getPaymentContext(context, customerId ?? payment.customerId, paymentId) };
}
