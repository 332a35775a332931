import type { Books } from '../src/books/books';
import { confirmBankMatches } from '../src/books/imports/bank-matches';
import type { IsoDate } from '../src/domain/date';
import { type CreditMatch, listProposedMatches, matchCredits } from '../src/importing/bank/match-credits';
import { readStatement, type Statement } from '../src/importing/bank/read-statement';
import type { ReadSettings } from '../src/importing/records/source';
import type { Layout } from '../src/importing/table/layout';

export interface StatementResult {
  statement: Statement;
  matches: CreditMatch[];
}

export interface CreditSummary {
  date: IsoDate;
  paise: number;
  matched: boolean;
}

/** Matches a bank statement, and confirms every match that the screen would tick. */
export async function applyStatement(
  books: Books,
  layout: Layout<'bank'>,
  settings: ReadSettings,
): Promise<StatementResult> {
  const statement = await readStatement(layout, settings);
  const matches = await books.read(matchCredits, statement.records);
  await books.write(confirmBankMatches, listProposedMatches(matches));
  return { statement, matches };
}

export function describeStatement({ statement }: StatementResult): string[] {
  return [`credits read: ${statement.records.length}`];
}

export function summarizeCredits({ matches }: StatementResult): CreditSummary[] {
  return matches.map(({ credit, status }) => ({
    date: credit.date,
    paise: credit.amount,
    matched: status !== 'unmatched',
  }));
}
