import { addDays } from '../../domain/date';
import type { ReadContext } from '../context';
import { IS_ACTIVE_SALE } from '../sql/conditions';
import { queryJson } from '../sql/query-rows';

const WINDOW_DAYS = 90;
const MIN_BILL_COUNT = 5;

const IS_RECENT_BILL = `customerId = ?1 AND date > ?2 AND date <= ?3 AND ${IS_ACTIVE_SALE}`;

// An opening credit is an advance. Any other credit but a payment was forgiven or returned, not paid.
const USUAL_PAYMENT_DAYS = `
  WITH bill AS (SELECT id, date FROM entry INDEXED BY entry_customer WHERE ${IS_RECENT_BILL}),
  part AS (
    SELECT bill.id, bill.date, startDate AS endDate, allocation.amount
    FROM bill CROSS JOIN allocation ON debitId = bill.id CROSS JOIN entry credit ON credit.id = creditId
    WHERE allocation.endDate IS NULL AND credit.kind IN ('payment', 'opening')
    UNION ALL
    SELECT id, date, ?3, openAmount FROM entry INDEXED BY entry_open WHERE openAmount <> 0 AND ${IS_RECENT_BILL})
  SELECT json_object(
    'billCount', count(DISTINCT id),
    'meanDays', sum(amount * (julianday(endDate) - julianday(date))) / sum(amount))
  FROM part`;

/**
 * Returns the mean number of days from bill to payment over the bills of the last `WINDOW_DAYS`, weighted by amount.
 * What is still open counts at its present age. Returns null for fewer than `MIN_BILL_COUNT` bills.
 */
export async function getUsualPaymentDays(context: ReadContext, customerId: number): Promise<number | null> {
  const { today } = context;
  const { billCount, meanDays } = await queryJson<Record<'billCount' | 'meanDays', number>>(
    context,
    USUAL_PAYMENT_DAYS,
    [customerId, addDays(today, -WINDOW_DAYS), today],
  );
  return billCount < MIN_BILL_COUNT ? null : Math.round(meanDays);
}
