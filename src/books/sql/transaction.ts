import type { SqlDriver } from '../../ports/sql';

async function runTransaction<Result>(
  driver: SqlDriver,
  work: () => Promise<Result>,
  endStatement: 'COMMIT' | 'ROLLBACK',
): Promise<Result> {
  try {
    // BEGIN fails if an earlier ROLLBACK left its transaction open. The handler below then ends that one.
    await driver.query('BEGIN IMMEDIATE');
    const result = await work();
    await driver.query(endStatement);
    return result;
  } catch (error) {
    // After some errors (disk full, I/O) SQLite has already rolled back, and ROLLBACK itself fails.
    await driver.query('ROLLBACK').catch(() => {});
    throw error;
  }
}

export function runInTransaction<Result>(driver: SqlDriver, work: () => Promise<Result>): Promise<Result> {
  return runTransaction(driver, work, 'COMMIT');
}

export function runAndRollBack<Result>(driver: SqlDriver, work: () => Promise<Result>): Promise<Result> {
  return runTransaction(driver, work, 'ROLLBACK');
}

const SELECT_STATEMENT = /^\s*(SELECT|WITH)\b/i;

/** `PRAGMA query_only` would do the same, but adds two round trips to every read. */
export function createReadOnlyDriver(driver: SqlDriver): SqlDriver {
  return {
    query: (statement, parameters) =>
      SELECT_STATEMENT.test(statement)
        ? driver.query(statement, parameters)
        : Promise.reject(new Error(`Books.read accepts only SELECT statements, received: ${statement}`)),
    close: () => Promise.reject(new Error('Books.read cannot close the connection')),
  };
}
