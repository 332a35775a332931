import type { AllocationPreference } from '../../domain/allocation';
import type { Adjustment } from '../../domain/entry';
import { parseReason } from '../../domain/strings';
import type { ReadContext, Transaction } from '../books';
import { getCustomer } from '../customers/customer-store';
import { type AdjustmentDecisions, selectAdjustmentsToVoid } from '../entries/adjustment-decisions';
import { listUnrecoveredWriteOffs, trimRecoveries } from '../entries/recoveries';
import { settleAccount } from '../entries/settle-account';
import { voidWithChildren } from '../entries/void-with-children';

interface Correction {
  customerId: number;
  /** The entry whose effect on the balance has changed. */
  entryId: number;
  preferences?: readonly AllocationPreference[];
  /** What the command has asked about so far. A further question repeats these, so that one answer covers all. */
  questioned?: Adjustment[];
  decisions: AdjustmentDecisions | undefined;
  /** Required only if `decisions` voids an adjustment. */
  reason: string | null | undefined;
  /** The request property that holds `reason`, if it has another name. */
  reasonField?: string;
}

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
async function listForgivenAdjustments(context: ReadContext, correction: Correction): Promise<Adjustment[]> {
  const { customerId, entryId, preferences = [] } = correction;
  const writeOffIds = (await listUnrecoveredWriteOffs(context, customerId)).map(({ id }) => id);
  const debitIds = [entryId, ...preferences.map(({ debitId }) => debitId)];
  const parameters = [JSON.stringify(writeOffIds), customerId, JSON.stringify(debitIds), entryId];
  const adjustments = await context.driver.query<Adjustment>(FORGIVEN_ADJUSTMENTS, parameters);
  // After a move, `entryId` and `preferences` also lead to the other customer's adjustments.
  return adjustments.filter((adjustment) => adjustment.customerId === customerId);
}

/**
 * `settleAccount` for a command that changes what an earlier entry is worth. If the advance grows, it requires a
 * decision on each waiver and write-off behind it. Returns every adjustment asked about, `questioned` included.
 */
export async function settleCorrection(tx: Transaction, correction: Correction): Promise<Adjustment[]> {
  const { customerId, questioned = [] } = correction;
  const { balance: previousBalance } = await getCustomer(tx, customerId);
  const balance = await settleAccount(tx, customerId, correction.preferences);
  if (balance >= Math.min(previousBalance, 0)) return questioned;

  const questionedIds = new Set(questioned.map(({ id }) => id));
  const forgiven = (await listForgivenAdjustments(tx, correction)).filter(({ id }) => !questionedIds.has(id));
  const allQuestioned = [...questioned, ...forgiven];
  const voided = selectAdjustmentsToVoid(allQuestioned, correction.decisions).filter(
    ({ id }) => !questionedIds.has(id),
  );
  if (voided.length > 0) {
    const reason = parseReason(correction.reason, correction.reasonField);
    for (const adjustment of voided) await voidWithChildren(tx, adjustment, reason);
    await trimRecoveries(tx, customerId, reason);
    await settleAccount(tx, customerId);
  }
  return allQuestioned;
}
