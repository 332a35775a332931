import assert from 'node:assert/strict';
import { type AccountAging, listAccountAging } from '../../src/books/aging/account-aging';
import { checkBooks } from '../../src/books/check/check-books';
import { listWorklist } from '../../src/books/collect/worklist';
import type { ReadContext } from '../../src/books/context';
import { getAccount } from '../../src/books/customers/account';
import { getHomeSummary } from '../../src/books/home/home-summary';
import { getLedgerPage } from '../../src/books/ledger/ledger-page';
import { sumOverdue } from '../../src/domain/aging';
import { sumBy } from '../../src/lib/collections';
import { assertSameValue } from './assert-state';
import { getAging, getBalance, getUnrecoveredAmount } from './model/account';
import { getRow, listEntries, type Model, sumAmounts } from './model/state';

/** Returns today or, after the clock was set back, the latest date that an entry has. */
export function getLatestDate(model: Model): string {
  return model.entries.reduce((latest, { date }) => (date > latest ? date : latest), model.today);
}

export async function listSortedAging(context: ReadContext, asOf: string): Promise<AccountAging[]> {
  return (await listAccountAging(context, asOf)).sort((first, second) => first.customerId - second.customerId);
}

/** Asserts that each balance is the sum of the entries up to `asOf`, and that the buckets add up to what is owed. */
export function assertAgingMatchesBalances(accounts: AccountAging[], model: Model, asOf: string): void {
  const expected = model.customers
    .map(({ id }) => ({ customerId: id, balance: getBalance(model, id, asOf) }))
    .filter(({ balance }) => balance !== 0)
    .map((account) => ({ ...account, bucketTotal: Math.max(account.balance, 0) }));
  const actual = accounts.map(({ customerId, balance, aging }) => ({
    customerId,
    balance,
    bucketTotal: sumBy(Object.values(aging), Math.abs),
  }));
  assertSameValue(actual, expected, `balances as of ${asOf}`);
}

/** Asserts that the ledger's last line of each day is that day's balance. */
async function assertLedger(context: ReadContext, model: Model, customerId: number): Promise<void> {
  let cursor: Parameters<typeof getLedgerPage>[2] = null;
  let previousDate = '';
  do {
    const page = await getLedgerPage(context, { customerId, includesVoid: true }, cursor);
    for (const { date, balance } of page.rows) {
      if (date !== previousDate) assertSameValue(balance, getBalance(model, customerId, date), `ledger on ${date}`);
      previousDate = date;
    }
    cursor = page.nextCursor;
  } while (cursor);
}

async function assertAccount(context: ReadContext, model: Model, customerId: number): Promise<void> {
  const { overdueAmount, unclearedAmount, bouncedChequeCount } = await getAccount(context, customerId);
  const entries = listEntries(model, (entry) => entry.customerId === customerId);
  const expected = {
    overdueAmount: Math.max(getBalance(model, customerId), 0) - getAging(model, customerId, context.today).notYetDue,
    unclearedAmount: -sumAmounts(entries.filter(({ chequeStatus }) => chequeStatus === 'pending')),
    bouncedChequeCount: entries.filter(({ chequeStatus }) => chequeStatus === 'bounced').length,
  };
  assertSameValue({ overdueAmount, unclearedAmount, bouncedChequeCount }, expected, `account ${customerId}`);

  assert.ok(getUnrecoveredAmount(model, customerId) >= 0, `Recoveries of customer ${customerId} exceed the write-offs`);
  for (const { id, parentId, date } of entries) {
    assert.ok(parentId === null || getRow(model.entries, parentId).date <= date, `Entry ${id} precedes its parent`);
  }
}

/** Asserts that Home, Collect, the aging, each account, each ledger and the books' own check all agree with the model. */
export async function assertAllFigures(readContext: ReadContext, model: Model): Promise<void> {
  const context = { ...readContext, today: getLatestDate(model) };
  const accounts = await listSortedAging(context, context.today);
  assertAgingMatchesBalances(accounts, model, context.today);
  for (const { customerId, aging } of accounts) {
    assertSameValue(aging, getAging(model, customerId, context.today), `aging of customer ${customerId}`);
  }

  const { outstanding, advances, aging } = await getHomeSummary(context);
  const expected = {
    outstanding: sumBy(accounts, ({ balance }) => Math.max(balance, 0)),
    advances: sumBy(accounts, ({ balance }) => Math.max(-balance, 0)),
    overdue: sumBy(accounts, (account) => sumOverdue(account.aging)),
  };
  assertSameValue({ outstanding, advances, overdue: sumOverdue(aging) }, expected, 'home');
  const worklistOverdue = sumBy(await listWorklist(context), (row) => row.overdueAmount);
  assertSameValue(worklistOverdue, expected.overdue, 'worklist');

  for (const { id } of model.customers) {
    await assertAccount(context, model, id);
    await assertLedger(context, model, id);
  }
  assertSameValue(await checkBooks(context), [], 'checkBooks');
}
