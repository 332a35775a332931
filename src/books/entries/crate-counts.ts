import { type CrateCounts, hasCrates } from '../../domain/crates';
import type { Transaction } from '../context';
import { IS_WAITING } from '../sql/conditions';

/** The condition of the partial index `entry_crates`. */
const HAS_CRATES = '(cratesOut IS NOT NULL OR cratesBack IS NOT NULL)';

/** For each table, whether a record's crates count. A priced bill's are on its sale. */
const IS_COUNTED = {
  entry: 'voidReason IS NULL',
  waitingBill: IS_WAITING,
  crateMove: 'voidReason IS NULL',
};

type CrateTable = keyof typeof IS_COUNTED;
type StoredRecord = { id: number } & Partial<CrateCounts>;

/** Each selects the records of one table whose crates count. */
export const CRATE_SOURCES: Record<CrateTable, string> = {
  entry: `entry INDEXED BY entry_crates WHERE ${HAS_CRATES} AND ${IS_COUNTED.entry}`,
  waitingBill: `waitingBill INDEXED BY waitingBill_open WHERE ${HAS_CRATES} AND ${IS_COUNTED.waitingBill}`,
  crateMove: `crateMove WHERE ${IS_COUNTED.crateMove}`,
};

/** An SQL expression over a row of `customer`. It reads the customer's whole history. */
export const CRATE_RECOUNT = Object.values(CRATE_SOURCES)
  .map(
    (source) =>
      `(SELECT ifnull(sum(cratesOut), 0) - ifnull(sum(cratesBack), 0) FROM ${source} AND customerId = customer.id)`,
  )
  .join(' + ');

async function adjustCrateCount(tx: Transaction, table: CrateTable, record: StoredRecord, sign: 1 | -1): Promise<void> {
  if (!hasCrates(record)) return;
  const [customer] = await tx.driver.query<{ id: number }>(
    `UPDATE customer SET crateCount = crateCount + ? * (ifnull(cratesOut, 0) - ifnull(cratesBack, 0))
     FROM (SELECT customerId, cratesOut, cratesBack FROM ${table} WHERE id = ? AND ${IS_COUNTED[table]})
     WHERE customer.id = customerId RETURNING id`,
    [sign, record.id],
  );
  // A preview lists the changed accounts.
  if (customer && !tx.changedAccounts.has(customer.id)) tx.changedAccounts.set(customer.id, 'settled');
}

/** Call it after inserting or updating `record`. It adds the stored row's crates to its customer, if they count. */
export function addToCrateCount(tx: Transaction, table: CrateTable, record: StoredRecord): Promise<void> {
  return adjustCrateCount(tx, table, record, 1);
}

/** Call it before updating `record`. It reverses `addToCrateCount`. */
export function subtractFromCrateCount(tx: Transaction, table: CrateTable, record: StoredRecord): Promise<void> {
  return adjustCrateCount(tx, table, record, -1);
}
