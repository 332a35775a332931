import type { Entry } from '../../domain/entry';
import { RuleError } from '../../domain/violation';
import type { ReadContext } from '../books';
import { listChildEntries } from './entry-store';
import { requireMutableEntry, requireNotPresentedAgain } from './guards';

/** Throws the violation that any edit of `entry` would meet, whatever its input. */
export async function requireEditableEntry(context: ReadContext, entry: Entry): Promise<void> {
  if (entry.chequeStatus === 'bounced') throw new RuleError({ code: 'chequeBounced' });
  await requireMutableEntry(context, entry);
}

/** Throws the violation that a void of `entry` and its tied entries would meet, whatever its reason. */
export async function requireVoidableEntry(context: ReadContext, entry: Entry): Promise<void> {
  await requireMutableEntry(context, entry);
  if (entry.chequeStatus === 'bounced') await requireNotPresentedAgain(context, entry.id);
  for (const child of await listChildEntries(context, entry.id)) await requireVoidableEntry(context, child);
}
