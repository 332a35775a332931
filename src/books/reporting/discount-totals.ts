import type { DateRange } from '../../domain/date';
import type { Money } from '../../domain/money';
import type { ReadContext } from '../context';
import { DISTINCT_NAME } from '../customers/customer-names';
import type { NamedCustomer } from './customer-names';

/** `roundOff` is positive when bills were rounded up. The others are positive when the customer owes less. */
export type DiscountTotals = Record<'onBills' | 'waived' | 'roundOff' | 'returned' | 'writtenOff', Money>;

// A reversal counts under the kind of the adjustment that it cancels, on its own date.
const DISCOUNTS_BY_CUSTOMER = `
  WITH reduction AS MATERIALIZED (
    SELECT customerId, amount, discount, roundOff,
      iif(kind = 'reversal', (SELECT kind FROM entry parent WHERE parent.id = entry.parentId), kind) AS kind
    FROM entry INDEXED BY entry_date
    WHERE date BETWEEN ? AND ? AND voidReason IS NULL AND kind <> 'payment'
      AND (kind <> 'sale' OR discount <> 0 OR roundOff <> 0))
  SELECT customerId, ${DISTINCT_NAME} AS customerName,
    ifnull(sum(discount), 0) AS onBills,
    ifnull(sum(-amount) FILTER (WHERE kind = 'waiver'), 0) AS waived,
    ifnull(sum(roundOff), 0) AS roundOff,
    ifnull(sum(-amount) FILTER (WHERE kind = 'return'), 0) AS returned,
    ifnull(sum(-amount) FILTER (WHERE kind IN ('writeOff', 'recovery')), 0) AS writtenOff
  FROM reduction JOIN customer ON customer.id = customerId
  WHERE kind IN ('sale', 'waiver', 'return', 'writeOff', 'recovery')
  GROUP BY customerId ORDER BY onBills + waived DESC, nameKey`;

export function listDiscountsByCustomer(
  { driver }: ReadContext,
  { from, to }: DateRange,
): Promise<(NamedCustomer & DiscountTotals)[]> {
  return driver.query(DISCOUNTS_BY_CUSTOMER, [from, to]);
}
