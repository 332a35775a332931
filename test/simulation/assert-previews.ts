import assert from 'node:assert/strict';
import type { Books } from '../../src/books/books';
import { getPaymentContext } from '../../src/books/payments/payment-queries';
import { type CorrectionPreview, previewCorrection } from '../../src/books/previews/preview-correction';
import type { AuditEntry } from '../../src/books/tables';
import { type PaymentPlan, planPayment } from '../../src/domain/payment-plan';
import { assertSameValue, isCustomerMerge } from './assert-state';
import { getBalance, getRemaining } from './model/account';
import { getRow, type Model } from './model/state';
import type { Step } from './operations/operation';

interface PaymentPreview {
  customerId: number;
  plan: PaymentPlan;
}

/** What a screen shows before a step is saved. Null for a change of the clock. */
type StepPreview = CorrectionPreview | PaymentPreview | null;

export async function previewStep(books: Books, { applyToBooks, paymentRequest }: Step): Promise<StepPreview> {
  if (!paymentRequest) return applyToBooks && previewCorrection(books, applyToBooks);
  const { customerId, amount } = paymentRequest;
  const { account, ...context } = await books.read(getPaymentContext, customerId, null);
  return { customerId, plan: planPayment({ ...context, balance: account.balance }, amount, paymentRequest) };
}

function getOpenAmount(model: Model, entryId: number): number {
  return entryId > model.entries.length ? 0 : getRemaining(model, getRow(model.entries, entryId));
}

/** Returns the ids of the debits that were more or less paid in `before` than they are in `after`. */
function listChangedDebitIds(before: Model, after: Model): number[] {
  const debitIds = before.entries.filter(({ amount }) => amount > 0).map(({ id }) => id);
  return debitIds.filter((id) => getOpenAmount(before, id) !== getOpenAmount(after, id));
}

function describeAuditEntry({ entity, entityId, action }: Pick<AuditEntry, 'entity' | 'entityId' | 'action'>): string {
  return `${action} ${entity} ${entityId}`;
}

function assertCorrectionStored(
  preview: CorrectionPreview,
  before: Model,
  after: Model,
  auditEntries: AuditEntry[],
): void {
  assert.deepEqual(preview.records.map(describeAuditEntry), auditEntries.map(describeAuditEntry));
  for (const { id } of after.customers) {
    const unchanged = { previousBalance: getBalance(before, id), balance: getBalance(before, id) };
    const { previousBalance, balance } = preview.accounts.find(({ customerId }) => customerId === id) ?? unchanged;
    assertSameValue([previousBalance, balance], [getBalance(before, id), getBalance(after, id)], 'previewed balances');
  }
  const changes = preview.accounts.flatMap(({ debitChanges }) => debitChanges);
  const expectedIds = listChangedDebitIds(before, after).filter((id) =>
    preview.records.every(({ entry }) => entry?.id !== id),
  );
  assert.deepEqual(
    new Map(changes.map(({ debit, openAmount }) => [debit.id, openAmount])),
    new Map(expectedIds.map((id) => [id, getOpenAmount(after, id)])),
  );
}

function assertPaymentStored({ customerId, plan }: PaymentPreview, before: Model, after: Model): void {
  assertSameValue(plan.newBalance, getBalance(after, customerId), 'planned balance');
  const plannedAmounts = new Map<number, number>();
  for (const { debitId, amount } of [...plan.paidParts, ...plan.waivedParts]) {
    plannedAmounts.set(debitId, (plannedAmounts.get(debitId) ?? 0) + amount);
  }
  const paidIds = listChangedDebitIds(before, after);
  assert.deepEqual(
    plannedAmounts,
    new Map(paidIds.map((id) => [id, getOpenAmount(before, id) - getOpenAmount(after, id)])),
  );
}

/** Asserts that an accepted step stored what its preview showed. `after` must already agree with the books. */
export function assertPreviewStored(
  preview: StepPreview,
  before: Model,
  after: Model,
  auditEntries: AuditEntry[],
): void {
  // The merge screen shows only the sum of the two balances, which the model checks.
  if (preview === null || auditEntries.some(isCustomerMerge)) return;
  if ('plan' in preview) assertPaymentStored(preview, before, after);
  else assertCorrectionStored(preview, before, after, auditEntries);
}
