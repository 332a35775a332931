import type { IsoDate } from '../../domain/date';
import { isVoid } from '../../domain/entry';
import { type Money, requirePositiveAmount } from '../../domain/money';
import { parseNote, parseReason, parseRequiredText } from '../../domain/strings';
import { RuleError } from '../../domain/violation';
import type { ReadContext, Transaction } from '../context';
import { requireDayNotClosed, requireOpenDay } from '../entries/guards';
import { recordAudit, updateRow } from '../record-audit';
import { queryOneRow } from '../sql/query-rows';
import type { Expense } from '../tables';

export interface ExpenseInput {
  date: IsoDate;
  category: string;
  amount: Money;
  paidBy: Expense['paidBy'];
  note?: string | null;
}

export function parseExpense(input: ExpenseInput): Required<ExpenseInput> {
  return {
    date: input.date,
    amount: requirePositiveAmount(input.amount, 'amount'),
    category: parseRequiredText(input.category, 'category'),
    paidBy: input.paidBy,
    note: parseNote(input.note),
  };
}

export function getExpense(context: ReadContext, expenseId: number): Promise<Expense> {
  return queryOneRow(context, 'SELECT * FROM expense WHERE id = ?', [expenseId]);
}

async function getMutableExpense(context: ReadContext, expenseId: number): Promise<Expense> {
  const expense = await getExpense(context, expenseId);
  if (isVoid(expense)) throw new RuleError({ code: 'alreadyVoid' });
  await requireDayNotClosed(context, expense.date);
  return expense;
}

/** Returns the new expense's id. `roundId` is set by `saveRound`. */
export async function recordExpense(tx: Transaction, input: ExpenseInput & { roundId?: number }): Promise<number> {
  const fields = parseExpense(input);
  await requireOpenDay(tx, fields.date);
  const { id } = await tx.db
    .insertInto('expense')
    .values({ ...fields, roundId: input.roundId, createdAt: tx.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await recordAudit(tx, { entity: 'expense', entityId: id, action: 'create', after: fields });
  return id;
}

export async function editExpense(
  tx: Transaction,
  expenseId: number,
  request: ExpenseInput & { reason: string },
): Promise<void> {
  const changes = parseExpense(request);
  const reason = parseReason(request.reason);
  const before = await getMutableExpense(tx, expenseId);
  await requireOpenDay(tx, changes.date);
  await updateRow(tx, 'expense', { action: 'edit', before, changes, reason });
}

export async function voidExpense(tx: Transaction, request: { expenseId: number; reason: string }): Promise<void> {
  const reason = parseReason(request.reason);
  const before = await getMutableExpense(tx, request.expenseId);
  await updateRow(tx, 'expense', { action: 'void', before, changes: { voidReason: reason }, reason });
}
