import type { SqlDriver } from '../../ports/sql';
import { queryOneRow } from '../sql/query-rows';
import type { MigrationStep } from './migration-steps';

/**
 * What no migration may change. Each query uses only columns that every schema version has. Comparing the results,
 * instead of running `checkBooks`, lets books that were already inconsistent upgrade as they are.
 */
const FIGURE_QUERIES = {
  customers: 'SELECT json_array(id, name, balance, oldestDueDate, creditDays) AS figures FROM customer ORDER BY id',
  accounts: `
    SELECT json_array(customerId, kind, count(*), count(voidReason), sum(amount), sum(openAmount),
      sum(unixepoch(dueDate)), count(parentId), count(confirmedOn)) AS figures
    FROM entry NOT INDEXED GROUP BY customerId, kind`,
  days: 'SELECT json_array(date, kind, sum(amount)) AS figures FROM entry WHERE voidReason IS NULL GROUP BY date, kind',
  saleLines: 'SELECT json_array(count(*), sum(amount), sum(quantityThousandths), sum(rate)) AS figures FROM saleLine',
  allocations: `
    SELECT json_array(count(*), count(endDate), sum(amount), sum(creditId), sum(debitId)) AS figures FROM allocation`,
  expenses: `
    SELECT json_array(date, paidBy, count(*), count(voidReason), sum(amount)) AS figures
    FROM expense GROUP BY date, paidBy`,
  closes: 'SELECT json_array(id, date, countedCash, difference, reopenedAt) AS figures FROM dayClose ORDER BY id',
  disputes: 'SELECT json_array(id, entryId, status, adjustmentId) AS figures FROM dispute ORDER BY id',
  sequences: `
    SELECT json_array(name, nextNumber) AS figures FROM sequence WHERE name IN ('bill', 'receipt') ORDER BY name`,
  audit: 'SELECT count(*) AS figures FROM audit',
  brokenReferences: 'SELECT count(*) AS figures FROM pragma_foreign_key_check',
};

/** Returns `steps` between a count of every figure and a recount, which throws if a figure has changed. */
export function addRecountSteps(steps: readonly MigrationStep[]): MigrationStep[] {
  const countSteps: MigrationStep[] = [];
  const recountSteps: MigrationStep[] = [];
  for (const [name, query] of Object.entries(FIGURE_QUERIES)) {
    const countFigures = async (driver: SqlDriver): Promise<string> =>
      (await queryOneRow<{ json: string }>({ driver }, `SELECT json_group_array(figures) AS json FROM (${query})`))
        .json;
    let expectedFigures: string;
    countSteps.push(async (driver) => {
      expectedFigures = await countFigures(driver);
    });
    recountSteps.push(async (driver) => {
      if ((await countFigures(driver)) !== expectedFigures)
        throw new Error(`The migration changed figures of "${name}"`);
    });
  }
  return [...countSteps, ...steps, ...recountSteps];
}
