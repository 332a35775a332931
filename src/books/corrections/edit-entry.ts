import type { AllocationPreference } from '../../domain/allocation';
import type { IsoDate } from '../../domain/date';
import { type Decisions, findAnswer } from '../../domain/decisions';
import { type Adjustment, type Entry, type EntryColumns, getTakenDate } from '../../domain/entry';
import { getConfirmationChanges } from '../../domain/payment';
import { parseReason } from '../../domain/strings';
import { RuleError } from '../../domain/violation';
import { sumBy } from '../../lib/collections';
import type { Transaction } from '../context';
import { sumDisputedAmount } from '../entries/adjustment-limits';
import { releaseAllocations } from '../entries/allocations';
import { getActivePayment, listTiedAdjustments } from '../entries/entry-queries';
import { type EntryChange, updateEntry } from '../entries/entry-writes';
import { requireEditableEntry, requireMutableEntry, requireOpenDay } from '../entries/guards';
import { placeOpeningBefore } from '../entries/opening-order';
import { updateRecovery } from '../entries/recoveries';
import { applyCorrection, listForgivingAdjustments, listPaidNowQuestions } from './apply-correction';

export interface EditOptions {
  reason: string;
  decisions?: Decisions;
}

interface EntryEdit extends Pick<EntryChange, 'changes' | 'related'> {
  before: Entry;
  /** Replaces the entry's allocations. By default they are kept as far as the new amount allows. */
  preferences?: AllocationPreference[];
}

type EditedEntry = Pick<EntryColumns, 'customerId' | 'date' | 'dueDate' | 'amount'>;

/** A recovery is never in question: it follows its payment. */
async function listDependents(tx: Transaction, before: Entry, after: EditedEntry): Promise<Adjustment[]> {
  const isMoved = after.customerId !== before.customerId;
  const tied = (await listTiedAdjustments(tx, before.id)).filter(
    ({ kind }) => kind !== 'recovery' && (after.amount !== before.amount || (isMoved && kind === 'waiver')),
  );
  const forgiving = isMoved || after.amount < before.amount ? await listForgivingAdjustments(tx, before.id) : [];
  return [...tied, ...forgiving];
}

function getChildChanges(
  child: Adjustment,
  previousParentDate: IsoDate,
  parent: EditedEntry,
): Pick<Entry, 'customerId' | 'date' | 'dueDate'> {
  const isPartOfPayment = (child.kind === 'waiver' || child.kind === 'recovery') && child.date === previousParentDate;
  const date = isPartOfPayment ? parent.date : child.date;
  if (date < parent.date) throw new RuleError({ code: 'dateTooLate', maxDate: date }, 'date');
  return { customerId: parent.customerId, date, dueDate: child.amount > 0 ? (parent.dueDate ?? date) : null };
}

/** Updates the entry, moves its tied adjustments with it, and returns the allocations to make again. */
async function applyEdit(tx: Transaction, edit: EntryEdit, reason: string): Promise<AllocationPreference[]> {
  const { before, changes, related } = edit;
  const after = { ...before, ...changes };
  const children = await listTiedAdjustments(tx, before.id);
  if (before.kind === 'sale' && sumBy(children, (child) => Math.max(-child.amount, 0)) > after.amount) {
    throw new RuleError({ code: 'exceedsSaleTotal', maxAmount: after.amount });
  }
  if (before.kind === 'payment' && after.amount > before.amount && sumDisputedAmount(children) > -after.amount) {
    throw new RuleError({ code: 'exceedsPayment', maxAmount: -after.amount });
  }

  if (edit.preferences) await releaseAllocations(tx, before.id);
  const released = await updateEntry(tx, { action: 'edit', before, changes, related, reason });
  const preferences = [...(edit.preferences ?? released)];
  for (const child of children) {
    const moved = getChildChanges(child, before.date, after);
    if (moved.customerId === child.customerId && moved.date === child.date && moved.dueDate === child.dueDate) continue;
    await requireMutableEntry(tx, child);
    preferences.push(...(await updateEntry(tx, { action: 'edit', before: child, changes: moved, reason })));
  }
  if (before.kind === 'payment') await updateRecovery(tx, before, after, reason);
  return preferences;
}

/** Gives a bill's "Paid now" payment the bill's new customer and date, and returns the allocations to make again. */
async function movePayment(
  tx: Transaction,
  paymentId: number,
  { customerId, date }: Pick<EditedEntry, 'customerId' | 'date'>,
  reason: string,
): Promise<AllocationPreference[]> {
  const before = await getActivePayment(tx, paymentId);
  await requireEditableEntry(tx, before);
  const changes = { customerId, date, ...getConfirmationChanges(before, { ...before, date }) };
  return applyEdit(tx, { before, changes }, reason);
}

/** The steps common to every edit: guards, tied adjustments, audit and reallocation. */
export async function editEntry(tx: Transaction, edit: EntryEdit & EditOptions): Promise<void> {
  const { before, decisions } = edit;
  const after = { ...before, ...edit.changes };
  const reason = parseReason(edit.reason);
  await requireEditableEntry(tx, before);
  await requireOpenDay(tx, after.date);
  const isMoved = after.customerId !== before.customerId || after.date !== before.date;
  if (isMoved && before.kind !== 'opening') await placeOpeningBefore(tx, after, decisions);
  const paidNow = { customerId: after.customerId, date: getTakenDate(after) };
  const movesPaidNow = paidNow.customerId !== before.customerId || paidNow.date !== getTakenDate(before);
  const questions = movesPaidNow ? await listPaidNowQuestions(tx, before, 'paymentOfMovedSale') : [];
  await applyCorrection(tx, {
    targets: [...new Set([before.customerId, after.customerId])].map((customerId) => ({ id: before.id, customerId })),
    dependents: await listDependents(tx, before, after),
    questions,
    decisions,
    reason,
    async applyChange() {
      const preferences = await applyEdit(tx, edit, reason);
      for (const { entry } of questions.filter((question) => findAnswer(question, decisions) === 'move')) {
        preferences.push(...(await movePayment(tx, entry.id, paidNow, reason)));
      }
      return preferences;
    },
  });
}
