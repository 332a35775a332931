import { type IsoDate, requirePastOrToday } from '../../domain/date';
import {
  areDayTotalsEqual,
  calculateCashDifference,
  calculateExpectedCash,
  type DatedTotals,
  type DayTotals,
} from '../../domain/day-close';
import { type Money, requireNonNegativeAmount } from '../../domain/money';
import { parseNote, parseReason } from '../../domain/strings';
import { RuleError } from '../../domain/violation';
import type { ReadContext, Transaction } from '../context';
import { recordAudit, updateRow } from '../record-audit';
import type { DayClose } from '../tables';
import { getCashCount } from './cash-count';
import { getDayTotals } from './day-totals';

export interface CloseRequest {
  date: IsoDate;
  /** The totals that the owner counted against. The close is rejected if the books no longer match them. */
  confirmedTotals: DayTotals;
  /** Days before `date`, oldest first, that the same count closes. Their totals are confirmed likewise. */
  earlierDays?: readonly DatedTotals[];
  countedCash: Money;
  /** The cash at the start of the earliest day. */
  openingCash?: Money;
  bankedCash?: Money;
  retainedCash?: Money;
  note?: string | null;
}

/** Returns the close of `date` that has not been reopened. */
export async function findActiveClose({ driver }: ReadContext, date: IsoDate): Promise<DayClose | null> {
  const [close] = await driver.query<DayClose>('SELECT * FROM dayClose WHERE date = ? AND reopenedAt IS NULL', [date]);
  return close ?? null;
}

type CloseFields = Pick<DayClose, 'openingCash' | 'bankedCash' | 'countedCash' | 'retainedCash' | 'countedOn' | 'note'>;

async function insertClose(tx: Transaction, confirmedDay: DatedTotals, fields: CloseFields): Promise<DayClose> {
  const { date } = confirmedDay;
  if (await findActiveClose(tx, date)) throw new RuleError({ code: 'dayAlreadyClosed' });
  const totals = await getDayTotals(tx, date);
  if (!areDayTotalsEqual(totals, confirmedDay.totals)) throw new RuleError({ code: 'dayTotalsChanged' });

  const { countedCash, countedOn } = fields;
  const difference = calculateCashDifference({ ...totals, ...fields }, countedCash);
  const close = await tx.db
    .insertInto('dayClose')
    .values({ date, ...totals, ...fields, difference, closedAt: tx.now })
    .returningAll()
    .executeTakeFirstOrThrow();
  const after = countedOn === null ? { date, countedCash, difference } : { date, countedOn };
  await recordAudit(tx, { entity: 'dayClose', entityId: close.id, action: 'close', after, reason: close.note });
  return close;
}

/** Each earlier day carries its expected cash into the next, so the whole difference falls on `request.date`. */
export async function closeDay(tx: Transaction, request: CloseRequest): Promise<DayClose> {
  const date = requirePastOrToday(request.date, tx.today);
  const cash = {
    openingCash: requireNonNegativeAmount(request.openingCash ?? 0, 'openingCash'),
    bankedCash: requireNonNegativeAmount(request.bankedCash ?? 0, 'bankedCash'),
    countedCash: requireNonNegativeAmount(request.countedCash, 'countedCash'),
    retainedCash: requireNonNegativeAmount(request.retainedCash ?? 0, 'retainedCash'),
  };
  if (cash.retainedCash > cash.countedCash) {
    throw new RuleError({ code: 'exceedsCount', maxAmount: cash.countedCash }, 'retainedCash');
  }
  const note = parseNote(request.note);

  let { openingCash } = cash;
  for (const day of request.earlierDays ?? []) {
    const fields = { openingCash, bankedCash: 0, countedOn: date, note: null };
    const carriedCash = calculateExpectedCash({ ...day.totals, ...fields });
    await insertClose(tx, day, { ...fields, countedCash: carriedCash, retainedCash: carriedCash });
    openingCash = carriedCash;
  }
  return insertClose(tx, { date, totals: request.confirmedTotals }, { ...cash, openingCash, countedOn: null, note });
}

/** Also reopens the days that were closed by the same count, since its difference depends on each of them. */
export async function reopenDay(tx: Transaction, request: { date: IsoDate; reason: string }): Promise<void> {
  const reason = parseReason(request.reason);
  const close = await findActiveClose(tx, request.date);
  if (!close) throw new RuleError({ code: 'dayNotClosed' });
  const changes = { reopenedAt: tx.now, reopenReason: reason };
  for (const before of (await getCashCount(tx, close.id)).closes) {
    await updateRow(tx, 'dayClose', { action: 'reopen', before, changes, reason });
  }
}
