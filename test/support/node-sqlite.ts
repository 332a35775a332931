import { DatabaseSync } from '@photostructure/sqlite';
import type { SqlDriver, SqlValue } from '../../src/ports/sql';

const openDatabases = new Set<{ close(): void }>();

/** Jest calls it after each test file, so that a test need not close what it opens. */
export function closeOpenDatabases(): void {
  for (const database of openDatabases) database.close();
  openDatabases.clear();
}

/**
 * Real SQLite for Node. Statements are cached because this binding frees one only on garbage collection,
 * which its native memory does not trigger. op-sqlite prepares each statement anew, off the JavaScript thread.
 * Both bind 32-bit integers as INTEGER, and other numbers as REAL.
 */
export function openNodeSqlite(path = ':memory:'): SqlDriver {
  const database = new DatabaseSync(path, { enableForeignKeyConstraints: false });
  openDatabases.add(database);
  const statements = new Map<string, ReturnType<typeof database.prepare>>();
  return {
    async query<Row>(sqlText: string, parameters: readonly SqlValue[] = []) {
      const statement = statements.get(sqlText) ?? database.prepare(sqlText);
      statements.set(sqlText, statement);
      return statement.all(...parameters) as Row[];
    },
    async close() {
      if (openDatabases.delete(database)) database.close();
    },
  };
}
