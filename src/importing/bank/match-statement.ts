import type { ReadContext } from '../../books/context';
import { listCustomers } from '../../books/customers/customer-list';
import { type BankMatch, type BankPayment, listBankPayments } from '../../books/imports/bank-matches';
import { addDays } from '../../domain/date';
import type { Money } from '../../domain/money';
import { processInBatches, type ProgressListener } from '../../lib/progress';
import type { NamedLine } from './evidence';
import { canBeCheque } from './line-text';
import { pairLines } from './pair-lines';
import type { Outcome } from './pairing';
import { createPayerFinder } from './payer-names';
import type { StatementLine } from './read-statement';

export type LineMatch = Outcome & { line: NamedLine };

export interface Matching {
  /** One for each credit, and for each withdrawal that can be a returned cheque, in the statement's order. */
  matches: LineMatch[];
  /** Every payment that has the amount of a line. */
  payments: BankPayment[];
}

/** A cheque stays valid for months after it is received. */
const LOOKBACK_DAYS = 180;
/** How late a payment may have been recorded, and still be offered for a line. */
export const MAX_CANDIDATE_DAYS = 30;
function classifyLeftover(line: NamedLine, chequeAmounts: ReadonlySet<Money>): Outcome | null {
  const { isCredit, isReturn, channel, payers, amount } = line;
  if (!isCredit)
    return canBeCheque(line) && chequeAmounts.has(amount)
      ? { status: 'ignored', payment: null, cause: 'withdrawal' }
      : null;
  if (payers.length === 0 && (channel === 'cash' || channel === 'interest'))
    return { status: 'ignored', payment: null, cause: channel };
  // In a transfer such a word can be the payer's own remark.
  if (payers.length === 0 && isReturn && channel !== 'transfer')
    return { status: 'ignored', payment: null, cause: 'refund' };
  return { status: 'unmatched', payment: null };
}

/** Compares a statement's lines with the books. A payment serves one line, and only a sure match is proposed. */
export async function matchStatement(
  context: ReadContext,
  statementLines: readonly StatementLine[],
  onProgress?: ProgressListener,
): Promise<Matching> {
  if (statementLines.length === 0) return { matches: [], payments: [] };
  const findPayers = createPayerFinder(await listCustomers(context));
  const lines: NamedLine[] = [];
  const appendLine = (line: StatementLine): number => lines.push({ ...line, payers: findPayers(line.narration) });
  await processInBatches(statementLines, (batch) => batch.forEach(appendLine), onProgress);
  const oldestFirst = [...lines].sort(
    (first, second) => Number(first.date > second.date) - Number(first.date < second.date),
  );
  const range = {
    from: addDays(oldestFirst[0]?.date ?? context.today, -LOOKBACK_DAYS),
    to: addDays(oldestFirst.at(-1)?.date ?? context.today, MAX_CANDIDATE_DAYS),
  };
  const payments = await listBankPayments(context, [...new Set(lines.map(({ amount }) => amount))], range);

  const chequeAmounts = new Set(payments.filter(({ method }) => method === 'cheque').map(({ amount }) => amount));
  const outcomes = pairLines(oldestFirst, payments, chequeAmounts);
  const matches = lines.flatMap((line) => {
    const outcome = outcomes.get(line) ?? classifyLeftover(line, chequeAmounts);
    return outcome ? [{ ...outcome, line }] : [];
  });
  return { matches, payments };
}

/** Returns the argument for `confirmBankMatches`. */
export function listProposedMatches(matches: readonly LineMatch[]): (BankMatch & { line: NamedLine })[] {
  return matches.flatMap(({ status, payment, line }) =>
    status === 'proposed' ? [{ paymentId: payment.id, line }] : [],
  );
}
