import type { Books } from '../src/books/books';
import { confirmBankMatches } from '../src/books/imports/bank-matches';
import type { IsoDate } from '../src/domain/date';
import { type LineMatch, listProposedMatches, matchStatement } from '../src/importing/bank/match-statement';
import { readStatement, type Statement } from '../src/importing/bank/read-statement';
import type { ReadSettings } from '../src/importing/records/source';
import type { Layout } from '../src/importing/table/layout';
import { describeRows } from '../src/importing/wording/problems';
import { createEnglishTranslator } from '../src/text/translator';

export interface StatementResult {
  statement: Statement;
  matches: LineMatch[];
}

export interface CreditSummary {
  date: IsoDate;
  paise: number;
  matched: boolean;
}

const t = createEnglishTranslator();

/** Matches a bank statement, and confirms every match and bounce that the screen would tick. */
export async function applyStatement(
  books: Books,
  layout: Layout<'bank'>,
  settings: ReadSettings,
): Promise<StatementResult> {
  const statement = await readStatement(layout, settings);
  const { matches } = await books.read(matchStatement, statement.lines);
  await books.write(confirmBankMatches, listProposedMatches(matches));
  return { statement, matches };
}

function describeReturn({ status, payment, line }: LineMatch): string[] {
  const row = `Row ${line.rowNumber}`;
  if (status === 'reversed') return [`note: ${row}: ${t('bankMatching.reversed')}`];
  if (line.isCredit) return [];
  if (status === 'proposed')
    return [`bounced: ${row}: cheque ${payment.chequeNumber} of ${payment.customerName}, on ${line.date}`];
  return status === 'unmatched' ? [`skipped: ${row}: ${t('bankMatching.returnQuestion')}`] : [];
}

export function describeStatement({ statement, matches }: StatementResult): string[] {
  const { lines, sidesDecidedBy, unbalancedRows } = statement;
  return [
    `credits read: ${lines.filter((line) => line.isCredit).length}`,
    ...(sidesDecidedBy === null ? [] : [`note: ${t(`bankMatching.sides.${sidesDecidedBy}`)}`]),
    ...(unbalancedRows.length === 0
      ? []
      : [`note: ${describeRows(t, unbalancedRows)}: ${t('bankMatching.unbalanced')}`]),
    ...matches.flatMap(describeReturn),
  ];
}

export function summarizeCredits({ matches }: StatementResult): CreditSummary[] {
  return matches
    .filter(({ line }) => line.isCredit)
    .map(({ line, payment }) => ({ date: line.date, paise: line.amount, matched: payment !== null }));
}
