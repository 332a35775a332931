import type { ReadContext } from '../context';

export interface NamedCustomer {
  customerId: number;
  customerName: string;
}

/** Returns every customer, archived ones included, in name order. */
export function listCustomerNames({ driver }: ReadContext): Promise<NamedCustomer[]> {
  return driver.query('SELECT id AS customerId, name AS customerName FROM customer ORDER BY nameKey');
}
