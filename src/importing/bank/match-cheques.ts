import type { BankPayment } from '../../books/imports/bank-matches';
import type { IsoDate } from '../../domain/date';
import { createAmountIndex } from './amount-index';
import { findSolePayer, listPaymentKeys, type NamedLine, namesOtherCustomer } from './evidence';
import { canBeCheque } from './line-text';
import type { Pairing } from './pairing';
import { isChequeReturn, listDepositDates } from './reversals';

/**
 * Lists the presentations, oldest first, of the one cheque that `lines` are about: a deposit, or a return with its
 * deposit if there is one. A return without a number is about the only such cheque of the customer whom they name.
 */
export type ChequeFinder = (lines: readonly [NamedLine, ...NamedLine[]]) => BankPayment[];

export function createChequeFinder(payments: readonly BankPayment[]): ChequeFinder {
  const allCheques = payments.filter(({ method }) => method === 'cheque');
  const byNumber = createAmountIndex(allCheques, listPaymentKeys);
  const byCustomer = createAmountIndex(allCheques, ({ customerId, expectedDate }) => [`${customerId} ${expectedDate}`]);

  const findByName: ChequeFinder = (lines) => {
    const [{ amount, date }] = lines;
    const payer = lines.map(findSolePayer).find((customer) => customer !== undefined);
    if (!payer || lines.some(({ chequeNumber }) => chequeNumber !== null)) return [];
    const cheques = byCustomer.listItems(
      amount,
      listDepositDates(date).map((depositDate) => `${payer.id} ${depositDate}`),
    );
    return cheques.every(({ chequeNumber }) => chequeNumber === cheques[0]?.chequeNumber) ? cheques : [];
  };

  return (lines) => {
    if (!lines.every(canBeCheque)) return [];
    const cheques = byNumber
      .listItems(
        lines[0].amount,
        lines.flatMap(({ keys }) => keys),
      )
      .filter((cheque) => !lines.some((line) => namesOtherCustomer(line, cheque)));
    if (cheques.length === 0) return isChequeReturn(lines[0]) ? findByName(lines) : [];
    // Two customers can each write cheque 000001 for a round sum.
    return cheques.every(({ customerId }) => customerId === cheques[0]?.customerId) ? cheques : [];
  };
}

/** Returns the presentation that was with the bank on `date`. None that was made later is returned. */
function findPresentation(presentations: BankPayment[], date: IsoDate, pairing: Pairing): BankPayment | undefined {
  const made = presentations.filter(({ expectedDate }) => expectedDate <= date);
  const free = made.filter((cheque) => pairing.isFree(cheque));
  return (
    free.find(({ bouncedOn }) => bouncedOn !== null && bouncedOn >= date) ??
    free.find(({ bouncedOn }) => bouncedOn === null) ??
    made.at(-1)
  );
}

export interface ChequeReturn {
  withdrawal: NamedLine;
  /** The credit that it takes back, if the statement has it. */
  deposit: NamedLine | undefined;
  presentations: BankPayment[];
  /** Whether the statement shows a later deposit of the cheque that stayed. */
  isPaidLater: boolean;
}

/** Decides what a withdrawal does to the cheque that it quotes, and returns that cheque. */
export function matchChequeReturn(
  { withdrawal, deposit, presentations, isPaidLater }: ChequeReturn,
  pairing: Pairing,
): BankPayment | undefined {
  const payment = findPresentation(presentations, (deposit ?? withdrawal).date, pairing);
  if (!payment) return undefined;
  pairing.returnedCheques.add(payment);
  const isCleared = payment.chequeStatus === 'cleared';

  if (!pairing.isFree(payment) || (isCleared && (isPaidLater || (payment.lineDate ?? '') > withdrawal.date))) {
    pairing.outcomes.set(withdrawal, { status: 'returned', payment });
  } else if (payment.chequeStatus === 'bounced') {
    pairing.claimPayment(withdrawal, { status: 'recorded', payment });
  } else if (withdrawal.isReturn && (payment.lineDate ?? payment.confirmedOn ?? '') <= withdrawal.date) {
    pairing.claimPayment(withdrawal, { status: 'proposed', payment, basis: 'return' });
  } else {
    // It can be the owner's own cheque, or one that was deposited again and marked as cleared by hand.
    pairing.outcomes.set(withdrawal, { status: 'unmatched', payment: null });
  }
  return payment;
}

/** Decides what a deposit that was not returned does to the cheque that it quotes. */
export function matchChequeDeposit(credit: NamedLine, presentations: BankPayment[], pairing: Pairing): void {
  const payment = findPresentation(presentations, credit.date, pairing);
  if (!payment) return;
  const claimingLine = pairing.getClaimingLine(payment);
  if (claimingLine?.isCredit) return;

  if (claimingLine || payment.chequeStatus === 'bounced') {
    // Only a return that a statement showed proves that this is a second deposit.
    const isRedeposit = claimingLine
      ? claimingLine.date <= credit.date
      : (payment.lineDate ?? credit.date) < credit.date;
    if (isRedeposit && payment.isPresentedAgain === 0) {
      pairing.claimPayment(credit, { status: 'proposed', payment, basis: 'redeposit' });
    } else if (claimingLine && !isRedeposit) {
      pairing.outcomes.set(credit, { status: 'returned', payment });
    } else if (!claimingLine && credit.date <= (payment.bouncedOn ?? '')) {
      pairing.claimPayment(credit, { status: 'returned', payment });
    }
  } else if (payment.chequeStatus === 'pending') {
    pairing.claimPayment(credit, { status: 'proposed', payment, basis: 'chequeNumber' });
  } else if (payment.lineDate === null || payment.lineDate === credit.date || pairing.returnedCheques.has(payment)) {
    pairing.claimPayment(credit, { status: 'recorded', payment });
  }
}
