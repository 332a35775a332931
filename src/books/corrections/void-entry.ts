import { parseReason } from '../../domain/strings';
import type { Transaction } from '../context';
import { getActiveEntry } from '../entries/entry-queries';
import { requireMutableEntry } from '../entries/guards';
import {
  type AdjustmentDecisions,
  applyCorrection,
  listForgivingAdjustments,
  voidWithChildren,
} from './apply-correction';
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

  await applyCorrection(tx, {
    targets: [entry],
    dependents: await listForgivingAdjustments(tx, entry.id),
    decisions: request.decisions,
    reason,
    applyChange: () => voidWithChildren(tx, entry, reason),
  });
}

/** Voids entries that were saved together, last first. */
export async function undoEntries(tx: Transaction, entryIds: number[], options: EditOptions): Promise<void> {
  for (const entryId of [...entryIds].reverse()) await voidEntry(tx, { entryId, ...options });
}
