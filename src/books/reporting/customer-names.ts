import type { ReadContext } from '../context';
import { DISTINCT_NAME } from '../customers/customer-names';

export interface NamedCustomer {
  customerId: number;
  customerName: string;
}

/** Returns every customer, archived ones included, in name order. */
export function listCustomerNames({ driver }: ReadContext): Promise<NamedCustomer[]> {
  return driver.query(`SELECT id AS customerId, ${DISTINCT_NAME} AS customerName FROM customer ORDER BY nameKey`);
}
