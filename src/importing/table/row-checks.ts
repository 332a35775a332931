import { memoize } from '../../lib/memoize';
import { parseVoucherType, type VoucherType } from '../cells/keywords';
import { LEXICON } from '../cells/lexicon';
import { endsInDigit } from '../cells/text';
import { hasConcept, hasOnlyConcepts, parsePhrase } from '../cells/words';
import { DATE_FIELDS, type Field, NUMBER_FIELDS } from '../headers/headers';
import { type Cell, getMergedCell, isFilled, type SheetRow } from '../sheet';
import { CellError } from './row-error';
import { listDistinctCells, type Table } from './table';

/** Finds candidates quickly. A match inside a longer word, such as a name, is then ruled out. */
const MARK_TEXT = new RegExp([LEXICON.cancelled, LEXICON.returned, LEXICON.failed].join(' ').replace(/\s+/g, '|'), 'i');
const AFFIRMATIVE = /^(y|yes|true|1|x|✓|✔)$/i;

const SPLIT_NUMBER = /\d,\d{3}\b/;

function isMark(text: string): boolean {
  if (!MARK_TEXT.test(text.replaceAll(' ', ''))) return false;
  const phrase = parsePhrase(text);
  return hasConcept(phrase, 'cancelled', 'returned') || hasOnlyConcepts(phrase, 'failed');
}

/** Returns a function that finds a word such as "bounced" in any cell, or a tick in a column with such a header. */
export function createMarkFinder({ headers, fields }: Table): (row: SheetRow) => string | null {
  // A word in a date, a number or a keyword is an error already. The reason in a file of skipped rows only quotes an earlier mark.
  const exemptFields: (Field | null)[] = [
    ...DATE_FIELDS,
    ...NUMBER_FIELDS,
    'unit',
    'place',
    'voucherType',
    'skipReason',
  ];
  const columnFinders = headers.flatMap((header, index) => {
    const field = fields[index] ?? null;
    if (exemptFields.includes(field)) return [];
    const hasMark = memoize(isMark);
    const isMarkColumn = isMark(header);
    // Identifiers are all different, and not worth caching.
    const holdsIdentifiers = field === 'billNumber' || field === 'reference';
    return ({ cells }: SheetRow): string | null => {
      const cell = cells[index] ?? '';
      if (cell === '') return null;
      if (typeof cell === 'string' && !(holdsIdentifiers && endsInDigit(cell)) && hasMark(cell)) return cell;
      return isMarkColumn && AFFIRMATIVE.test(String(cell)) ? header : null;
    };
  });

  return (row) => {
    for (const findInColumn of columnFinders) {
      const mark = findInColumn(row);
      if (mark !== null) return mark;
    }
    return null;
  };
}

/** In a CSV, an unquoted delimiter inside a name or an amount (1,500) moves every later cell to the right. */
export function createShiftTest({
  sheet,
  headerIndex,
  dataRows,
}: Pick<Table, 'sheet' | 'headerIndex' | 'dataRows'>): (row: SheetRow) => boolean {
  const headerWidth = sheet.rows[headerIndex]?.cells.length;
  if (sheet.delimiter === null || headerWidth === undefined) return () => false;
  const hasTrailingDelimiters = dataRows.length > 1 && dataRows.every(({ cells }) => cells.length !== headerWidth);
  return ({ cells }) => {
    if (cells.length <= headerWidth) return false;
    if (cells.slice(headerWidth).some(isFilled)) return true;
    return !hasTrailingDelimiters && sheet.delimiter === ',' && SPLIT_NUMBER.test(cells.join());
  };
}

/** Returns a function that throws `CellError` for a shifted row. */
export function createShiftCheck(table: Table): (row: SheetRow) => void {
  const isShifted = createShiftTest(table);
  return (row) => {
    if (isShifted(row)) throw new CellError('extraCells', null);
  };
}

/** Returns a function that gives a row's voucher type, or null if it has none or an unknown one. */
export function createVoucherTypeReader(table: Table): (row: SheetRow) => Exclude<VoucherType, 'inOrOut'> | null {
  const columnIndex = table.mapping.voucherType;
  if (columnIndex === undefined) return () => null;
  const cells = listDistinctCells(table, columnIndex);
  const hasReceipts = cells.some((cell) => parseVoucherType(cell) === 'receipt');
  // Beside a word for payments, "Credit" is goods given on credit.
  const hasPayments = hasReceipts || cells.some((cell) => parseVoucherType(cell) === 'inOrOut');
  const parseCell = memoize((cell: Cell) =>
    hasPayments && hasOnlyConcepts(parsePhrase(cell), 'credit') ? 'sale' : parseVoucherType(cell),
  );
  const paymentType = table.sheetType === 'expenses' || hasReceipts ? 'expense' : 'receipt';
  return (row) => {
    const voucherType = parseCell(getMergedCell(row, columnIndex));
    return voucherType === 'inOrOut' ? paymentType : voucherType;
  };
}
