import { openAsync } from '@op-engineering/op-sqlite';
import type { SqlDriver, SqlValue } from '../ports/sql';

/** op-sqlite's own `transaction()` is not used: statements from outside it would join it. `Books` serializes. */
export async function openOpSqlite(fileName: string): Promise<SqlDriver> {
  const database = await openAsync({ name: fileName });
  return {
    async query<Row>(statement: string, parameters: readonly SqlValue[] = []) {
      const { rows } = await database.execute(statement, parameters as SqlValue[]);
      return rows as Row[];
    },
    close: () => database.closeAsync(),
  };
}
