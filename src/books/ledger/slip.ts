import type { Entry, Payment, Sale } from '../../domain/entry';
import type { Money } from '../../domain/money';
import type { SaleLine } from '../../domain/sale-total';
import { sumBy } from '../../lib/collections';
import type { ReadContext } from '../context';
import { getCustomer } from '../customers/customer-store';
import { findPaidNowPayment, getActiveSaleOrPayment, listChildEntries } from '../entries/entry-queries';
import { listSaleLines } from '../sales/sale-lines';
import { queryOneRow } from '../sql/query-rows';
import type { Customer } from '../tables';

/** `oldBalance` plus the amounts of `entry` and `companions` is `newBalance`. */
export interface Slip {
  customer: Pick<Customer, 'name' | 'phone' | 'balance'>;
  entry: Sale | Payment;
  lines: SaleLine[];
  /** What was saved together with `entry`: a "paid now" payment, a waiver or a recovery. */
  companions: Entry[];
  oldBalance: Money;
  newBalance: Money;
}

export async function getSlip(context: ReadContext, entryId: number): Promise<Slip> {
  const entry = await getActiveSaleOrPayment(context, entryId);
  const paidNow = await findPaidNowPayment(context, entry);
  const children = await listChildEntries(context, (paidNow ?? entry).id);
  const adjustments = children.filter(({ kind }) => kind === 'waiver' || kind === 'recovery');
  const companions = paidNow ? [paidNow, ...adjustments] : adjustments;

  const { name, phone, balance } = await getCustomer(context, entry.customerId);
  const { amountSince } = await queryOneRow<{ amountSince: Money }>(
    context,
    'SELECT sum(amount) AS amountSince FROM entry WHERE customerId = ? AND (date, id) >= (?, ?) AND voidReason IS NULL',
    [entry.customerId, entry.date, entry.id],
  );
  const oldBalance = balance - amountSince;
  return {
    customer: { name, phone, balance },
    entry,
    lines: await listSaleLines(context, entryId),
    companions,
    oldBalance,
    newBalance: oldBalance + sumBy([entry, ...companions], ({ amount }) => amount),
  };
}
