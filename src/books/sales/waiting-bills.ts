import type { Payment } from '../../domain/entry';
import type { BillLine } from '../../domain/waiting-bill';
import type { SqlValue } from '../../ports/sql';
import type { ReadContext } from '../context';
import { DISTINCT_NAME } from '../customers/customer-names';
import { buildDayClosedSql, IS_WAITING } from '../sql/conditions';
import { buildJsonBoolean, buildJsonObject, mapColumns, queryJsonList, queryOneRow } from '../sql/query-rows';
import type { WaitingBillRow } from '../tables';
import { LINES_JSON } from './sale-lines';

/** A bill with a line whose rate is not fixed. It is no entry, so it counts in no balance or report. */
export interface WaitingBill extends WaitingBillRow {
  /** For the owner's screens: see `DISTINCT_NAME`. */
  customerName: string;
  isDayClosed: boolean;
  lines: BillLine[];
}

const BILL = buildJsonObject({
  ...mapColumns([
    'id',
    'customerId',
    'date',
    'discount',
    'cratesOut',
    'cratesBack',
    'paymentId',
    'saleId',
    'dropReason',
    'createdAt',
  ]),
  customerName: `(SELECT ${DISTINCT_NAME} FROM customer WHERE id = waitingBill.customerId)`,
  isDayClosed: buildJsonBoolean(buildDayClosedSql('waitingBill.date')),
  lines: `json((SELECT ${LINES_JSON} FROM waitingLine JOIN item ON item.id = itemId WHERE waitingBillId = waitingBill.id))`,
} satisfies Record<keyof WaitingBill, string>);

function queryBills(context: ReadContext, clauses: string, parameters: SqlValue[]): Promise<WaitingBill[]> {
  return queryJsonList(context, `SELECT ${BILL} AS json FROM waitingBill ${clauses} ORDER BY date, id`, parameters);
}

/** Returns the bills that still wait for a rate, oldest first. `onlyCustomerId` restricts them to one customer's. */
export function listWaitingBills(context: ReadContext, onlyCustomerId?: number): Promise<WaitingBill[]> {
  const clauses = `INDEXED BY waitingBill_open WHERE ${IS_WAITING}`;
  return onlyCustomerId === undefined
    ? queryBills(context, clauses, [])
    : queryBills(context, `${clauses} AND customerId = ?`, [onlyCustomerId]);
}

export async function countWaitingBills(context: ReadContext): Promise<number> {
  const statement = `SELECT count(*) AS billCount FROM waitingBill INDEXED BY waitingBill_open WHERE ${IS_WAITING}`;
  return (await queryOneRow<{ billCount: number }>(context, statement)).billCount;
}

/** Also returns a bill that has been priced or dropped. */
export async function getWaitingBill(context: ReadContext, billId: number): Promise<WaitingBill> {
  const [bill] = await queryBills(context, 'WHERE id = ?', [billId]);
  if (!bill) throw new Error(`Waiting bill ${billId} does not exist`);
  return bill;
}

/** Returns the money that was paid with `bill`, while it stands in the same account. */
export async function findWaitingPayment(context: ReadContext, bill: WaitingBill): Promise<Payment | null> {
  if (bill.paymentId === null) return null;
  const [payment] = await context.driver.query<Payment>(
    `SELECT * FROM entry WHERE id = ? AND customerId = ? AND voidReason IS NULL AND chequeStatus IS NOT 'bounced'`,
    [bill.paymentId, bill.customerId],
  );
  return payment ?? null;
}
