import type { Entry } from '../../domain/entry';
import { parseReason } from '../../domain/strings';
import type { Transaction } from '../books';
import { type AdjustmentDecisions, listForgivingAdjustments, selectAdjustmentsToVoid } from './adjustment-decisions';
import { releaseAllocations } from './allocations';
import { getActiveEntry, listChildEntries, updateEntry } from './entry-store';
import { requireMutableEntry } from './guards';
import { settleAccount } from './settle-account';

export interface VoidRequest {
  entryId: number;
  reason: string;
  decisions?: AdjustmentDecisions;
}

/** Voids `entry` and everything tied to it. The caller must then call `settleAccount`. */
export async function voidWithChildren(tx: Transaction, entry: Entry, reason: string): Promise<void> {
  await requireMutableEntry(tx, entry);
  for (const child of await listChildEntries(tx, entry.id)) await voidWithChildren(tx, child, reason);
  await updateEntry(tx, { action: 'void', before: entry, changes: { voidReason: reason }, reason });
  await releaseAllocations(tx, entry.id);
}

/** Voids a sale, a payment or an adjustment. */
export async function voidEntry(tx: Transaction, request: VoidRequest): Promise<void> {
  const reason = parseReason(request.reason);
  const entry = await getActiveEntry(tx, request.entryId);
  if (entry.kind === 'bounce' || entry.kind === 'reversal') {
    throw new Error(`Entry ${entry.id} has kind "${entry.kind}": use revertCheque`);
  }
  await requireMutableEntry(tx, entry);

  const adjustments = selectAdjustmentsToVoid(await listForgivingAdjustments(tx, entry.id), request.decisions);
  for (const target of [...adjustments, entry]) await voidWithChildren(tx, target, reason);
  await settleAccount(tx, entry.customerId);
}
