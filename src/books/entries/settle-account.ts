import { allocateCredits, type AllocationPreference, type OpenItem } from '../../domain/allocation';
import { CASH_ACCOUNT_ID } from '../../domain/cash-sale';
import type { Money } from '../../domain/money';
import { type ProgressListener, reportProgress } from '../../lib/progress';
import type { Transaction } from '../context';
import { readAll } from '../read-all';
import { queryJsonRows, queryOneRow } from '../sql/query-rows';
import { type AllocationColumn, buildAvailableFromSql, insertAllocations } from './allocations';
import { requirePaidCashSales } from './cash-account';

interface OpenEntry extends OpenItem {
  parentId: number | null;
}

function buildOpenEntriesQuery(sideCondition: string, allocationColumn: AllocationColumn): string {
  return `
    SELECT id, parentId, abs(openAmount) AS remaining,
      ${buildAvailableFromSql(allocationColumn)} AS availableFrom
    FROM entry INDEXED BY entry_open
    WHERE customerId = ? AND openAmount <> 0 AND ${sideCondition}
    ORDER BY date, id`;
}

const OPEN_CREDITS = buildOpenEntriesQuery('dueDate IS NULL', 'creditId');
const OPEN_DEBITS = buildOpenEntriesQuery('dueDate IS NOT NULL', 'debitId');

interface RefreshedBalance {
  balance: Money;
  /** Whether the account has both an open debit and an open credit. */
  canAllocate: 0 | 1;
}

const REFRESH_BALANCE = `
  UPDATE customer SET (balance, oldestDueDate) = (
    SELECT ifnull(sum(openAmount), 0), min(dueDate) FROM entry INDEXED BY entry_open
    WHERE customerId = customer.id AND openAmount <> 0)
  WHERE id = ?1
  RETURNING balance, oldestDueDate IS NOT NULL AND EXISTS (
    SELECT 1 FROM entry INDEXED BY entry_open WHERE customerId = ?1 AND openAmount <> 0 AND dueDate IS NULL) AS canAllocate`;

function listParentPreferences(credits: OpenEntry[]): AllocationPreference[] {
  return credits.flatMap(({ id, parentId, remaining }) =>
    parentId === null ? [] : [{ creditId: id, debitId: parentId, amount: remaining }],
  );
}

function refreshBalance(tx: Transaction, customerId: number): Promise<RefreshedBalance> {
  tx.changedAccounts.set(customerId, 'settled');
  return queryOneRow(tx, REFRESH_BALANCE, [customerId]);
}

/**
 * Applies a customer's unallocated credit, then stores and returns the balance. A credit goes to the sale that it is
 * tied to, then by `preferences`, then oldest first.
 */
export async function settleAccount(
  tx: Transaction,
  customerId: number,
  preferences: readonly AllocationPreference[] = [],
): Promise<Money> {
  // Without preferences there is usually nothing to allocate, and one statement suffices.
  if (preferences.length === 0) {
    const { balance, canAllocate } = await refreshBalance(tx, customerId);
    if (canAllocate === 0) return balance;
  }
  const [credits, debits] = await readAll([
    queryJsonRows<OpenEntry>(tx, ['id', 'parentId', 'remaining', 'availableFrom'], OPEN_CREDITS, [customerId]),
    queryJsonRows<OpenItem>(tx, ['id', 'remaining', 'availableFrom'], OPEN_DEBITS, [customerId]),
  ]);
  await insertAllocations(tx, allocateCredits(credits, debits, [...listParentPreferences(credits), ...preferences]));
  return (await refreshBalance(tx, customerId)).balance;
}

const ACCOUNTS_PER_PROGRESS_STEP = 20;

export async function settleChangedAccounts(tx: Transaction, onProgress?: ProgressListener): Promise<void> {
  const unsettled = [...tx.changedAccounts].filter(([, state]) => state === 'unsettled');
  for (const [index, [customerId]] of unsettled.entries()) {
    if (index % ACCOUNTS_PER_PROGRESS_STEP === 0) await reportProgress(onProgress, index / unsettled.length);
    await settleAccount(tx, customerId);
  }
  if (tx.changedAccounts.has(CASH_ACCOUNT_ID)) await requirePaidCashSales(tx);
}

/** Returns the stored balance of each account that `tx` has changed, by customer id. */
export async function getChangedBalances(tx: Transaction): Promise<Record<number, Money>> {
  const customers = await tx.driver.query<{ id: number; balance: Money }>(
    'SELECT id, balance FROM customer WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify([...tx.changedAccounts.keys()])],
  );
  return Object.fromEntries(customers.map(({ id, balance }) => [id, balance]));
}
