import { memoize } from '../../lib/memoize';
import { ENGLISH_CATALOG } from '../../text/en/catalog';
import { parseKeyword, VOUCHER_WORDS } from '../cells/keywords';
import { type Cell, isFilled, type SheetRow } from '../sheet';
import { DATE_FIELDS, NUMBER_FIELDS } from './column-formats';
import { CellError } from './row-error';
import { getCell, getHeader, type Table } from './table';

const STATUS_MARK =
  /\b(bounced?|cancel(l?ed)?|void(ed)?|dishonou?red|(cheque|chq) return(ed)?)\b|^(returned|failed|deleted|draft)$/i;
const AFFIRMATIVE = /^(y|yes|true|1|x|✓|✔)$/i;
const SPLIT_NUMBER = /\d,\d{3}\b/;

/** Returns a function that finds a word such as "bounced" in any cell, or a tick in a column with such a header. */
export function createMarkFinder({ headers, mapping }: Table): (row: SheetRow) => string | null {
  // A word in a date or number is an error already. The reason in a file of skipped rows only quotes an earlier mark.
  const parsedIndexes = [...DATE_FIELDS, ...NUMBER_FIELDS].map((field) => mapping[field]);
  const isExempt = headers.map(
    (header, index) => parsedIndexes.includes(index) || header === ENGLISH_CATALOG.importFiles.reasonHeader,
  );
  const isMarkColumn = headers.map((header) => STATUS_MARK.test(header));

  const hasMark = memoize((text: string) => STATUS_MARK.test(text));

  function isMarked(cell: Cell, index: number): boolean {
    if (cell === '') return false;
    if (isMarkColumn[index] && AFFIRMATIVE.test(String(cell))) return true;
    return typeof cell === 'string' && !isExempt[index] && hasMark(cell);
  }
  return ({ cells }) => {
    const index = cells.findIndex(isMarked);
    return index < 0 ? null : (STATUS_MARK.exec(String(cells[index]))?.[0] ?? headers[index] ?? null);
  };
}

/** In a CSV, an unquoted delimiter inside a name or an amount (1,500) moves every later cell to the right. */
function createShiftDetector({ sheet, headerIndex, dataRows }: Table): (row: SheetRow) => boolean {
  const headerWidth = sheet.rows[headerIndex]?.cells.length;
  if (sheet.delimiter === null || headerWidth === undefined) return () => false;
  const hasTrailingDelimiters = dataRows.length > 1 && dataRows.every(({ cells }) => cells.length !== headerWidth);
  return ({ cells }) => {
    if (cells.length <= headerWidth) return false;
    if (cells.slice(headerWidth).some(isFilled)) return true;
    return !hasTrailingDelimiters && sheet.delimiter === ',' && SPLIT_NUMBER.test(cells.join());
  };
}

/** Returns a function that tells whether a row of a mixed day book is of another type than the sheet. */
function createOtherVoucherDetector(table: Table): (row: SheetRow) => boolean {
  if (table.mapping.voucherType === undefined) return () => false;
  const parseVoucherType = memoize((cell: Cell) => parseKeyword(cell, VOUCHER_WORDS));
  const getVoucherType = (row: SheetRow): string | null => parseVoucherType(getCell(table, row, 'voucherType'));
  const isPaymentOutgoing =
    table.sheetType === 'expenses' || table.dataRows.some((row) => getVoucherType(row) === 'payments');
  const paymentType = isPaymentOutgoing ? 'expenses' : 'payments';
  // A "Received" column also holds what was paid at the time of a sale.
  const readsSalePayments = table.sheetType === 'payments' && /received|paid/i.test(getHeader(table, 'amount'));
  return (row) => {
    const voucherType = getVoucherType(row) ?? table.sheetType;
    if (voucherType === 'sales' && readsSalePayments) return false;
    return (voucherType === 'inOrOut' ? paymentType : voucherType) !== table.sheetType;
  };
}

/** Returns a function that throws `CellError` for a row with shifted cells, or of another voucher type. */
export function createRowValidator(table: Table): (row: SheetRow) => void {
  const isShifted = createShiftDetector(table);
  const isOtherVoucher = createOtherVoucherDetector(table);
  return (row) => {
    if (isShifted(row)) throw new CellError('extraCells', null);
    if (isOtherVoucher(row)) throw new CellError('otherVoucherType', 'voucherType');
  };
}
