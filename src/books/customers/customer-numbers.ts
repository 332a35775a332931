import { requireIntegerInRange } from '../../domain/decimal';
import { RuleError } from '../../domain/violation';
import type { ReadContext } from '../context';

export const MAX_CUSTOMER_NUMBER = 99_999;

const NUMBERS_FROM_NEWEST = `
  SELECT customerNumber FROM customer WHERE customerNumber >= (
    SELECT customerNumber FROM customer NOT INDEXED WHERE customerNumber IS NOT NULL ORDER BY id DESC LIMIT 1)
  ORDER BY customerNumber`;

/**
 * Returns the first `count` unused numbers above that of the newest customer. Counting from the highest number instead
 * would make every later number long once the owner has typed a long one for an earlier customer.
 */
export async function listNextCustomerNumbers({ driver }: ReadContext, count: number): Promise<number[]> {
  const rows = await driver.query<{ customerNumber: number }>(NUMBERS_FROM_NEWEST);
  const usedNumbers = new Set(rows.map((row) => row.customerNumber));
  const numbers: number[] = [];
  for (let candidate = rows[0]?.customerNumber ?? 1; numbers.length < count; candidate++) {
    if (!usedNumbers.has(candidate)) numbers.push(candidate);
  }
  return numbers;
}

export async function getNextCustomerNumber(context: ReadContext): Promise<number> {
  const [customerNumber = 1] = await listNextCustomerNumbers(context, 1);
  return customerNumber;
}

export async function requireUnusedCustomerNumber({ driver }: ReadContext, customerNumber: number): Promise<number> {
  requireIntegerInRange(customerNumber, { min: 1, max: MAX_CUSTOMER_NUMBER }, 'customerNumber');
  const [holder] = await driver.query<{ name: string }>('SELECT name FROM customer WHERE customerNumber = ?', [
    customerNumber,
  ]);
  if (holder) throw new RuleError({ code: 'customerNumberTaken', name: holder.name }, 'customerNumber');
  return customerNumber;
}
