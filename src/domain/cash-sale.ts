/**
 * The reserved `customer` row that holds cash sales, each with its payment. It exists from the first cash sale on,
 * never has an open entry, and belongs in no list of customers.
 */
export const CASH_ACCOUNT_ID = 0;

export function isCashAccount(customerId: number): boolean {
  return customerId === CASH_ACCOUNT_ID;
}
