import type { IsoDate } from '../../domain/date';
import { memoize } from '../../lib/memoize';
import { type DateContext, isDateCell, isWrittenDate } from '../cells/dates';
import type { Concept } from '../cells/lexicon';
import { isNumberCell } from '../cells/numbers';
import { endsInDigit, foldText } from '../cells/text';
import { hasConcept, hasOnlyConcepts, parsePhrase, splitWords } from '../cells/words';
import { type Field, NUMBER_FIELDS } from '../headers/headers';
import { type Cell, getMergedCell, isFilled, type SheetRow } from '../sheet';
import { isSubheaderRow } from './header-rows';
import { createCellGetter, getCell, hasColumn, type Layout, listColumns, listTitleRows } from './layout';

/** Something about a row that the sheet leaves open, and that the owner is asked to confirm. */
export type RowDoubt =
  | { code: 'assumedCustomer' | 'possibleHeading' | 'possibleTotal'; name: string }
  | { code: 'inheritedCustomer' }
  // In minor units, or thousandths for a quantity.
  | { code: 'figureMismatch'; field: Field; stated: number; calculated: number }
  | { code: 'assumedYear'; example: string; date: IsoDate }
  | { code: 'swappedDates'; date: IsoDate; swappedDate: IsoDate };

/** The rows below the header, by role. Repeated headers and ruled lines are in none of the lists. */
export interface Table extends Layout {
  dataRows: SheetRow[];
  totalRows: SheetRow[];
  /** The data rows that state a customer's earlier balance. */
  openingRowNumbers: Set<number>;
  /** The earlier balances that titles and headings state, by the number of the data row that follows each. */
  headingBalances: Map<number, Cell>;
  /** Headings, footers and balances that belong to no customer. */
  captionRows: SheetRow[];
  /** The data rows that take their date from above. */
  inheritedDateRows: SheetRow[];
  /** The data rows whose day and month were put right. */
  swappedDateRows: SheetRow[];
  /** By row number. */
  doubts: Map<number, RowDoubt[]>;
  dateContext: DateContext;
}

type RowRole = 'dataRows' | 'openingRows' | 'totalRows' | 'captionRows' | null;

const MAX_LABEL_LENGTH = 50;
/** Where "Opening balance" can be written. */
const LABEL_FIELDS: (Field | null)[] = [null, 'item', 'note', 'voucherType', 'billNumber'];
const TOTAL_MODIFIERS: Concept[] = [
  'net',
  'days',
  'time',
  'unrelated',
  'bill',
  'amount',
  'rupee',
  'sale',
  'receipt',
  'payment',
  'paid',
  'expense',
  'pending',
  'balance',
  'due',
  'udhar',
];
/** "Beach route total" and "Total for Ravi", but not the customer "Total Fish Mart". */
const LOOSE_TOTAL_LABEL = /(^|\s|sub-?)totals?(\W*$| ?[:(]| (for|of)\b)/;
/** Below it a bank lists balances and counts, in columns that have nothing to do with the header. */
const STATEMENT_SUMMARY = /^(statement|account) summary\W*$/i;
const UNIT_LABEL =
  /^([([].*[)\]]|(in )?(rs\.?|inr|₹|kgs?|days|%|amount|text)|(rs\.?|inr|₹) ?\/ ?kg|[dmy]+([./-][dmy]+){2})?$/;
/** Also matches a row of zeros, which formulas leave below the last entry. */
const RULED_LINE = /^[0\s!-/:-@[-`{-~–—]*$/;
const FOOTER = /^((report )?(generated|printed|exported|prepared) (on|by|at)\b|page \d|\W*end of |\*|note ?:)/;
const IDENTIFIER = /^\S*\d$/;
const DITTO_MARKS = new Set(`" '' ,, 〃 ” do Do DO do. Do. DO. -do- -Do- -DO- ditto Ditto DITTO`.split(' '));

/** Recognizes a label that stands where a name or an item would: "Total", "Opening balance", "Balance c/f". */
export function parseRowLabel(cell: Cell): 'total' | 'opening' | 'closing' | null {
  if (cell === '' || typeof cell === 'number' || cell.length > MAX_LABEL_LENGTH) return null;
  const phrase = parsePhrase(cell);
  if (hasConcept(phrase, 'total', 'subtotal')) {
    return hasOnlyConcepts(phrase, 'total', 'subtotal', ...TOTAL_MODIFIERS) ? 'total' : null;
  }
  if (/^cash in hand\W*$/i.test(cell)) return 'closing';
  const isBalance = hasOnlyConcepts(
    phrase,
    'old',
    'closing',
    'balance',
    'due',
    'pending',
    'amount',
    'by',
    'asOf',
    'time',
  );
  // Two or three letters alone, such as "OP", are someone's initials.
  if (!isBalance || /^[a-z. ]{2,4}$/i.test(cell) || !hasConcept(phrase, 'old', 'closing', 'balance')) return null;
  return hasConcept(phrase, 'old') ? 'opening' : 'closing';
}

/** Identifiers are all different, and not worth parsing as words. */
function isIdentifier(cell: Cell): boolean {
  return typeof cell === 'number' || IDENTIFIER.test(cell);
}

function createRowClassifier(layout: Layout): (row: SheetRow) => RowRole {
  const { sheet, sheetType, headerIndex, headers, mapping } = layout;
  const subjectField = ({ expenses: 'category', bank: 'note' } as Record<string, Field>)[sheetType] ?? 'customer';
  const detailField = hasColumn(layout, 'item') || hasColumn(layout, subjectField) ? 'item' : 'note';
  const joinCells = (row: SheetRow): string => row.cells.filter(isFilled).join();
  const titles = new Set(listTitleRows(layout).map(joinCells));
  const getWords = memoize((cell: Cell) => splitWords(cell).join());
  const isDate = memoize(isDateCell);
  const getLabel = memoize(parseRowLabel);
  const getDateCell = createCellGetter(layout, 'date');
  const getSubjectCell = createCellGetter(layout, subjectField);
  const getDetailCell = createCellGetter(layout, detailField);
  const holdsEntries = sheetType === 'sales' || sheetType === 'payments';
  const labelIndexes = holdsEntries
    ? [...headers.keys()].filter((index) => LABEL_FIELDS.includes(layout.fields[index] ?? null))
    : [];
  const hasOpeningLabel = ({ cells }: SheetRow): boolean =>
    labelIndexes.some((index) => !isIdentifier(cells[index] ?? '') && getLabel(cells[index] ?? '') === 'opening');

  function isRepeatedHeader({ cells }: SheetRow): boolean {
    const isSame = (index: number): boolean => getWords(cells[index] ?? '') === getWords(headers[index] ?? '');
    return headerIndex >= 0 && Object.values(mapping).every(isSame) && !cells.some(isNumberCell);
  }

  /** An opening balance among a customer's entries is data. In the place of a name it belongs to nobody. */
  function classifyByLabel(row: SheetRow): RowRole {
    const subjectLabel = getLabel(getSubjectCell(row));
    const detailLabel = getLabel(getDetailCell(row));
    if (subjectLabel === 'total' || detailLabel === 'total') return 'totalRows';
    if (subjectLabel !== null || detailLabel === 'closing') return 'captionRows';
    return hasOpeningLabel(row) ? 'openingRows' : 'dataRows';
  }

  function classifyUndatedRow(row: SheetRow): RowRole {
    const joined = joinCells(row);
    if (RULED_LINE.test(joined) || titles.has(joined) || isRepeatedHeader(row)) return null;
    const texts = row.cells.filter(isFilled).map(foldText);
    const isBelowHeader = row === sheet.rows[headerIndex + 1];
    if (isBelowHeader && (isSubheaderRow(row) || texts.every((text) => UNIT_LABEL.test(text)))) return null;

    const subject = foldText(getSubjectCell(row));
    const labels = subject === '' ? texts : [subject, foldText(getDateCell(row)), texts[0] ?? ''];
    const hasPhone = isFilled(getCell(layout, row, 'phone'));
    if (labels.some((label) => getLabel(label) === 'total' || (!hasPhone && LOOSE_TOTAL_LABEL.test(label)))) {
      return 'totalRows';
    }
    if (hasOpeningLabel(row) || (holdsEntries && getLabel(getDateCell(row)) === 'opening')) return 'openingRows';
    if (labels.some((label) => getLabel(label) !== null)) return 'captionRows';
    const isLoneText = texts.length === 1 && /[^\d\s.,/-]{3}/.test(joined);
    // A customer's row can be a name alone, and a line whose figures are missing an item alone.
    if (sheetType === 'customers') return isLoneText && FOOTER.test(texts[0] ?? '') ? 'captionRows' : 'dataRows';
    // In a sheet of ledgers, a row without figures starts the next customer's.
    const hasFigures = listColumns(layout, ...NUMBER_FIELDS).some(
      (index) => isNumberCell(row.cells[index] ?? '') && !/\d{10}/.test(String(row.cells[index])),
    );
    if (
      holdsEntries &&
      !hasColumn(layout, 'customer') &&
      !hasFigures &&
      !row.cells.every((cell) => cell === '' || isNumberCell(cell))
    )
      return 'captionRows';
    const isLoneItem = isFilled(getCell(layout, row, 'item'));
    return (isLoneText && !isLoneItem) || (texts.length === 1 && isWrittenDate(joined)) ? 'captionRows' : 'dataRows';
  }

  let isInSummary = false;
  return (row) => {
    const date = getDateCell(row);
    if (sheetType === 'bank') {
      if (row.cells.some((cell) => STATEMENT_SUMMARY.test(String(cell)))) isInSummary = true;
      else if (isInSummary && isWrittenDate(date)) isInSummary = false;
      if (isInSummary) return 'captionRows';
    }
    if (!isDate(date)) return classifyUndatedRow(row);
    return row.cells.every((cell) => cell === '' || cell === date) ? 'captionRows' : classifyByLabel(row);
  };
}

export function isDittoMark(cell: Cell): boolean {
  return typeof cell === 'string' && cell !== '' && cell.length <= 5 && !endsInDigit(cell) && DITTO_MARKS.has(cell);
}

function resolveDittoMarks(row: SheetRow, previousRow: SheetRow | undefined): SheetRow {
  return {
    ...row,
    cells: row.cells.map((cell, index) => (isDittoMark(cell) ? (previousRow?.cells[index] ?? '') : cell)),
  };
}

/** Returns an empty table, and a function that sorts the next rows of the sheet into it. */
export function createTable(layout: Layout): { table: Table; appendRows: (rows: SheetRow[]) => void } {
  const table: Table = {
    ...layout,
    dataRows: [],
    totalRows: [],
    openingRowNumbers: new Set(),
    headingBalances: new Map(),
    captionRows: [],
    inheritedDateRows: [],
    swappedDateRows: [],
    doubts: new Map(),
    dateContext: { isDate1904: layout.sheet.isDate1904 },
  };
  const classifyRow = createRowClassifier(layout);
  function appendRows(rows: SheetRow[]): void {
    rows.forEach((row) => {
      const role = classifyRow(row);
      if (role === null) return;
      if (role === 'openingRows') table.openingRowNumbers.add(row.rowNumber);
      const resolvedRow = row.cells.some(isDittoMark) ? resolveDittoMarks(row, table.dataRows.at(-1)) : row;
      table[role === 'openingRows' ? 'dataRows' : role].push(resolvedRow);
    });
  }
  return { table, appendRows };
}

export function addDoubt(table: Table, row: SheetRow, doubt: RowDoubt): void {
  table.doubts.set(row.rowNumber, [...(table.doubts.get(row.rowNumber) ?? []), doubt]);
}

export function listDistinctCells({ dataRows }: Table, columnIndex: number): Cell[] {
  const cells = new Set<Cell>();
  let previous: Cell = '';
  dataRows.forEach((row) => {
    const cell = row.mergedCells ? getMergedCell(row, columnIndex) : (row.cells[columnIndex] ?? '');
    if (cell !== previous) cells.add(cell);
    previous = cell;
  });
  cells.delete('');
  return [...cells];
}
