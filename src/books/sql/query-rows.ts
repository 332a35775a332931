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

/** Returns SQL for a JSON object. `properties` holds the SQL expression of each property, by name. */
export function buildJsonObject(properties: Record<string, string>): string {
  const pairs = Object.entries(properties).map(([name, expression]) => `'${name}', ${expression}`);
  return `json_object(${pairs.join(', ')})`;
}

/**
 * Parses the column `json` of each row of `statement`, in its order. The rows cross from SQLite as one string, which for
 * a long list is about twice as fast as a native call for each cell.
 */
export function queryJsonList<Value>(
  context: ReadContext,
  statement: string,
  parameters: readonly SqlValue[] = [],
): Promise<Value[]> {
  return queryJson(
    context,
    `SELECT '[' || ifnull(group_concat(json), '') || ']' AS json FROM (${statement})`,
    parameters,
  );
}

/** Like `queryJsonList`, for a `statement` with ordinary `columns`. */
export function queryJsonRows<Row>(
  context: ReadContext,
  columns: readonly (keyof Row & string)[],
  statement: string,
  parameters: readonly SqlValue[] = [],
): Promise<Row[]> {
  const row = buildJsonObject(Object.fromEntries(columns.map((column) => [column, column])));
  return queryJson(context, `SELECT json_group_array(${row}) AS json FROM (${statement})`, parameters);
}
