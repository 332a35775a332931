import type { BankPayment } from '../../books/imports/bank-matches';
import type { Money } from '../../domain/money';
import { groupBy } from '../../lib/collections';
import { createAmountIndex } from './amount-index';
import { isIdentifyingKey, isUnconfirmed, listPaymentKeys, type NamedLine, namesOtherCustomer } from './evidence';
import { canBeCheque, createUniqueKeyTest, isChequeLine } from './line-text';
import { matchByName } from './match-by-name';
import { type ChequeFinder, createChequeFinder, matchChequeDeposit, matchChequeReturn } from './match-cheques';
import { type Outcome, Pairing } from './pairing';
import { findReversedCredits, isChequeReturn, listDepositDates } from './reversals';
import { findStoredMatches } from './stored-matches';

interface PaymentFinders {
  storedMatches: Map<NamedLine, BankPayment>;
  findCheque: ChequeFinder;
  findTransfer: (credit: NamedLine) => BankPayment | undefined;
}

/** Returns a function that finds the one transfer whose reference is on a credit, and on no other credit. */
function createTransferFinder(
  credits: NamedLine[],
  payments: BankPayment[],
): (credit: NamedLine) => BankPayment | undefined {
  const isUniqueKey = createUniqueKeyTest(credits);
  const index = createAmountIndex(
    payments.filter(({ method }) => method === 'transfer'),
    listPaymentKeys,
  );
  return (credit) => {
    const transfers = index.listItems(
      credit.amount,
      credit.keys.filter((key) => isIdentifyingKey(key) && isUniqueKey(key)),
    );
    const [transfer, ...others] = transfers.filter(({ lineDate }) => lineDate === null);
    return transfer && others.length === 0 && !namesOtherCustomer(credit, transfer) ? transfer : undefined;
  };
}

/** Leaves out the deposits that an unmatched return without a known deposit could have taken back. */
function excludeDoubtfulDeposits(credits: NamedLine[], openReturns: NamedLine[]): NamedLine[] {
  const index = createAmountIndex(openReturns, ({ date }) => listDepositDates(date));
  return credits.filter((credit) => !canBeCheque(credit) || index.listItems(credit.amount, [credit.date]).length === 0);
}

/** Decides each withdrawal that can be a return, and the credit that it takes back. */
function matchWithdrawals(
  lines: NamedLine[],
  origins: Map<NamedLine, NamedLine>,
  { storedMatches, findCheque, findTransfer }: PaymentFinders,
  pairing: Pairing,
): void {
  const reversedCredits = new Set(origins.values());
  const standingCredits = lines.filter((line) => line.isCredit && !reversedCredits.has(line));
  const paidDates = new Map(
    standingCredits.flatMap((credit) => findCheque([credit]).map((cheque) => [cheque, credit.date] as const)),
  );

  function matchCheque(withdrawal: NamedLine, deposit: NamedLine | undefined): BankPayment | undefined {
    const bouncedCheque = storedMatches.get(withdrawal);
    if (bouncedCheque) {
      pairing.claimPayment(withdrawal, { status: 'recorded', payment: bouncedCheque });
      return bouncedCheque;
    }
    const cleared = deposit && storedMatches.get(deposit);
    const presentations =
      cleared?.method === 'cheque' ? [cleared] : findCheque(deposit ? [withdrawal, deposit] : [withdrawal]);
    const isPaidLater = presentations.some((cheque) => (paidDates.get(cheque) ?? '') >= withdrawal.date);
    return matchChequeReturn({ withdrawal, deposit, presentations, isPaidLater }, pairing);
  }

  for (const withdrawal of lines.filter((line) => !line.isCredit)) {
    const deposit = origins.get(withdrawal);
    const cheque = matchCheque(withdrawal, deposit);
    if (!deposit) continue;
    const payment = cheque ?? storedMatches.get(deposit) ?? findTransfer(deposit) ?? null;
    if (payment?.method === 'transfer') pairing.claimPayment(deposit, { status: 'reversed', payment });
    else pairing.outcomes.set(deposit, { status: 'returned', payment });
  }
}

/** Marks each return that no cheque was found for, unless it is likely to be the bank's fee for another. */
function markOpenReturns(
  lines: NamedLine[],
  origins: Map<NamedLine, NamedLine>,
  chequeAmounts: ReadonlySet<Money>,
  pairing: Pairing,
): void {
  const returns = lines.filter(isChequeReturn);
  const returnsByDate = groupBy(returns, ({ date }) => date);
  const isFee = (line: NamedLine): boolean =>
    returnsByDate
      .get(line.date)
      ?.some((other) => other.chequeNumber === line.chequeNumber && other.amount > line.amount) ?? false;
  for (const line of pairing.listUndecided(returns)) {
    if (origins.has(line) || chequeAmounts.has(line.amount) || (isChequeLine(line) && !isFee(line))) {
      pairing.outcomes.set(line, { status: 'unmatched', payment: null });
    }
  }
}

/** Returns the outcome of each line that concerns a payment. `lines` are oldest first. Stronger evidence goes first. */
export function pairLines(
  lines: NamedLine[],
  payments: BankPayment[],
  chequeAmounts: ReadonlySet<Money>,
): Map<NamedLine, Outcome> {
  const pairing = new Pairing();
  const credits = lines.filter((line) => line.isCredit);
  const origins = findReversedCredits(lines);
  const storedMatches = findStoredMatches(lines, payments);
  const findCheque = createChequeFinder(payments);
  const findTransfer = createTransferFinder(credits, payments);

  matchWithdrawals(lines, origins, { storedMatches, findCheque, findTransfer }, pairing);
  markOpenReturns(lines, origins, chequeAmounts, pairing);
  for (const credit of pairing.listUndecided(credits)) {
    const payment = storedMatches.get(credit);
    if (payment && pairing.isFree(payment)) pairing.claimPayment(credit, { status: 'recorded', payment });
    else if (payment) pairing.outcomes.set(credit, { status: 'returned', payment });
  }

  const openReturns = lines.filter((line) => pairing.outcomes.get(line)?.status === 'unmatched' && !origins.has(line));
  const sureCredits = excludeDoubtfulDeposits(pairing.listUndecided(credits), openReturns);
  for (const credit of sureCredits) matchChequeDeposit(credit, findCheque([credit]), pairing);
  for (const credit of pairing.listUndecided(sureCredits)) {
    const payment = findTransfer(credit);
    if (!payment || !pairing.isFree(payment)) continue;
    pairing.claimPayment(
      credit,
      isUnconfirmed(payment) ? { status: 'proposed', payment, basis: 'reference' } : { status: 'recorded', payment },
    );
  }
  matchByName(sureCredits, payments, lines[0]?.date ?? '', pairing);
  return pairing.outcomes;
}
