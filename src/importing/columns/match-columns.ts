// The first stage of a suggestion: fields from each column's header and values. Figures get a field here only from an
// exact header. The arithmetic then confirms it, overturns it or supplies one.

import { parseVoucherType } from '../cells/keywords';
import { hasConcept, hasOnlyConcepts, parsePhrase } from '../cells/words';
import {
  allowsManyColumns,
  type Field,
  type HeaderMatch,
  listFields,
  matchHeader,
  NUMBER_FIELDS,
  PAID_FIELDS,
  type SheetType,
} from '../headers/headers';
import type { LedgerName } from '../table/titles';
import { type ColumnProfile, isMostly } from './sample';
import { fitsField, isFlagColumn, VALUE_ONLY_TESTS } from './value-tests';

export interface MatchedColumn extends ColumnProfile {
  field: Field | null;
  /** Whether the owner chose the field. */
  isPinned: boolean;
  isDoubtful: boolean;
}

export function findColumn<Column extends MatchedColumn>(columns: Column[], ...fields: Field[]): Column | undefined {
  return fields.map((field) => columns.find((column) => column.field === field)).find((column) => column !== undefined);
}

function isAvailable(columns: MatchedColumn[], field: Field): boolean {
  return allowsManyColumns(field) || !findColumn(columns, field);
}

const FREE_TEXT_FIELDS: Field[] = ['customer', 'item', 'area', 'address', 'category', 'bank', 'note', 'status'];

function isPlainMatch(column: ColumnProfile, { field, quality }: HeaderMatch): boolean {
  if (quality === 'ambiguous') return !NUMBER_FIELDS.includes(field) && fitsField(column, field);
  const isText = FREE_TEXT_FIELDS.includes(field) && column.kind === 'text';
  const isIdentifier = ['billNumber', 'paymentId', 'chequeNumber', 'reference', 'taxNumber'].includes(field);
  return quality === 'exact' && (isText || isIdentifier || fitsField(column, field));
}

/** An exact header holds although its values do not fit, so that they are reported. Figures are never read as text. */
function isUnfitMatch(sheetType: SheetType, { kind }: ColumnProfile, { field, quality }: HeaderMatch): boolean {
  // A narration such as "UPI/607011110002" looks like a figure with its currency.
  return quality === 'exact' && (sheetType === 'bank' || kind !== 'number' || !FREE_TEXT_FIELDS.includes(field));
}

function isPartialMatch(sheetType: SheetType, column: ColumnProfile, { field }: HeaderMatch): boolean {
  if (field === 'ignored') return hasConcept(column.header, 'number', 'serial', 'unrelated');
  // A bank statement's figures are checked by its running balance instead.
  if (NUMBER_FIELDS.includes(field) && sheetType !== 'bank') return false;
  return !['customer', 'customerNumber', 'voucherType'].includes(field) && fitsField(column, field);
}

/** Each field in turn takes its best free column, or all of them if it allows many. */
function assignMatches(
  sheetType: SheetType,
  columns: MatchedColumn[],
  accepts: (column: ColumnProfile, match: HeaderMatch) => boolean,
): void {
  for (const field of listFields(sheetType)) {
    const ranked = columns
      .flatMap((column) => column.matches.filter((match) => match.field === field).map((match) => ({ column, match })))
      .sort((first, second) => first.match.rank - second.match.rank);
    for (const { column, match } of ranked) {
      if (column.field === null && isAvailable(columns, field) && accepts(column, match)) column.field = field;
    }
  }
}

/** A column of notes gives way, since "Remarks" often holds nothing but "Paid" and "Pending". A narration stays. */
function assignByValues(sheetType: SheetType, columns: MatchedColumn[]): void {
  for (const [field, test] of Object.entries(VALUE_ONLY_TESTS) as [Field, (column: ColumnProfile) => boolean][]) {
    if (!listFields(sheetType).includes(field) || !isAvailable(columns, field)) continue;
    const isFree = (column: MatchedColumn): boolean =>
      column.field === null || (column.field === 'note' && !column.isPinned && sheetType !== 'bank');
    const column = columns.find((candidate) => isFree(candidate) && candidate.kind !== 'empty' && test(candidate));
    if (column) column.field = field;
  }
}

/** A lone Dr / Cr column belongs to the balance if it stands nearer to that, or the amounts show their own side. */
function reassignSide(sheetType: SheetType, columns: MatchedColumn[]): void {
  const side = findColumn(columns, 'side');
  if (!side || side.isPinned || findColumn(columns, 'balanceSide')) return;
  const amount = findColumn(columns, 'amount', 'total');
  const getDistance = (column: MatchedColumn | undefined): number =>
    Math.abs((column?.index ?? Infinity) + 0.25 - side.index);
  const isSigned = amount?.cells.some((cell) => /^-\d/.test(String(cell))) === true && getDistance(amount) > 1.25;
  const hasBothSides = sheetType !== 'bank' && columns.some(({ header }) => hasOnlyConcepts(header, 'credit', 'paid'));
  if (isSigned || hasBothSides || getDistance(findColumn(columns, 'balance', 'pending')) < getDistance(amount)) {
    side.field = 'balanceSide';
  }
}

/** "Bill" is the bill's number if it stands before the customer or item, and another column has its amount. */
function reassignBillColumn(columns: MatchedColumn[]): void {
  const bill = findColumn(columns, 'total');
  if (!bill || bill.isPinned || !hasOnlyConcepts(bill.header, 'bill') || findColumn(columns, 'billNumber')) return;
  const isLeading = bill.index < (findColumn(columns, 'item', 'customer', 'note')?.index ?? 0);
  if (isLeading && findColumn(columns, 'amount', 'rate')) bill.field = 'billNumber';
}

/** "Description" is the item beside a quantity, unless it names each entry's kind. Otherwise it is read with any remarks. */
function assignDetails(columns: MatchedColumn[]): void {
  const details = columns.find(
    ({ field, isPinned, kind, header }) =>
      (field ?? 'note') === 'note' && !isPinned && kind === 'text' && hasOnlyConcepts(header, 'details'),
  );
  if (!details) return;
  const namesKinds = details.cells.some((cell) => parseVoucherType(cell) === 'sale');
  details.field = findColumn(columns, 'quantity') && !findColumn(columns, 'item') && !namesKinds ? 'item' : 'note';
}

function guessCategoryColumn(columns: MatchedColumn[]): void {
  const unnamed = columns.find(
    ({ field, kind, matches }) => (field ?? 'note') === 'note' && kind === 'text' && matches.length === 0,
  );
  if (unnamed?.cells.some((cell) => hasConcept(parsePhrase(cell), 'charge'))) unnamed.field = 'category';
}

/** In Tally's ledgers, "Particulars" spans a column of "To" and "By" and the column after it. */
function movePrefixedHeaders(columns: MatchedColumn[]): void {
  for (const [index, column] of columns.entries()) {
    const next = columns[index + 1];
    const isUnnamed = next?.header.concepts.length === 0 && next.header.unknownWords.length === 0;
    if (!next || !isUnnamed || !isMostly(column.cells, (cell) => /^(to|by|dr|cr)$/i.test(String(cell)))) continue;
    if (!hasConcept(column.header, 'details')) continue;
    Object.assign(next, { header: column.header, matches: column.matches });
    column.field ??= 'ignored';
  }
}

/** Takes an unnamed column of text as the customers, unless a title says whose ledger the sheet is. */
function guessCustomerColumn(columns: MatchedColumn[], ledgerName: LedgerName | null): void {
  const candidates = columns.filter((column) => column.field === null && fitsField(column, 'customer'));
  const hasShops = ({ cells }: MatchedColumn): boolean => cells.some((cell) => hasConcept(parsePhrase(cell), 'shop'));
  const likely = candidates.filter((column) => hasConcept(column.header, 'customer') || hasShops(column));
  const [column, rival] = likely.length > 0 ? likely : candidates;
  if (!column || (likely.length === 0 && ledgerName?.label === 'before')) return;
  column.field = 'customer';
  column.isDoubtful = rival !== undefined || (likely.length === 0 && ledgerName !== null);
}

function checkCustomerColumn(columns: MatchedColumn[], customer: MatchedColumn, ledgerName: LedgerName | null): void {
  // Two tables side by side have a second column of the same names.
  for (const column of columns.filter(({ field }) => field === null)) {
    const isCopy = column.cells.every((cell, index) => cell === customer.cells[index]);
    const hasSameHeader = JSON.stringify(column.header) === JSON.stringify(customer.header);
    const hasSameNames = !hasConcept(column.header, 'by') && column.cells.some((cell) => customer.cells.includes(cell));
    column.isDoubtful ||= !isCopy && (hasSameHeader || hasSameNames);
  }
  if (customer.isPinned || isNamedExactly(customer, 'customer') || findColumn(columns, 'voucherType')) return;
  customer.isDoubtful ||= ledgerName?.label === 'before' || customer.descriptionShare >= 0.1;
}

export function isNamedExactly({ matches }: ColumnProfile, ...fields: Field[]): boolean {
  return matches.some(({ field, quality }) => quality === 'exact' && fields.includes(field));
}

export function matchColumns(
  sheetType: SheetType,
  profiles: Omit<ColumnProfile, 'matches'>[],
  context: { pinnedFields: Record<number, Field>; ledgerName: LedgerName | null },
): MatchedColumn[] {
  const columns = profiles.map((profile): MatchedColumn => {
    const field = context.pinnedFields[profile.index] ?? null;
    const matches = matchHeader(sheetType, profile.header);
    return { ...profile, matches, field, isPinned: field !== null, isDoubtful: false };
  });
  movePrefixedHeaders(columns);
  assignMatches(sheetType, columns, isPlainMatch);
  assignMatches(sheetType, columns, (column, match) => isUnfitMatch(sheetType, column, match));
  assignByValues(sheetType, columns);
  assignMatches(sheetType, columns, (column, match) => isPartialMatch(sheetType, column, match));
  reassignSide(sheetType, columns);
  reassignBillColumn(columns);
  if (sheetType === 'sales' || sheetType === 'payments') assignDetails(columns);

  const otherDate = findColumn(columns, 'date', 'paymentDate', 'chequeDate');
  if (otherDate && !otherDate.isPinned && sheetType === 'payments') otherDate.field = 'date';
  if (sheetType === 'expenses' && !findColumn(columns, 'category', 'categoryAmount')) guessCategoryColumn(columns);
  if (sheetType === 'sales' && !findColumn(columns, ...PAID_FIELDS, 'pending', 'balance', 'status')) {
    for (const column of columns) column.isDoubtful = column.field === null && isFlagColumn(column);
  }
  if (listFields(sheetType).includes('customer')) {
    const ledgerName = sheetType === 'customers' ? null : context.ledgerName;
    if (!findColumn(columns, 'customer')) guessCustomerColumn(columns, ledgerName);
    const customer = findColumn(columns, 'customer');
    if (customer) checkCustomerColumn(columns, customer, ledgerName);
  }
  return columns;
}
