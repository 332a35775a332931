import type { IsoDate } from '../../domain/date';
import { type Money, requirePositiveAmount } from '../../domain/money';
import { sumBy } from '../../lib/collections';
import { memoize } from '../../lib/memoize';
import type { ProgressListener } from '../../lib/progress';
import { parseSide } from '../cells/keywords';
import { parseIdentifier } from '../cells/text';
import {
  createEntryDateReader,
  createSource,
  type ParseResult,
  parseRows,
  type ReadSettings,
  type Source,
} from '../records/source';
import { type Cell, isFilled, type SheetRow } from '../sheet';
import { createMoneyReader, createTextReader } from '../table/columns';
import { getCell, type Layout } from '../table/layout';
import { CellError } from '../table/row-error';
import { type LineText, parseLineText } from './line-text';
import type { Movement } from './running-balance';

/** A row of a statement, as its headers suggest. */
export interface StatementRow {
  rowNumber: number;
  date: IsoDate;
  /** Positive for money in. A few banks put a deposit and its return in one row. */
  amounts: Money[];
  text: LineText;
}

const MONEY_FIELDS = ['credit', 'debit', 'amount'] as const;

function createAmountReader(source: Source): (row: SheetRow) => Money[] {
  const creditField = 'credit' in source.mapping ? 'credit' : 'amount';
  const readCredit = createMoneyReader(source, creditField, 'credit');
  const readDebit = createMoneyReader(source, 'debit', 'debit');
  // Some banks give every withdrawal a minus sign. In other statements it marks a withdrawal that was reversed.
  const debitCells = source.dataRows
    .map((row) => String(getCell(source, row, 'debit')))
    .filter((text) => /[1-9]/.test(text));
  const debitSign = debitCells.filter((text) => /^\D*[-−(]/.test(text)).length * 2 > debitCells.length ? 1 : -1;

  return (row) => {
    const credit = readCredit(row);
    const debit = readDebit(row);
    if (credit === null && debit === null) throw new CellError('empty', creditField);
    const amounts = [credit ?? 0, (debit ?? 0) * debitSign].filter((amount) => amount !== 0);
    for (const amount of amounts) requirePositiveAmount(Math.abs(amount), creditField);
    return amounts;
  };
}

/** Whether the Dr / Cr column that was taken for the balance's only repeats the side of each row's own amount. */
function repeatsRowSides(source: Source): boolean {
  const getSide = memoize(parseSide);
  const sides = source.dataRows.map((row) => getSide(getCell(source, row, 'balanceSide')));
  const fitsAmount = (row: SheetRow, index: number): boolean =>
    /[1-9]/.test(String(getCell(source, row, sides[index] ?? 'balance')));
  return sides.includes('debit') && sides.includes('credit') && source.dataRows.every(fitsAmount);
}

/** An unreadable balance counts as not stated. */
function createBalanceReader(source: Source): (row: SheetRow) => Money | null {
  const mapping = repeatsRowSides(source) ? { balance: source.mapping.balance } : source.mapping;
  const readBalance = createMoneyReader({ ...source, mapping }, 'balance', 'credit');
  return (row) => {
    try {
      return readBalance(row);
    } catch (error) {
      if (error instanceof CellError) return null;
      throw error;
    }
  };
}

/** Without its withdrawals a statement would hide a returned cheque, so they are found whatever their header says. */
function addWithdrawalColumn(source: Source): Source {
  const { mapping, headers, dataRows } = source;
  if (!('credit' in mapping) || 'debit' in mapping) return source;
  const isAmount = (cell: Cell = ''): boolean => /^[\d,.]*[1-9][\d,.]*$/.test(String(cell));
  const complementsCredits = (columnIndex: number): boolean =>
    dataRows.some((row) => isAmount(row.cells[columnIndex])) &&
    dataRows.every((row) => isAmount(row.cells[columnIndex]) !== isAmount(getCell(source, row, 'credit')));
  const debit = headers.findIndex((_, index) => !Object.values(mapping).includes(index) && complementsCredits(index));
  if (debit < 0) return source;
  return {
    ...source,
    mapping: { ...mapping, debit },
    decimalMarks: { ...source.decimalMarks, debit: source.decimalMarks.credit },
  };
}

/** Appends each row that only continues the narration above it to that row. */
function joinContinuationRows(source: Source): Source {
  const isContinuation = (row: SheetRow): boolean =>
    isFilled(getCell(source, row, 'note')) &&
    (['date', 'balance', ...MONEY_FIELDS] as const).every((field) => !isFilled(getCell(source, row, field)));
  const continuations = new Map(
    [...source.dataRows, ...source.captionRows].filter(isContinuation).map((row) => [row.rowNumber, row]),
  );

  function joinNarration(row: SheetRow): SheetRow {
    const texts = [getCell(source, row, 'note')];
    for (let next = continuations.get(row.rowNumber + 1); next; next = continuations.get(next.rowNumber + 1)) {
      texts.push(getCell(source, next, 'note'));
    }
    if (texts.length === 1) return row;
    return { ...row, cells: row.cells.map((cell, index) => (index === source.mapping.note ? texts.join(' ') : cell)) };
  }
  return { ...source, dataRows: source.dataRows.filter((row) => !continuations.has(row.rowNumber)).map(joinNarration) };
}

function createRowParser(source: Source): (row: SheetRow) => StatementRow[] {
  const readDate = createEntryDateReader(source);
  const readNarration = createTextReader(source, 'note');
  const readAmounts = createAmountReader(source);

  /** Banks fill an unused reference with zeros or a word. One that lost its digits is as good as none. */
  function readReference(row: SheetRow, field: 'reference' | 'chequeNumber'): string {
    const text = parseIdentifier(getCell(source, row, field)) ?? '';
    return /[1-9]/.test(text) ? text : '';
  }

  return (row) => {
    const amounts = readAmounts(row);
    if (amounts.length === 0) return [];
    const text = parseLineText(
      readNarration(row) ?? '',
      readReference(row, 'reference'),
      readReference(row, 'chequeNumber'),
    );
    return [{ rowNumber: row.rowNumber, date: readDate(row), amounts, text }];
  };
}

interface StatementRows extends ParseResult<StatementRow> {
  source: Source;
  /** In the sheet's order, with the rows that could not be read and those that only state a balance. */
  movements: Movement[];
}

export async function readStatementRows(
  layout: Layout<'bank'>,
  settings: ReadSettings,
  onProgress?: ProgressListener,
): Promise<StatementRows> {
  const source = addWithdrawalColumn(joinContinuationRows(await createSource(layout, settings)));
  const { records, errors } = await parseRows(source, createRowParser(source), onProgress);
  const readBalance = createBalanceReader(source);
  const changes = new Map(records.map(({ rowNumber, amounts }) => [rowNumber, sumBy(amounts, (amount) => amount)]));
  const errorRowNumbers = new Set(errors.map(({ row }) => row.rowNumber));
  // An opening balance stands before or after the lines. A caption among them must not cover up a gap.
  const [firstRowNumber = 0, lastRowNumber = 0] = [source.dataRows[0]?.rowNumber, source.dataRows.at(-1)?.rowNumber];
  const outerRows = source.captionRows.filter(
    ({ rowNumber }) => rowNumber < firstRowNumber || rowNumber > lastRowNumber,
  );
  const movements = [...source.dataRows, ...outerRows]
    .sort((first, second) => first.rowNumber - second.rowNumber)
    .map((row) => ({
      rowNumber: row.rowNumber,
      change: errorRowNumbers.has(row.rowNumber) ? null : (changes.get(row.rowNumber) ?? 0),
      balance: readBalance(row),
    }));
  return { source, records, errors, movements };
}
