import type { StatementCredit } from '../../books/imports/bank-matches';
import { type Money, requirePositiveAmount } from '../../domain/money';
import { MAX_NAME_LENGTH } from '../../domain/strings';
import { sumBy } from '../../lib/collections';
import type { ProgressListener } from '../../lib/progress';
import { parseIdentifier } from '../cells/text';
import {
  createEntryDateReader,
  createSource,
  type ParseResult,
  parseRows,
  type ReadSettings,
  type Source,
} from '../records/source';
import type { SheetRow } from '../sheet';
import { createMoneyReader, createTextReader } from '../table/columns';
import { getCell, type Layout } from '../table/layout';
import { CellError } from '../table/row-error';

export interface BankCredit extends StatementCredit {
  rowNumber: number;
  narration: string;
  /** The reference, cheque number and narration cells together. */
  searchText: string;
}

export interface Statement extends ParseResult<BankCredit> {
  source: Source;
  /** The sum of the credits. */
  amount: Money;
}

/** Shorter runs of digits in a narration are dates, branch codes and the like. */
const NARRATION_REFERENCE = /\b[a-z]{0,6}\d{9,}\b/i;
const CHEQUE_NARRATION = /\b(?:chq|cheque|clg|clearing|cts)\b/i;
const CHEQUE_NUMBER = /\b0*(\d{6})\b|^(\d{1,5})$/;

function createCreditParser(source: Source): (row: SheetRow) => BankCredit[] {
  const readDate = createEntryDateReader(source);
  const readNarration = createTextReader(source, 'note');
  const amountField = 'credit' in source.mapping ? 'credit' : 'amount';
  const readAmount = createMoneyReader(source, amountField, 'credit');
  const readDebit = createMoneyReader(source, 'debit', 'debit');

  /** Returns null for a withdrawal. */
  function readCreditAmount(row: SheetRow): Money | null {
    const amount = readAmount(row);
    if ((amount ?? 0) === 0 && readDebit(row) !== null) return null;
    if (amount === null) throw new CellError('empty', amountField);
    return amountField === 'amount' && amount < 0 ? null : requirePositiveAmount(amount, amountField);
  }

  /** Banks fill an unused reference with zeros or a word. One that lost its digits is as good as none. */
  function readReference(row: SheetRow, field: 'reference' | 'chequeNumber'): string | null {
    const text = parseIdentifier(getCell(source, row, field)) ?? '';
    return /[1-9]/.test(text) ? text.slice(0, MAX_NAME_LENGTH) : null;
  }

  return (row) => {
    const amount = readCreditAmount(row);
    if (amount === null) return [];
    const narration = readNarration(row) ?? '';
    const chequeCell = readReference(row, 'chequeNumber');
    const referenceCell = readReference(row, 'reference');
    const chequeTexts = CHEQUE_NARRATION.test(narration) ? [chequeCell, referenceCell, narration] : [chequeCell];
    const chequeMatch = chequeTexts.map((text) => CHEQUE_NUMBER.exec(text ?? '')).find((match) => match !== null);
    const chequeNumber = chequeMatch?.[1] ?? chequeMatch?.[2] ?? null;
    const reference =
      referenceCell ??
      chequeCell ??
      chequeNumber ??
      NARRATION_REFERENCE.exec(narration)?.[0].slice(0, MAX_NAME_LENGTH) ??
      null;
    const searchText = [referenceCell, chequeCell, narration].join(' ');
    return [{ rowNumber: row.rowNumber, date: readDate(row), amount, reference, chequeNumber, narration, searchText }];
  };
}

export async function readStatement(
  layout: Layout<'bank'>,
  settings: ReadSettings,
  onProgress?: ProgressListener,
): Promise<Statement> {
  const source = await createSource(layout, settings);
  const result = await parseRows(source, createCreditParser(source), onProgress);
  return { ...result, source, amount: sumBy(result.records, (credit) => credit.amount) };
}
