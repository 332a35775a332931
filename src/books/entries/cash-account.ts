// The cash account has no open entry between transactions, so its open entries are what the current one has changed.

import { CASH_ACCOUNT_ID } from '../../domain/cash-sale';
import type { IsoDate } from '../../domain/date';
import { type Entry, type EntryColumns, isVoid, type Payment } from '../../domain/entry';
import type { Money } from '../../domain/money';
import { getConfirmationChanges } from '../../domain/payment';
import type { CounterMethod } from '../../domain/sale-terms';
import { RuleError } from '../../domain/violation';
import type { ReadContext, Transaction } from '../context';
import { queryOneRow } from '../sql/query-rows';
import { getEntry } from './entry-queries';
import { insertEntry, updateEntry } from './entry-writes';
import { requireMutableEntry, requireOpenDay } from './guards';

/** Shown through `formatCustomerName`. An empty `nameKey` matches no typed or imported name. */
const CASH_ACCOUNT_NAME = 'Cash sale';

export async function ensureCashAccount(tx: Transaction): Promise<void> {
  await tx.driver.query(
    `INSERT INTO customer (id, name, nameKey, creditDays, createdAt) VALUES (?, ?, '', 0, ?) ON CONFLICT DO NOTHING`,
    [CASH_ACCOUNT_ID, CASH_ACCOUNT_NAME, tx.now],
  );
}

function listOpenCashEntries({ driver }: ReadContext): Promise<Entry[]> {
  return driver.query<Entry>(
    'SELECT * FROM entry INDEXED BY entry_open WHERE customerId = ? AND openAmount <> 0 ORDER BY id',
    [CASH_ACCOUNT_ID],
  );
}

/** Refuses a transaction that leaves a cash sale unpaid or overpaid. */
export async function requirePaidCashSales(context: ReadContext): Promise<void> {
  if ((await listOpenCashEntries(context)).length > 0) throw new RuleError({ code: 'cashSaleOnly' });
}

async function updatePayment(
  tx: Transaction,
  before: Payment,
  changes: Partial<Pick<EntryColumns, 'amount' | 'date' | 'method' | 'transferReference'>>,
  reason: string,
): Promise<void> {
  const confirmation = getConfirmationChanges(before, { ...before, ...changes });
  await updateEntry(tx, { action: 'edit', before, changes: { ...changes, ...confirmation }, reason });
}

/** After a correction, gives a payment its bill's amount and date, and voids the money of a void bill or return. */
export async function followCashCorrection(tx: Transaction, getReason: () => string): Promise<void> {
  for (const entry of await listOpenCashEntries(tx)) {
    if (entry.kind !== 'payment' && entry.kind !== 'refund') continue;
    await requireMutableEntry(tx, entry);
    const reason = getReason();
    const saleId = entry.kind === 'payment' ? entry.paidWithSaleId : null;
    const sale = saleId === null ? null : await getEntry(tx, saleId);
    if (entry.kind === 'payment' && sale && !isVoid(sale)) {
      await updatePayment(tx, entry, { amount: -sale.amount, date: sale.date }, reason);
    } else {
      await updateEntry(tx, { action: 'void', before: entry, changes: { voidReason: reason }, reason });
    }
  }
}

export function getCashPayment(context: ReadContext, saleId: number): Promise<Payment & { method: CounterMethod }> {
  return queryOneRow(context, 'SELECT * FROM entry WHERE paidWithSaleId = ?', [saleId]);
}

export async function setCashMethod(
  tx: Transaction,
  saleId: number,
  method: CounterMethod,
  reason: string,
): Promise<void> {
  const payment = await getCashPayment(tx, saleId);
  if (payment.method !== method) await updatePayment(tx, payment, { method, transferReference: null }, reason);
}

/** Pays a return back, by default the way that its bill was paid. */
export async function insertCashRefund(
  tx: Transaction,
  saleId: number,
  refund: { date: IsoDate; amount: Money; method?: CounterMethod },
): Promise<void> {
  await requireOpenDay(tx, refund.date);
  const method = refund.method ?? (await getCashPayment(tx, saleId)).method;
  await insertEntry(tx, { ...refund, kind: 'refund', customerId: CASH_ACCOUNT_ID, method });
}
