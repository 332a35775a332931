import { addViolationIf, listChildren, listEntries, type Model, type ModelEntry, sumAmounts } from './state';

export function listClosedDates(model: Model): string[] {
  return model.closes.filter((close) => close.reopenReason === null).map((close) => close.date);
}

export function checkNotClosed(model: Model, date: string): void {
  addViolationIf(model, listClosedDates(model).includes(date), 'dayClosed');
}

/** For sales, payments, expenses and refunds. */
export function checkTradeDate(model: Model, date: string): void {
  addViolationIf(model, date > model.today, 'futureDate');
  checkNotClosed(model, date);
}

/** For events that are allowed after today's close. */
export function checkEventDate(model: Model, date: string): void {
  const isLatestDay = date === model.today && listClosedDates(model).every((closedDate) => closedDate <= date);
  if (!isLatestDay) checkTradeDate(model, date);
}

export function checkNotDisputed(model: Model, entry: ModelEntry): void {
  const isDisputed = model.disputes.some(({ entryId, status }) => entryId === entry.id && status === 'open');
  addViolationIf(model, isDisputed, 'disputeOpen');
}

export function checkNotVoid(model: Model, row: { voidReason: string | null }): void {
  addViolationIf(model, row.voidReason !== null, 'alreadyVoid');
}

export function checkMutable(model: Model, entry: ModelEntry): void {
  checkNotVoid(model, entry);
  checkNotDisputed(model, entry);
  checkNotClosed(model, entry.date);
}

export function checkReason(model: Model, reason: string): void {
  addViolationIf(model, reason === '', 'reasonRequired');
}

export function checkPositive(model: Model, amount: number): void {
  addViolationIf(model, amount <= 0, 'notPositive');
}

export function checkNotPresentedAgain(model: Model, cheque: ModelEntry): void {
  const presentations = listEntries(model, (entry) => entry.presentedFromId === cheque.id);
  addViolationIf(model, presentations.length > 0, 'chequePresentedAgain');
}

export function sumTiedCredits(model: Model, sale: ModelEntry): number {
  return -sumAmounts(listChildren(model, sale).filter((child) => child.amount < 0));
}

export function checkTiedCredits(model: Model, parent: ModelEntry): void {
  addViolationIf(model, parent.kind === 'sale' && sumTiedCredits(model, parent) > parent.amount, 'exceedsSaleTotal');
}

export function checkDisputedAmount(model: Model, parent: ModelEntry): void {
  const disputed = sumAmounts(listChildren(model, parent).filter(({ kind }) => kind === 'dispute'));
  addViolationIf(model, parent.kind === 'payment' && disputed > -parent.amount, 'exceedsPayment');
}
