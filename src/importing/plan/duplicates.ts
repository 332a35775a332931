// Finds money that a row may count a second time: typed in the app, imported from another file, or on another sheet.

import { getBusiness } from '../../books/business/business';
import type { ReadContext } from '../../books/context';
import type { RecordKind } from '../../books/import-tables';
import { type ExistingRecord, listExistingRecords } from '../../books/imports/import-queries';
import { getCurrency } from '../../domain/currency';
import { type DateRange, getLaterDate, getLocalDate, type IsoDate } from '../../domain/date';
import { convertToMinorUnits, type Money } from '../../domain/money';
import { memoize } from '../../lib/memoize';
import { normalizeReference } from '../cells/text';
import { getCompactLabelKey } from '../records/party';
import { isImpliedPayment } from '../records/payments';
import type { ExpenseRecord, PaymentRecord, SaleRecord } from '../records/record';
import { getDateRange, type History, widenRange } from './history';
import type { Revisions } from './revisions';

export type DatedRecord = SaleRecord | PaymentRecord | ExpenseRecord;

/** An entry in the books, or a record that the file has further up. */
type Candidate = ExistingRecord & { isInFile?: true };

export interface DuplicateFinder {
  /** No candidate is returned twice. */
  claimSimilarRecord(record: DatedRecord, customerId?: number): Candidate | undefined;
  /** Whether a list of payments and a list of bills that only says what is left on them may hold the same money. */
  overlapsOtherPayments(record: PaymentRecord, customerId: number): boolean;
  addAccepted(record: DatedRecord, customerId?: number): void;
  /** Within a sheet, equal rows are true twins. Call it before the next sheet, whose rows may repeat this one's. */
  finishSheet(): void;
}

function getRecordNumber(record: DatedRecord): string | null {
  if (record.kind === 'expense') return null;
  return record.kind === 'sale' ? record.billNumber : (record.fields.chequeNumber ?? record.fields.transferReference);
}

function hasSameNumber(record: DatedRecord, existing: ExistingRecord): boolean {
  const number = normalizeReference(getRecordNumber(record) ?? '');
  return number !== '' && number === normalizeReference(existing.number ?? '');
}

function hasSimilarAmount(record: DatedRecord, existing: Candidate, roundingStep: Money): boolean {
  const difference = Math.abs(record.amount - existing.amount);
  if (record.kind === 'expense') {
    return (
      difference === 0 && getCompactLabelKey(record.fields.category) === getCompactLabelKey(existing.category ?? '')
    );
  }
  if (existing.importId === null && !existing.isInFile)
    return difference <= Math.max(existing.roundingStep ?? 0, roundingStep);
  // Another sheet's row is the same entry only if nothing that both sheets state tells them apart.
  const hasOtherNumber = getRecordNumber(record) !== null && existing.number !== null;
  const hasOtherMethod =
    record.kind === 'payment' &&
    record.isMethodStated &&
    record.fields.method !== (existing.method ?? record.fields.method);
  return difference === 0 && !hasOtherNumber && !hasOtherMethod;
}

function convertToCandidate(record: DatedRecord, customerId?: number): Candidate {
  const { kind, date, amount } = record;
  const method = record.kind === 'payment' && record.isMethodStated ? record.fields.method : null;
  const category = record.kind === 'expense' ? record.fields.category : undefined;
  return {
    kind,
    id: 0,
    date,
    amount,
    importId: null,
    customerId,
    number: getRecordNumber(record),
    method,
    category,
    isInFile: true,
  };
}

function getDayKey({ kind, date }: Pick<ExistingRecord, 'kind' | 'date'>, customerId: number | undefined): string {
  return `${kind} ${date} ${customerId}`;
}

function getNumberKey(
  { kind, amount }: Pick<ExistingRecord, 'kind' | 'amount'>,
  customerId: number | undefined,
  number: string,
): string {
  return `${kind} ${amount} ${customerId} ${normalizeReference(number)}`;
}

/** Leaves out the entries that the file's own records stand for, and those of the import that it continues. */
async function listCandidates(context: ReadContext, history: History, revisions: Revisions): Promise<Candidate[]> {
  const accounted = [...history.claimed, ...[...revisions.changed.values()].map(({ earlier }) => earlier)];
  const getAddedDates = memoize<RecordKind, Set<IsoDate>>(() => new Set());
  history.added.forEach(({ kind, date }) => getAddedDates(kind).add(date));
  let candidates: Candidate[] = [];
  for (const kind of ['sale', 'payment', 'expense'] as const) {
    const range = getDateRange(getAddedDates(kind));
    if (range.from === '') continue;
    const excludedIds = accounted.filter((record) => record.kind === kind).map(({ id }) => id);
    candidates = candidates.concat(await listExistingRecords(context, kind, widenRange(range), excludedIds));
  }
  return candidates.filter(({ importId }) => importId !== history.continuation?.importId);
}

export async function createDuplicateFinder(
  context: ReadContext,
  history: History,
  revisions: Revisions,
): Promise<DuplicateFinder> {
  const business = await getBusiness(context);
  const roundingStep = convertToMinorUnits(business.rounding, getCurrency(business.currencyCode));
  const byDay = new Map<string, Candidate[]>();
  const byNumber = new Map<string, Candidate>();
  const claimed = new Set<Candidate>();
  /** By customer id, the days on which their implied payments may have been made. */
  const impliedPeriods = new Map<number | undefined, DateRange>();
  const lastPaymentDates = new Map<number | undefined, IsoDate>();
  const sheetCandidates: [Candidate, IsoDate | undefined][] = [];

  /** `impliedUntil` is set for an implied payment: the day on which its sheet was imported. */
  function addCandidate(candidate: Candidate, impliedUntil: IsoDate | undefined): void {
    const { kind, date, customerId, number } = candidate;
    const dayKey = getDayKey(candidate, customerId);
    if (!byDay.has(dayKey)) byDay.set(dayKey, []);
    byDay.get(dayKey)?.push(candidate);
    if (typeof number === 'string') byNumber.set(getNumberKey(candidate, customerId, number), candidate);
    if (impliedUntil !== undefined) {
      impliedPeriods.set(
        customerId,
        getDateRange([...Object.values(impliedPeriods.get(customerId) ?? {}), date, impliedUntil]),
      );
    } else if (kind === 'payment') {
      lastPaymentDates.set(customerId, getLaterDate(date, lastPaymentDates.get(customerId) ?? ''));
    }
  }

  const importDates = new Map(history.pastImports.map(({ id, importedAt }) => [id, getLocalDate(importedAt)]));
  const impliedRecords = history.imported.filter((record) => record.kind === 'payment' && isImpliedPayment(record));
  const impliedUntilById = new Map(impliedRecords.map(({ id, importId }) => [id, importDates.get(importId)]));
  for (const candidate of await listCandidates(context, history, revisions)) {
    addCandidate(candidate, candidate.kind === 'payment' ? impliedUntilById.get(candidate.id) : undefined);
  }

  function findOnSameDay(record: DatedRecord, customerId: number | undefined): Candidate | undefined {
    const sameDay = byDay.size > 0 ? byDay.get(getDayKey(record, customerId)) : undefined;
    return (
      sameDay?.find((existing) => !claimed.has(existing) && hasSameNumber(record, existing)) ??
      sameDay?.find((existing) => !claimed.has(existing) && hasSimilarAmount(record, existing, roundingStep))
    );
  }

  function findByNumber(record: DatedRecord, customerId: number | undefined): Candidate | undefined {
    const number = byNumber.size > 0 ? getRecordNumber(record) : null;
    return number !== null && /\d/.test(number) ? byNumber.get(getNumberKey(record, customerId, number)) : undefined;
  }

  return {
    claimSimilarRecord(record, customerId) {
      const similar = findOnSameDay(record, customerId) ?? findByNumber(record, customerId);
      if (similar) claimed.add(similar);
      return similar;
    },
    overlapsOtherPayments(record, customerId) {
      if (lastPaymentDates.size + impliedPeriods.size === 0) return false;
      if (isImpliedPayment(record)) return (lastPaymentDates.get(customerId) ?? '') >= record.date;
      const period = impliedPeriods.get(customerId);
      return period !== undefined && record.date >= period.from && record.date <= period.to;
    },
    addAccepted(record, customerId) {
      const number = record.kind === 'payment' ? getRecordNumber(record) : null;
      if (number !== null)
        byNumber.set(getNumberKey(record, customerId, number), convertToCandidate(record, customerId));
      if (history.sheets.length === 1) return;
      sheetCandidates.push([
        convertToCandidate(record, customerId),
        record.kind === 'payment' && isImpliedPayment(record) ? context.today : undefined,
      ]);
    },
    finishSheet() {
      for (const [candidate, impliedUntil] of sheetCandidates.splice(0)) addCandidate(candidate, impliedUntil);
    },
  };
}
