import { type CrateCounts, hasCrates } from '../../domain/crates';
import type { Transaction } from '../context';

/** The condition of the partial index `entry_crates`. */
const HAS_CRATES = '(cratesOut IS NOT NULL OR cratesBack IS NOT NULL)';

/** Each selects the records of one table whose crates count. A priced bill's are on its sale. */
export const CRATE_SOURCES = {
  entry: `entry INDEXED BY entry_crates WHERE ${HAS_CRATES} AND voidReason IS NULL`,
  waitingBill: `waitingBill INDEXED BY waitingBill_open
    WHERE ${HAS_CRATES} AND saleId IS NULL AND dropReason IS NULL`,
  crateMove: 'crateMove WHERE voidReason IS NULL',
};

/** An SQL expression over a row of `customer`. */
export const CRATE_RECOUNT = Object.values(CRATE_SOURCES)
  .map(
    (source) =>
      `(SELECT ifnull(sum(cratesOut), 0) - ifnull(sum(cratesBack), 0) FROM ${source} AND customerId = customer.id)`,
  )
  .join(' + ');

/** Call it after writing a record, with each of its versions. It runs no statement unless one has crates. */
export async function recountCrates(
  { driver, changedAccounts }: Transaction,
  versions: readonly ({ customerId: number } & Partial<CrateCounts>)[],
): Promise<void> {
  for (const customerId of new Set(versions.filter(hasCrates).map((version) => version.customerId))) {
    await driver.query(`UPDATE customer SET crateCount = ${CRATE_RECOUNT} WHERE id = ?`, [customerId]);
    // A preview lists the changed accounts.
    if (!changedAccounts.has(customerId)) changedAccounts.set(customerId, 'settled');
  }
}
