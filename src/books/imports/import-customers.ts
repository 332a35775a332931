import { normalizeName } from '../../domain/names';
import type { Transaction } from '../context';
import { listNextCustomerNumbers } from '../customers/customer-numbers';
import { type CustomerInput, DEFAULT_CREDIT_DAYS } from '../customers/customer-store';
import { insertRows } from '../sql/insert-rows';
import type { KnownCustomer } from './import-queries';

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

/** Keeps each stated number that is free, and gives the other customers the next ones. */
async function assignCustomerNumbers(
  tx: Transaction,
  statedNumbers: (number | null)[],
): Promise<(number | undefined)[]> {
  const rows = await tx.db.selectFrom('customer').select('customerNumber').execute();
  const usedNumbers = new Set([null, ...rows.map((row) => row.customerNumber)]);
  const keptNumbers = statedNumbers.map((stated) => {
    const isFree = !usedNumbers.has(stated);
    usedNumbers.add(stated);
    return isFree ? stated : null;
  });
  const nextNumbers = (await listNextCustomerNumbers(tx, statedNumbers.length))
    .filter((next) => !usedNumbers.has(next))
    .reverse();
  return keptNumbers.map((kept) => kept ?? nextNumbers.pop());
}

/** Returns the new ids, in the order of `customers`. */
export async function insertCustomers(
  tx: Transaction,
  importId: number,
  customers: KnownCustomer[],
): Promise<number[]> {
  const customerNumbers = await assignCustomerNumbers(
    tx,
    customers.map(({ customerNumber }) => customerNumber),
  );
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
