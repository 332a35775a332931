import type { IsoDate } from '../../domain/date';
import type { Entry, Payment, Sale } from '../../domain/entry';
import type { Money } from '../../domain/money';
import type { SaleLine } from '../../domain/sale-total';
import { sumBy } from '../../lib/collections';
import type { ReadContext } from '../context';
import { getCustomer } from '../customers/customer-store';
import { findPaidNowPayment, getActiveSaleOrPayment, listChildEntries } from '../entries/entry-queries';
import { listSaleLines } from '../sales/sale-lines';
import { findWaitingPayment, getWaitingBill, listWaitingBills, type WaitingBill } from '../sales/waiting-bills';
import { queryOneRow } from '../sql/query-rows';
import type { Customer } from '../tables';

/** `oldBalance` plus the amounts of `entry` and `companions` is `newBalance`. */
export interface Slip {
  customer: Customer;
  entry: Sale | Payment;
  lines: SaleLine[];
  /** What was saved together with `entry`: a "paid now" payment, a waiver or a recovery. */
  companions: Entry[];
  oldBalance: Money;
  newBalance: Money;
  /** The date of `customer.balance`. */
  today: IsoDate;
  /** The bounce of the slip's cheque. */
  bounce: Entry | null;
  /** The customer's bills that are not in any balance yet. */
  waitingBills: WaitingBill[];
}

export async function getSlip(context: ReadContext, entryId: number): Promise<Slip> {
  const entry = await getActiveSaleOrPayment(context, entryId);
  const payment = await findPaidNowPayment(context, entry);
  // Money paid while the bill waited for its rate is already in the old balance.
  const paidNow = payment && payment.id > entry.id ? payment : null;
  const children = await listChildEntries(context, (paidNow ?? entry).id);
  const adjustments = children.filter(({ kind }) => kind === 'waiver' || kind === 'recovery');
  const companions = paidNow ? [paidNow, ...adjustments] : adjustments;

  const customer = await getCustomer(context, entry.customerId);
  const { amountSince } = await queryOneRow<{ amountSince: Money }>(
    context,
    'SELECT sum(amount) AS amountSince FROM entry WHERE customerId = ? AND (date, id) >= (?, ?) AND voidReason IS NULL',
    [entry.customerId, entry.date, entry.id],
  );
  const oldBalance = customer.balance - amountSince;
  return {
    customer,
    entry,
    lines: await listSaleLines(context, entryId),
    companions,
    today: context.today,
    bounce: children.find(({ kind }) => kind === 'bounce') ?? null,
    oldBalance,
    newBalance: oldBalance + sumBy([entry, ...companions], ({ amount }) => amount),
    waitingBills: await listWaitingBills(context, entry.customerId),
  };
}

export interface WaitingSlip extends Pick<Slip, 'customer'> {
  bill: WaitingBill;
  payment: Payment | null;
}

export async function getWaitingSlip(context: ReadContext, billId: number): Promise<WaitingSlip> {
  const bill = await getWaitingBill(context, billId);
  const customer = await getCustomer(context, bill.customerId);
  return { customer, bill, payment: await findWaitingPayment(context, bill) };
}
