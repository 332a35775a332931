import type { IsoDate } from '../../domain/date';
import type { ReadContext } from '../context';
import { type EntrySummary, listEntrySummaries } from '../entries/entry-summary';
import { getTradeTotals, type TradeTotals } from '../entries/trade-totals';

export interface DayBook {
  totals: TradeTotals;
  /** Newest first, void ones included. */
  entries: EntrySummary[];
}

export async function getDayBook(context: ReadContext, date: IsoDate): Promise<DayBook> {
  return {
    totals: await getTradeTotals(context, { from: date, to: date }),
    entries: await listEntrySummaries(context, 'WHERE entry.date = ? ORDER BY entry.id DESC', [date]),
  };
}
