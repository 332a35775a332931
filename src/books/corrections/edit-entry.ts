import type { AllocationPreference } from '../../domain/allocation';
import type { IsoDate } from '../../domain/date';
import { type Adjustment, type Entry, type EntryColumns, isAdjustment } from '../../domain/entry';
import { parseReason } from '../../domain/strings';
import { RuleError } from '../../domain/violation';
import { sumBy } from '../../lib/collections';
import type { Transaction } from '../books';
import {
  type AdjustmentDecisions,
  listForgivingAdjustments,
  selectAdjustmentsToVoid,
} from '../entries/adjustment-decisions';
import { releaseAllocations } from '../entries/allocations';
import { type EntryChange, listChildEntries, updateEntry } from '../entries/entry-store';
import { requireEditableEntry, requireMutableEntry, requireOpenDay } from '../entries/guards';
import { trimRecoveries } from '../entries/recoveries';
import { voidWithChildren } from '../entries/void-with-children';
import { settleCorrection } from './apply-correction';

export interface EditOptions {
  reason: string;
  decisions?: AdjustmentDecisions;
}

interface EntryEdit extends EditOptions, Pick<EntryChange, 'changes' | 'related'> {
  before: Entry;
  /** Replaces the entry's allocations. By default they are kept as far as the new amount allows. */
  preferences?: AllocationPreference[];
}

async function listQuestionedAdjustments(
  tx: Transaction,
  before: Entry,
  after: EntryColumns,
  children: Adjustment[],
): Promise<Adjustment[]> {
  const isMoved = after.customerId !== before.customerId;
  const forgiving = isMoved || after.amount < before.amount ? await listForgivingAdjustments(tx, before.id) : [];
  return after.amount === before.amount ? forgiving : [...children, ...forgiving];
}

function getChildChanges(
  child: Adjustment,
  previousParentDate: IsoDate,
  parent: EntryColumns,
): Pick<Entry, 'customerId' | 'date' | 'dueDate'> {
  const isPartOfPayment = (child.kind === 'waiver' || child.kind === 'recovery') && child.date === previousParentDate;
  const date = isPartOfPayment ? parent.date : child.date;
  if (date < parent.date) throw new RuleError({ code: 'dateTooLate', maxDate: date }, 'date');
  return { customerId: parent.customerId, date, dueDate: child.amount > 0 ? (parent.dueDate ?? date) : null };
}

function hasChanged(before: EntryColumns, changes: Partial<EntryColumns>, keys: (keyof EntryColumns)[]): boolean {
  return keys.some((key) => key in changes && changes[key] !== before[key]);
}

async function releaseAsPreferences(tx: Transaction, entryId: number): Promise<AllocationPreference[]> {
  return (await releaseAllocations(tx, entryId)).filter((allocation) => allocation.endDate === null);
}

/** The steps common to every edit: guards, tied adjustments, audit and reallocation. */
export async function editEntry(tx: Transaction, edit: EntryEdit): Promise<void> {
  const { before, changes, related, decisions } = edit;
  const after = { ...before, ...changes };
  const reason = parseReason(edit.reason);
  await requireEditableEntry(tx, before);
  await requireOpenDay(tx, after.date);

  const children = (await listChildEntries(tx, before.id)).filter(isAdjustment);
  let questioned = await listQuestionedAdjustments(tx, before, after, children);
  const voided = selectAdjustmentsToVoid(questioned, decisions);
  const keptChildren = children.filter((child) => !voided.includes(child));
  const tiedCredit = sumBy(keptChildren, (child) => Math.max(-child.amount, 0));
  if (before.kind === 'sale' && tiedCredit > after.amount) {
    throw new RuleError({ code: 'exceedsSaleTotal', maxAmount: after.amount });
  }

  for (const adjustment of voided) await voidWithChildren(tx, adjustment, reason);
  await updateEntry(tx, { action: 'edit', before, changes, related, reason });

  const preferences: AllocationPreference[] = [];
  if (edit.preferences || hasChanged(before, changes, ['customerId', 'date', 'amount'])) {
    const previous = await releaseAsPreferences(tx, before.id);
    preferences.push(...(edit.preferences ?? previous));
  }
  for (const child of keptChildren) {
    const childChanges = getChildChanges(child, before.date, after);
    if (!hasChanged(child, childChanges, ['customerId', 'date', 'dueDate'])) continue;
    await requireMutableEntry(tx, child);
    await updateEntry(tx, { action: 'edit', before: child, changes: childChanges, reason });
    preferences.push(...(await releaseAsPreferences(tx, child.id)));
  }

  for (const customerId of new Set([before.customerId, after.customerId])) {
    await trimRecoveries(tx, customerId, reason);
    const correction = { customerId, entryId: before.id, preferences, questioned, decisions, reason };
    questioned = await settleCorrection(tx, correction);
  }
}
