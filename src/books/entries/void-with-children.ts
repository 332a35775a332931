import type { Entry } from '../../domain/entry';
import type { Transaction } from '../books';
import { releaseAllocations } from './allocations';
import { listChildEntries, updateEntry } from './entry-store';
import { requireVoidableEntry } from './guards';

/** Voids `entry` and everything tied to it. The caller must then call `settleAccount`. */
export async function voidWithChildren(tx: Transaction, entry: Entry, reason: string): Promise<void> {
  await requireVoidableEntry(tx, entry);
  for (const child of await listChildEntries(tx, entry.id)) await voidWithChildren(tx, child, reason);
  await updateEntry(tx, { action: 'void', before: entry, changes: { voidReason: reason }, reason });
  await releaseAllocations(tx, entry.id);
}
