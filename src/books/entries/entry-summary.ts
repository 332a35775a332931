import type { DisputeSummary, EntryColumns, EntryKind, Settlement } from '../../domain/entry';
import type { Thousandths, Unit } from '../../domain/quantity';
import type { SqlValue } from '../../ports/sql';
import type { ReadContext } from '../context';
import { DISTINCT_NAME } from '../customers/customer-names';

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

const SELECT_SUMMARIES = `
  SELECT ${OWN_COLUMNS.map((column) => `entry.${column}`).join(', ')},
    (SELECT ${DISTINCT_NAME} FROM customer WHERE id = entry.customerId) AS customerName,
    parent.kind AS parentKind, parent.number AS parentNumber, parent.chequeNumber AS parentChequeNumber,
    (SELECT json_group_array(name) FROM saleLine JOIN item ON item.id = itemId WHERE saleId = entry.id) AS itemNames,
    (SELECT json_object('item', name, 'unit', unit, 'quantityThousandths', quantityThousandths)
      FROM saleLine JOIN item ON item.id = itemId WHERE saleId = entry.id AND lineIndex = 0) AS firstLine,
    (SELECT json_group_array(json_object('status', status, 'openedOn', openedOn, 'closedOn', closedOn,
        'adjustmentAmount', (SELECT amount FROM entry WHERE id = adjustmentId AND voidReason IS NULL)))
      FROM dispute WHERE entryId = entry.id) AS disputes,
    CASE WHEN entry.kind = 'sale' AND entry.settledOn IS NOT NULL THEN (
      SELECT CASE WHEN max(credit.kind = 'writeOff') THEN 'writtenOff'
        WHEN max(credit.kind = 'payment' OR credit.kind = 'opening') THEN 'paid' ELSE 'settled' END
      FROM allocation CROSS JOIN entry credit ON credit.id = creditId WHERE debitId = entry.id AND endDate IS NULL)
    END AS settlement
  FROM entry LEFT JOIN entry parent ON parent.id = entry.parentId`;

/** `clauses` is constant SQL from WHERE onwards, with columns qualified by `entry.` and values in `parameters`. */
export async function listEntrySummaries(
  { driver }: ReadContext,
  clauses: string,
  parameters: SqlValue[],
): Promise<EntrySummary[]> {
  type JsonColumns = { itemNames: string; firstLine: string | null; disputes: string };
  type Row = Omit<EntrySummary, keyof JsonColumns> & JsonColumns;
  const rows = await driver.query<Row>(`${SELECT_SUMMARIES} ${clauses}`, parameters);
  return rows.map((row) => ({
    ...row,
    itemNames: JSON.parse(row.itemNames) as string[],
    firstLine: JSON.parse(row.firstLine ?? 'null') as EntrySummary['firstLine'],
    disputes: JSON.parse(row.disputes) as DisputeSummary[],
  }));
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
