import type { IsoDate } from '../../domain/date';
import type { CollectionPlace, EntryColumns, Payment, PaymentMethod } from '../../domain/entry';
import type { Money } from '../../domain/money';
import type { AllocationChoice } from '../../domain/payment-plan';
import type { ReadContext } from '../context';
import { type Account, getAccount } from '../customers/account';
import { getWrittenOffAmount } from '../entries/adjustment-limits';
import { getActivePayment } from '../entries/entry-queries';
import { type EntrySummary, listEntrySummaries } from '../entries/entry-summary';
import { isDayClosed } from '../entries/guards';
import { readAll } from '../read-all';
import { queryOneRow } from '../sql/query-rows';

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

const OPEN_DEBITS = `
  SELECT id, kind, number, method, chequeNumber, date, dueDate, sum(part) AS openAmount
  FROM (
    SELECT id, openAmount AS part FROM entry INDEXED BY entry_open
    WHERE customerId = ? AND openAmount <> 0 AND dueDate IS NOT NULL
    UNION ALL SELECT debitId, amount FROM allocation WHERE creditId = ? AND endDate IS NULL)
  CROSS JOIN entry USING (id) WHERE customerId = ? GROUP BY id ORDER BY date, id`;

// A payment saved together with its bill is taken at the counter, and says nothing about where the round is. A cheque
// that is presented again is no new collection at all.
const PAYMENT_HABITS = `
  SELECT
    (SELECT method FROM entry WHERE customerId = ? AND kind = 'payment' AND voidReason IS NULL AND presentedFromId IS NULL
     ORDER BY date DESC, id DESC LIMIT 1) AS lastMethod,
    (SELECT place FROM entry WHERE kind = 'payment' AND voidReason IS NULL
       AND id > (SELECT max(id) - 1000 FROM entry)
       AND paidWithSaleId IS NULL
       AND NOT EXISTS (SELECT 1 FROM waitingBill WHERE paymentId = entry.id) AND presentedFromId IS NULL
     ORDER BY id DESC LIMIT 1) AS lastPlace`;

/** Returns the customer's open debits, oldest first. What `editedPaymentId` has paid counts as open. */
export function listOpenDebits(
  { driver }: ReadContext,
  customerId: number,
  editedPaymentId: number | null = null,
): Promise<OpenDebit[]> {
  return driver.query(OPEN_DEBITS, [customerId, editedPaymentId, customerId]);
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
  const [account, today, debits, writtenOffAmount, habits] = await readAll([
    getAccount(context, customerId),
    getPaymentDay(context, { customerId, date: context.today, editedPaymentId }),
    listOpenDebits(context, customerId, editedPaymentId),
    getWrittenOffAmount(context, customerId),
    queryOneRow<Pick<PaymentContext, 'lastMethod' | 'lastPlace'>>(context, PAYMENT_HABITS, [customerId]),
  ]);
  return { account, today, debits, writtenOffAmount, ...habits };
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

export async function sumCashReceived(context: ReadContext, request: PaymentDayRequest): Promise<Money> {
  const { amount } = await queryOneRow<{ amount: Money }>(
    context,
    `SELECT ifnull(sum(-amount), 0) AS amount FROM entry
     WHERE customerId = ? AND date = ? AND id IS NOT ? AND kind = 'payment' AND method = 'cash' AND voidReason IS NULL`,
    [request.customerId, request.date, request.editedPaymentId],
  );
  return amount;
}

export async function getPaymentDay(context: ReadContext, request: PaymentDayRequest): Promise<PaymentDay> {
  const { date } = request;
  const [isClosed, cashReceived] = await readAll([isDayClosed(context, date), sumCashReceived(context, request)]);
  return { date, isClosed, cashReceived };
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
