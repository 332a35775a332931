import type { SqlDriver } from '../../src/ports/sql';
import { openNodeSqlite } from '../support/node-sqlite';

export const FAULT_MESSAGE = 'Injected fault';

interface Fault {
  /** Counted from 0, starting with the next statement. */
  statementIndexes: number[];
  /** Ends the transaction first, as SQLite can on a full disk or an I/O error. */
  rollsBack?: boolean;
}

/** Real SQLite, on which chosen statements fail instead of running. */
export function createFaultyDriver() {
  const sqlite = openNodeSqlite();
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
    /** Returns the rows of every table as JSON. */
    async dumpDatabase() {
      const dump: Record<string, string> = {};
      for (const { name } of await sqlite.query<{ name: string }>(
        `SELECT name FROM sqlite_schema WHERE type = 'table'`,
      )) {
        dump[name] = JSON.stringify(await sqlite.query(`SELECT * FROM ${name}`));
      }
      return dump;
    },
  };
}
