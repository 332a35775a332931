import { setImmediate } from 'node:timers/promises';
import type { SqlDriver } from '../../src/ports/sql';

/** Records the statements of a driver, and answers each in a later task, as op-sqlite's thread does. */
export function createStatementLog() {
  let pendingCount = 0;
  const log = {
    statements: [] as string[],
    /** Statements that are sent while another is pending share its round trip. */
    roundTripCount: 0,
    clearLog() {
      log.statements = [];
      log.roundTripCount = 0;
    },
    wrapDriver: (driver: SqlDriver): SqlDriver => ({
      ...driver,
      async query(statement, parameters) {
        log.statements.push(statement);
        if (pendingCount++ === 0) log.roundTripCount++;
        await setImmediate();
        pendingCount--;
        return driver.query(statement, parameters);
      },
    }),
  };
  return log;
}

export type StatementLog = ReturnType<typeof createStatementLog>;
