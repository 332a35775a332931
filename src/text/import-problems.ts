import type { Currency } from '../domain/currency';
import { BYTES_PER_MEGABYTE, type FileProblem } from '../importing/file/file-error';
import type { Field } from '../importing/table/headers';
import type { Layout } from '../importing/table/layout';
import type { CellProblem, RowError } from '../importing/table/row-error';
import { getColumnName, getFieldLabel } from './import-files';
import { describeViolation } from './violations';

const MAX_QUOTED_LENGTH = 40;

const FILE_MESSAGES = {
  empty: 'This file has no rows. Choose another one.',
  notUtf8:
    'This file is not UTF-8 text. Open it in Excel, choose Save As, and save it as “CSV UTF-8” or as an Excel workbook (.xlsx).',
  notSpreadsheet:
    'This file is not a spreadsheet, or it is damaged. Save it as an Excel workbook (.xlsx) or as “CSV UTF-8”, then try again.',
  passwordProtected:
    'This file has a password. Open it in Excel, remove the password under File, Info, Protect Workbook, and save it again.',
  unreadable: 'The phone could not open this file. Copy it to the phone, then try again.',
};

export function describeFileProblem(problem: FileProblem): string {
  switch (problem.code) {
    case 'tooLarge':
      return `This file is larger than ${problem.maxBytes / BYTES_PER_MEGABYTE} MB. Split it, such as by year, and import each part.`;
    case 'tooLargeUnpacked':
      return `This workbook unpacks to more than ${problem.maxBytes / BYTES_PER_MEGABYTE} MB. Save the sheet you need as “CSV UTF-8”, or split it.`;
    case 'unbalancedQuote':
      return `Row ${problem.rowNumber} has a stray quotation mark ("), so the rows after it cannot be told apart. Remove it, then try again.`;
    default:
      return FILE_MESSAGES[problem.code];
  }
}

export function describeMissingFields({ sheetType }: Layout, fields: readonly Field[]): string {
  const labels = fields.map((field) =>
    sheetType === 'sales' && field === 'amount' ? 'Amount (or Quantity and Rate)' : getFieldLabel(sheetType, field),
  );
  return `A column is needed for: ${labels.join(', ')}.`;
}

/** Returns the sheet's own name for the column of `field`. */
export function getFieldColumnName({ sheetType, headers, mapping }: Layout, field: Field): string {
  const columnIndex = mapping[field];
  return columnIndex === undefined ? getFieldLabel(sheetType, field) : getColumnName(headers, columnIndex);
}

const KEYWORD_HINTS: Partial<Record<Field, string>> = {
  method: 'cash, cheque or transfer',
  place: 'field or office',
  unit: 'kg, crate or piece',
  quantity: 'in kg, crates or pieces',
  rate: 'a rate for a kg, crate or piece',
  side: 'Dr or Cr',
};

const CELL_MESSAGES: Record<CellProblem, (quoted: string, hint?: string) => string> = {
  empty: () => 'The cell is empty.',
  errorValue: (quoted) => `${quoted} is a spreadsheet error. Type the value itself.`,
  notNumber: (quoted) => `${quoted} is not a number, or has a comma or dot out of place.`,
  otherCurrency: (quoted) => `${quoted} is not in the currency of these books.`,
  notDate: (quoted) => `${quoted} is not a real date with a day, month and year.`,
  notPhone: (quoted) => `${quoted} is not a phone number.`,
  unknownPhone: (quoted) => `No customer has the number ${quoted}, and the row has no name.`,
  lostDigits: (quoted) => `${quoted} has lost its last digits. Set the column to Text and type it again.`,
  unknownKeyword: (quoted, hint) => `${quoted} is not ${hint}.`,
  otherVoucherType: (quoted) => `${quoted} is another kind of entry.`,
  partsMismatch: (quoted) => `The other amounts in the row do not add up to ${quoted}.`,
  extraCells: () => 'The row has more cells than the header. Put quotation marks around a name or amount with a comma.',
  openingBalanceExists: () => 'This customer already has a different opening balance. Change it in their ledger.',
};

export interface RowMessage {
  title: string;
  message: string;
}

/** "Row 57, Rate" and its cause. */
export function describeRowError(
  { row, rows, field, columnIndex, cause }: RowError,
  source: Layout & { currency: Currency },
): RowMessage {
  const mapping = field === null || columnIndex === undefined ? source.mapping : { [field]: columnIndex };
  const cell = field === null ? '' : String(row.cells[mapping[field] ?? -1] ?? '');
  const quoted = `“${cell.length > MAX_QUOTED_LENGTH ? `${cell.slice(0, MAX_QUOTED_LENGTH)}…` : cell}”`;
  const reason =
    typeof cause === 'string'
      ? CELL_MESSAGES[cause](quoted, field === null ? undefined : KEYWORD_HINTS[field])
      : (cell === '' ? '' : `${quoted}: `) + describeViolation(cause, source.currency);
  return {
    title:
      field === null
        ? `Row ${row.rowNumber}`
        : `Row ${row.rowNumber}, ${getFieldColumnName({ ...source, mapping }, field)}`,
    message: rows.length > 1 ? `${reason} All ${rows.length} rows of this bill are skipped.` : reason,
  };
}
