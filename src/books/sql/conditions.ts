/** Over a row of `entry`. */
export const IS_ACTIVE_SALE = `kind = 'sale' AND voidReason IS NULL`;

/** Over a row of `waitingBill`. It is the condition of the partial index `waitingBill_open`. */
export const IS_WAITING = 'saleId IS NULL AND dropReason IS NULL';

/** Returns the SQL condition that the day of the SQL expression `date` is closed. */
export function buildDayClosedSql(date: string): string {
  return `EXISTS (SELECT 1 FROM dayClose WHERE date = ${date} AND reopenedAt IS NULL)`;
}
