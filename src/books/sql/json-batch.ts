import type { SqlDriver, SqlValue } from '../../ports/sql';

/** A SELECT of at most one row, whose only column is JSON text. Each question mark in it must be a parameter. */
interface JsonRead {
  statement: string;
  parameters: readonly SqlValue[];
}

interface Batch {
  reads: JsonRead[];
  results: Promise<(string | null)[]>;
}

const pendingBatches = new WeakMap<SqlDriver, Batch>();

/** As in SQLite, a `?` without a number follows the highest number before it. */
function shiftParameterNumbers(statement: string, offset: number): string {
  let highestNumber = 0;
  return statement.replace(/\?(\d*)/g, (_, digits: string) => {
    const number = digits === '' ? highestNumber + 1 : Number(digits);
    highestNumber = Math.max(highestNumber, number);
    return `?${offset + number}`;
  });
}

async function runReads(driver: SqlDriver, reads: JsonRead[]): Promise<(string | null)[]> {
  const columns: string[] = [];
  const allParameters: SqlValue[] = [];
  for (const [index, { statement, parameters }] of reads.entries()) {
    columns.push(`(${shiftParameterNumbers(statement, allParameters.length)}) AS json${index}`);
    allParameters.push(...parameters);
  }
  const [row] = await driver.query<Record<string, string | null>>(`SELECT ${columns.join(', ')}`, allParameters);
  return reads.map((_, index) => row?.[`json${index}`] ?? null);
}

function scheduleBatch(driver: SqlDriver): Batch {
  const reads: JsonRead[] = [];
  const results = Promise.resolve().then(() => {
    pendingBatches.delete(driver);
    return runReads(driver, reads);
  });
  pendingBatches.set(driver, { reads, results });
  return { reads, results };
}

/**
 * Returns the JSON text of `read`, or null if it has no row. Reads that start before the next microtask run as one
 * statement, because each statement costs a round trip to SQLite's thread.
 */
export async function readInBatch(driver: SqlDriver, read: JsonRead): Promise<string | null> {
  const { reads, results } = pendingBatches.get(driver) ?? scheduleBatch(driver);
  const index = reads.push(read) - 1;
  return (await results)[index] ?? null;
}
