import { isVoid } from '../../domain/entry';
import type { Money } from '../../domain/money';
import type { ReadContext } from '../context';
import { type Account, getAccount } from '../customers/account';
import { getCustomer } from '../customers/customer-store';
import { getUsualPaymentDays } from '../customers/payment-habit';
import { type EntrySummary, listEntrySummaries } from '../entries/entry-summary';
import { buildPage, type DateCursor, MAX_DATE_CURSOR, type Page, PAGE_SIZE } from '../page';
import { listWaitingBills, type WaitingBill } from '../sales/waiting-bills';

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
  const start = cursor ?? { position: MAX_DATE_CURSOR, balance: (await getCustomer(context, customerId)).balance };
  const entries = await listEntrySummaries(
    context,
    `WHERE entry.customerId = ? AND (entry.date, entry.id) < (?, ?) ${includesVoid ? '' : 'AND entry.voidReason IS NULL'}
     ORDER BY entry.date DESC, entry.id DESC LIMIT ${PAGE_SIZE}`,
    [customerId, ...start.position],
  );

  let balance = start.balance;
  let [previousDate] = start.position;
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
  const page = await getLedgerPage(context, { customerId, includesVoid: true }, cursor);
  if (cursor) return page;
  const account = await getAccount(context, customerId);
  const usualPaymentDays = await getUsualPaymentDays(context, customerId);
  return { ...page, summary: { account, usualPaymentDays, waitingBills: await listWaitingBills(context, customerId) } };
}
