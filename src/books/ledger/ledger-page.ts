import { isVoid } from '../../domain/entry';
import type { Money } from '../../domain/money';
import type { ReadContext } from '../context';
import { type Account, getAccount } from '../customers/account';
import { getCustomer } from '../customers/customer-store';
import { getUsualPaymentDays } from '../customers/payment-habit';
import { type EntrySummary, listEntrySummaries } from '../entries/entry-summary';
import { buildPage, type DateCursor, MAX_DATE_CURSOR, type Page, PAGE_SIZE } from '../page';
import { listWaitingBills, type WaitingBill } from '../sales/waiting-bills';
import { readAll } from '../read-all';

export interface LedgerEntry extends EntrySummary {
  /** The running balance after this entry. */
  balance: Money;
  /** Whether the entry above it in the list has another date. */
  startsDay: boolean;
}

/** Points just below an entry, with the balance before that entry. */
interface LedgerCursor {
  position: DateCursor;
  balance: Money;
}

/** Returns one page, newest first. Running balances are derived backwards from the stored balance. */
export async function getLedgerPage(
  context: ReadContext,
  { customerId, includesVoid }: { customerId: number; includesVoid: boolean },
  cursor: LedgerCursor | null = null,
): Promise<Page<LedgerEntry, LedgerCursor>> {
  const position = cursor?.position ?? MAX_DATE_CURSOR;
  const [start, entries] = await readAll([
    cursor ?? getCustomer(context, customerId),
    listEntrySummaries(
      context,
      `WHERE entry.customerId = ? AND (entry.date, entry.id) < (?, ?) ${includesVoid ? '' : 'AND entry.voidReason IS NULL'}
     ORDER BY entry.date DESC, entry.id DESC LIMIT ${PAGE_SIZE}`,
      [customerId, ...position],
    ),
  ]);

  let balance = start.balance;
  let [previousDate] = position;
  const rows: LedgerEntry[] = [];
  for (const entry of entries) {
    rows.push(Object.assign(entry, { balance, startsDay: entry.date !== previousDate }));
    previousDate = entry.date;
    if (!isVoid(entry)) balance -= entry.amount;
  }
  return buildPage(rows, ({ date, id }) => ({ position: [date, id], balance }));
}

/** What the ledger shows above its entries. */
export interface LedgerSummary {
  account: Account;
  usualPaymentDays: number | null;
  waitingBills: WaitingBill[];
}

/** The owner's ledger, void entries included. Only its first page has a `summary`. */
export async function getOwnerLedgerPage(
  context: ReadContext,
  customerId: number,
  cursor: LedgerCursor | null = null,
): Promise<Page<LedgerEntry, LedgerCursor> & { summary?: LedgerSummary }> {
  const filter = { customerId, includesVoid: true };
  if (cursor) return getLedgerPage(context, filter, cursor);
  const [page, account, usualPaymentDays, waitingBills] = await readAll([
    getLedgerPage(context, filter),
    getAccount(context, customerId),
    getUsualPaymentDays(context, customerId),
    listWaitingBills(context, customerId),
  ]);
  return { ...page, summary: { account, usualPaymentDays, waitingBills } };
}
