import { type IsoDate, requireValidDate } from '../../domain/date';
import type { Adjustment } from '../../domain/entry';
import { type Money, requirePositiveAmount } from '../../domain/money';
import { RuleError } from '../../domain/violation';
import type { ReadContext, Transaction } from '../context';
import type { AdjustmentDecisions } from '../corrections/apply-correction';
import { editEntry, type EditOptions } from '../corrections/edit-entry';
import { voidEntry } from '../corrections/void-entry';
import { createCustomer, type CustomerInput, editCustomer } from '../customers/customer-store';
import { insertEntry } from '../entries/entry-writes';
import { requireTodayOrOpenDay } from '../entries/guards';
import { settleAccount } from '../entries/settle-account';

export interface OpeningBalanceRequest extends Partial<EditOptions> {
  customerId: number;
  /** Negative for an advance. 0 voids an existing opening balance. */
  amount: Money;
  /** The date on which the balance stood. */
  date: IsoDate;
  /** The due date of a positive balance. Defaults to `date`. */
  owingSince?: IsoDate;
}

export async function findOpeningBalance({ driver }: ReadContext, customerId: number): Promise<Adjustment | null> {
  const [entry] = await driver.query<Adjustment>(
    `SELECT * FROM entry WHERE customerId = ? AND kind = 'opening' AND voidReason IS NULL`,
    [customerId],
  );
  return entry ?? null;
}

/** Creates, edits or voids the customer's single opening balance. An edit or void requires `reason`. */
export async function setOpeningBalance(tx: Transaction, request: OpeningBalanceRequest): Promise<void> {
  const { customerId, amount, date, owingSince = date, reason = '', decisions } = request;
  const before = await findOpeningBalance(tx, customerId);
  if (amount === 0) {
    if (before) await voidEntry(tx, { entryId: before.id, reason, decisions });
    return;
  }

  requirePositiveAmount(Math.abs(amount), 'amount');
  const dueDate = amount > 0 ? requireValidDate(owingSince, 'owingSince') : null;
  if (dueDate !== null && dueDate > date) throw new RuleError({ code: 'dateTooLate', maxDate: date }, 'owingSince');

  if (!before) {
    await requireTodayOrOpenDay(tx, date);
    await insertEntry(tx, { customerId, kind: 'opening', date, amount, dueDate });
    await settleAccount(tx, customerId);
  } else if (before.amount !== amount || before.date !== date || before.dueDate !== dueDate) {
    await editEntry(tx, { before, changes: { amount, date, dueDate }, reason, decisions });
  }
}

export interface CustomerWithBalance {
  customer: CustomerInput;
  openingBalance: Omit<OpeningBalanceRequest, 'customerId' | 'decisions'>;
  /** Without it, a customer is created. */
  editedId?: number;
  decisions?: AdjustmentDecisions;
}

/** Saves a customer and the opening balance together, and returns the customer's id. */
export async function saveCustomerWithBalance(tx: Transaction, request: CustomerWithBalance): Promise<number> {
  const { customer, openingBalance, editedId, decisions } = request;
  if (editedId !== undefined) await editCustomer(tx, editedId, customer);
  const customerId = editedId ?? (await createCustomer(tx, customer));
  await setOpeningBalance(tx, { ...openingBalance, customerId, decisions });
  return customerId;
}
