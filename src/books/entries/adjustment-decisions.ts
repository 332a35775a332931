import type { Adjustment } from '../../domain/entry';
import { RuleError } from '../../domain/violation';
import type { ReadContext } from '../books';

/** The owner's answer, by entry id, for each adjustment that an edit or void calls into question. */
export type AdjustmentDecisions = Record<number, 'keep' | 'void'>;

/** Returns the waivers and write-offs allocated to a debit. Without that debit they would become an advance. */
export function listForgivingAdjustments({ driver }: ReadContext, debitId: number): Promise<Adjustment[]> {
  return driver.query<Adjustment>(
    `SELECT * FROM entry WHERE kind IN ('waiver', 'writeOff')
       AND id IN (SELECT creditId FROM allocation WHERE debitId = ? AND endDate IS NULL)`,
    [debitId],
  );
}

/** Throws `adjustmentDecisionRequired` unless `decisions` covers every one of `adjustments`. */
export function selectAdjustmentsToVoid(adjustments: Adjustment[], decisions: AdjustmentDecisions = {}): Adjustment[] {
  if (adjustments.some(({ id }) => decisions[id] === undefined)) {
    throw new RuleError({ code: 'adjustmentDecisionRequired', adjustments });
  }
  return adjustments.filter(({ id }) => decisions[id] === 'void');
}
