import type { SqlDriver } from '../../ports/sql';

/** Drops the objects of `types`, runs `work` and recreates them. Call it in a transaction, whose rollback restores them. */
export async function withoutSchemaObjects(
  driver: SqlDriver,
  types: readonly ('index' | 'trigger')[],
  work: () => Promise<void>,
): Promise<void> {
  const objects = await driver.query<{ type: string; name: string; sql: string }>(
    'SELECT type, name, sql FROM main.sqlite_schema WHERE type IN (SELECT value FROM json_each(?)) AND sql IS NOT NULL',
    [JSON.stringify(types)],
  );
  for (const { type, name } of objects) await driver.query(`DROP ${type} main.${quoteIdentifier(name)}`);
  await work();
  for (const { sql } of objects) await driver.query(sql);
}

export function quoteIdentifier(name: string): string {
  return `"${name.replaceAll('"', '""')}"`;
}
