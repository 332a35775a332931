import type { SqlDriver } from '../../src/ports/sql';
import { openNodeSqlite } from '../support/node-sqlite';

export const FAULT_MESSAGE = 'Injected fault';

interface Fault {
  /** Counted from 0, starting with the next statement. */
  statementIndexes: number[];
  /** Ends the transaction first, as SQLite can on a full disk or an I/O error. */
  rollsBack?: boolean;
}

/** Returns the schema, its version and the rows of every table, as JSON. */
export async function dumpDatabase(driver: SqlDriver) {
  const tables = await driver.query<{ name: string }>(`SELECT name FROM sqlite_schema WHERE type = 'table'`);
  const dump: Record<string, string> = {};
  for (const name of ['sqlite_schema', 'pragma_user_version', ...tables.map((table) => table.name)]) {
    dump[name] = JSON.stringify(await driver.query(`SELECT * FROM ${name}`));
  }
  return dump;
}

/** Real SQLite, on which chosen statements fail instead of running. */
export function createFaultyDriver(sqlite = openNodeSqlite()) {
  let fault: Fault = { statementIndexes: [] };
  let statements: string[] = [];

  const driver: SqlDriver = {
    async query(statement, parameters) {
      const statementIndex = statements.push(statement) - 1;
      if (!fault.statementIndexes.includes(statementIndex)) return sqlite.query(statement, parameters);
      if (fault.rollsBack && statementIndex > 0) await sqlite.query('ROLLBACK');
      throw new Error(FAULT_MESSAGE);
    },
    close: sqlite.close,
  };
  return {
    driver,
    injectFault(nextFault: Fault) {
      fault = nextFault;
      statements = [];
    },
    /** Returns the statements since the last `injectFault`. */
    listStatements: () => [...statements],
    dumpDatabase: () => dumpDatabase(sqlite),
  };
}
