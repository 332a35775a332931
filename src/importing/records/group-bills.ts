import { ignoreViolation } from '../../domain/violation';
import { memoize } from '../../lib/memoize';
import { processInBatches, type ProgressListener } from '../../lib/progress';
import { parseSide } from '../cells/keywords';
import { foldText } from '../cells/text';
import { type Field, PAID_FIELDS } from '../headers/headers';
import { type Cell, isFilled, type SheetRow } from '../sheet';
import { createDateReader, createIdentifierReader, createKeywordReader } from '../table/columns';
import { getCell, hasBillColumns, hasColumn, listColumns } from '../table/layout';
import { createVoucherTypeReader } from '../table/row-checks';
import { CellError } from '../table/row-error';
import { createPartyReader } from './party';
import type { RowGroup } from './record';
import type { Source } from './source';

/** Returns a function that tells whether a row has any figure of a bill. */
export function createBillRowTest(source: Source): (row: SheetRow) => boolean {
  const columnIndexes = listColumns(source, 'amount', 'total', 'quantity', 'grossQuantity', 'charge');
  if (hasColumn(source, 'rate')) columnIndexes.push(...listColumns(source, 'otherQuantity'));
  const isFigure = memoize((cell: Cell) => !/^(rs|₹|[\s0.,])*$/.test(foldText(cell)));
  return ({ cells }) => columnIndexes.some((index) => isFigure(cells[index] ?? ''));
}

function areCompatible(first: string | null | undefined, second: string | null | undefined): boolean {
  return typeof first !== 'string' || typeof second !== 'string' || first === second;
}

/** Returns a reader that gives null in place of an error, which the parser reports later. */
export function createLenientReader<Value>(readValue: (row: SheetRow) => Value): (row: SheetRow) => Value | null {
  return (row) => {
    try {
      return readValue(row);
    } catch (error) {
      return error instanceof CellError ? null : ignoreViolation(error);
    }
  };
}

/**
 * Groups rows by customer, date and bill number, in order of first appearance. Rows without a number stay apart, unless
 * they have no heading of their own.
 */
export async function groupBillRows(source: Source, onProgress?: ProgressListener): Promise<RowGroup[]> {
  if (!hasBillColumns(source)) return source.dataRows.map((row) => [row]);
  const readBillNumber = createLenientReader(createIdentifierReader(source, 'billNumber'));
  const readDate = createLenientReader(createDateReader(source, 'date'));
  const readParty = createLenientReader(createPartyReader(source));
  const getVoucherType = createVoucherTypeReader(source);
  const isBillRow = createBillRowTest(source);
  const readSide = createLenientReader(createKeywordReader(source, 'side', parseSide));
  const hasPayments = hasColumn(source, ...PAID_FIELDS);
  const paidIndexes = listColumns(source, ...PAID_FIELDS);
  const groups: RowGroup[] = [];
  const groupsByKey = new Map<string, RowGroup>();
  const latestByNumber = new Map<string, RowGroup>();
  let previous: RowGroup | undefined;

  /** An unreadable date or customer matches any, so that the bad line takes its whole bill with it. */
  function isSameBill([first]: RowGroup, row: SheetRow): boolean {
    return areCompatible(readDate(first), readDate(row)) && areCompatible(readParty(first)?.key, readParty(row)?.key);
  }

  /** A payment or another voucher has its own series of numbers, or quotes the number of the bill that it pays. */
  function standsAlone(row: SheetRow): boolean {
    const voucherType = getVoucherType(row) ?? 'sale';

    return (
      (voucherType !== 'sale' && voucherType !== 'cashSale') ||
      readSide(row) === 'credit' ||
      source.openingRowNumbers.has(row.rowNumber)
    );
  }

  /** Whether `row`, which has no number, is a further line of the bill above it, whose heading is written once. */
  function isFurtherLine(row: SheetRow, bill: RowGroup): boolean {
    const hasCell = (field: Field): boolean => isFilled(getCell(source, row, field));
    const hasPayment = paidIndexes.some((index) => isFilled(row.cells[index] ?? ''));
    if (hasCell('customer') || hasCell('phone') || !isBillRow(bill[0])) return false;
    const isOtherDay = (readDate(row) ?? readDate(bill[0])) !== readDate(bill[0]);
    if (isOtherDay || (row.mergedCells && !isSameBill(bill, row))) return false;
    if (!hasCell('date')) return hasCell('item') || hasCell('rate') || hasPayment;
    return readBillNumber(bill[0]) !== null && (hasCell('item') || hasCell('rate'));
  }

  /** Returns the earlier bill that `row` belongs to, or else registers `newGroup` under the row's number. */
  function findNumberedBill(row: SheetRow, numberKey: string, newGroup: RowGroup): RowGroup {
    const latest = latestByNumber.get(numberKey);
    if (latest && isSameBill(latest, row)) return latest;
    // Numbers are seldom reused, so the full key is built only for those that are.
    const getKey = (first: SheetRow): string => `${numberKey}|${readDate(first)}|${readParty(first)?.key}`;
    if (latest) groupsByKey.set(getKey(latest[0]), latest);
    const group = (latest && groupsByKey.get(getKey(row))) ?? newGroup;
    latestByNumber.set(numberKey, group);
    return group;
  }

  function findGroup(row: SheetRow, newGroup: RowGroup): RowGroup {
    if (standsAlone(row)) return newGroup;
    const billNumber = readBillNumber(row);
    if (billNumber === null) return previous && isFurtherLine(row, previous) ? previous : newGroup;
    return hasPayments && !isBillRow(row) && isFilled(getCell(source, row, 'date'))
      ? newGroup
      : findNumberedBill(row, billNumber.toLowerCase(), newGroup);
  }

  function appendRow(row: SheetRow): void {
    const newGroup: RowGroup = [row];
    previous = findGroup(row, newGroup);
    if (previous === newGroup) groups.push(newGroup);
    else previous.push(row);
  }

  await processInBatches(source.dataRows, (rows) => rows.forEach(appendRow), onProgress);
  return groups;
}
