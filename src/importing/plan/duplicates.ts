import { getBusiness } from '../../books/business/business';
import type { ReadContext } from '../../books/context';
import { getFingerprintDate } from '../../books/imports/import-content';
import { listImportedRecords } from '../../books/imports/import-history';
import { type ExistingRecord, listExistingRecords } from '../../books/imports/import-queries';
import type { DateRange, IsoDate } from '../../domain/date';
import { convertToMinorUnits, type Money } from '../../domain/money';
import { groupBy } from '../../lib/collections';
import { normalizeReference } from '../cells/text';
import { getCompactLabelKey } from '../records/party';
import type { Reading } from '../records/read-records';
import type { CustomerRecord, ImportRecord } from '../records/record';

type DatedRecord = Exclude<ImportRecord, CustomerRecord>;

export interface DuplicateFinder {
  /** The records that an earlier import already added. */
  repeatedRecords: Set<ImportRecord>;
  /** Returns an entry in the books that `record` may duplicate. No entry is returned twice. */
  claimSimilarRecord(record: DatedRecord, customerId?: number): ExistingRecord | undefined;
}

/** Both ends are '' if `dates` is empty. */
export function getDateRange(dates: readonly IsoDate[]): DateRange {
  const sorted = [...new Set(dates)].sort();
  return { from: sorted[0] ?? '', to: sorted.at(-1) ?? '' };
}

function getRecordNumber(record: DatedRecord): string | null {
  if (record.kind === 'expense') return null;
  return record.kind === 'sale' ? record.billNumber : (record.fields.chequeNumber ?? record.fields.transferReference);
}

function hasSameNumber(record: DatedRecord, existing: ExistingRecord): boolean {
  const number = normalizeReference(getRecordNumber(record) ?? '');
  return number !== '' && number === normalizeReference(existing.number ?? '');
}

function hasSimilarAmount(record: DatedRecord, existing: ExistingRecord, roundingStep: Money): boolean {
  const difference = Math.abs(record.amount - existing.amount);
  if (record.kind === 'expense') {
    return (
      difference === 0 && getCompactLabelKey(record.fields.category) === getCompactLabelKey(existing.category ?? '')
    );
  }
  if (existing.importId === null) return difference <= Math.max(existing.roundingStep ?? 0, roundingStep);
  // Another sheet's row is the same entry only if nothing that both sheets state tells them apart.
  const hasOtherNumber = getRecordNumber(record) !== null && existing.number !== null;
  const hasOtherMethod = record.kind === 'payment' && record.isMethodStated && record.fields.method !== existing.method;
  return difference === 0 && !hasOtherNumber && !hasOtherMethod;
}

export async function createDuplicateFinder(context: ReadContext, reading: Reading): Promise<DuplicateFinder> {
  const { sheetType, records, source } = reading;
  const range = getDateRange(records.map(getFingerprintDate));
  const roundingStep = convertToMinorUnits((await getBusiness(context)).rounding, source.currency);
  const imported = groupBy(
    await listImportedRecords(context, sheetType, range),
    ({ date, fingerprint }) => date + fingerprint,
  );

  // Each earlier record accounts for one row, so a third identical row is new after two were imported.
  const repeatedRecords = new Set<ImportRecord>();
  const claimedIds = new Set<number>();
  for (const record of imported.size > 0 ? records : []) {
    const earlier = imported.get(getFingerprintDate(record) + record.fingerprint)?.pop();
    if (!earlier) continue;
    repeatedRecords.add(record);
    claimedIds.add(earlier.id);
  }

  const unclaimed = (await listExistingRecords(context, sheetType, range)).filter(({ id }) => !claimedIds.has(id));
  const existingByDay = groupBy(unclaimed, ({ date, customerId }) => `${date} ${customerId}`);
  return {
    repeatedRecords,
    claimSimilarRecord(record, customerId) {
      const candidates = existingByDay.get(`${record.date} ${customerId}`);
      const similar =
        candidates?.find((existing) => hasSameNumber(record, existing)) ??
        candidates?.find((existing) => hasSimilarAmount(record, existing, roundingStep));
      if (candidates && similar) candidates.splice(candidates.indexOf(similar), 1);
      return similar;
    },
  };
}
