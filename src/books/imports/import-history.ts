import type { DateRange, IsoDate } from '../../domain/date';
import { groupBy } from '../../lib/collections';
import type { ReadContext, Transaction } from '../context';
import type { ImportBatch, ImportType } from '../import-tables';
import { recordAudit } from '../record-audit';
import { insertRows } from '../sql/insert-rows';

export interface ImportedRecord {
  date: IsoDate;
  fingerprint: string;
  id: number;
}

/** Newest first. */
export function listImports({ db }: ReadContext): Promise<ImportBatch[]> {
  return db.selectFrom('importBatch').selectAll().orderBy('id', 'desc').execute();
}

/** Creates an import and its one audit entry, and returns the id that its rows point to. */
export async function insertImportBatch(
  tx: Transaction,
  batch: Pick<ImportBatch, 'fileName' | 'sheetType' | 'recordCount' | 'amount'>,
): Promise<number> {
  const { fileName, recordCount: rowCount, amount } = batch;
  const { id } = await tx.db
    .insertInto('importBatch')
    .values({ ...batch, importedAt: tx.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await recordAudit(tx, { entity: 'import', entityId: id, action: 'import', after: { fileName, rowCount, amount } });
  return id;
}

export async function insertImportedRecords(
  tx: Transaction,
  importId: number,
  records: ImportedRecord[],
): Promise<void> {
  const days = [...groupBy(records, (record) => record.date)].map(([date, dayRecords]) => ({
    importId,
    date,
    records: JSON.stringify(dayRecords.map(({ fingerprint, id }) => [fingerprint, id])),
  }));
  await insertRows(tx, 'importedDay', days);
}

export async function listImportedRecords(
  { db }: ReadContext,
  sheetType: ImportType,
  range: DateRange,
): Promise<ImportedRecord[]> {
  const days = await db
    .selectFrom('importedDay')
    .innerJoin('importBatch', 'importBatch.id', 'importId')
    .select(['date', 'records'])
    .where('sheetType', '=', sheetType)
    .where((expression) => expression.between('date', range.from, range.to))
    .execute();
  return days.flatMap(({ date, records }) =>
    (JSON.parse(records) as [string, number][]).map(([fingerprint, id]) => ({ date, fingerprint, id })),
  );
}

/** Returns customer ids by party key. The newest import wins. */
export async function getImportedParties({ db }: ReadContext): Promise<Map<string, number>> {
  const rows = await db.selectFrom('importedParty').select(['partyKey', 'customerId']).orderBy('importId').execute();
  return new Map(rows.map(({ partyKey, customerId }) => [partyKey, customerId]));
}
