import assert from 'node:assert/strict';
import type { ReadContext } from '../../src/books/context';
import { queryOneRow } from '../../src/books/sql/query-rows';
import type { AuditEntry } from '../../src/books/tables';
import { getBalance, getRemaining, listOpenEntries } from './model/account';
import { countCrates } from './model/crates';
import { ENTRY_COLUMNS, type Model } from './model/state';

/** Compares as JSON, which is much faster than a deep comparison. That runs only to describe a mismatch. */
function assertSameJson(actualJson: string, expectedJson: string, label: string): void {
  if (actualJson === expectedJson) return;
  assert.deepEqual({ [label]: JSON.parse(actualJson) }, { [label]: JSON.parse(expectedJson) });
}

export function assertSameValue(actual: unknown, expected: unknown, label: string): void {
  assertSameJson(JSON.stringify(actual), JSON.stringify(expected), label);
}

/** `source` must yield its rows in id order. */
async function assertRows(context: ReadContext, source: string, columns: string[], expected: object[]): Promise<void> {
  const statement = `SELECT json_group_array(json_array(${columns.join(', ')})) AS json FROM ${source}`;
  const { json } = await queryOneRow<{ json: string }>(context, statement);
  const expectedValues = expected.map((row) => columns.map((column) => row[column as keyof typeof row]));
  assertSameJson(json, JSON.stringify(expectedValues), statement);
}

/** Asserts that the stored rows, with their balances, open amounts and statuses, equal the model's recount. */
export async function assertStoredState(context: ReadContext, model: Model): Promise<void> {
  const entries = model.entries.map((entry) => ({
    ...entry,
    openAmount: Math.sign(entry.amount) * getRemaining(model, entry),
  }));
  const customers = model.customers.map((customer) => {
    const dueDates = listOpenEntries(model, customer.id).flatMap(({ dueDate }) => dueDate ?? []);
    const oldestDueDate = dueDates.sort()[0] ?? null;
    return {
      ...customer,
      isArchived: Number(customer.isArchived),
      balance: getBalance(model, customer.id),
      crateCount: countCrates(model, customer.id),
      oldestDueDate,
    };
  });
  const customerSource = '(SELECT *, archivedAt IS NOT NULL AS isArchived FROM customer WHERE id > 0 ORDER BY id)';

  await assertRows(context, 'entry', [...ENTRY_COLUMNS, 'openAmount'], entries);
  await assertRows(
    context,
    customerSource,
    ['id', 'creditDays', 'isArchived', 'balance', 'crateCount', 'oldestDueDate'],
    customers,
  );
  const waitingColumns = ['customerId', 'date', 'discount', 'paymentId', 'saleId', 'dropReason'];
  await assertRows(context, 'waitingBill', waitingColumns, model.waitingBills);
  await assertRows(
    context,
    'crateMove',
    ['customerId', 'kind', 'date', 'chargeId', 'roundId', 'voidReason'],
    model.crateMoves,
  );
  await assertRows(context, 'collectionRound', ['date', 'handedCash', 'dropReason'], model.rounds);
  const stops = model.rounds.flatMap(({ id, customerIds }) =>
    customerIds.map((customerId) => ({ roundId: id, customerId })),
  );
  await assertRows(context, '(SELECT * FROM roundStop ORDER BY roundId, stopNumber)', ['roundId', 'customerId'], stops);
  await assertRows(context, 'openedMessage NOT INDEXED', ['customerId', 'date'], model.openedMessages);
  await assertRows(context, 'dispute', ['entryId', 'status', 'openedOn', 'closedOn'], model.disputes);
  await assertRows(context, 'expense', ['date', 'amount', 'paidBy', 'voidReason'], model.expenses);
  await assertRows(context, 'dayClose', ['date', 'difference', 'reopenReason'], model.closes);
}

/** Maps each audited record, as "entity id", to its fields. */
function indexAuditedRecords(model: Model): Map<string, object> {
  const records = new Map<string, object>([['business null', [model.rounding, model.currencyDecimals]]]);
  for (const entry of model.entries) {
    records.set(`${entry.kind === 'sale' || entry.kind === 'payment' ? entry.kind : 'adjustment'} ${entry.id}`, entry);
  }
  for (const customer of model.customers) records.set(`customer ${customer.id}`, customer);
  for (const bill of model.waitingBills) records.set(`waitingBill ${bill.id}`, bill);
  for (const move of model.crateMoves) records.set(`crateMove ${move.id}`, move);
  for (const round of model.rounds) records.set(`collectionRound ${round.id}`, round);
  for (const dispute of model.disputes) records.set(`dispute ${dispute.id}`, dispute);
  for (const expense of model.expenses) records.set(`expense ${expense.id}`, expense);
  for (const [index, close] of model.closes.entries()) records.set(`dayClose ${index + 1}`, close);
  return records;
}

export function isCustomerMerge({ entity, action }: AuditEntry): boolean {
  return entity === 'customer' && action === 'merge';
}

/** Asserts that `newAuditEntries` covers every record that differs between `before` and `after`. */
export function assertChangesAudited(before: Model, after: Model, newAuditEntries: AuditEntry[]): void {
  // One entry covers all that a merge of customers moves.
  if (newAuditEntries.some(isCustomerMerge)) return;
  const auditedKeys = newAuditEntries.map(({ entity, entityId }) => `${entity} ${entityId}`);
  const [previousRecords, records] = [indexAuditedRecords(before), indexAuditedRecords(after)];
  for (const key of new Set([...previousRecords.keys(), ...records.keys()])) {
    if (auditedKeys.includes(key)) continue;
    assert.ok(
      JSON.stringify(previousRecords.get(key)) === JSON.stringify(records.get(key)),
      `${key} changed without an audit entry`,
    );
  }
}
