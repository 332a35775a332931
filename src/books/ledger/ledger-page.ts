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

interface LedgerFilter {
  customerId: number;
  includesVoid: boolean;
}

function listPageEntries(
  context: ReadContext,
  { customerId, includesVoid }: LedgerFilter,
  position: DateCursor,
): Promise<EntrySummary[]> {
  return listEntrySummaries(
    context,
    `WHERE entry.customerId = ? AND (entry.date, entry.id) < (?, ?) ${includesVoid ? '' : 'AND entry.voidReason IS NULL'}
     ORDER BY entry.date DESC, entry.id DESC LIMIT ${PAGE_SIZE}`,
    [customerId, ...position],
  );
}

/** Running balances are derived backwards from the balance at `start`. */
function buildLedgerPage(entries: EntrySummary[], start: LedgerCursor): Page<LedgerEntry, LedgerCursor> {
  let { balance } = start;
  let [previousDate] = start.position;
  const rows: LedgerEntry[] = [];
  for (const entry of entries) {
    rows.push(Object.assign(entry, { balance, startsDay: entry.date !== previousDate }));
    previousDate = entry.date;
    if (!isVoid(entry)) balance -= entry.amount;
  }
  return buildPage(rows, ({ date, id }) => ({ position: [date, id], balance }));
}

/** Returns one page, newest first. */
export async function getLedgerPage(
  context: ReadContext,
  filter: LedgerFilter,
  cursor: LedgerCursor | null = null,
): Promise<Page<LedgerEntry, LedgerCursor>> {
  const position = cursor?.position ?? MAX_DATE_CURSOR;
  const [{ balance }, entries] = await readAll([
    cursor ?? getCustomer(context, filter.customerId),
    listPageEntries(context, filter, position),
  ]);
  return buildLedgerPage(entries, { position, balance });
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
  const [entries, account, usualPaymentDays, waitingBills] = await readAll([
    listPageEntries(context, filter, MAX_DATE_CURSOR),
    getAccount(context, customerId),
    getUsualPaymentDays(context, customerId),
    listWaitingBills(context, customerId),
  ]);
  const page = buildLedgerPage(entries, { position: MAX_DATE_CURSOR, balance: account.balance });
  return { ...page, summary: { account, usualPaymentDays, waitingBills } };
}
