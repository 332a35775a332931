import type { BankPayment } from '../../books/imports/bank-matches';
import { addDays, type IsoDate } from '../../domain/date';
import { memoize } from '../../lib/memoize';
import { createAmountIndex } from './amount-index';
import { findSolePayer, fitsMethod, hasOtherReference, isUnconfirmed, type NamedLine } from './evidence';
import type { Pairing } from './pairing';

/** Covers a weekend next to a bank holiday. */
const MAX_DAYS_APART = 4;

/**
 * Pairs each credit with a payment of the customer whom it names, the closest in date first.
 * `startDate` is that of the statement's first line.
 */
export function matchByName(credits: NamedLine[], payments: BankPayment[], startDate: IsoDate, pairing: Pairing): void {
  const unmatched = payments.filter(({ lineDate, chequeStatus }) => lineDate === null && chequeStatus !== 'bounced');
  const index = createAmountIndex(unmatched, ({ customerId, expectedDate }) => [`${customerId} ${expectedDate}`]);

  function isSure(credit: NamedLine, payment: BankPayment): boolean {
    if (!pairing.isFree(payment) || pairing.returnedCheques.has(payment)) return false;
    if (!fitsMethod(credit, payment) || hasOtherReference(credit, payment)) return false;
    // A payment that was ticked by hand has a line somewhere, which for an earlier one is not in this statement.
    if (!isUnconfirmed(payment)) return payment.expectedDate >= startDate && payment.expectedDate <= credit.date;
    return payment.method === 'transfer' || payment.expectedDate <= credit.date;
  }

  for (let dayCount = 0; dayCount <= MAX_DAYS_APART; dayCount++) {
    const listDates = memoize((date: IsoDate) => [addDays(date, -dayCount), addDays(date, dayCount)]);
    for (const credit of pairing.listUndecided(credits)) {
      const payer = findSolePayer(credit);
      if (!payer) continue;
      const keys = listDates(credit.date).map((date) => `${payer.id} ${date}`);
      const payment = index.takeItem(credit.amount, keys, (candidate) => isSure(credit, candidate));
      if (payment) pairing.claimPayment(credit, { status: 'proposed', payment, basis: 'name' });
    }
  }
}
