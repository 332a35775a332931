import type { SqlDriver } from '../../ports/sql';

export async function runInTransaction<Result>(driver: SqlDriver, work: () => Promise<Result>): Promise<Result> {
  try {
    // BEGIN fails if an earlier ROLLBACK left its transaction open. The handler below then ends that one.
    await driver.query('BEGIN IMMEDIATE');
    const result = await work();
    await driver.query('COMMIT');
    return result;
  } catch (error) {
    // After some errors (disk full, I/O) SQLite has already rolled back, and ROLLBACK itself fails.
    await driver.query('ROLLBACK').catch(() => {});
    throw error;
  }
}
