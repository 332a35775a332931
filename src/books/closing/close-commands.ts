import { type IsoDate, requirePastOrToday } from '../../domain/date';
import { areDayTotalsEqual, calculateCashDifference, type DayTotals } from '../../domain/day-close';
import { type Money, requireNonNegativeAmount } from '../../domain/money';
import { parseNote, parseReason } from '../../domain/strings';
import { RuleError } from '../../domain/violation';
import type { ReadContext, Transaction } from '../context';
import { recordAudit, updateRow } from '../record-audit';
import type { DayClose } from '../tables';
import { getDayTotals } from './day-totals';

export interface CloseRequest {
  date: IsoDate;
  /** The totals that the owner counted against. The close is rejected if the books no longer match them. */
  confirmedTotals: DayTotals;
  countedCash: Money;
  openingCash?: Money;
  bankedCash?: Money;
  retainedCash?: Money;
  note?: string | null;
}

/** Returns the close of `date` that has not been reopened. */
export async function findActiveClose({ db }: ReadContext, date: IsoDate): Promise<DayClose | null> {
  const query = db.selectFrom('dayClose').selectAll().where('date', '=', date).where('reopenedAt', 'is', null);
  return (await query.executeTakeFirst()) ?? null;
}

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
  if (await findActiveClose(tx, date)) throw new RuleError({ code: 'dayAlreadyClosed' });
  const totals = await getDayTotals(tx, date);
  if (!areDayTotalsEqual(totals, request.confirmedTotals)) throw new RuleError({ code: 'dayTotalsChanged' });

  const difference = calculateCashDifference({ ...totals, ...cash }, cash.countedCash);
  const close = await tx.db
    .insertInto('dayClose')
    .values({ date, ...totals, ...cash, difference, note: parseNote(request.note), closedAt: tx.now })
    .returningAll()
    .executeTakeFirstOrThrow();
  const after = { date, countedCash: cash.countedCash, difference };
  await recordAudit(tx, { entity: 'dayClose', entityId: close.id, action: 'close', after, reason: close.note });
  return close;
}

export async function reopenDay(tx: Transaction, request: { date: IsoDate; reason: string }): Promise<void> {
  const reason = parseReason(request.reason);
  const before = await findActiveClose(tx, request.date);
  if (!before) throw new RuleError({ code: 'dayNotClosed' });
  const changes = { reopenedAt: tx.now, reopenReason: reason };
  await updateRow(tx, 'dayClose', { action: 'reopen', before, changes, reason });
}
