import { addDays, type IsoDate } from '../../domain/date';
import { type Decisions, findAnswer } from '../../domain/decisions';
import type { Entry } from '../../domain/entry';
import { encodePreset } from '../../domain/presets';
import { RuleError } from '../../domain/violation';
import type { ReadContext, Transaction } from '../context';
import { readAll } from '../read-all';
import { queryJsonRows } from '../sql/query-rows';
import { getEntry } from './entry-queries';
import { updateEntry } from './entry-writes';
import { requireAnswers, requireMutableEntry, requireOpenDay } from './guards';
import { settleAccount } from './settle-account';

type EntryPosition = Pick<Entry, 'customerId' | 'date'> & { id?: number };

/** An opening balance that must move to `date`. */
interface OpeningMove {
  openingId: number;
  date: IsoDate;
}

/** Returns null unless the entry would precede its account's opening balance. */
async function findOpeningMove(
  context: ReadContext,
  { id = Infinity, customerId, date }: EntryPosition,
): Promise<OpeningMove | null> {
  // A merged account can have several opening balances, of which only the earliest can be first.
  const [opening] = await queryJsonRows<Pick<Entry, 'id' | 'date'>>(
    context,
    ['id', 'date'],
    `SELECT id, date FROM entry INDEXED BY entry_opening
     WHERE customerId = ? AND kind = 'opening' AND voidReason IS NULL ORDER BY date, id LIMIT 1`,
    [customerId],
  );
  if (!opening) return null;
  // Within one date, entries are in order of id.
  const latestDate = opening.id < id ? date : addDays(date, -1);
  return opening.date <= latestDate ? null : { openingId: opening.id, date: latestDate };
}

async function moveOpening(
  tx: Transaction,
  { openingId, date }: OpeningMove,
  decisions: Decisions | undefined,
): Promise<void> {
  const opening = await getEntry(tx, openingId);
  const question = { topic: 'opening', entry: opening } as const;
  requireAnswers([question], decisions);
  if (findAnswer(question, decisions) === 'keep') throw new RuleError({ code: 'insideOpeningBalance' });
  await requireMutableEntry(tx, opening);
  const reason = encodePreset('earlierEntry');
  await settleAccount(
    tx,
    opening.customerId,
    await updateEntry(tx, { action: 'edit', before: opening, changes: { date }, reason }),
  );
}

/**
 * Keeps the opening balance first in its account. If `entry` would precede it, the owner is asked whether the balance
 * includes that entry. If so the command is refused, and otherwise the balance moves before it and keeps its due date.
 * An entry that is yet to be inserted has no `id`.
 */
export async function placeOpeningBefore(
  tx: Transaction,
  entry: EntryPosition,
  decisions: Decisions | undefined,
): Promise<void> {
  const move = await findOpeningMove(tx, entry);
  if (move) await moveOpening(tx, move, decisions);
}

/**
 * Runs `read`, `requireOpenDay` and `placeOpeningBefore` for a new sale or payment in one round trip, and returns the
 * result of `read`. If the opening balance moves, `read` runs again afterwards.
 */
export async function prepareNewEntry<Result>(
  tx: Transaction,
  { customerId, date, decisions }: Pick<Entry, 'customerId' | 'date'> & { decisions?: Decisions },
  read: () => Promise<Result>,
): Promise<Result> {
  const [result, , move] = await readAll([read(), requireOpenDay(tx, date), findOpeningMove(tx, { customerId, date })]);
  if (!move) return result;
  await moveOpening(tx, move, decisions);
  return read();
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
