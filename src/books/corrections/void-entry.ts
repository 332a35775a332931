import type { Decisions } from '../../domain/decisions';
import { parseReason } from '../../domain/strings';
import type { Transaction } from '../context';
import { getActiveEntry } from '../entries/entry-queries';
import { requireMutableEntry } from '../entries/guards';
import { applyCorrection, listForgivingAdjustments, listPaidNowQuestions, voidWithChildren } from './apply-correction';
import type { EditOptions } from './edit-entry';

export interface VoidRequest {
  entryId: number;
  reason: string;
  decisions?: Decisions;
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
    questions: await listPaidNowQuestions(tx, entry, 'paymentOfVoidSale'),
    decisions: request.decisions,
    reason,
    applyChange: () => voidWithChildren(tx, entry, reason),
  });
}

/** Voids entries that were saved together, last first. */
export async function undoEntries(tx: Transaction, entryIds: number[], options: EditOptions): Promise<void> {
  for (const entryId of [...entryIds].reverse()) await voidEntry(tx, { entryId, ...options });
}
