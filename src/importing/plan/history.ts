// Recognizes the records that earlier imports have already brought in.

import type { ReadContext } from '../../books/context';
import type { RecordKind } from '../../books/import-tables';
import { getFingerprintDate } from '../../books/imports/import-content';
import {
  type ImportedRecord,
  listImportedRecords,
  listImports,
  type PastImport,
} from '../../books/imports/import-history';
import { addDays, type DateRange, type IsoDate } from '../../domain/date';
import { groupBy } from '../../lib/collections';
import {
  assumeLikeliest,
  type Doubt,
  type DoubtAnswer,
  type DoubtfulRows,
  getDoubtSubject,
  listDoubtAnswers,
} from '../records/doubts';
import { convertGroupError } from '../records/parse-groups';
import type { Reading } from '../records/read-records';
import type { ImportRecord } from '../records/record';
import type { Source } from '../records/source';
import { hasColumn } from '../table/layout';
import type { RowError } from '../table/row-error';
import { parseTags } from '../table/tags';
import { type Answer, type AskQuestion, getRowSubject } from './questions';

/** The records of one sheet, once the owner's answers have settled its doubts. */
export interface SheetContent {
  source: Source;
  records: ImportRecord[];
  errors: RowError[];
}

export interface History {
  sheets: SheetContent[];
  pastImports: PastImport[];
  /** The kinds that the file holds or could hold. */
  kinds: RecordKind[];
  range: DateRange;
  /** What earlier imports brought in of those kinds, in and around `range`. */
  imported: ImportedRecord[];
  /** Those of `imported` that the file has too. */
  claimed: Set<ImportedRecord>;
  /** The file's side of `claimed`. */
  repeated: Set<ImportRecord>;
  /** The file's other records. */
  added: ImportRecord[];
  /** Set for a file of skipped rows. `importId` is the import that skipped them, if it is known. */
  continuation: { importId: number | undefined } | null;
}

/** How far apart two records of the same money can be dated. */
const NEARBY_DAY_COUNT = 45;

/** Both ends are '' if `dates` is empty. */
export function getDateRange(dates: Iterable<IsoDate>): DateRange {
  const sorted = [...new Set(dates)].filter((date) => date !== '').sort();
  return { from: sorted[0] ?? '', to: sorted.at(-1) ?? '' };
}

export function widenRange({ from, to }: DateRange): DateRange {
  return from === '' ? { from, to } : { from: addDays(from, -NEARBY_DAY_COUNT), to: addDays(to, NEARBY_DAY_COUNT) };
}

class SkippedRowsError extends Error {}

/** Returns null if `getAnswer` leaves the rows out. */
function resolveRows({ parseRecords }: DoubtfulRows, getAnswer: (doubt: Doubt) => Answer): ImportRecord[] | null {
  try {
    return parseRecords((doubt) => {
      const answer = getAnswer(doubt);
      if (answer === 'skip') throw new SkippedRowsError();
      return answer as DoubtAnswer;
    });
  } catch (error) {
    if (error instanceof SkippedRowsError) return null;
    throw error;
  }
}

/** Returns the records that each answer would give. A mark can be newer than the last import, so it is always asked about. */
function listVariants(doubtful: DoubtfulRows, acceptsMarks: boolean): ImportRecord[][] {
  return [0, 1, 2].flatMap((answerIndex) => {
    const getAnswer = (doubt: Doubt): Answer =>
      doubt.code === 'marked' && !acceptsMarks
        ? 'skip'
        : (listDoubtAnswers(doubt)[answerIndex] ?? assumeLikeliest(doubt));
    try {
      const records = resolveRows(doubtful, getAnswer) ?? [];
      return records.length > 0 ? [records] : [];
    } catch (error) {
      convertGroupError(error, doubtful.rows);
      return [];
    }
  });
}

function surveyFile(readings: readonly Reading[]): Pick<History, 'kinds' | 'range'> {
  const kinds = new Set<RecordKind>();
  const dates = new Set<IsoDate>();
  function addRecord(record: ImportRecord): void {
    kinds.add(record.kind);
    dates.add(getFingerprintDate(record));
  }
  for (const { source, records, doubtful } of readings) {
    records.forEach(addRecord);
    for (const rows of doubtful) listVariants(rows, true).flat().forEach(addRecord);
    // Its last payment or opening balance may have been deleted.
    if (source.sheetType === 'sales') kinds.add('payment').add('opening');
  }
  return { kinds: [...kinds], range: getDateRange(dates) };
}

function findContinuation(readings: readonly Reading[], pastImports: PastImport[]): History['continuation'] {
  const source = readings.find((reading) => hasColumn(reading.source, 'skipReason'))?.source;
  if (!source) return null;
  const reference = parseTags(source.sheet)?.continuedImport;
  return {
    importId: pastImports.find(({ id, importedAt }) => id === reference?.id && importedAt === reference.importedAt)?.id,
  };
}

/** Settles the file's doubts and finds its repeated records. Rows to which no answer would add a record raise no question. */
export async function compareWithHistory(
  context: ReadContext,
  readings: readonly Reading[],
  askQuestion: AskQuestion,
): Promise<History> {
  const { kinds, range } = surveyFile(readings);
  const pastImports = await listImports(context);
  const continuation = findContinuation(readings, pastImports);
  let imported: ImportedRecord[] = [];
  for (const kind of kinds) imported = imported.concat(await listImportedRecords(context, kind, widenRange(range)));

  // Skipped rows were not among the records that the books had when they were skipped, however alike they are.
  const minImportId = continuation ? (continuation.importId ?? Infinity) + 1 : 0;
  const unclaimed = groupBy(
    imported.filter(({ importId }) => importId >= minImportId),
    ({ kind, date, fingerprint }) => kind + date + fingerprint,
  );
  const listMatches = (record: ImportRecord): ImportedRecord[] =>
    unclaimed.get(record.kind + getFingerprintDate(record) + record.fingerprint) ?? [];
  const claimed = new Set<ImportedRecord>();
  const repeated = new Set<ImportRecord>();

  /** Each earlier record accounts for one row, so a third identical row is new after two were imported. */
  function claimRecords(records: ImportRecord[]): void {
    for (const record of unclaimed.size > 0 ? records : []) {
      const earlier = listMatches(record).pop();
      if (!earlier) continue;
      claimed.add(earlier);
      repeated.add(record);
    }
  }

  function settleRows(source: Source, doubtful: DoubtfulRows): ImportRecord[] {
    const variants = unclaimed.size > 0 ? listVariants(doubtful, false) : [];
    const [known] = variants
      .filter((records) => records.every((record) => listMatches(record).length > 0))
      .sort((first, second) => second.length - first.length);
    const group = { source, rows: doubtful.rows };
    function askAbout(doubt: Doubt): Answer {
      const subject = getDoubtSubject(doubt);
      return askQuestion(
        group,
        doubt,
        subject === undefined
          ? `${getRowSubject(group)} ${'field' in doubt ? doubt.field : ''}`
          : `${source.sheet.name} ${subject}`,
      );
    }
    // The words that add a payment to a known bill can be newer than the last import.
    if (known && variants.every((records) => records.length <= known.length)) return known;
    return resolveRows(doubtful, askAbout) ?? known ?? [];
  }

  for (const { records } of readings) claimRecords(records);
  const sheets = readings.map(({ source, records, doubtful, errors }): SheetContent => {
    const sheet = { source, records: doubtful.length > 0 ? [...records] : records, errors: [...errors] };
    for (const rows of doubtful) {
      try {
        const settled = settleRows(source, rows);
        claimRecords(settled);
        sheet.records.push(...settled);
      } catch (error) {
        sheet.errors.push(convertGroupError(error, rows.rows));
      }
    }
    if (doubtful.length > 0) sheet.records.sort((first, second) => first.rows[0].rowNumber - second.rows[0].rowNumber);
    return sheet;
  });
  const added = sheets.flatMap(({ records }) => records.filter((record) => !repeated.has(record)));
  return { sheets, pastImports, kinds, range, imported, claimed, repeated, added, continuation };
}
