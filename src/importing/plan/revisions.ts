// Finds the earlier imports of which a file is a later version, and pairs the records that have left it with new ones.

import type { ReadContext } from '../../books/context';
import type { RecordKind } from '../../books/import-tables';
import { isCashSale } from '../../books/imports/import-content';
import { type ImportedRecord, listRecordsOutside } from '../../books/imports/import-history';
import { type ExistingRecord, listRecordsById } from '../../books/imports/import-queries';
import { CASH_ACCOUNT_ID } from '../../domain/cash-sale';
import { countDaysBetween, type IsoDate } from '../../domain/date';
import { groupBy } from '../../lib/collections';
import { FileError } from '../file/file-error';
import type { ImportRecord } from '../records/record';
import { swapDayAndMonth } from '../table/date-repairs';
import type { History } from './history';

/** A record that an earlier version of the file had, and this one lacks. */
export interface DepartedRecord {
  earlier: ImportedRecord;
  /** As the books have it now. Null for a customer or an opening balance. */
  existing: ExistingRecord | null;
  partyKey: string;
  identity: string;
}

export interface Revisions {
  /** By the new record that seems to take its place. */
  changed: Map<ImportRecord, DepartedRecord>;
  removed: DepartedRecord[];
}

/** What a fingerprint and its date hold. `identity` is a bill's number or first item, or a payment's method or reference. */
interface Traits {
  kind: RecordKind;
  date: IsoDate;
  partyKey: string;
  amount: string;
  identity: string;
}

type Likeness = Exclude<keyof Traits, 'kind'>[];

/** One thing has changed, but not the date. */
const SAME_DAY_LIKENESSES: Likeness[] = [
  ['date', 'partyKey', 'amount'],
  ['date', 'partyKey', 'identity'],
  ['date', 'amount', 'identity'],
];
const CLOSE_LIKENESSES: Likeness[] = [...SAME_DAY_LIKENESSES, ['partyKey', 'amount', 'identity']];
/** Once a file is known to be a later version, a faint likeness is worth a question. */
const ALL_LIKENESSES: Likeness[] = [
  ...CLOSE_LIKENESSES,
  ['date', 'partyKey'],
  ['partyKey', 'amount'],
  ['date', 'amount'],
  ['partyKey', 'identity'],
  ['partyKey'],
  ['amount'],
  ['date'],
];
/** Keeps pairing linear where thousands of rows are alike. */
const MAX_CANDIDATE_COUNT = 50;
/** A corrected date can leave the range of the file's other dates. Many such rows are a period that it no longer covers. */
const MAX_OUTLIER_COUNT = 3;
/** Each change is a question and an audited edit, which cost far more memory and time than a new record. */
export const MAX_CHANGE_COUNT = 2000;

export function getTraits({ kind, date, fingerprint }: Pick<ImportedRecord, 'kind' | 'date' | 'fingerprint'>): Traits {
  const [, partyKey = '', amount = '', identity = ''] = /^(.*?)\|(-?\d+)(?:\|(.*))?$/.exec(fingerprint) ?? [];
  return { kind, date: isUndatedKind(kind) ? '' : date, partyKey, amount, identity };
}

function isUndatedKind(kind: RecordKind): kind is 'customer' | 'opening' {
  return kind === 'customer' || kind === 'opening';
}

function pairRecords(
  departed: ImportedRecord[],
  added: ImportRecord[],
  likenesses: Likeness[],
): Map<ImportRecord, ImportedRecord> {
  const pairs = new Map<ImportRecord, ImportedRecord>();

  let unpaired = departed;
  for (const likeness of likenesses) {
    function getKey(record: ImportRecord | ImportedRecord): string {
      const traits = getTraits(record);
      return [record.kind, ...likeness.map((name) => traits[name])].join('\n');
    }
    const candidatesByKey = groupBy(unpaired.length > 0 ? added.filter((record) => !pairs.has(record)) : [], getKey);
    const comparesContent = likeness.includes('partyKey') || likeness.includes('amount');
    unpaired = unpaired.filter((earlier) => {
      const candidates = comparesContent || earlier.date !== '' ? (candidatesByKey.get(getKey(earlier)) ?? []) : [];
      const distances = candidates
        .slice(0, MAX_CANDIDATE_COUNT)
        .map(({ date }) => (earlier.date === '' ? 0 : Math.abs(countDaysBetween(earlier.date, date))));
      const [nearest] = candidates.splice(distances.indexOf(Math.min(...distances)), 1);
      if (nearest) pairs.set(nearest, earlier);
      return !nearest;
    });
  }
  return pairs;
}

/** Returns the records that have left the file since `batch`, or none if the file is no later version of that import. */
async function listDepartedRecords(
  context: ReadContext,
  history: History,
  batch: { id: number; hasSameName: boolean; records: ImportedRecord[] },
): Promise<ImportedRecord[]> {
  const { range, kinds, claimed, added } = history;
  const isInRange = (date: IsoDate): boolean => date === '' || (date >= range.from && date <= range.to);
  const inRange = batch.records.filter(({ date }) => isInRange(date));
  const unclaimed = inRange.filter((record) => !claimed.has(record) && !record.isKept);
  const claimedCount = inRange.filter((record) => claimed.has(record)).length;
  if (claimedCount === 0 && !batch.hasSameName && unclaimed.length === 0) return [];

  const outside = (await listRecordsOutside(context, batch.id, range)).filter(
    ({ kind, isKept }) => kinds.includes(kind) && !isKept,
  );
  const wasSwapped = ({ date }: ImportedRecord): boolean => isInRange(swapDayAndMonth(date));
  const departed = [...unclaimed, ...(outside.length <= MAX_OUTLIER_COUNT ? outside : outside.filter(wasSwapped))];

  // Every month's ledger starts with another balance, so that proves nothing.
  const isEvidence = ({ kind }: ImportedRecord): boolean => kind !== 'opening';
  const likenesses = claimedCount > 0 || batch.hasSameName ? CLOSE_LIKENESSES : SAME_DAY_LIKENESSES;
  const sharedCount = claimedCount + pairRecords(departed.filter(isEvidence), added, likenesses).size;
  const comparedCount = claimedCount + [...unclaimed, ...(claimedCount > 0 ? [] : outside)].filter(isEvidence).length;
  const minShare = claimedCount > 0 || batch.hasSameName ? 0.5 : 0.8;
  return sharedCount > 0 && sharedCount >= comparedCount * minShare ? departed : [];
}

export async function findRevisions(context: ReadContext, history: History, fileName: string): Promise<Revisions> {
  const revisions: Revisions = { changed: new Map(), removed: [] };
  const recordsByImport = groupBy(history.imported, ({ importId }) => importId);
  const batches = history.pastImports
    .filter(({ undoneAt, recordCounts }) => undoneAt === null && history.kinds.some((kind) => kind in recordCounts))
    .map(({ id, fileName: name }) => ({ id, hasSameName: name === fileName, records: recordsByImport.get(id) ?? [] }))
    .filter(({ records }) => records.length > 0);
  if (history.continuation || batches.length === 0) return revisions;

  let candidates: ImportedRecord[] = [];
  for (const batch of batches) candidates = candidates.concat(await listDepartedRecords(context, history, batch));
  if (candidates.length > MAX_CHANGE_COUNT) throw new FileError({ code: 'tooManyChanges', maxCount: MAX_CHANGE_COUNT });

  const departed = new Map<ImportedRecord, DepartedRecord>();
  for (const [kind, records] of groupBy(candidates, (record) => record.kind)) {
    const stored = isUndatedKind(kind)
      ? []
      : await listRecordsById(
          context,
          kind,
          records.map(({ id }) => id),
        );
    const storedById = new Map(stored.map((existing) => [existing.id, existing]));
    for (const earlier of records) {
      const existing = storedById.get(earlier.id) ?? null;
      const { partyKey, identity } = getTraits(earlier);
      // One that the owner has voided needs no correction.
      if (existing || isUndatedKind(kind)) departed.set(earlier, { earlier, existing, partyKey, identity });
    }
  }

  for (const [record, earlier] of pairRecords([...departed.keys()], history.added, ALL_LIKENESSES)) {
    const counterpart = departed.get(earlier) as DepartedRecord;
    // No edit turns a customer's bill into a cash sale, or the reverse.
    if (isCashSale(record) !== (counterpart.existing?.customerId === CASH_ACCOUNT_ID)) continue;
    revisions.changed.set(record, counterpart);
    departed.delete(earlier);
  }
  return { ...revisions, removed: [...departed.values()] };
}
