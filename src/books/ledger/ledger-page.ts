import { isVoid } from '../../domain/entry';
import type { Money } from '../../domain/money';
import type { ReadContext } from '../context';
import { getCustomer } from '../customers/customer-store';
import { type EntrySummary, listEntrySummaries } from '../entries/entry-summary';
import { buildPage, type DateCursor, MAX_DATE_CURSOR, type Page, PAGE_SIZE } from '../page';

export interface LedgerRow extends EntrySummary {
  /** The running balance after this entry. */
  balance: Money;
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
): Promise<Page<LedgerRow, LedgerCursor>> {
  const start = cursor ?? { position: MAX_DATE_CURSOR, balance: (await getCustomer(context, customerId)).balance };
  const entries = await listEntrySummaries(
    context,
    `WHERE entry.customerId = ? AND (entry.date, entry.id) < (?, ?) ${includesVoid ? '' : 'AND entry.voidReason IS NULL'}
     ORDER BY entry.date DESC, entry.id DESC LIMIT ${PAGE_SIZE}`,
    [customerId, ...start.position],
  );

  let balance = start.balance;
  const rows: LedgerRow[] = [];
  for (const entry of entries) {
    rows.push(Object.assign(entry, { balance }));
    if (!isVoid(entry)) balance -= entry.amount;
  }
  return buildPage(rows, ({ date, id }) => ({ position: [date, id], balance }));
}
