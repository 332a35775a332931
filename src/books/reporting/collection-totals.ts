import type { DateRange, IsoDate } from '../../domain/date';
import type { CollectionPlace, PaymentMethod } from '../../domain/entry';
import type { Money } from '../../domain/money';
import type { ReadContext } from '../context';

export interface Collection {
  date: IsoDate;
  kind: 'payment' | 'bounce';
  method: PaymentMethod;
  /** Null for a bounce. */
  place: CollectionPlace | null;
  /** The effect on net collections: negative for a bounce. */
  amount: Money;
}

const COLLECTION_TOTALS = `
  SELECT date, kind, ifnull(method, 'cheque') AS method, place, sum(-amount) AS amount
  FROM entry WHERE date BETWEEN ? AND ? AND kind IN ('payment', 'bounce') AND voidReason IS NULL
  GROUP BY date, kind, method, place ORDER BY date`;

/** Returns one row for each combination of date, kind, method and place. A bounce counts on its own date. */
export function listCollectionTotals({ driver }: ReadContext, { from, to }: DateRange): Promise<Collection[]> {
  return driver.query(COLLECTION_TOTALS, [from, to]);
}
