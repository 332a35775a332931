import type { ReadContext } from '../books';
import { type EntrySummary, listEntrySummaries } from './entry-summary';

export async function getEntrySummariesById(
  context: ReadContext,
  entryIds: readonly number[],
): Promise<Map<number, EntrySummary>> {
  const entries = await listEntrySummaries(context, 'WHERE entry.id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(entryIds),
  ]);
  return new Map(entries.map((entry) => [entry.id, entry]));
}

/** Adds to each row the summary of the entry that its `entryId` references. */
export async function attachEntrySummaries<Row extends { entryId: number }>(
  context: ReadContext,
  rows: readonly Row[],
): Promise<(Row & { entry: EntrySummary })[]> {
  const entryIds = rows.map((row) => row.entryId);
  const entriesById = await getEntrySummariesById(context, entryIds);
  return rows.map((row) => {
    const entry = entriesById.get(row.entryId);
    if (!entry) throw new Error(`Entry ${row.entryId} does not exist`);
    return { ...row, entry };
  });
}
