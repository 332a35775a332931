import type { SqlValue } from '../../ports/sql';
import type { ReadContext } from '../context';
import { readInBatch } from './json-batch';

function createNoRowError(statement: string, parameters: readonly SqlValue[]): Error {
  return new Error(`No row for parameters ${JSON.stringify(parameters)} in: ${statement}`);
}

/** Runs a statement that must return a row, such as an aggregate or a lookup by id. */
export async function queryOneRow<Row>(
  { driver }: Pick<ReadContext, 'driver'>,
  statement: string,
  parameters: readonly SqlValue[] = [],
): Promise<Row> {
  const [row] = await driver.query<Row>(statement, parameters);
  if (row === undefined) throw createNoRowError(statement, parameters);
  return row;
}

/** Runs a SELECT that must return one row, and parses its only column. See `readInBatch`. */
export async function queryJson<Value>(
  { driver }: ReadContext,
  statement: string,
  parameters: readonly SqlValue[] = [],
): Promise<Value> {
  const json = await readInBatch(driver, { statement, parameters });
  if (json === null) throw createNoRowError(statement, parameters);
  return JSON.parse(json) as Value;
}

/** Returns SQL for a JSON object. `properties` holds the SQL expression of each property, by name. */
export function buildJsonObject(properties: Record<string, string>): string {
  const pairs = Object.entries(properties).map(([name, expression]) => `'${name}', ${expression}`);
  return `json_object(${pairs.join(', ')})`;
}

/** Returns the `properties` of `buildJsonObject` that are columns of the same name. */
export function mapColumns<Column extends string>(columns: readonly Column[]): Record<Column, string> {
  return Object.fromEntries<string>(columns.map((column) => [column, column])) as Record<Column, string>;
}

/** Returns SQL for a JSON boolean. */
export function buildJsonBoolean(condition: string): string {
  return `json(iif(${condition}, 'true', 'false'))`;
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
  const row = buildJsonObject(mapColumns(columns));
  return queryJson(context, `SELECT json_group_array(${row}) AS json FROM (${statement})`, parameters);
}
