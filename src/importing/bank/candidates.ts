import type { BankPayment } from '../../books/imports/bank-matches';
import { countDaysBetween, type IsoDate } from '../../domain/date';
import {
  fitsMethod,
  isUnconfirmed,
  type NamedLine,
  namesCustomer,
  namesOtherCustomer,
  quotesReference,
} from './evidence';
import { canBeCheque } from './line-text';
import { type LineMatch, type Matching, MAX_CANDIDATE_DAYS } from './match-statement';

/** A payment that the owner can choose for a line. */
export interface Candidate {
  payment: BankPayment;
  /** What the two share besides the amount. */
  likeness: 'reference' | 'name' | 'amount';
}

const LIKENESS_ORDER: Candidate['likeness'][] = ['reference', 'name', 'amount'];

function getLikeness(line: NamedLine, payment: BankPayment): Candidate['likeness'] {
  if (quotesReference(line, payment) && !namesOtherCustomer(line, payment)) return 'reference';
  return namesCustomer(line, payment) ? 'name' : 'amount';
}

/** Whether the books would accept the match. No line clears or bounces a presentation that was made after it. */
function isPossible(line: NamedLine, payment: BankPayment, today: IsoDate): boolean {
  const { method, chequeStatus, presentedFromId, isPresentedAgain, lineDate } = payment;
  if (payment.expectedDate > today || (presentedFromId !== null && payment.date > line.date)) return false;
  if (!line.isCredit) return method === 'cheque' && chequeStatus !== 'bounced' && (lineDate ?? '') <= line.date;
  return chequeStatus === 'bounced'
    ? isPresentedAgain === 0 && canBeCheque(line) && payment.date <= line.date
    : lineDate === null;
}

/**
 * Lists the other payments that a line can be, the likeliest first: those of its amount that have no line of their own.
 * An unconfirmed one is listed whatever its date, because adding the line as a new payment would count it twice.
 */
export function listCandidates(
  { matches, payments }: Matching,
  { line, payment: currentPayment }: LineMatch,
  today: IsoDate,
): Candidate[] {
  const takenPayments = new Set(
    matches
      .filter((match) => match.status === 'recorded' && match.line.isCredit === line.isCredit)
      .map((match) => match.payment),
  );
  const proposedPayments = new Set(
    matches.filter((match) => match.status === 'proposed' && match.line !== line).map((match) => match.payment),
  );
  const getDistance = ({ payment }: Candidate): number => Math.abs(countDaysBetween(payment.expectedDate, line.date));
  const getRanks = (candidate: Candidate): number[] => [
    Number(proposedPayments.has(candidate.payment)),
    LIKENESS_ORDER.indexOf(candidate.likeness),
    Number(!isUnconfirmed(candidate.payment)),
    Number(!fitsMethod(line, candidate.payment)),
    getDistance(candidate),
  ];

  return payments
    .filter(
      (payment) =>
        payment.amount === line.amount &&
        payment !== currentPayment &&
        !takenPayments.has(payment) &&
        isPossible(line, payment, today),
    )
    .map((payment) => ({ payment, likeness: getLikeness(line, payment) }))
    .filter(
      (candidate) =>
        isUnconfirmed(candidate.payment) ||
        candidate.likeness === 'reference' ||
        getDistance(candidate) <= MAX_CANDIDATE_DAYS,
    )
    .map((candidate) => ({ candidate, ranks: getRanks(candidate) }))
    .sort(
      (first, second) =>
        first.ranks.map((rank, index) => rank - (second.ranks[index] ?? 0)).find((difference) => difference !== 0) ?? 0,
    )
    .map(({ candidate }) => candidate);
}

/** Lists the unconfirmed payments of the line's amount that no other line is matched to. Those of `customerId` go first. */
export function listPossibleDuplicates(
  { matches, payments }: Matching,
  { line }: LineMatch,
  customerId: number,
): BankPayment[] {
  const matchedPayments = new Set(matches.filter((match) => match.line !== line).map((match) => match.payment));
  const getRank = (payment: BankPayment): number =>
    payment.customerId === customerId ? -1 : Math.abs(countDaysBetween(payment.date, line.date));
  return payments
    .filter((payment) => payment.amount === line.amount && isUnconfirmed(payment) && !matchedPayments.has(payment))
    .sort((first, second) => getRank(first) - getRank(second));
}
