import type { ReadContext } from '../../books/context';
import { type BankPayment, listBankPayments } from '../../books/imports/bank-matches';
import { addDays } from '../../domain/date';
import { groupBy } from '../../lib/collections';
import { getDateRange } from '../plan/history';
import { listPairsByDate, listPairsByReference, type Pair } from './pairs';
import type { BankCredit } from './read-statement';

interface MatchedCredit extends Pair {
  /** `proposed` awaits the owner's confirmation. The payment of `recorded` is cleared, reconciled or bounced. */
  status: 'proposed' | 'recorded';
}

export interface UnmatchedCredit {
  status: 'unmatched';
  credit: BankCredit;
  /** Unconfirmed payments that fit, but not uniquely. */
  candidates: BankPayment[];
}

export type CreditMatch = MatchedCredit | UnmatchedCredit;

/** A cheque stays valid for months after it is received. */
const LOOKBACK_DAYS = 180;

function isSettledByBank({ confirmedOn, chequeStatus }: BankPayment): boolean {
  return confirmedOn !== null || chequeStatus === 'bounced';
}

/** Pairs credits with payments, each at most once. Returns one result for each credit, in order. */
export async function matchCredits(context: ReadContext, credits: readonly BankCredit[]): Promise<CreditMatch[]> {
  if (credits.length === 0) return [];
  const { today } = context;
  const from = addDays(getDateRange(credits.map((credit) => credit.date)).from, -LOOKBACK_DAYS);
  const payments = (await listBankPayments(context, { from, to: today })).filter(
    ({ chequeDate }) => (chequeDate ?? today) <= today,
  );

  const matches = new Map<BankCredit, CreditMatch>();
  const matchedPayments = new Set<BankPayment>();
  const isFree = ({ credit, payment }: Pair): boolean => !matches.has(credit) && !matchedPayments.has(payment);

  function acceptPairs(pairs: Pair[]): void {
    for (const pair of pairs) {
      if (!isFree(pair)) continue;
      const { credit, payment, basis } = pair;
      matches.set(credit, { credit, payment, basis, status: isSettledByBank(payment) ? 'recorded' : 'proposed' });
      matchedPayments.add(payment);
    }
  }

  const byReference = listPairsByReference(credits, payments);
  const byDate = listPairsByDate(credits, payments);
  // A line that confirmed a payment in an earlier statement goes first, so that it cannot serve a second one.
  acceptPairs([...byReference, ...byDate].filter(({ payment }) => payment.creditDate !== null));
  acceptPairs(byReference);
  acceptPairs(byDate.filter(({ payment }) => payment.confirmedOn !== null));

  const open = byDate.filter((pair) => isFree(pair) && !isSettledByBank(pair.payment));
  const openByCredit = groupBy(open, (pair) => pair.credit);
  const openByPayment = groupBy(open, (pair) => pair.payment);
  acceptPairs(
    open.filter(
      ({ credit, payment }) => openByCredit.get(credit)?.length === 1 && openByPayment.get(payment)?.length === 1,
    ),
  );

  return credits.map((credit) => {
    const candidates = (openByCredit.get(credit) ?? []).map((pair) => pair.payment);
    return matches.get(credit) ?? { credit, status: 'unmatched', candidates };
  });
}

/** Returns the argument for `confirmBankMatches`. */
export function listProposedMatches(matches: readonly CreditMatch[]): { paymentId: number; credit: BankCredit }[] {
  return matches.flatMap((match) =>
    match.status === 'proposed' ? [{ paymentId: match.payment.id, credit: match.credit }] : [],
  );
}
