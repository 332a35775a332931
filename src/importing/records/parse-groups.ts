import { RuleError } from '../../domain/violation';
import { processInBatches, type ProgressListener } from '../../lib/progress';
import type { SheetRow } from '../sheet';
import { swapRowDate } from '../table/date-repairs';
import { createMarkFinder, createShiftCheck } from '../table/row-checks';
import { CellError, convertToRowError, type RowError } from '../table/row-error';
import { assumeLikeliest, type Doubt, type DoubtAnswer, type DoubtfulRows, type ResolveDoubt } from './doubts';
import type { ImportRecord, RowGroup } from './record';
import type { ParseResult, Source } from './source';

export interface SheetRecords extends ParseResult<ImportRecord> {
  doubtful: DoubtfulRows[];
}

/** An error in one of several rows that stand or fall together. */
class GroupError extends Error {
  readonly row: SheetRow;
  readonly rowError: Error;

  constructor(row: SheetRow, rowError: Error) {
    super(`Row ${row.rowNumber}: ${rowError.message}`);
    this.rowError = rowError;
    this.row = row;
  }
}

export type GroupParser = (rows: RowGroup, resolveDoubt: ResolveDoubt) => ImportRecord[];

/** Adds to `parseGroup` the doubts that any sheet can have: its table's, and rows marked as cancelled. */
function withCommonDoubts(source: Source, parseGroup: GroupParser): GroupParser {
  const findMark = createMarkFinder(source);
  const isMarked = (row: SheetRow): boolean => findMark(row) !== null;
  return (rows, resolveDoubt) => {
    if (!source.doubts.has(rows[0].rowNumber) && !rows.some(isMarked)) return parseGroup(rows, resolveDoubt);
    let readRows = rows;
    for (const doubt of source.doubts.get(rows[0].rowNumber) ?? []) {
      if (resolveDoubt(doubt) === 'alternative') readRows = rows.map((row) => swapRowDate(source, row)) as RowGroup;
    }
    for (const row of rows) {
      const text = findMark(row);
      if (text !== null) resolveDoubt({ code: 'marked', text });
    }
    return parseGroup(readRows, resolveDoubt);
  };
}

/** Parses each group. One that raises a doubt is set aside, to be parsed again with the owner's answers. */
export async function parseGroups(
  source: Source,
  groups: RowGroup[],
  parseSheetGroup: GroupParser,
  onProgress?: ProgressListener,
): Promise<SheetRecords> {
  const result: SheetRecords = { records: [], doubtful: [], errors: [] };
  const parseGroup = withCommonDoubts(source, parseSheetGroup);
  const requireUnshifted = createShiftCheck(source);
  const raisedDoubts: Doubt[] = [];
  function noteDoubt(doubt: Doubt): DoubtAnswer {
    raisedDoubts.push(doubt);
    return assumeLikeliest(doubt);
  }

  function setAside(rows: RowGroup): void {
    result.doubtful.push({ rows, parseRecords: (resolveDoubt) => parseGroup(rows, resolveDoubt) });
  }

  function appendGroup(rows: RowGroup): void {
    if (raisedDoubts.length > 0) raisedDoubts.length = 0;
    try {
      mapRows(rows, requireUnshifted);
      const records = parseGroup(rows, noteDoubt);
      source.countRecords?.(records.length);
      if (raisedDoubts.length > 0) setAside(rows);
      else for (const record of records) result.records.push(record);
    } catch (error) {
      // A date that is in the future as stored may be right once it is swapped.
      if (raisedDoubts.some(({ code }) => code === 'swappedDates')) setAside(rows);
      else result.errors.push(convertGroupError(error, rows));
    }
  }
  await processInBatches(groups, (batch) => batch.forEach(appendGroup), onProgress);
  return result;
}

/** Maps the rows of a group, so that an error names the row that has it. */
export function mapRows<Value>(rows: readonly SheetRow[], readRow: (row: SheetRow) => Value): Value[] {
  return rows.map((row) => {
    try {
      return readRow(row);
    } catch (error) {
      throw error instanceof CellError || error instanceof RuleError ? new GroupError(row, error) : error;
    }
  });
}

export function convertGroupError(error: unknown, rows: RowGroup): RowError {
  return error instanceof GroupError
    ? convertToRowError(error.rowError, error.row, rows)
    : convertToRowError(error, rows[0], rows);
}
