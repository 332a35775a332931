import type { DisputeSummary, EntryColumns, EntryKind, Settlement } from '../../domain/entry';
import type { Thousandths, Unit } from '../../domain/quantity';
import type { SqlValue } from '../../ports/sql';
import type { ReadContext } from '../context';
import { DISTINCT_NAME } from '../customers/customer-names';
import { buildJsonObject, queryJsonList } from '../sql/query-rows';

const OWN_COLUMNS = [
  'id',
  'customerId',
  'kind',
  'date',
  'amount',
  'openAmount',
  'dueDate',
  'number',
  'voidReason',
  'method',
  'place',
  'chequeNumber',
  'chequeDate',
  'chequeStatus',
] as const;

/** What a list shows of an entry. Apart from `voidReason` it holds no typed note or reason. */
export interface EntrySummary extends Pick<EntryColumns, (typeof OWN_COLUMNS)[number]> {
  customerName: string;
  parentKind: EntryKind | null;
  parentNumber: string | null;
  parentChequeNumber: string | null;
  itemNames: string[];
  firstLine: { item: string; unit: Unit | null; quantityThousandths: Thousandths | null } | null;
  disputes: DisputeSummary[];
  /** Set on a bill with nothing left to pay. */
  settlement: Settlement | null;
}

const SUMMARY = buildJsonObject({
  ...Object.fromEntries(OWN_COLUMNS.map((column) => [column, `entry.${column}`])),
  customerName: `(SELECT ${DISTINCT_NAME} FROM customer WHERE id = entry.customerId)`,
  parentKind: 'parent.kind',
  parentNumber: 'parent.number',
  parentChequeNumber: 'parent.chequeNumber',
  itemNames:
    'json((SELECT json_group_array(name) FROM saleLine JOIN item ON item.id = itemId WHERE saleId = entry.id))',
  firstLine: `json((
    SELECT json_object('item', name, 'unit', unit, 'quantityThousandths', quantityThousandths)
    FROM saleLine JOIN item ON item.id = itemId WHERE saleId = entry.id AND lineIndex = 0))`,
  disputes: `json((
    SELECT json_group_array(json_object('status', status, 'openedOn', openedOn, 'closedOn', closedOn,
      'adjustmentAmount', (SELECT amount FROM entry WHERE id = adjustmentId AND voidReason IS NULL)))
    FROM dispute WHERE entryId = entry.id))`,
  settlement: `CASE WHEN entry.kind = 'sale' AND entry.settledOn IS NOT NULL THEN (
    SELECT CASE WHEN max(credit.kind = 'writeOff') THEN 'writtenOff'
      WHEN max(credit.kind = 'payment' OR credit.kind = 'opening') THEN 'paid' ELSE 'settled' END
    FROM allocation CROSS JOIN entry credit ON credit.id = creditId WHERE debitId = entry.id AND endDate IS NULL) END`,
});

const SELECT_SUMMARIES = `SELECT ${SUMMARY} AS json FROM entry LEFT JOIN entry parent ON parent.id = entry.parentId`;

/** `clauses` is constant SQL from WHERE onwards, with columns qualified by `entry.` and values in `parameters`. */
export function listEntrySummaries(
  context: ReadContext,
  clauses: string,
  parameters: SqlValue[],
): Promise<EntrySummary[]> {
  return queryJsonList(context, `${SELECT_SUMMARIES} ${clauses}`, parameters);
}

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
