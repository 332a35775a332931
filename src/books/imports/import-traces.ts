// What an import leaves besides its entries: customers and their details, fish names, and the next numbers.

import { getHighestUsedNumber, getNextNumber, SEQUENCE_ENTRY_KINDS, SEQUENCE_FIELD_NAMES } from '../business/sequences';
import type { ReadContext, Transaction } from '../context';
import { isRowReferenced } from '../sql/references';
import type { SequenceName } from '../tables';
import { CORRECTION_REASON } from './import-corrections';
import { BLANK_CUSTOMER_FIELDS } from './import-customers';

export interface ImportTraces {
  itemIds: number[];
  /** The sequences whose latest number the import took. */
  sequenceNames: SequenceName[];
}

const IMPORTED_ITEMS = 'SELECT DISTINCT itemId FROM entry CROSS JOIN saleLine ON saleId = entry.id WHERE importId = ?';

/** Call it while the import's entries exist. */
export async function findImportTraces(context: ReadContext, importId: number): Promise<ImportTraces> {
  const items = await context.driver.query<{ itemId: number }>(IMPORTED_ITEMS, [importId]);
  const sequenceNames: SequenceName[] = [];
  for (const name of ['bill', 'receipt'] as const) {
    const parameters = [importId, SEQUENCE_ENTRY_KINDS[name], (await getNextNumber(context, name)) - 1];
    const rows = await context.driver.query(
      'SELECT 1 FROM entry WHERE importId = ? AND kind = ? AND CAST(number AS INTEGER) = ? LIMIT 1',
      parameters,
    );
    if (rows.length > 0) sequenceNames.push(name);
  }
  return { itemIds: items.map(({ itemId }) => itemId), sequenceNames };
}

const LAST_SET_NUMBER = `
  SELECT after ->> ? AS value FROM audit WHERE entity = 'business' AND value IS NOT NULL ORDER BY id DESC LIMIT 1`;

/** Moves a sequence back to just above the highest number in use, but not below where the owner last set it. */
async function lowerSequence(tx: Transaction, name: SequenceName): Promise<void> {
  const [lastSet] = await tx.driver.query<{ value: number }>(LAST_SET_NUMBER, [SEQUENCE_FIELD_NAMES[name]]);
  const nextNumber = Math.max((await getHighestUsedNumber(tx, name)) + 1, lastSet?.value ?? 1);
  await tx.driver.query('UPDATE sequence SET nextNumber = min(nextNumber, ?) WHERE name = ?', [nextNumber, name]);
}

/** Blanks each field that the import set, unless an edit or another import has set it since. */
async function blankCustomerFields({ driver }: Transaction, importId: number): Promise<void> {
  for (const [field, blankValue] of Object.entries(BLANK_CUSTOMER_FIELDS)) {
    const isFilledBy = (condition: string): string => `EXISTS (
      SELECT 1 FROM importedParty link WHERE customerId = customer.id AND ${condition} AND filledFields ->> '${field}' = customer.${field})`;
    await driver.query(
      `UPDATE customer SET ${field} = ? WHERE ${isFilledBy('link.importId = ?')} OR (
         importId = ? AND NOT ${isFilledBy('link.importId <> customer.importId')} AND NOT EXISTS (
           SELECT 1 FROM audit WHERE entity = 'customer' AND entityId = customer.id AND after -> '${field}' IS NOT NULL))`,
      [blankValue, importId, importId],
    );
  }
}

/** Those of every undone import: a later import can have kept one in use until now. */
const UNDONE_CUSTOMERS = `
  SELECT id FROM customer WHERE importId IN (SELECT id FROM importBatch WHERE undoneAt IS NOT NULL)
    AND NOT EXISTS (SELECT 1 FROM importedParty WHERE customerId = customer.id)
    AND NOT EXISTS (SELECT 1 FROM audit WHERE entity = 'customer' AND entityId = customer.id AND reason IS NOT ?)`;

async function deleteUnreferencedRows(tx: Transaction, table: 'customer' | 'item', ids: number[]): Promise<void> {
  for (const id of ids) {
    if (!(await isRowReferenced(tx, table, id))) await tx.db.deleteFrom(table).where('id', '=', id).execute();
  }
}

/** Call it once the import's entries are gone and it is marked as undone. */
export async function removeImportTraces(tx: Transaction, importId: number, traces: ImportTraces): Promise<void> {
  await blankCustomerFields(tx, importId);
  await tx.db.deleteFrom('importedParty').where('importId', '=', importId).execute();
  const customers = await tx.driver.query<{ id: number }>(UNDONE_CUSTOMERS, [CORRECTION_REASON]);
  await deleteUnreferencedRows(
    tx,
    'customer',
    customers.map(({ id }) => id),
  );
  await deleteUnreferencedRows(tx, 'item', traces.itemIds);
  for (const name of traces.sequenceNames) await lowerSequence(tx, name);
}
