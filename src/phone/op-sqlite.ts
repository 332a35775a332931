import { openAsync } from '@op-engineering/op-sqlite';
import type { SqlDriver, SqlValue } from '../ports/sql';

/** op-sqlite's own `transaction()` is not used: statements from outside it would join it. `Books` serializes. */
export async function openOpSqlite(fileName: string): Promise<SqlDriver> {
  const database = await openAsync({ name: fileName });
  // Android 12 and earlier give SQLite no temporary directory, so a large sort or statement journal would fail
  // with SQLITE_IOERR_GETTEMPPATH. op-sqlite compiles this default in only for SQLCipher.
  await database.execute('PRAGMA temp_store = MEMORY');
  return {
    async query<Row>(statement: string, parameters: readonly SqlValue[] = []) {
      const { rows } = await database.execute(statement, parameters as SqlValue[]);
      return rows as Row[];
    },
    close: () => database.closeAsync(),
  };
}
