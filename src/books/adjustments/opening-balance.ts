import { addDays, countDaysBetween, type IsoDate, requireValidDate } from '../../domain/date';
import type { Adjustment } from '../../domain/entry';
import { type Money, requirePositiveAmount } from '../../domain/money';
import { RuleError } from '../../domain/violation';
import type { ReadContext, Transaction } from '../context';
import { editEntry, type EditOptions } from '../corrections/edit-entry';
import { voidEntry } from '../corrections/void-entry';
import { createCustomer, type CustomerInput, editCustomer, getCustomer } from '../customers/customer-store';
import { insertEntry } from '../entries/entry-writes';
import { requireTodayOrOpenDay } from '../entries/guards';
import { placeOpeningFirst } from '../entries/opening-order';
import { settleAccount } from '../entries/settle-account';

export interface OpeningBalanceRequest extends Partial<EditOptions> {
  customerId: number;
  /** Negative for an advance. 0 voids an existing opening balance. */
  amount: Money;
  /** The date on which the balance stood. */
  date: IsoDate;
  /** The due date of a positive balance, or null if it is not due yet. Defaults to `date`. */
  owingSince?: IsoDate | null;
  /** Which opening balance to change, in a merged account that has several. Defaults to the latest. */
  entryId?: number;
}

/** A merged account can have several opening balances. Without `entryId`, this returns the latest. */
export async function findOpeningBalance(
  { driver }: ReadContext,
  customerId: number,
  entryId?: number,
): Promise<Adjustment | null> {
  const [entry] = await driver.query<Adjustment>(
    `SELECT * FROM entry WHERE customerId = ? AND kind = 'opening' AND voidReason IS NULL AND id = ifnull(?, id)
     ORDER BY date DESC, id DESC LIMIT 1`,
    [customerId, entryId ?? null],
  );
  return entry ?? null;
}

/** As with a bill, an opening balance that was given credit days keeps them when the customer's own change. */
async function getCreditDays(context: ReadContext, customerId: number, before: Adjustment | null): Promise<number> {
  const storedDays = before ? countDaysBetween(before.date, before.dueDate ?? before.date) : 0;
  return storedDays > 0 ? storedDays : (await getCustomer(context, customerId)).creditDays;
}

/** Creates, edits or voids the customer's opening balance. An edit or void requires `reason`. */
export async function setOpeningBalance(tx: Transaction, request: OpeningBalanceRequest): Promise<void> {
  const { customerId, amount, date, owingSince = date, reason = '', decisions } = request;
  const before = await findOpeningBalance(tx, customerId, request.entryId);
  if (amount === 0) {
    if (before) await voidEntry(tx, { entryId: before.id, reason, decisions });
    return;
  }

  requirePositiveAmount(Math.abs(amount), 'amount');
  if (amount > 0 && owingSince !== null && requireValidDate(owingSince, 'owingSince') > date) {
    throw new RuleError({ code: 'dateTooLate', maxDate: date }, 'owingSince');
  }
  const dueDate = amount < 0 ? null : (owingSince ?? addDays(date, await getCreditDays(tx, customerId, before)));

  if (!before) {
    await requireTodayOrOpenDay(tx, date);
    await insertEntry(tx, { customerId, kind: 'opening', date, amount, dueDate });
    await settleAccount(tx, customerId);
  } else if (before.amount !== amount || before.date !== date || before.dueDate !== dueDate) {
    await editEntry(tx, { before, changes: { amount, date, dueDate }, reason, decisions });
  }
  if (!before || date > before.date) await placeOpeningFirst(tx, customerId, decisions);
}

export interface CustomerWithBalance extends Partial<EditOptions> {
  customer: CustomerInput;
  openingBalance: Omit<OpeningBalanceRequest, 'customerId' | keyof EditOptions>;
  /** Without it, a customer is created. */
  editedId?: number;
}

/** Saves a customer and the opening balance together, and returns the customer's id. */
export async function saveCustomerWithBalance(tx: Transaction, request: CustomerWithBalance): Promise<number> {
  const { customer, openingBalance, editedId, reason, decisions } = request;
  if (editedId !== undefined) await editCustomer(tx, editedId, customer);
  const customerId = editedId ?? (await createCustomer(tx, customer));
  await setOpeningBalance(tx, { ...openingBalance, customerId, reason, decisions });
  return customerId;
}
