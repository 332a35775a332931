import type { SqlValue } from '../../ports/sql';
import type { ReadContext } from '../context';

/** Runs a statement that must return a row, such as an aggregate or a lookup by id. */
export async function queryOneRow<Row>(
  { driver }: Pick<ReadContext, 'driver'>,
  statement: string,
  parameters: readonly SqlValue[] = [],
): Promise<Row> {
  const [row] = await driver.query<Row>(statement, parameters);
  if (row === undefined) throw new Error(`No row for parameters ${JSON.stringify(parameters)} in: ${statement}`);
  return row;
}

/** Runs a statement that returns one row, and parses its column `json`. */
export async function queryJson<Value>(
  context: ReadContext,
  statement: string,
  parameters: readonly SqlValue[] = [],
): Promise<Value> {
  return JSON.parse((await queryOneRow<{ json: string }>(context, statement, parameters)).json) as Value;
}

/** Returns SQL for a JSON object with one property for each of `columns`. */
function buildJsonObject(columns: readonly string[]): string {
  return `json_object(${columns.map((column) => `'${column}', ${column}`).join(', ')})`;
}

/**
 * Returns `columns` of the rows of `statement`, in its order. They cross from SQLite as one JSON string, which for
 * a long list is about twice as fast as a native call for each cell.
 */
export function queryJsonRows<Row>(
  context: ReadContext,
  columns: readonly (keyof Row & string)[],
  statement: string,
  parameters: readonly SqlValue[] = [],
): Promise<Row[]> {
  const aggregate = `SELECT json_group_array(${buildJsonObject(columns)}) AS json FROM (${statement})`;
  return queryJson(context, aggregate, parameters);
}
