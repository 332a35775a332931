import type { BankMatch } from '../../../src/books/imports/bank-matches';
import type { Decisions } from '../../../src/domain/decisions';
import { bounceCheque, clearCheque, presentChequeAgain } from './cheques';
import { reconcileTransfer } from './payments';
import { listClosedDates } from './rules';
import { addViolationIf, getRow, listChildren, type Model } from './state';

export function confirmBankMatches(model: Model, matches: readonly BankMatch[], decisions?: Decisions): void {
  for (const { paymentId, line } of matches) {
    const payment = getRow(model.entries, paymentId);
    const isClearing = line.isCredit && payment.chequeStatus === 'pending';
    const childDates = isClearing ? [] : listChildren(model, payment).map((child) => child.date);
    const latestDate = [line.date, payment.date, payment.chequeDate ?? '', ...childDates].sort().at(-1) ?? '';
    const date = listClosedDates(model).includes(latestDate) ? model.today : latestDate;
    addViolationIf(
      model,
      line.isCredit && payment.presentedFromId !== null && line.date < payment.date,
      'dateTooEarly',
    );

    if (payment.method === 'transfer') {
      reconcileTransfer(model, { paymentId });
    } else if (!line.isCredit) {
      if (payment.chequeStatus === 'cleared') Object.assign(payment, { chequeStatus: 'pending', confirmedOn: null });
      bounceCheque(model, { paymentId, date, note: line.narration, decisions });
    } else if (isClearing) {
      clearCheque(model, { paymentId, date });
    } else if (payment.chequeStatus === 'bounced') {
      presentChequeAgain(model, { paymentId, date });
      const presentation = model.entries.findLast((entry) => entry.presentedFromId === paymentId);
      if (presentation) clearCheque(model, { paymentId: presentation.id, date });
    }
  }
}
