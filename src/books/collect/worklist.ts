import { countDaysOverdue } from '../../domain/aging';
import { type IsoDate, requireOnOrAfter, requireValidDate } from '../../domain/date';
import type { Money } from '../../domain/money';
import { normalizeName } from '../../domain/names';
import type { ReadContext, Transaction } from '../context';
import { DISTINCT_NAME } from '../customers/customer-names';
import { getCustomer } from '../customers/customer-store';
import { updateRow } from '../record-audit';
import { queryJson, queryOneRow } from '../sql/query-rows';
import type { Customer } from '../tables';

export interface WorklistRow {
  customerId: number;
  name: string;
  distinctName: string;
  area: string | null;
  phone: string | null;
  balance: Money;
  oldestDueDate: IsoDate;
  overdueAmount: Money;
  dueTodayAmount: Money;
  /** Null once the promise is kept. */
  promisedDate: IsoDate | null;
  /** What is still to be paid of the promise. */
  promisedAmount: Money;
  /** 0 for a customer who is only due today. */
  daysOverdue: number;
  paidToday: Money;
  hasOpenDispute: boolean;
  /** Whether a bounce has reopened one of the customer's open bills, and its cheque was not presented again. */
  hasBouncedCheque: boolean;
}

export const STANDING_PAYMENT = `kind = 'payment' AND voidReason IS NULL AND chequeStatus IS NOT 'bounced'`;

/** Returns an SQL expression over a row of `customer`. */
export function buildOpenSum(dueDateCondition: string): string {
  return `(SELECT ifnull(sum(openAmount), 0) FROM entry INDEXED BY entry_open
    WHERE customerId = customer.id AND openAmount <> 0 AND ${dueDateCondition})`;
}

const SETTLED_SINCE_PROMISE = `(
  SELECT ifnull(sum(-amount), 0) FROM entry INDEXED BY entry_customer
  WHERE customerId = customer.id AND id > promisedAfterEntryId AND kind IN ('payment', 'waiver', 'writeOff')
    AND voidReason IS NULL AND NOT EXISTS (
      SELECT 1 FROM entry child
      WHERE child.parentId = entry.id AND child.kind IN ('bounce', 'reversal') AND child.voidReason IS NULL))`;

const PAID_TODAY = `
  SELECT customerId AS payerId, sum(-amount) AS paidToday FROM entry INDEXED BY entry_date
  WHERE date = ?1 AND ${STANDING_PAYMENT} GROUP BY customerId`;

const DUE_CUSTOMERS = `
  SELECT id AS customerId, name, ${DISTINCT_NAME} AS distinctName, area, phone, balance, oldestDueDate,
    ${buildOpenSum('dueDate < ?1')} AS overdueAmount,
    ${buildOpenSum('dueDate = ?1')} AS dueTodayAmount,
    paidToday, promisedDate,
    iif(promisedDate >= oldestDueDate AND promisedAmount > 0,
      max(min(promisedAmount - ${SETTLED_SINCE_PROMISE}, ${buildOpenSum('dueDate <= promisedDate')}), 0),
      0) AS promisedAmount
  FROM customer LEFT JOIN (${PAID_TODAY}) ON payerId = customer.id WHERE oldestDueDate <= ?1
  ORDER BY oldestDueDate, overdueAmount DESC, iif(overdueAmount = 0, dueTodayAmount, 0) DESC, name`;

const WITH_OPEN_DISPUTE = `SELECT customerId FROM dispute CROSS JOIN entry ON entry.id = entryId WHERE closedOn IS NULL`;

const WITH_BOUNCED_CHEQUE = `
  SELECT cheque.customerId FROM entry cheque
  CROSS JOIN allocation ON creditId = cheque.id CROSS JOIN entry debit ON debit.id = debitId
  WHERE cheque.chequeStatus = 'bounced' AND debit.openAmount > 0
    AND NOT EXISTS (SELECT 1 FROM entry WHERE presentedFromId = cheque.id AND voidReason IS NULL)`;

// Each row crosses from SQLite as a JSON array, which is much shorter than an object.
const WORKLIST = `
  SELECT json_group_array(json_array(
    customerId, name, distinctName, area, phone, balance, oldestDueDate, overdueAmount, dueTodayAmount,
    iif(promisedAmount > 0, promisedDate, NULL), promisedAmount, ifnull(paidToday, 0),
    customerId IN (${WITH_OPEN_DISPUTE}), customerId IN (${WITH_BOUNCED_CHEQUE}))) AS json
  FROM (${DUE_CUSTOMERS})`;

type WorklistValues = [
  customerId: number,
  name: string,
  distinctName: string,
  area: string | null,
  phone: string | null,
  balance: Money,
  oldestDueDate: IsoDate,
  overdueAmount: Money,
  dueTodayAmount: Money,
  promisedDate: IsoDate | null,
  promisedAmount: Money,
  paidToday: Money,
  hasOpenDispute: 0 | 1,
  hasBouncedCheque: 0 | 1,
];

/** Returns overdue customers by days overdue and then amount, followed by those who are only due today. */
export async function listWorklist(context: ReadContext): Promise<WorklistRow[]> {
  const { today } = context;
  return (await queryJson<WorklistValues[]>(context, WORKLIST, [today])).map((values) => ({
    customerId: values[0],
    name: values[1],
    distinctName: values[2],
    area: values[3],
    phone: values[4],
    balance: values[5],
    oldestDueDate: values[6],
    daysOverdue: countDaysOverdue(values[6], today),
    overdueAmount: values[7],
    dueTodayAmount: values[8],
    promisedDate: values[9],
    promisedAmount: values[10],
    paidToday: values[11],
    hasOpenDispute: values[12] === 1,
    hasBouncedCheque: values[13] === 1,
  }));
}

/** A null `area` selects every row. Areas are compared without regard to case or spacing. */
export function filterByArea(rows: WorklistRow[], area: string | null): WorklistRow[] {
  if (area === null) return rows;
  const areaKey = normalizeName(area);
  return rows.filter((row) => normalizeName(row.area ?? '') === areaKey);
}

const NEW_PROMISE = `
  SELECT ${buildOpenSum('dueDate <= ?')} AS promisedAmount, (SELECT max(id) FROM entry) AS promisedAfterEntryId
  FROM customer WHERE id = ?`;

/** The promise is for what is due today, and only later entries count towards it. Null removes it. */
export async function setPromisedDate(
  tx: Transaction,
  customerId: number,
  promisedDate: IsoDate | null,
): Promise<void> {
  if (promisedDate !== null) requireOnOrAfter(requireValidDate(promisedDate, 'promisedDate'), tx.today, 'promisedDate');
  const before = await getCustomer(tx, customerId);
  const terms =
    promisedDate === null
      ? { promisedAmount: null, promisedAfterEntryId: null }
      : await queryOneRow<Partial<Customer>>(tx, NEW_PROMISE, [tx.today, customerId]);
  await updateRow(tx, 'customer', { action: 'edit', before, changes: { promisedDate, ...terms } });
}
