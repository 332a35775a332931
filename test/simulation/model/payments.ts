import type { EditOptions } from '../../../src/books/corrections/edit-entry';
import type { NewPaymentRequest, PaymentRequest } from '../../../src/books/payments/payment-commands';
import { applySpareCredit, getRemaining, getUnrecoveredAmount, listAllocations, removeAllocations } from './account';
import { checkForgivable } from './adjustments';
import { addRecovery, editEntry, getExcessWhenEntered, moveOpeningBefore } from './corrections';
import { checkNotVoid, checkPositive, checkTradeDate } from './rules';
import { addEntry, addViolationIf, getRow, listChildren, type Model, type ModelEntry, sumAmounts } from './state';

function checkChoices(model: Model, { choices = [], customerId }: PaymentRequest, paymentId?: number): void {
  for (const choice of choices) {
    const debit = getRow(model.entries, choice.debitId);
    const ownAmount = sumAmounts(listAllocations(model, debit).filter(({ creditId }) => creditId === paymentId));
    const available = debit.customerId === customerId ? getRemaining(model, debit) + ownAmount : 0;
    const chosen = sumAmounts(choices.filter(({ debitId }) => debitId === debit.id));
    checkPositive(model, choice.amount);
    addViolationIf(model, chosen > available, 'exceedsOpenAmount');
  }
}

function buildPaymentFields(
  model: Model,
  request: PaymentRequest,
): Pick<
  ModelEntry,
  'customerId' | 'date' | 'amount' | 'method' | 'place' | 'chequeDate' | 'chequeStatus' | 'confirmedOn'
> {
  const { customerId, date, method, place } = request;
  const isCheque = method === 'cheque';
  checkPositive(model, request.amount);
  addViolationIf(model, isCheque && request.chequeNumber === '', 'chequeNumberRequired');
  const chequeDate = isCheque ? (request.chequeDate ?? date) : null;
  const chequeStatus = isCheque ? 'pending' : null;
  return {
    customerId,
    date,
    amount: -request.amount,
    method,
    place,
    chequeDate,
    chequeStatus,
    confirmedOn: null,
    ...request.crates,
  };
}

/** A new payment or its waiver settles each debit in one part, also where it is both chosen and the oldest. */
function mergeAllocations(model: Model, credit: ModelEntry): void {
  const parts = removeAllocations(model, credit);
  for (const debitId of new Set(parts.map((part) => part.debitId))) {
    const amount = sumAmounts(parts.filter((part) => part.debitId === debitId));
    model.allocations.push({ creditId: credit.id, debitId, amount });
  }
}

export function recordPayment(model: Model, request: NewPaymentRequest): void {
  const { customerId, date, choices = [], waivedAmount = 0, presentedFromId = null, paidWithSaleId = null } = request;
  checkTradeDate(model, date);
  moveOpeningBefore(model, { customerId, date }, request.decisions);
  checkChoices(model, request);
  const number = String(model.nextNumbers.receipt++);
  const payment = addEntry(model, {
    ...buildPaymentFields(model, request),
    kind: 'payment',
    number,
    presentedFromId,
    paidWithSaleId,
    roundId: request.roundId ?? null,
  });
  const preferred = choices.map((choice) => ({ ...choice, creditId: payment.id }));

  if (waivedAmount > 0) {
    checkForgivable(model, { customerId, date, amount: waivedAmount });
    const waiver = addEntry(model, { kind: 'waiver', customerId, parentId: payment.id, date, amount: -waivedAmount });
    preferred.push(...choices.map(({ debitId }) => ({ debitId, creditId: waiver.id, amount: Infinity })));
  }
  applySpareCredit(model, customerId, preferred);
  for (const credit of [payment, ...listChildren(model, payment)]) mergeAllocations(model, credit);
  if (request.recoversWriteOff === false) return;
  addRecovery(model, payment, Math.min(getExcessWhenEntered(model, payment), getUnrecoveredAmount(model, customerId)));
  applySpareCredit(model, customerId);
}

export function editPayment(model: Model, paymentId: number, request: PaymentRequest & EditOptions): void {
  const payment = getRow(model.entries, paymentId);
  const { chequeStatus, confirmedOn } = payment;
  const fields = buildPaymentFields(model, request);
  addViolationIf(model, chequeStatus === 'bounced', 'chequeBounced');
  checkChoices(model, request, paymentId);

  const isSameMoney = fields.method === payment.method && fields.amount === payment.amount;
  const staysConfirmed =
    isSameMoney && confirmedOn !== null && confirmedOn >= fields.date && confirmedOn >= (fields.chequeDate ?? '');
  const chosen = request.choices?.map((choice) => ({ ...choice, creditId: paymentId }));
  editEntry(model, payment, staysConfirmed ? { ...fields, chequeStatus, confirmedOn } : fields, { ...request, chosen });
}

export function reconcileTransfer(model: Model, { paymentId }: { paymentId: number }): void {
  const transfer = getRow(model.entries, paymentId);
  checkNotVoid(model, transfer);
  transfer.confirmedOn ??= transfer.date > model.today ? transfer.date : model.today;
}

export function unreconcileTransfer(model: Model, paymentId: number): void {
  const transfer = getRow(model.entries, paymentId);
  checkNotVoid(model, transfer);
  transfer.confirmedOn = null;
}
