import type { Transaction } from '../../books/context';
import { type BankPayment, confirmBankMatches, releaseBankMatch } from '../../books/imports/bank-matches';
import type { Decisions } from '../../domain/decisions';
import { encodeReason } from '../../text/presets';
import type { LineMatch } from './match-statement';

/** Takes back what matching the line did to the books. A payment that the owner confirmed by hand stays as it is. */
export async function releaseLine(
  tx: Transaction,
  { status, payment }: LineMatch,
  decisions?: Decisions,
): Promise<void> {
  if (status !== 'recorded' || payment.lineDate === null) return;
  await releaseBankMatch(tx, payment.id, { reason: encodeReason('markedByMistake'), decisions });
}

/** Gives a line to `payment`, or to none. */
export async function reassignLine(
  tx: Transaction,
  match: LineMatch,
  payment: BankPayment | null,
  decisions?: Decisions,
): Promise<void> {
  await releaseLine(tx, match, decisions);
  if (payment) await confirmBankMatches(tx, [{ paymentId: payment.id, line: match.line }], decisions);
}
