import type { SqlValue } from '../ports/sql';
import type { ReadContext } from './books';

/** Runs a statement that must return a row, such as an aggregate or a lookup by id. */
export async function queryOneRow<Row>(
  { driver }: ReadContext,
  statement: string,
  parameters: readonly SqlValue[] = [],
): Promise<Row> {
  const [row] = await driver.query<Row>(statement, parameters);
  if (row === undefined) throw new Error(`No row for parameters ${JSON.stringify(parameters)} in: ${statement}`);
  return row;
}
