import { clearCheque } from '../../src/books/bank/cheque-commands';
import { reconcileTransfer } from '../../src/books/bank/transfer-commands';
import { closeDay } from '../../src/books/closing/close-commands';
import { getDayTotals } from '../../src/books/closing/day-totals';
import { createRound } from '../../src/books/collect/round-commands';
import { calculateRoundDifference, listSavedRounds } from '../../src/books/collect/round-queries';
import type { Transaction } from '../../src/books/context';
import { recordExpense } from '../../src/books/expenses/expense-commands';
import { recordPayment } from '../../src/books/payments/payment-commands';
import { recordSale } from '../../src/books/sales/sale-commands';
import { NO_CRATES } from '../../src/domain/crates';
import { addDays, countDaysBetween, type IsoDate } from '../../src/domain/date';
import { calculateExpectedCash } from '../../src/domain/day-close';
import type { Payment } from '../../src/domain/entry';
import { sumBy } from '../../src/lib/collections';
import type { TradingDay } from './generate-trading';
import { RUPEE } from './market';
import type { Random } from './random';
import { INCIDENTS_BY_DAYS_AGO } from './sample-incidents';
import { countBillCrates, RECENT_DAY_COUNT, writeRound } from './write-collections';
import { writeCounterTrade } from './write-counter-trade';

const MS_PER_HOUR = 3_600_000;
const START_HOURS = {
  bills: 4,
  counter: 7,
  expenses: 8,
  bank: 11,
  payments: 14,
  round: 17.5,
  incident: 18,
  close: 20.5,
};
const HOURS_BETWEEN_ENTRIES = 0.22;
const BANK_DELAY_DAYS = 3;
const COLLECTOR_SHORTFALL = 500 * RUPEE;
const CASH_DIFFERENCES_IN_RUPEES = [0, 0, 0, 0, 0, 0, -100, -50, -10, 20];

/**
 * Returns `tx` with its clock moved back to `hour` on `date`. Today's hours are compressed into the time that has
 * elapsed, so that the books hold the same entries at any time of day and none is later than `tx.now`.
 */
export function rewindClock(tx: Transaction, date: IsoDate, hour: number): Transaction {
  const midnight = new Date(`${date}T00:00`).getTime();
  const msPerHour = Math.min(MS_PER_HOUR, (tx.now - midnight) / START_HOURS.incident);
  return { ...tx, today: date, now: midnight + Math.floor(hour * msPerHour) };
}

async function confirmBankPayments(tx: Transaction): Promise<void> {
  const payments = await tx.driver.query<Pick<Payment, 'id' | 'method'>>(
    `SELECT id, method FROM entry WHERE date = ? AND (method = 'transfer' OR chequeStatus = 'pending')`,
    [addDays(tx.today, -BANK_DELAY_DAYS)],
  );
  for (const { id: paymentId, method } of payments) {
    if (method === 'cheque') await clearCheque(tx, { paymentId, date: tx.today });
    else await reconcileTransfer(tx, { paymentId });
  }
}

async function countCashAndClose(tx: Transaction, random: Random): Promise<void> {
  const confirmedTotals = await getDayTotals(tx, tx.today);
  const expectedCash = calculateExpectedCash({ ...confirmedTotals, openingCash: 0, bankedCash: 0 });
  const rounds = await listSavedRounds(tx, { from: tx.today, to: tx.today });
  const countedCash = Math.max(
    expectedCash + sumBy(rounds, calculateRoundDifference) + random.pickItem(CASH_DIFFERENCES_IN_RUPEES) * RUPEE,
    0,
  );
  await closeDay(tx, { date: tx.today, confirmedTotals, countedCash });
}

interface WriteOptions {
  random: Random;
  getCustomerId: (name: string) => number;
}

/** Replays `day` through the app's commands. Every day but today is closed. */
export async function writeTradingDay(tx: Transaction, day: TradingDay, options: WriteOptions): Promise<void> {
  const { date } = day;
  const daysAgo = countDaysBetween(date, tx.today);
  const isRecent = daysAgo <= RECENT_DAY_COUNT;
  const shortfall = daysAgo === 1 ? COLLECTOR_SHORTFALL : 0;
  const rewindTo = (phase: keyof typeof START_HOURS, entryIndex = 0): Transaction =>
    rewindClock(tx, date, START_HOURS[phase] + entryIndex * HOURS_BETWEEN_ENTRIES);

  for (const [index, { customerName, lines, discount }] of day.bills.entries()) {
    const customerId = options.getCustomerId(customerName);
    await recordSale(rewindTo('bills', index), {
      customerId,
      date,
      lines,
      discount,
      crates: isRecent ? countBillCrates(lines) : NO_CRATES,
    });
  }
  if (daysAgo === 0) await writeCounterTrade(rewindTo('counter'), options.getCustomerId);

  let availableCash = sumBy(day.payments, (payment) => (payment.method === 'cash' ? payment.amount : 0));
  for (const [index, expense] of day.expenses.entries()) {
    const paidBy = expense.amount <= availableCash ? 'cash' : 'bank';
    if (paidBy === 'cash') availableCash -= expense.amount;
    await recordExpense(rewindTo('expenses', index), { ...expense, paidBy });
  }

  await confirmBankPayments(rewindTo('bank'));
  const payments = day.payments.map(({ customerName, ...payment }) => ({
    ...payment,
    customerId: options.getCustomerId(customerName),
  }));
  const roundPayments = payments.filter(({ place }) => isRecent && place === 'field');
  for (const [index, payment] of payments.entries()) {
    if (!roundPayments.includes(payment)) await recordPayment(rewindTo('payments', index), payment);
  }
  if (roundPayments.length > 0) await writeRound(rewindTo('round'), roundPayments, shortfall);
  if (daysAgo === 0) await createRound(rewindTo('round'), { date, collector: 'Salim', areas: [], scope: 'due' });
  await INCIDENTS_BY_DAYS_AGO[daysAgo]?.(rewindTo('incident'));
  if (daysAgo > 0) await countCashAndClose(rewindTo('close'), options.random);
}
