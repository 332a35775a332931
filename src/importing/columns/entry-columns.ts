// Decides the figures of a sales or payments sheet: tries each way of reading a line, keeps the one that the most
// columns confirm, and marks as doubtful whatever neither an equation nor a plain header accounts for.

import { sumBy } from '../../lib/collections';
import { parseInEitherOrder } from '../cells/dates';
import { findUnit } from '../cells/keywords';
import { cleanText } from '../cells/text';
import { hasConcept, hasOnlyConcepts } from '../cells/words';
import { type Field, PAID_FIELDS, QUANTITY_FIELDS, type SheetType } from '../headers/headers';
import { getNameKey } from '../records/party';
import { isFilled } from '../sheet';
import { getCell, getInheritedCell, hasColumn } from '../table/layout';
import { createVoucherTypeReader } from '../table/row-checks';
import type { Table } from '../table/table';
import { confirmSums, type RowStructure } from './bill-arithmetic';
import {
  assignField,
  canAssign,
  explainLeftovers,
  type FigureColumn,
  filterColumns,
  hasFigures,
  isExclusive,
  mayBe,
} from './figures';
import { calculateLines, confirmProduct, confirmWeights, type Hypothesis, listLineHypotheses } from './line-arithmetic';
import { findColumn, isNamedExactly, type MatchedColumn } from './match-columns';
import { isHeaderInsufficient } from './unconfirmed-columns';

/** Bounds the search in a sheet with many columns. */
const MAX_HYPOTHESIS_COUNT = 16;

function getRowStructure(table: Table): RowStructure {
  const getVoucherType = createVoucherTypeReader(table);
  const dates = table.dataRows.flatMap((row) => parseInEitherOrder(getCell(table, row, 'date'), {}) ?? []);
  const isOldestFirst = (dates[0] ?? '') < (dates.at(-1) ?? '');
  const structure: RowStructure = { accounts: [], entries: [], isPayment: [], isOldestFirst };
  for (const [rowIndex, row] of table.dataRows.entries()) {
    const name = getNameKey(cleanText(getInheritedCell(table, row, 'customer')));
    const billNumber = getCell(table, row, 'billNumber');
    const previousRow = table.dataRows[rowIndex - 1];
    const isFurtherLine = isFilled(billNumber)
      ? previousRow && billNumber === getCell(table, previousRow, 'billNumber')
      : name === '';
    const entry = isFurtherLine ? structure.entries.at(-1) : undefined;
    if (entry) entry.push(rowIndex);
    else structure.entries.push([rowIndex]);
    structure.accounts.push(name === '' ? (structure.accounts.at(-1) ?? '') : name);
    structure.isPayment.push(getVoucherType(row) === 'receipt');
  }
  return structure;
}

function findFreeColumn(columns: FigureColumn[], ...fields: Field[]): FigureColumn | undefined {
  const [column, rival] = columns.filter((candidate) => candidate.field === null && mayBe(candidate, ...fields));
  return rival ? undefined : column;
}

/** Gives the sheet the one figure that it cannot do without, if a single column can be that. */
function assignRequiredFigure(columns: FigureColumn[], sheetType: SheetType): void {
  const amount = findColumn(columns, 'amount', 'total');
  const credit = columns.find(
    (column) => column.field === null && hasOnlyConcepts(column.header, 'credit', 'amount') && mayBe(column, 'paid'),
  );
  if (amount && credit && (hasConcept(amount.header, 'debit') || isExclusive(amount, credit))) credit.field = 'paid';

  if (sheetType === 'payments' && !findColumn(columns, ...PAID_FIELDS)) {
    const isBill = !amount || hasConcept(amount.header, 'bill', 'sale') || calculateLines(columns) !== null;
    const paid = findFreeColumn(columns, 'paid') ?? (isBill ? findFreeColumn(columns, 'amount', 'total') : amount);
    if (paid) assignField(columns, paid, 'paid');
    // Of "Amount" and "Net amount", either can be what was received.
    const rival = paid === amount ? findColumn(columns, 'total') : undefined;
    if (rival && !hasConcept(rival.header, 'bill') && !rival.isPinned) rival.field = null;
  } else if (
    sheetType === 'payments' &&
    amount &&
    !calculateLines(columns) &&
    !findColumn(columns, 'paid', 'pending', 'balance')
  ) {
    if (!hasConcept(amount.header, 'bill', 'sale', 'debit', 'udhar')) assignField(columns, amount, 'paidTotal');
  } else if (sheetType === 'sales' && !amount && !findColumn(columns, 'rate')) {
    // A list of unpaid bills has only what is pending, and perhaps an "Opening amount".
    const unpaid =
      columns.some((column) => column.field === null && hasFigures(column)) || findColumn(columns, ...PAID_FIELDS)
        ? undefined
        : findColumn(columns, 'pending');
    const billed =
      findFreeColumn(columns, 'amount', 'total') ?? (unpaid && findColumn(columns, 'oldBalance', 'pending'));
    // Only an equation can show that "Auction rate" is the whole amount.
    if (billed && !hasConcept(billed.header, 'rate', 'per')) assignField(columns, billed, 'amount');
  }
}

/** The rate's header can name the unit that it is for. A tare comes off a weight that is not called net. */
function assignPricedQuantity(columns: FigureColumn[]): void {
  const rate = findColumn(columns, 'rate');
  const rateUnit = rate ? findUnit(rate.header) : null;
  const priced = filterColumns(columns, 'otherQuantity').find(
    ({ header }) => rateUnit !== null && findUnit(header) === rateUnit,
  );
  const quantity = findColumn(columns, 'quantity');
  if (!quantity) return;
  if (priced && findUnit(quantity.header) !== rateUnit) {
    assignField(columns, quantity, 'otherQuantity');
    assignField(columns, priced, 'quantity');
  } else if (
    findColumn(columns, 'tare') &&
    !findColumn(columns, 'grossQuantity') &&
    !hasConcept(quantity.header, 'net')
  ) {
    const isAfterTare = filterColumns(columns, 'tare').some(({ index }) => index < quantity.index);
    if (!isAfterTare) assignField(columns, quantity, 'grossQuantity');
  }
}

/** "Less" is weight next to a gross weight, and money after the amount. Anywhere else it takes an equation. */
function assignDeductions(columns: FigureColumn[]): void {
  const gross = findColumn(columns, 'grossQuantity');
  const amount = findColumn(columns, 'amount', 'total');
  for (const column of columns.filter(
    ({ field, header }) =>
      field === null && hasOnlyConcepts(header, 'less', 'returned', 'amount') && hasConcept(header, 'less', 'returned'),
  )) {
    if (gross && column.index === gross.index + 1) column.field = 'tare';
    else if (amount && (column.index > amount.index || !calculateLines(columns))) column.field = 'discount';
  }
}

/** Returns null unless an equation supports every departure from the headers. */
function evaluateHypothesis(
  initial: FigureColumn[],
  hypothesis: Hypothesis,
  structure: RowStructure,
): FigureColumn[] | null {
  const columns = initial.map((column) => ({ ...column }));
  for (const [columnIndex, field] of hypothesis) {
    const column = columns.find(({ index }) => index === columnIndex);
    if (!column || !canAssign(columns, column, field)) return null;
    assignField(columns, column, field);
  }
  confirmProduct(columns);
  confirmWeights(columns);
  assignDeductions(columns);
  confirmSums(columns, structure);
  const isSupported = ([columnIndex]: Hypothesis[number]): boolean =>
    columns.some(({ index, isConfirmed }) => index === columnIndex && isConfirmed);
  if (!hypothesis.every(isSupported)) return null;

  // Once an amount shows which quantity is priced, any other one only describes the line.
  const isPriced = findColumn(columns, 'rate')?.isConfirmed ?? findColumn(columns, 'amount', 'total') !== undefined;
  for (const column of columns.filter(({ field }) => field === null)) {
    if (isPriced && isNamedExactly(column, ...QUANTITY_FIELDS)) column.field = 'otherQuantity';
  }
  // The rate of a tax that other columns give in parts.
  if (filterColumns(columns, 'charge').some(({ isConfirmed }) => isConfirmed)) {
    for (const column of columns)
      if (column.isPercent && !column.isConfirmed) assignField(columns, column, 'calculated');
  }
  explainLeftovers(columns);
  for (const column of columns.filter(({ isConfirmed, isPinned }) => !isConfirmed && !isPinned).filter(hasFigures)) {
    column.isDoubtful ||= isHeaderInsufficient(columns, column);
  }
  return columns;
}

/** A ledger kept from the customer's side has bills under "Credit". */
function listSwapHypotheses(columns: FigureColumn[]): Hypothesis[] {
  const [debit, credit] = [findColumn(columns, 'amount'), findColumn(columns, 'paid')];
  if (!debit || !credit || !hasConcept(debit.header, 'debit') || !hasConcept(credit.header, 'credit')) return [];
  return [
    [
      [credit.index, 'amount'],
      [debit.index, 'paid'],
    ],
  ];
}

/** More confirmed columns win, then fewer doubts. */
function isBetter(candidate: FigureColumn[], best: FigureColumn[]): boolean {
  const countConfirmed = (columns: FigureColumn[]): number => columns.filter(({ isConfirmed }) => isConfirmed).length;
  const countDoubts = (columns: FigureColumn[]): number => columns.filter(({ isDoubtful }) => isDoubtful).length;
  if (countConfirmed(candidate) !== countConfirmed(best)) return countConfirmed(candidate) > countConfirmed(best);
  return countDoubts(candidate) < countDoubts(best);
}

export function solveEntryColumns(initial: FigureColumn[], table: Table): FigureColumn[] {
  const structure = getRowStructure(table);
  assignPricedQuantity(initial);
  assignRequiredFigure(initial, table.sheetType);
  let best = evaluateHypothesis(initial, [], structure) ?? initial;
  if (best.every(({ isConfirmed }) => isConfirmed)) return best;
  for (const hypothesis of [...listSwapHypotheses(initial), ...listLineHypotheses(initial)].slice(
    0,
    MAX_HYPOTHESIS_COUNT,
  )) {
    const candidate = evaluateHypothesis(initial, hypothesis, structure);
    if (candidate && isBetter(candidate, best)) best = candidate;
  }
  return best;
}

/** Returns the columns that the rows, taken together, speak against. */
export function listImplausibleColumns(
  table: Table,
  columns: MatchedColumn[],
  figures: FigureColumn[],
): MatchedColumn[] {
  // A figure that only total rows carry, such as what was paid under each bill's total, would be lost.
  const onlyInTotals = filterColumns(figures, ...PAID_FIELDS, 'pending', 'charge', 'discount').filter(
    (column) =>
      !hasFigures(column) && table.totalRows.some(({ cells }) => /[1-9]/.test(String(cells[column.index] ?? ''))),
  );
  const [amount, paid] = [findColumn(figures, 'amount', 'total'), findColumn(figures, 'paid')];
  if (!amount || !paid || !hasFigures(amount) || !hasFigures(paid) || hasColumn(table, 'voucherType'))
    return onlyInTotals;

  // In one customer's ledger, the "name" of a payment is never the "name" of a bill.
  const customer = findColumn(columns, 'customer');
  const { accounts } = getRowStructure(table);
  const buyers = new Set(accounts.filter((_, rowIndex) => amount.values[rowIndex] !== 0));
  const hasPayingBuyer = accounts.some((account, rowIndex) => paid.values[rowIndex] !== 0 && buyers.has(account));
  const isNotCustomer = customer !== undefined && !isNamedExactly(customer, 'customer') && !hasPayingBuyer;

  const isReversed =
    hasConcept(paid.header, 'credit') && !paid.isConfirmed && sumBy(paid.values, Number) > sumBy(amount.values, Number);
  return [...onlyInTotals, ...(isNotCustomer ? [customer] : []), ...(isReversed ? [amount, paid] : [])];
}
