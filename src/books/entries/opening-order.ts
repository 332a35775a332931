import { addDays } from '../../domain/date';
import { type Decisions, findAnswer } from '../../domain/decisions';
import type { Entry } from '../../domain/entry';
import { encodePreset } from '../../domain/presets';
import { RuleError } from '../../domain/violation';
import type { Transaction } from '../context';
import { updateEntry } from './entry-writes';
import { requireAnswers, requireMutableEntry } from './guards';
import { settleAccount } from './settle-account';

/**
 * Keeps the opening balance first in its account. If `entry` would precede it, the owner is asked whether the balance
 * includes that entry. If so the command is refused, and otherwise the balance moves before it and keeps its due date.
 * An entry that is yet to be inserted has no `id`.
 */
export async function placeOpeningBefore(
  tx: Transaction,
  { id = Infinity, customerId, date }: Pick<Entry, 'customerId' | 'date'> & { id?: number },
  decisions: Decisions | undefined,
): Promise<void> {
  // A merged account can have several opening balances, of which only the earliest can be first.
  const [opening] = await tx.driver.query<Entry>(
    `SELECT * FROM entry INDEXED BY entry_opening
     WHERE customerId = ? AND kind = 'opening' AND voidReason IS NULL ORDER BY date, id LIMIT 1`,
    [customerId],
  );
  if (!opening) return;
  // Within one date, entries are in order of id.
  const latestDate = opening.id < id ? date : addDays(date, -1);
  if (opening.date <= latestDate) return;

  const question = { topic: 'opening', entry: opening } as const;
  requireAnswers([question], decisions);
  if (findAnswer(question, decisions) === 'keep') throw new RuleError({ code: 'insideOpeningBalance' });
  await requireMutableEntry(tx, opening);
  const reason = encodePreset('earlierEntry');
  await settleAccount(
    tx,
    customerId,
    await updateEntry(tx, { action: 'edit', before: opening, changes: { date: latestDate }, reason }),
  );
}

/** `placeOpeningBefore` the first of the customer's other entries. */
export async function placeOpeningFirst(
  tx: Transaction,
  customerId: number,
  decisions: Decisions | undefined,
): Promise<void> {
  const [first] = await tx.driver.query<Entry>(
    `SELECT * FROM entry WHERE customerId = ? AND kind <> 'opening' AND voidReason IS NULL ORDER BY date, id LIMIT 1`,
    [customerId],
  );
  if (first) await placeOpeningBefore(tx, first, decisions);
}
