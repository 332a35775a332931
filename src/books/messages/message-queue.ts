import { CASH_ACCOUNT_ID } from '../../domain/cash-sale';
import type { IsoDate, Timestamp } from '../../domain/date';
import { getStatementMonth, type MessageSubject, type QueueKind } from '../../domain/messages';
import type { Money } from '../../domain/money';
import type { ReadContext, Transaction } from '../context';
import { defineDeviceSetting } from '../device-settings';
import { IS_WAITING } from '../sql/conditions';
import { queryJsonRows } from '../sql/query-rows';
import type { Customer } from '../tables';
import { getMessageContent, type MessageContent } from './message-content';
import { findLastOpeningTime } from './opened-messages';

/** The slips of `date`, the reminders for it, or the statements of `getStatementMonth(date)`. */
export interface QueueRequest {
  kind: QueueKind;
  date: IsoDate;
}

const CUSTOMER_COLUMNS = ['customerNumber', 'name', 'phone', 'language', 'channel'] as const;
const ROW_COLUMNS = [...CUSTOMER_COLUMNS, 'customerId', 'entryId', 'waitingBillId', 'amount', 'openedAt'] as const;

interface QueueRow extends Pick<Customer, (typeof CUSTOMER_COLUMNS)[number]> {
  customerId: number;
  entryId: number | null;
  waitingBillId: number | null;
  /** That of a slip, which is null for a waiting bill, or else the balance. */
  amount: Money | null;
  /** When this very message was last opened, from the queue or from any other screen. */
  openedAt: Timestamp | null;
}

export interface QueueItem extends QueueRow {
  key: string;
  subject: MessageSubject;
  status: 'pending' | 'opened' | 'skipped';
}

/** Money paid with a bill is on the bill's slip, until that bill is voided, dropped or moved without it. */
const IS_ON_BILL_SLIP = `EXISTS (
  SELECT 1 FROM entry sale
  WHERE sale.id = ifnull(entry.paidWithSaleId, (SELECT saleId FROM waitingBill WHERE paymentId = entry.id))
    AND sale.voidReason IS NULL AND sale.customerId = entry.customerId AND sale.date = entry.date
  UNION ALL SELECT 1 FROM waitingBill WHERE paymentId = entry.id AND ${IS_WAITING} AND customerId = entry.customerId)`;

const SLIPS = `
  SELECT slip.*, ${CUSTOMER_COLUMNS.join(', ')} FROM (
    SELECT customerId, id AS entryId, NULL AS waitingBillId, abs(amount) AS amount, createdAt,
      (SELECT max(openedAt) FROM openedMessage WHERE entryId = entry.id AND +customerId = entry.customerId) AS openedAt
    FROM entry INDEXED BY entry_date
    WHERE date = ?1 AND kind IN ('sale', 'payment') AND voidReason IS NULL AND NOT ${IS_ON_BILL_SLIP}
    UNION ALL SELECT customerId, NULL, id, NULL, createdAt,
      (SELECT max(openedAt) FROM openedMessage
       WHERE waitingBillId = waitingBill.id AND +customerId = waitingBill.customerId)
    FROM waitingBill INDEXED BY waitingBill_open WHERE ${IS_WAITING} AND date = ?1) AS slip
  CROSS JOIN customer ON customer.id = customerId
  WHERE customerId <> ${CASH_ACCOUNT_ID} ORDER BY slip.createdAt, entryId`;

/** A queue can run past midnight, so a message that was opened after its date counts too. */
function buildAccountQueue(kind: QueueKind, condition: string, orderBy: string): string {
  return `
    SELECT id AS customerId, ${CUSTOMER_COLUMNS.join(', ')}, NULL AS entryId, NULL AS waitingBillId, balance AS amount,
      (SELECT max(openedAt) FROM openedMessage WHERE customerId = customer.id AND kind = '${kind}' AND date >= ?1) AS openedAt
    FROM customer WHERE id <> ${CASH_ACCOUNT_ID} AND (${condition} OR openedAt IS NOT NULL) ORDER BY ${orderBy}`;
}

const REMINDERS = buildAccountQueue('reminder', 'oldestDueDate <= ?1', 'oldestDueDate, balance DESC, id');

/** For those who traded in the month, and those who still owe from before its end. */
const STATEMENTS = buildAccountQueue(
  'statement',
  `EXISTS (SELECT 1 FROM entry INDEXED BY entry_customer WHERE customerId = customer.id AND voidReason IS NULL
    AND date BETWEEN iif(customer.balance > 0, '', date(?1, 'start of month')) AND ?1)`,
  'customerNumber',
);

const QUEUE_STATEMENTS: Record<QueueKind, string> = { slip: SLIPS, reminder: REMINDERS, statement: STATEMENTS };

/** For each kind, the skipped items of its latest queue. */
const SKIPPED_ITEMS = defineDeviceSetting<Partial<Record<QueueKind, { date: IsoDate; keys: string[] }>>>(
  'skippedMessages',
  {},
);

function getQueueDate({ kind, date }: QueueRequest): IsoDate {
  return kind === 'statement' ? getStatementMonth(date).to : date;
}

function getSubject({ kind, date }: QueueRequest, { customerId, entryId, waitingBillId }: QueueRow): MessageSubject {
  if (entryId !== null) return { kind: 'slip', entryId };
  if (waitingBillId !== null) return { kind: 'slip', waitingBillId };
  return kind === 'statement' ? { kind, customerId, range: getStatementMonth(date) } : { kind: 'reminder', customerId };
}

async function listSkippedKeys(context: ReadContext, request: QueueRequest): Promise<string[]> {
  const skipped = (await SKIPPED_ITEMS.getValue(context))[request.kind];
  return skipped?.date === getQueueDate(request) ? skipped.keys : [];
}

/**
 * The queue is derived from the books on each read, so a customer who pays up meanwhile is not reminded. Its position
 * is the first pending item.
 */
export async function listQueueItems(context: ReadContext, request: QueueRequest): Promise<QueueItem[]> {
  const rows = await queryJsonRows<QueueRow>(context, ROW_COLUMNS, QUEUE_STATEMENTS[request.kind], [
    getQueueDate(request),
  ]);
  const skippedKeys = new Set(await listSkippedKeys(context, request));
  return rows.map((row) => {
    const key = `${row.customerId} ${row.entryId} ${row.waitingBillId}`;
    const unopenedStatus = skippedKeys.has(key) ? 'skipped' : 'pending';
    return {
      ...row,
      key,
      subject: getSubject(request, row),
      status: row.openedAt === null ? unopenedStatus : 'opened',
    };
  });
}

async function setSkippedKeys(tx: Transaction, request: QueueRequest, keys: string[]): Promise<void> {
  const others = await SKIPPED_ITEMS.getValue(tx);
  await SKIPPED_ITEMS.setValue(tx, { ...others, [request.kind]: { date: getQueueDate(request), keys } });
}

export async function skipQueueItem(tx: Transaction, request: QueueRequest, key: string): Promise<void> {
  await setSkippedKeys(tx, request, [...(await listSkippedKeys(tx, request)), key]);
}

export function restoreSkippedItems(tx: Transaction, request: QueueRequest): Promise<void> {
  return setSkippedKeys(tx, request, []);
}

export interface QueueMessage {
  item: QueueItem;
  content: MessageContent;
  /** Of any message of this kind to this customer. */
  lastOpenedAt: Timestamp | null;
}

export interface QueueView extends QueueRequest {
  items: QueueItem[];
  /** That of `selectedKey`, or else of the first pending item. */
  message: QueueMessage | null;
}

export async function getQueueView(
  context: ReadContext,
  request: QueueRequest,
  selectedKey: string | null,
): Promise<QueueView> {
  const items = await listQueueItems(context, request);
  const item = items.find(({ key }) => key === selectedKey) ?? items.find(({ status }) => status === 'pending');
  if (!item) return { ...request, items, message: null };
  const content = await getMessageContent(context, item.subject);
  const lastOpenedAt = await findLastOpeningTime(context, item.customerId, request.kind);
  return { ...request, items, message: { item, content, lastOpenedAt } };
}
