import { memoize } from '../../lib/memoize';
import { processInBatches, type ProgressListener } from '../../lib/progress';
import { isDateCell } from '../cells/dates';
import { foldText } from '../cells/text';
import { type Field, normalizeHeader } from '../headers/headers';
import { type Cell, isFilled, type SheetRow } from '../sheet';
import { isSubheaderRow } from './header-rows';
import type { Layout } from './layout';

/** The rows below the header, by role. Repeated headers and ruled lines are in none of the lists. */
export interface Table extends Layout {
  dataRows: SheetRow[];
  totalRows: SheetRow[];
  /** Headings, footers and balances carried over. */
  captionRows: SheetRow[];
  /** The data rows whose date `inheritDates` filled in. */
  inheritedDateRows: SheetRow[];
  /** The data rows whose date `restoreSwappedDates` changed. */
  swappedDateRows: SheetRow[];
}

type RowRole = 'dataRows' | 'totalRows' | 'captionRows' | null;

const TOTAL_LABEL = /^((grand|gr?|sub|net|day|daily|page|bill|month|monthly)[ .-]*)?totals?\W*$/;
/** Also "March total" and "Total for March", but not the customer "Total Fish Mart". */
const LOOSE_TOTAL_LABEL =
  /(^|\s|sub-?)totals?(\W*$| ?[:(]| (for|of|amount|sales|receipts|payments|expenses|outstanding|balance|dues?)\b)/;
const BALANCE_LABEL =
  /^(to |by )?(((opening|closing|op|cl|old|previous)\.? ?)?bal(ance)?|cash in hand|(balance |bal )?([bc]\/[fd]|(brought|carried) (forward|over)))\W*$/;
/** Below it a bank lists balances and counts, in columns that have nothing to do with the header. */
const STATEMENT_SUMMARY = /^(statement|account) summary\W*$/i;
const UNIT_LABEL =
  /^([([].*[)\]]|(in )?(rs\.?|inr|₹|kgs?|days|%|amount|text)|(rs\.?|inr|₹) ?\/ ?kg|[dmy]+([./-][dmy]+){2})?$/;
/** Also matches a row of zeros, which formulas leave below the last entry. */
const RULED_LINE = /^[0\s!-/:-@[-`{-~–—]*$/;
const FOOTER = /^((report )?(generated|printed|exported|prepared) (on|by|at)\b|page \d|\W*end of |\*|note ?:)/;
const DITTO_MARK = /^("|''|,,|〃|”|-do-|do\.?|ditto)$/i;

/** Returns '' if `field` has no column. */
export function getCell({ mapping }: Layout, row: SheetRow, field: Field): Cell {
  const columnIndex = mapping[field];
  return columnIndex === undefined ? '' : (row.cells[columnIndex] ?? '');
}

/** Returns '' if `field` has no column. */
export function getHeader({ headers, mapping }: Layout, field: Field): string {
  return headers[mapping[field] ?? -1] ?? '';
}

function createRowClassifier(layout: Layout): (row: SheetRow) => RowRole {
  const { sheet, sheetType, headerIndex, headers, mapping } = layout;
  const subjectField = ({ expenses: 'category', bank: 'note' } as Record<string, Field>)[sheetType] ?? 'customer';
  const joinCells = (row: SheetRow): string => row.cells.filter(isFilled).join();
  const titles = new Set(sheet.rows.slice(0, Math.max(headerIndex, 0)).map(joinCells));
  const getHeaderKey = memoize(normalizeHeader);
  const isDate = memoize(isDateCell);
  const getLabelRole = memoize((cell: Cell): RowRole => {
    const text = foldText(cell);
    if (TOTAL_LABEL.test(text)) return 'totalRows';
    return BALANCE_LABEL.test(text) ? 'captionRows' : null;
  });

  function isRepeatedHeader({ cells }: SheetRow): boolean {
    const isSame = (index: number): boolean => getHeaderKey(cells[index] ?? '') === getHeaderKey(headers[index] ?? '');
    return headerIndex >= 0 && Object.values(mapping).every(isSame);
  }

  function classifyUndatedRow(row: SheetRow): RowRole {
    const joined = joinCells(row);
    if (RULED_LINE.test(joined) || titles.has(joined) || isRepeatedHeader(row)) return null;
    const texts = row.cells.filter(isFilled).map(foldText);
    const isBelowHeader = row === sheet.rows[headerIndex + 1];
    if (isBelowHeader && (isSubheaderRow(row) || texts.every((text) => UNIT_LABEL.test(text)))) return null;

    const subject = foldText(getCell(layout, row, subjectField));
    const labels = subject === '' ? texts : [subject, foldText(getCell(layout, row, 'date'))];
    const hasPhone = isFilled(getCell(layout, row, 'phone'));
    if (!hasPhone && labels.some((label) => LOOSE_TOTAL_LABEL.test(label))) return 'totalRows';
    if (TOTAL_LABEL.test(texts[0] ?? '')) return 'totalRows';
    if (labels.some((label) => BALANCE_LABEL.test(label))) return 'captionRows';
    const isLoneText = texts.length === 1 && /[^\d\s.,-]{3}/.test(joined) && !isFilled(getCell(layout, row, 'item'));
    // A customer's row can be a name alone.
    return isLoneText && (sheetType !== 'customers' || FOOTER.test(texts[0] ?? '')) ? 'captionRows' : 'dataRows';
  }

  let isInSummary = false;
  return (row) => {
    if (sheetType === 'bank') {
      // A balance such as 45000 would pass for a date's serial number, so only a written date ends the summary.
      const date = getCell(layout, row, 'date');
      if (row.cells.some((cell) => STATEMENT_SUMMARY.test(String(cell)))) isInSummary = true;
      else if (isDate(date) && !/^[\d,]+(\.\d+)?$/.test(String(date))) isInSummary = false;
      if (isInSummary) return 'captionRows';
    }
    if (!isDate(getCell(layout, row, 'date'))) return classifyUndatedRow(row);
    if (getLabelRole(getCell(layout, row, 'item')) === 'totalRows') return 'totalRows';
    return getLabelRole(getCell(layout, row, subjectField)) ?? 'dataRows';
  };
}

function isDittoMark(cell: Cell): boolean {
  return typeof cell === 'string' && cell.length <= 5 && DITTO_MARK.test(cell);
}

function resolveDittoMarks(row: SheetRow, previousRow: SheetRow | undefined): SheetRow {
  if (!row.cells.some(isDittoMark)) return row;
  return {
    ...row,
    cells: row.cells.map((cell, index) => (isDittoMark(cell) ? (previousRow?.cells[index] ?? '') : cell)),
  };
}

export async function extractTable(layout: Layout, onProgress?: ProgressListener): Promise<Table> {
  const table: Table = {
    ...layout,
    dataRows: [],
    totalRows: [],
    captionRows: [],
    inheritedDateRows: [],
    swappedDateRows: [],
  };
  const classifyRow = createRowClassifier(layout);
  function appendRow(row: SheetRow): void {
    const role = classifyRow(row);
    if (role !== null) table[role].push(resolveDittoMarks(row, table.dataRows.at(-1)));
  }
  await processInBatches(
    layout.sheet.rows.slice(layout.headerIndex + 1),
    (rows) => rows.forEach(appendRow),
    onProgress,
  );
  return table;
}
