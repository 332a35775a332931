import type { DateRange, IsoDate } from '../../domain/date';
import type { Money } from '../../domain/money';
import { sumBy } from '../../lib/collections';
import type { SqlValue } from '../../ports/sql';
import type { ReadContext, Transaction } from '../context';
import type { ColumnMappingTable, ImportBatch, RecordKind } from '../import-tables';
import { recordAudit } from '../record-audit';
import { insertRows } from '../sql/insert-rows';
import type { Tables } from '../tables';

/** A record as an import first read it. */
export interface ImportedRecord {
  importId: number;
  kind: RecordKind;
  date: IsoDate;
  fingerprint: string;
  /** Its entry or expense. Meaningless for a customer, who may have no entry. */
  id: number;
  /** Whether the owner chose to keep it after it left the file. */
  isKept?: true;
}

type StoredFingerprint = [fingerprint: string, id: number, isKept?: true];

export interface PastImport extends Omit<ImportBatch, 'recordCounts'> {
  recordCounts: Partial<Record<RecordKind, number>>;
  correctionCount: number;
}

const PAST_IMPORTS = `
  SELECT *, (SELECT count(*) FROM importCorrection WHERE importId = importBatch.id AND details ->> 'action' <> 'keep') AS correctionCount
  FROM importBatch ORDER BY id DESC`;

/** Newest first. */
export async function listImports({ driver }: ReadContext): Promise<PastImport[]> {
  const rows = await driver.query<ImportBatch & { correctionCount: number }>(PAST_IMPORTS);
  return rows.map((row) => ({ ...row, recordCounts: JSON.parse(row.recordCounts) as PastImport['recordCounts'] }));
}

export type RecordTotals = Partial<Record<RecordKind, { count: number; amount: Money }>>;

const MAIN_KINDS = { customers: 'customer', sales: 'sale', payments: 'payment', expenses: 'expense' } as const;

/** Creates an import and its one audit entry, and returns the id that its rows point to. */
export async function insertImportBatch(
  tx: Transaction,
  { fileName, sheetType, totals }: Pick<ImportBatch, 'fileName' | 'sheetType'> & { totals: RecordTotals },
): Promise<number> {
  const counts = Object.entries(totals).map(([kind, { count }]) => [kind, count] as const);
  const recordCount = sumBy(counts, ([, count]) => count);
  const amount = totals[MAIN_KINDS[sheetType]]?.amount ?? 0;
  const recordCounts = JSON.stringify(Object.fromEntries(counts));
  const { id } = await tx.db
    .insertInto('importBatch')
    .values({ fileName, sheetType, recordCount, recordCounts, amount, importedAt: tx.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  const after = { fileName, rowCount: recordCount, amount };
  await recordAudit(tx, { entity: 'import', entityId: id, action: 'import', after });
  return id;
}

function serializeRecords(records: ImportedRecord[]): string {
  return JSON.stringify(
    records.map(({ fingerprint, id, isKept }): StoredFingerprint =>
      isKept ? [fingerprint, id, isKept] : [fingerprint, id],
    ),
  );
}

export async function insertImportedRecords(
  tx: Transaction,
  { importId, kind }: Pick<ImportedRecord, 'importId' | 'kind'>,
  recordsByDate: Map<IsoDate, { id: number; record: { fingerprint: string } }[]>,
): Promise<void> {
  const days = [...recordsByDate].map(([date, dayRecords]) => {
    const records = JSON.stringify(dayRecords.map(({ id, record }): StoredFingerprint => [record.fingerprint, id]));
    return { importId, kind, date, records };
  });
  await insertRows(tx, 'importedDay', days);
}

async function queryRecords(
  { driver }: ReadContext,
  condition: string,
  parameters: SqlValue[],
): Promise<ImportedRecord[]> {
  const days = await driver.query<Tables['importedDay']>(
    `SELECT * FROM importedDay WHERE ${condition} ORDER BY date, importId`,
    parameters,
  );
  return days.flatMap(({ importId, kind, date, records }) =>
    (JSON.parse(records) as StoredFingerprint[]).map(([fingerprint, id, isKept]) => ({
      importId,
      kind,
      date,
      fingerprint,
      id,
      isKept,
    })),
  );
}

/** Includes the records that have no date. */
export function listImportedRecords(
  context: ReadContext,
  kind: RecordKind,
  { from, to }: DateRange,
): Promise<ImportedRecord[]> {
  return queryRecords(context, `kind = ? AND (date BETWEEN ? AND ? OR date = '')`, [kind, from, to]);
}

/** Returns the records of one import that `listImportedRecords` leaves out. */
export function listRecordsOutside(
  context: ReadContext,
  importId: number,
  { from, to }: DateRange,
): Promise<ImportedRecord[]> {
  return queryRecords(context, `importId = ? AND date NOT BETWEEN ? AND ? AND date <> ''`, [importId, from, to]);
}

/** Changes how a record is remembered. It stays with the import that added it. */
export async function rewriteImportedRecord(
  tx: Transaction,
  before: ImportedRecord | null,
  after: ImportedRecord | null,
): Promise<void> {
  for (const record of [before, after].filter((version) => version !== null)) {
    const { importId, kind, date, id } = record;
    const stored = await queryRecords(tx, 'kind = ? AND date = ? AND importId = ?', [kind, date, importId]);
    const records = serializeRecords([
      ...stored.filter((other) => other.id !== id),
      ...(record === after ? [record] : []),
    ]);
    await tx.db.replaceInto('importedDay').values({ importId, kind, date, records }).execute();
  }
}

/** Returns customer ids by party key. The newest import wins. */
export async function getImportedParties({ driver }: ReadContext): Promise<Map<string, number>> {
  const rows = await driver.query<{ partyKey: string; customerId: number }>(
    'SELECT partyKey, customerId FROM importedParty ORDER BY importId',
  );
  return new Map(rows.map(({ partyKey, customerId }) => [partyKey, customerId]));
}

type MappingKey = Omit<ColumnMappingTable, 'choices'>;

export async function findColumnMapping<Choices>(
  { driver }: ReadContext,
  { sheetType, headerKey }: MappingKey,
): Promise<Choices | null> {
  const [row] = await driver.query<{ choices: string }>(
    'SELECT choices FROM columnMapping WHERE sheetType = ? AND headerKey = ?',
    [sheetType, headerKey],
  );
  return row ? (JSON.parse(row.choices) as Choices) : null;
}

/** Returns false if `choices` were already stored. */
export async function storeColumnMapping(tx: Transaction, key: MappingKey, choices: object): Promise<boolean> {
  const json = JSON.stringify(choices);
  if (json === JSON.stringify(await findColumnMapping(tx, key))) return false;
  await tx.db
    .replaceInto('columnMapping')
    .values({ ...key, choices: json })
    .execute();
  return true;
}
