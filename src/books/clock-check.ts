import { countDaysBetween, getLocalDate, type IsoDate, type Timestamp } from '../domain/date';
import type { Books } from './books';
import type { ReadContext, Transaction } from './context';
import { defineDeviceSetting } from './device-settings';

/** A longer pause since the last entry is more likely a wrong date than a holiday. */
const MAX_PAUSE_DAYS = 30;

const CONFIRMED_DATE = defineDeviceSetting<IsoDate | null>('confirmedDate', null);

/** The phone's date is implausible. The command succeeds once `confirmPhoneDate` has run. */
export class UnconfirmedDateError extends Error {
  override readonly name = 'UnconfirmedDateError';
  readonly phoneDate: IsoDate;
  readonly lastEntryDate: IsoDate;

  constructor(phoneDate: IsoDate, lastEntryDate: IsoDate) {
    super(`phoneDate ${phoneDate} is not within ${MAX_PAUSE_DAYS} days after lastEntryDate ${lastEntryDate}`);
    this.phoneDate = phoneDate;
    this.lastEntryDate = lastEntryDate;
  }
}

export function confirmPhoneDate(tx: Transaction, date: IsoDate): Promise<void> {
  return CONFIRMED_DATE.setValue(tx, date);
}

/** Settings, licences and restores date nothing, so they neither need the check nor count as having passed it. */
async function findLastDatedChange({ driver }: ReadContext): Promise<{ id: number; at: Timestamp } | undefined> {
  const [change] = await driver.query<{ id: number; at: Timestamp }>(
    `SELECT id, at FROM audit WHERE entity <> 'business' AND entity <> 'licence' AND entity <> 'backup'
     ORDER BY id DESC LIMIT 1`,
  );
  return change;
}

async function runWithClockCheck<Result>(tx: Transaction, runCommand: () => Promise<Result>): Promise<Result> {
  const lastChange = await findLastDatedChange(tx);
  const result = await runCommand();
  if (!lastChange) return result;

  const lastEntryDate = getLocalDate(lastChange.at);
  const pauseDays = countDaysBetween(lastEntryDate, tx.today);
  if (pauseDays >= 0 && pauseDays <= MAX_PAUSE_DAYS) return result;
  const isDated = (await findLastDatedChange(tx))?.id !== lastChange.id;
  if (isDated && (await CONFIRMED_DATE.getValue(tx)) !== tx.today)
    throw new UnconfirmedDateError(tx.today, lastEntryDate);
  return result;
}

/** Returns `books` whose `write` throws `UnconfirmedDateError` for any dated command while the clock looks wrong. */
export function addClockCheck(books: Books): Books {
  return {
    ...books,
    write: (command, ...args) => books.write((tx) => runWithClockCheck(tx, () => command(tx, ...args))),
  };
}
