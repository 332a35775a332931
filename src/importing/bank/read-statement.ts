import type { BankLine } from '../../books/imports/bank-matches';
import type { Money } from '../../domain/money';
import { sumBy } from '../../lib/collections';
import type { ProgressListener } from '../../lib/progress';
import { normalizeReference } from '../cells/text';
import type { ReadSettings, Source } from '../records/source';
import type { SheetRow } from '../sheet';
import type { Layout } from '../table/layout';
import type { RowError } from '../table/row-error';
import { createUniqueKeyTest, type LineText } from './line-text';
import { type BalanceCheck, checkRunningBalance } from './running-balance';
import { readStatementRows, type StatementRow } from './statement-rows';

export interface StatementLine extends BankLine, LineText {
  /** Unique in the statement. */
  id: number;
  rowNumber: number;
}

export interface Statement {
  source: Source;
  /** Credits and withdrawals, in the sheet's order. */
  lines: StatementLine[];
  /** The sum of the credits. */
  amount: Money;
  errors: RowError[];
  /** Set if the running balance goes against the headers. It names what decided which lines are credits. */
  sidesDecidedBy: 'balance' | 'headers' | null;
  /** The rows whose balance does not follow from the one before: a line is missing or misread there. */
  unbalancedRows: SheetRow[];
}

const CREDIT_WORDS = /^(by|dep)\b|\b(cash|chq|cheque) dep(osit)?\b(?! re?t)|\b(upi|neft|rtgs|imps)[ /-]cr\b/i;
const WITHDRAWAL_WORDS = /^(to|wdl)\b|\b(atm|atw|nwd|pos|charges|chgs|chrg)\b|\b(upi|neft|rtgs|imps)[ /-]dr\b/i;
const LOAN_ACCOUNT_TITLE = /\b(over ?draft|cash credit)\b(?! limit)|\b(od|cc) (a\/c|acc)/i;

/** An overdraft account can state what is owed to the bank as a plain number, which every deposit lowers. */
function isUnsignedOverdraft({ sheet, headerIndex }: Source, rows: readonly StatementRow[]): boolean {
  const agreement = sumBy(rows, ({ amounts: [amount = 0], text: { narration } }) => {
    const wordedSign = Number(CREDIT_WORDS.test(narration)) - Number(WITHDRAWAL_WORDS.test(narration));
    return wordedSign * Math.sign(amount);
  });
  if (agreement !== 0) return agreement > 0;
  return sheet.rows.slice(0, Math.max(headerIndex, 0)).some(({ cells }) => LOAN_ACCOUNT_TITLE.test(cells.join(' ')));
}

function buildLines(rows: readonly StatementRow[], isReversed: (row: StatementRow) => boolean): StatementLine[] {
  const isUniqueKey = createUniqueKeyTest(rows.map(({ text }) => text));
  const lines: StatementLine[] = [];
  for (const row of rows) {
    const { rowNumber, date, text } = row;
    const reference =
      text.references.find((candidate) => isUniqueKey(normalizeReference(candidate))) ?? text.chequeNumber;
    for (const amount of row.amounts) {
      const isCredit = amount > 0 !== isReversed(row);
      lines.push({ id: lines.length, rowNumber, date, amount: Math.abs(amount), isCredit, reference, ...text });
    }
  }
  return lines;
}

function sumCredits(lines: readonly StatementLine[]): Money {
  return sumBy(lines, ({ amount, isCredit }) => (isCredit ? amount : 0));
}

/** Whether the amounts stand in one column with no sign or mark, so that only the balance can give their sides. */
function lacksSides({ mapping }: Source, rows: readonly StatementRow[]): boolean {
  const hasSideColumn = 'credit' in mapping || 'debit' in mapping || 'side' in mapping;
  return !hasSideColumn && rows.every(({ amounts: [amount = 0] }) => amount > 0);
}

/** Among amounts that lack sides, one proven withdrawal means that a row with no proof of its own may be one too. */
function findUnknownSideRows(rows: readonly StatementRow[], check: BalanceCheck): Set<number> {
  const { agreeingRowNumbers, opposedRowNumbers } = check;
  const hasProof = ({ rowNumber, text }: StatementRow): boolean =>
    agreeingRowNumbers.has(rowNumber) || opposedRowNumbers.has(rowNumber) || CREDIT_WORDS.test(text.narration);
  return new Set(rows.filter((row) => opposedRowNumbers.size > 0 && !hasProof(row)).map((row) => row.rowNumber));
}

/** Reads every line of a statement. The running balance, where there is one, confirms or overturns their sides. */
export async function readStatement(
  layout: Layout<'bank'>,
  settings: ReadSettings,
  onProgress?: ProgressListener,
): Promise<Statement> {
  const { source, records: rows, errors, movements } = await readStatementRows(layout, settings, onProgress);
  const [firstDate = '', lastDate = ''] = [rows[0]?.date, rows.at(-1)?.date];
  const check = checkRunningBalance(movements, firstDate === lastDate ? undefined : firstDate > lastDate);
  const hasSides = !lacksSides(source, rows);
  const isInConflict = hasSides && check.isSwapped;
  const isSwapped = isInConflict && !isUnsignedOverdraft(source, rows);
  const unknownSideRows = findUnknownSideRows(hasSides ? [] : rows, check);
  const sideErrors = source.dataRows
    .filter((row) => unknownSideRows.has(row.rowNumber))
    .map((row): RowError => ({ row, rows: [row], field: 'amount', cause: 'unknownSide' }));
  const readableRows = rows.filter((row) => !unknownSideRows.has(row.rowNumber));
  const lines = buildLines(readableRows, ({ rowNumber }) =>
    hasSides ? isSwapped : check.opposedRowNumbers.has(rowNumber),
  );
  const sidesDecidedBy = isSwapped ? 'balance' : 'headers';
  return {
    source,
    lines,
    amount: sumCredits(lines),
    errors: [...errors, ...sideErrors],
    sidesDecidedBy: isInConflict ? sidesDecidedBy : null,
    unbalancedRows: source.dataRows.filter((row) => check.mismatchedRowNumbers.has(row.rowNumber)),
  };
}

/** Returns the other reading of a statement whose balance and headers disagree. */
export function swapSides(statement: Statement): Statement {
  const lines = statement.lines.map((line) => ({ ...line, isCredit: !line.isCredit }));
  const sidesDecidedBy = statement.sidesDecidedBy === 'balance' ? 'headers' : 'balance';
  return { ...statement, lines, amount: sumCredits(lines), sidesDecidedBy };
}
