// What a column's values say about its field, whatever its header.

import { parseMethod, parsePlace, parseSide, parseStatus, parseUnit, parseVoucherType } from '../cells/keywords';
import type { Concept } from '../cells/lexicon';
import { foldText } from '../cells/text';
import { hasConcept, hasOnlyConcepts, parsePhrase } from '../cells/words';
import { DATE_FIELDS, type Field, NUMBER_FIELDS, UNREAD_FIELDS } from '../headers/headers';
import type { Cell } from '../sheet';
import { type ColumnProfile, isMostly } from './sample';

type ValueTest = (column: ColumnProfile) => boolean;

/** Whether the values count upwards in small steps, as serial and bill numbers do and amounts do not. */
function isSequence(cells: readonly Cell[], maxStep: number): boolean {
  const values = [...new Set(cells.map((cell) => Number(foldText(cell))))].sort((first, second) => first - second);
  const steps = values.slice(1).map((value, index) => value - (values[index] ?? 0));
  return values.every(Number.isInteger) && isMostly(steps, (step) => Number(step) <= maxStep);
}

/** A letter, a leading zero, or six digits that are not round make a cheque number or a reference. */
function isIdentifierColumn({ cells, kind }: ColumnProfile): boolean {
  if (cells.some((cell) => /^(?!rs|inr)[a-z]+[-/]?\d+$/.test(foldText(cell)))) return true;
  if (kind !== 'number') return isMostly(cells, (cell) => /\d/.test(foldText(cell)));
  return isSequence(cells, 4) || cells.every((cell) => /^(0\d+|\d{5,}[1-9]0?|\d{9,})$/.test(foldText(cell)));
}

function canParse(parseKeyword: (cell: Cell) => unknown): (cell: Cell) => boolean {
  return (cell) => parseKeyword(cell) !== null;
}

/** Like `canParse`, for a cell that holds the keyword and nothing else. */
function isKeyword(parseKeyword: (cell: Cell) => unknown): (cell: Cell) => boolean {
  return (cell) => parsePhrase(cell).unknownWords.length === 0 && parseKeyword(cell) !== null;
}

/** "Credit" without "Debit" says how someone buys, not on which side an amount is. */
function isSideColumn(column: ColumnProfile): boolean {
  const { cells, header } = column;
  const isSide = (cell: Cell): boolean => parseSide(cell) !== null && !hasConcept(parsePhrase(cell), 'pending', 'due');
  const hasDebit =
    hasConcept(header, 'debit', 'balance') || cells.some((cell) => isSide(cell) && !/^credit$/i.test(String(cell)));
  return hasDebit && !isCreditAndPaidColumn(column) && isMostly(cells, canParse(parseSide));
}

function isMethodColumn({ cells }: ColumnProfile): boolean {
  return cells.some(canParse(parseMethod)) && !cells.some((cell) => parseStatus(cell) === 'open');
}

/** Beside "Credit", "Received" marks a row as a payment, and not a bill as paid. */
function isCreditAndPaidColumn({ cells }: ColumnProfile): boolean {
  const hasWord = (...concepts: Concept[]): boolean =>
    cells.some((cell) => hasOnlyConcepts(parsePhrase(cell), ...concepts));
  return hasWord('credit', 'udhar') && hasWord('paid', 'payment', 'receipt');
}

/** A few unknown words, such as "S" and "R", are asked about. */
function isVoucherColumn({ cells, kind }: ColumnProfile): boolean {
  return cells.some(canParse(parseVoucherType)) || (kind === 'text' && new Set(cells.map(foldText)).size === 2);
}

const FIT_TESTS: Partial<Record<Field, ValueTest>> = {
  customer: (column) => column.kind === 'text' && column.descriptionShare < 1 / 3,
  customerNumber: ({ cells }) => cells.every((cell) => /^[1-9]\d{0,3}$/.test(foldText(cell))),
  item: ({ cells }) => isMostly(cells, (cell) => !/\d/.test(String(cell)) && hasConcept(parsePhrase(cell), 'species')),
  phone: ({ cells }) => cells.some((cell) => foldText(cell).replace(/\D/g, '').length >= 7),
  billNumber: isIdentifierColumn,
  paymentId: isIdentifierColumn,
  chequeNumber: isIdentifierColumn,
  reference: ({ cells }) => isMostly(cells, (cell) => String(cell).length >= 9),
  unit: ({ cells }) => cells.some(canParse(parseUnit)),
  method: isMethodColumn,
  status: (column) => isMostly(column.cells, canParse(parseStatus)) && !isCreditAndPaidColumn(column),
  place: ({ cells }) => isMostly(cells, isKeyword(parsePlace)),
  side: isSideColumn,
  balanceSide: isSideColumn,
  voucherType: isVoucherColumn,
};

/** Whether a column's values are what `field` holds. */
export function fitsField(column: ColumnProfile, field: Field): boolean {
  if (UNREAD_FIELDS.includes(field)) return true;
  if (NUMBER_FIELDS.includes(field)) return column.kind === 'number';
  if (DATE_FIELDS.includes(field)) return column.kind === 'date';
  return FIT_TESTS[field]?.(column) ?? column.kind === 'text';
}

function hasValueOf<Value>(cells: Cell[], parseKeyword: (cell: Cell) => Value, ...values: Value[]): boolean {
  return cells.some((cell) => values.includes(parseKeyword(cell)));
}

function hasOnlySides(column: ColumnProfile): boolean {
  const { cells } = column;
  return isSideColumn(column) && cells.every(canParse(parseSide)) && !hasValueOf(cells, parseStatus, 'settled');
}

/** Ticks, "yes" and letters such as "P" under an unknown header can mean that a bill is paid. */
export function isFlagColumn({ cells, kind, matches }: ColumnProfile): boolean {
  const isFlag = (cell: Cell): boolean => /^[a-z]{1,2}$/i.test(String(cell)) || parseStatus(cell) !== null;
  return kind === 'text' && matches.length === 0 && isMostly(cells, isFlag);
}

/** The fields that values alone can show, in order of precedence. */
export const VALUE_ONLY_TESTS: Partial<Record<Field, ValueTest>> = {
  date: ({ kind, matches }) => kind === 'date' && matches.length === 0,
  phone: ({ cells, matches }) =>
    matches.length === 0 &&
    isMostly(cells, (cell) => /^(\+\d{2}|0)?[6-9]\d{9}$/.test(foldText(cell).replace(/[ -]/g, ''))),
  voucherType: (column) =>
    isCreditAndPaidColumn(column) ||
    (column.cells.every(isKeyword(parseVoucherType)) &&
      hasValueOf(column.cells, parseVoucherType, 'sale') &&
      hasValueOf(column.cells, parseVoucherType, 'receipt', 'inOrOut', 'cashSale')),
  side: hasOnlySides,
  balanceSide: hasOnlySides,
  status: ({ cells }) =>
    isMostly(cells, canParse(parseStatus)) &&
    cells.some((cell) => parseStatus(cell) === 'open' && !hasOnlyConcepts(parsePhrase(cell), 'no')),
  method: ({ cells, matches }) => matches.length === 0 && isMostly(cells, isKeyword(parseMethod)),
  unit: ({ cells, kind }) =>
    kind === 'text' && cells.every((cell) => hasOnlyConcepts(parsePhrase(cell), 'weight', 'crate', 'piece')),
  item: (column) => fitsField(column, 'item'),
  note: (column) =>
    column.kind === 'text' && column.matches.length === 0 && column.descriptionShare >= 1 / 3 && !isFlagColumn(column),
};
