import type { AllocationPreference } from '../../domain/allocation';
import { isCashAccount } from '../../domain/cash-sale';
import { type Decisions, type EntryQuestion, findAnswer } from '../../domain/decisions';
import { type Adjustment, type Entry, isBouncedCheque } from '../../domain/entry';
import type { Money } from '../../domain/money';
import { parseReason } from '../../domain/strings';
import type { ReadContext, Transaction } from '../context';
import { getCustomer } from '../customers/customer-store';
import { followCashCorrection } from '../entries/cash-account';
import { findPaidNowPayment, listChildEntries } from '../entries/entry-queries';
import { updateEntry } from '../entries/entry-writes';
import { requireAnswers, requireVoidableEntry } from '../entries/guards';
import { listUnrecoveredWriteOffs, trimRecoveries } from '../entries/recoveries';
import { settleAccount } from '../entries/settle-account';

/** Returns the waivers and write-offs allocated to a debit. Without that debit they would become an advance. */
export function listForgivingAdjustments({ driver }: ReadContext, debitId: number): Promise<Adjustment[]> {
  return driver.query<Adjustment>(
    `SELECT * FROM entry WHERE kind IN ('waiver', 'writeOff')
       AND id IN (SELECT creditId FROM allocation WHERE debitId = ? AND endDate IS NULL)`,
    [debitId],
  );
}

/** Returns the question about the money that was paid with `entry`, if it is a customer's bill and there is any. */
export async function listPaidNowQuestions(
  context: ReadContext,
  entry: Entry,
  topic: 'paymentOfVoidSale' | 'paymentOfMovedSale',
): Promise<EntryQuestion[]> {
  const payment = isCashAccount(entry.customerId) ? null : await findPaidNowPayment(context, entry);
  return payment && !isBouncedCheque(payment) ? [{ topic, entry: payment }] : [];
}

/** Voids `entry` and everything tied to it. Call it from `Correction.applyChange`. */
export async function voidWithChildren(tx: Transaction, entry: Entry, reason: string): Promise<void> {
  await requireVoidableEntry(tx, entry);
  for (const child of await listChildEntries(tx, entry.id)) await voidWithChildren(tx, child, reason);
  await updateEntry(tx, { action: 'void', before: entry, changes: { voidReason: reason }, reason });
}

/** A corrected entry, and an account that it is or was in. */
type CorrectionTarget = Pick<Entry, 'id' | 'customerId'>;

const FORGIVEN_ADJUSTMENTS = `
  SELECT * FROM entry WHERE kind IN ('waiver', 'writeOff') AND id IN (
    SELECT value FROM json_each(?)
    UNION SELECT id FROM entry INDEXED BY entry_open WHERE customerId = ? AND openAmount <> 0
    UNION SELECT creditId FROM allocation WHERE endDate IS NULL AND debitId IN (
      SELECT value FROM json_each(?)
      UNION SELECT debitId FROM allocation WHERE creditId = ? AND endDate IS NULL))
  ORDER BY id`;

/**
 * Returns the forgiven money behind an advance: unrecovered write-offs, and the waivers and write-offs that are
 * unallocated, or allocated to the corrected entry or to a debit that it pays or paid.
 */
async function listForgivenAdjustments(
  context: ReadContext,
  { id: entryId, customerId }: CorrectionTarget,
  preferences: readonly AllocationPreference[],
): Promise<Adjustment[]> {
  const writeOffIds = (await listUnrecoveredWriteOffs(context, customerId)).map(({ id }) => id);
  const debitIds = [entryId, ...preferences.map(({ debitId }) => debitId)];
  const parameters = [JSON.stringify(writeOffIds), customerId, JSON.stringify(debitIds), entryId];
  const adjustments = await context.driver.query<Adjustment>(FORGIVEN_ADJUSTMENTS, parameters);
  // After a move, `entryId` and `preferences` also lead to the other customer's adjustments.
  return adjustments.filter((adjustment) => adjustment.customerId === customerId);
}

function createAdjustmentQuestions(adjustments: Adjustment[]): EntryQuestion[] {
  return adjustments.map((entry) => ({ topic: 'adjustment', entry }));
}

interface Correction {
  /** One for each affected account. */
  targets: readonly CorrectionTarget[];
  /** The adjustments that the change calls into question, whatever balance results. */
  dependents?: Adjustment[];
  /** Other questions. An entry whose answer is `void` is voided here, and `applyChange` acts on any other answer. */
  questions?: EntryQuestion[];
  decisions: Decisions | undefined;
  /** Required only if an adjustment is voided or lowered. */
  reason: string | null | undefined;
  /** The request property that holds `reason`, if it has another name. */
  reasonField?: string;
  /**
   * Changes existing entries, and may return allocations to make again before the rest is allocated oldest first.
   * A command that only inserts an entry does that beforehand.
   */
  applyChange?: () => Promise<AllocationPreference[] | void>;
}

/**
 * Runs a change to what an earlier entry is worth: an edit, void, return, bounce or dispute. It voids the dependents
 * that the owner chose to void, applies the change, trims recoveries and settles each account. If an advance grows, it
 * also requires a decision on each waiver and write-off behind it.
 */
export async function applyCorrection(tx: Transaction, correction: Correction): Promise<void> {
  const getReason = (): string => parseReason(correction.reason, correction.reasonField);
  const askedQuestions = new Map<number, EntryQuestion>();

  /** A missing answer throws with every question so far, so that one reply covers them all. */
  async function applyDecisions(questions: EntryQuestion[]): Promise<number> {
    const voidedEntries: Entry[] = [];
    for (const question of questions) {
      const { entry } = question;
      if (!askedQuestions.has(entry.id) && findAnswer(question, correction.decisions) === 'void')
        voidedEntries.push(entry);
      askedQuestions.set(entry.id, question);
    }
    requireAnswers([...askedQuestions.values()], correction.decisions);
    for (const entry of voidedEntries) await voidWithChildren(tx, entry, getReason());
    return voidedEntries.length;
  }

  async function trimAndSettle(customerId: number, preferences: AllocationPreference[]): Promise<Money> {
    if (isCashAccount(customerId)) await followCashCorrection(tx, getReason);
    else await trimRecoveries(tx, customerId, getReason);
    return settleAccount(tx, customerId, preferences);
  }

  await applyDecisions([...(correction.questions ?? []), ...createAdjustmentQuestions(correction.dependents ?? [])]);
  const preferences = (await correction.applyChange?.()) ?? [];
  for (const target of correction.targets) {
    const { balance: previousBalance } = await getCustomer(tx, target.customerId);
    const balance = await trimAndSettle(target.customerId, preferences);
    if (balance >= Math.min(previousBalance, 0)) continue;
    const forgiven = await listForgivenAdjustments(tx, target, preferences);
    const voidedCount = await applyDecisions(createAdjustmentQuestions(forgiven));
    if (voidedCount > 0) await trimAndSettle(target.customerId, []);
  }
}
