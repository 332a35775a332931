import { normalizeName } from '../../domain/names';
import type { Transaction } from '../context';
import { listNextCustomerNumbers } from '../customers/customer-numbers';
import { type ParsedCustomer, type CustomerInput, DEFAULT_CREDIT_DAYS } from '../customers/customer-store';
import { insertRows } from '../sql/insert-rows';

/** The fields that an import may fill in for an existing customer, with the value that counts as blank. */
export const BLANK_CUSTOMER_FIELDS = {
  phone: null,
  area: null,
  address: null,
  taxNumber: null,
  creditDays: DEFAULT_CREDIT_DAYS,
  creditLimit: null,
  notes: null,
};
export type FillableField = keyof typeof BLANK_CUSTOMER_FIELDS;

export interface PartyLink {
  partyKey: string;
  customerId: number;
  filledFields: Pick<CustomerInput, FillableField> | null;
}

/** Returns the new ids, in the order of `customers`. */
export async function insertCustomers(
  tx: Transaction,
  importId: number,
  customers: ParsedCustomer[],
): Promise<number[]> {
  const customerNumbers = await listNextCustomerNumbers(tx, customers.length);
  const rows = customers.map(({ name, phone, area, address, taxNumber, creditDays, creditLimit, notes }, index) => {
    const generated = { customerNumber: customerNumbers[index], nameKey: normalizeName(name), createdAt: tx.now };
    return { name, phone, area, address, taxNumber, creditDays, creditLimit, notes, importId, ...generated };
  });
  await insertRows(tx, 'customer', rows);
  const inserted = await tx.db
    .selectFrom('customer')
    .select('id')
    .where('importId', '=', importId)
    .orderBy('id')
    .execute();
  return inserted.map((row) => row.id);
}

export async function insertPartyLinks(tx: Transaction, importId: number, links: PartyLink[]): Promise<void> {
  for (const { customerId, filledFields } of links) {
    if (filledFields) await tx.db.updateTable('customer').set(filledFields).where('id', '=', customerId).execute();
  }
  const rows = links.map((link) => ({
    ...link,
    importId,
    filledFields: link.filledFields && JSON.stringify(link.filledFields),
  }));
  await insertRows(tx, 'importedParty', rows);
}

/** Blanks each filled field that still has the imported value, and deletes the new customers that were never used. */
export async function revertCustomers(tx: Transaction, importId: number): Promise<void> {
  const links = await tx.db.deleteFrom('importedParty').where('importId', '=', importId).returningAll().execute();
  for (const { customerId, filledFields } of links) {
    const filledValues = Object.entries(JSON.parse(filledFields ?? '{}')) as [FillableField, string | number][];
    for (const [field, value] of filledValues) {
      const update = tx.db.updateTable('customer').set(field, BLANK_CUSTOMER_FIELDS[field]);
      await update.where('id', '=', customerId).where(field, '=', value).execute();
    }
  }
  await tx.driver.query(
    `DELETE FROM customer WHERE importId = ?
       AND NOT EXISTS (SELECT 1 FROM entry WHERE customerId = customer.id)
       AND NOT EXISTS (SELECT 1 FROM importedParty WHERE customerId = customer.id)
       AND NOT EXISTS (SELECT 1 FROM audit WHERE entity = 'customer' AND entityId = customer.id)`,
    [importId],
  );
}
