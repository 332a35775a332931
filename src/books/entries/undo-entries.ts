import type { Transaction } from '../books';
import type { EditOptions } from './edit-entry';
import { voidEntry } from './void-entry';

/** Voids entries that were saved together, last first. */
export async function undoEntries(tx: Transaction, entryIds: number[], options: EditOptions): Promise<void> {
  for (const entryId of [...entryIds].reverse()) await voidEntry(tx, { entryId, ...options });
}
