import { parseReason } from '../../domain/strings';
import type { Transaction } from '../books';
import {
  type AdjustmentDecisions,
  listForgivingAdjustments,
  selectAdjustmentsToVoid,
} from '../entries/adjustment-decisions';
import { getActiveEntry } from '../entries/entry-store';
import { requireMutableEntry } from '../entries/guards';
import { trimRecoveries } from '../entries/recoveries';
import { voidWithChildren } from '../entries/void-with-children';
import { settleCorrection } from './apply-correction';
import type { EditOptions } from './edit-entry';

export interface VoidRequest {
  entryId: number;
  reason: string;
  decisions?: AdjustmentDecisions;
}

/** Voids a sale, a payment or an adjustment. */
export async function voidEntry(tx: Transaction, request: VoidRequest): Promise<void> {
  const reason = parseReason(request.reason);
  const entry = await getActiveEntry(tx, request.entryId);
  if (entry.kind === 'bounce' || entry.kind === 'reversal') {
    throw new Error(`Entry ${entry.id} has kind "${entry.kind}": use revertCheque`);
  }
  await requireMutableEntry(tx, entry);

  const { id: entryId, customerId } = entry;
  const { decisions } = request;
  const questioned = await listForgivingAdjustments(tx, entryId);
  for (const target of [...selectAdjustmentsToVoid(questioned, decisions), entry]) {
    await voidWithChildren(tx, target, reason);
  }
  await trimRecoveries(tx, customerId, reason);
  await settleCorrection(tx, { customerId, entryId, questioned, decisions, reason });
}

/** Voids entries that were saved together, last first. */
export async function undoEntries(tx: Transaction, entryIds: number[], options: EditOptions): Promise<void> {
  for (const entryId of [...entryIds].reverse()) await voidEntry(tx, { entryId, ...options });
}
