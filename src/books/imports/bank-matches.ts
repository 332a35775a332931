import { recordAudit } from '../record-audit';
import { type DateRange, getLaterDate, type IsoDate, requireOnOrAfter } from '../../domain/date';
import type { Decisions } from '../../domain/decisions';
import type { EntryColumns, Payment } from '../../domain/entry';
import type { Money } from '../../domain/money';
import { getEarliestBankDate } from '../../domain/payment';
import { encodePreset } from '../../domain/presets';
import { MAX_NAME_LENGTH } from '../../domain/strings';
import { bounceCheque, clearCheque, presentChequeAgain, revertCheque } from '../bank/cheque-commands';
import { reconcileTransfer, unreconcileTransfer } from '../bank/transfer-commands';
import type { ReadContext, Transaction } from '../context';
import type { EditOptions } from '../corrections/edit-entry';
import { voidEntry } from '../corrections/void-entry';
import { DISTINCT_NAME } from '../customers/customer-names';
import { getActivePayment, listChildEntries } from '../entries/entry-queries';
import { isDayClosed } from '../entries/guards';
import { type NewPaymentRequest, recordPayment } from '../payments/payment-commands';
import { queryJsonRows } from '../sql/query-rows';

/** One movement of money in a bank statement. */
export interface BankLine {
  date: IsoDate;
  /** Positive. */
  amount: Money;
  isCredit: boolean;
  narration: string;
  /** A reference that no other line of its statement has, or the cheque's number. */
  reference: string | null;
  chequeNumber: string | null;
  /** With `date` and `amount`, it identifies the line in an overlapping statement. It is stored. */
  fingerprint: string;
}

export interface BankMatch {
  paymentId: number;
  line: BankLine;
}

const ENTRY_COLUMNS = [
  'id',
  'customerId',
  'kind',
  'number',
  'date',
  'method',
  'chequeNumber',
  'chequeStatus',
  'presentedFromId',
  'transferReference',
  'bankReference',
  'confirmedOn',
] as const;

export interface BankPayment extends Pick<EntryColumns, (typeof ENTRY_COLUMNS)[number]> {
  customerName: string;
  /** Positive. */
  amount: Money;
  /** The first day on which the bank can show it: a cheque's own date, if that is later than `date`. */
  expectedDate: IsoDate;
  /** The day of the bank's return where a statement showed it. Closed days can make the bounce's own date later. */
  bouncedOn: IsoDate | null;
  isPresentedAgain: 0 | 1;
  /** The date of the line that confirmed or bounced it, if one did. */
  lineDate: IsoDate | null;
  /** Null if version 1 stored the match. */
  lineFingerprint: string | null;
  /** Whether the payment was created from that line. */
  isAdded: 0 | 1;
}

const DERIVED_COLUMNS = {
  customerName: `(SELECT ${DISTINCT_NAME} FROM customer WHERE id = entry.customerId)`,
  amount: '-entry.amount',
  expectedDate: 'max(date, ifnull(chequeDate, date))',
  bouncedOn: `(SELECT ifnull(creditDate, bounce.date) FROM entry bounce
    WHERE bounce.parentId = entry.id AND bounce.kind = 'bounce' AND bounce.voidReason IS NULL)`,
  isPresentedAgain:
    'EXISTS (SELECT 1 FROM entry later WHERE later.presentedFromId = entry.id AND later.voidReason IS NULL)',
  lineDate: 'creditDate',
  lineFingerprint: 'fingerprint',
  isAdded: 'ifnull(isAdded, 0)',
};

const COLUMNS = [...ENTRY_COLUMNS, ...Object.keys(DERIVED_COLUMNS)] as (keyof BankPayment)[];

const BANK_PAYMENTS = `
  SELECT ${[...ENTRY_COLUMNS, ...Object.entries(DERIVED_COLUMNS).map(([name, sql]) => `${sql} AS ${name}`)].join(', ')}
  FROM entry LEFT JOIN bankMatch ON paymentId = entry.id
  WHERE method <> 'cash' AND voidReason IS NULL AND -entry.amount IN (SELECT value FROM json_each(?)) AND entry.id IN (
    SELECT id FROM entry WHERE date BETWEEN ? AND ? AND kind = 'payment'
    UNION SELECT id FROM entry WHERE chequeStatus = 'pending'
    UNION SELECT id FROM entry WHERE chequeStatus IN ('cleared', 'bounced') AND chequeDate BETWEEN ? AND ?
    UNION SELECT id FROM entry INDEXED BY entry_unreconciled
      WHERE kind = 'payment' AND method = 'transfer' AND confirmedOn IS NULL AND voidReason IS NULL
    UNION SELECT paymentId FROM bankMatch WHERE creditDate BETWEEN ? AND ?)
  ORDER BY entry.id`;

/** Returns the cheques and transfers of `amounts` that are unconfirmed or dated in `range`, in order of entry. */
export function listBankPayments(
  context: ReadContext,
  amounts: Money[],
  { from, to }: DateRange,
): Promise<BankPayment[]> {
  return queryJsonRows(context, COLUMNS, BANK_PAYMENTS, [JSON.stringify(amounts), from, to, from, to, from, to]);
}

/** Returns the latest of `dates`. What the bank did cannot be dated into a closed day, and is no reason to reopen one. */
async function chooseEventDate(tx: Transaction, ...dates: IsoDate[]): Promise<IsoDate> {
  const date = dates.reduce(getLaterDate);
  return (await isDayClosed(tx, date)) ? tx.today : date;
}

async function listChildDates(tx: Transaction, paymentId: number): Promise<IsoDate[]> {
  return (await listChildEntries(tx, paymentId)).map(({ date }) => date);
}

/** Returns the id of the confirmed payment, which for a bounced cheque is that of its new presentation. */
async function applyCredit(tx: Transaction, payment: Payment, line: BankLine): Promise<number> {
  const paymentId = payment.id;
  if (payment.method !== 'cheque') {
    const typedReference = payment.method === 'transfer' ? payment.bankReference : null;
    await reconcileTransfer(tx, { paymentId, bankReference: line.reference ?? typedReference });
    return paymentId;
  }
  if (payment.presentedFromId !== null) requireOnOrAfter(line.date, payment.date);
  if (payment.chequeStatus === 'cleared') {
    await recordAudit(tx, { entity: 'payment', entityId: paymentId, action: 'reconcile' });
    return paymentId;
  }

  const bankReference = line.reference ?? undefined;
  if (payment.chequeStatus === 'pending') {
    const date = await chooseEventDate(tx, line.date, getEarliestBankDate(payment));
    await clearCheque(tx, { paymentId, date, bankReference });
    return paymentId;
  }
  const date = await chooseEventDate(tx, line.date, ...(await listChildDates(tx, paymentId)));
  const { payment: presentation } = await presentChequeAgain(tx, { paymentId, date });
  await clearCheque(tx, { paymentId: presentation.id, date, bankReference });
  return presentation.id;
}

async function applyReturn(tx: Transaction, cheque: Payment, line: BankLine, decisions?: Decisions): Promise<number> {
  const paymentId = cheque.id;
  if (cheque.method !== 'cheque') throw new Error(`A withdrawal cannot match payment ${paymentId}, which is no cheque`);
  const reason = encodePreset('notInTheBank');
  if (cheque.chequeStatus === 'cleared') await revertCheque(tx, { paymentId, reason });
  const date = await chooseEventDate(
    tx,
    line.date,
    getEarliestBankDate(cheque),
    ...(await listChildDates(tx, paymentId)),
  );
  const note = line.narration === '' ? reason : line.narration.slice(0, MAX_NAME_LENGTH);
  await bounceCheque(tx, { paymentId, date, note, decisions });
  return paymentId;
}

async function saveMatch(tx: Transaction, { paymentId, line }: BankMatch, isAdded: 0 | 1): Promise<void> {
  const statement = 'REPLACE INTO bankMatch (paymentId, creditDate, fingerprint, isAdded) VALUES (?, ?, ?, ?)';
  await tx.driver.query(statement, [paymentId, line.date, line.fingerprint, isAdded]);
}

/**
 * A credit reconciles its transfer or clears its cheque, which is first presented again if it has bounced.
 * A withdrawal bounces its cheque, even one that was marked as cleared.
 */
export async function confirmBankMatches(
  tx: Transaction,
  matches: readonly BankMatch[],
  decisions?: Decisions,
): Promise<void> {
  // A cheque's return goes before its second deposit, whatever the order of the statement.
  const withdrawalsFirst = [...matches].sort(
    (first, second) => Number(first.line.isCredit) - Number(second.line.isCredit),
  );
  for (const { paymentId, line } of withdrawalsFirst) {
    const payment = await getActivePayment(tx, paymentId);
    if (payment.amount !== -line.amount)
      throw new Error(`Payment ${paymentId} is not of the line's amount, ${line.amount}`);
    const matchedId = await (line.isCredit
      ? applyCredit(tx, payment, line)
      : applyReturn(tx, payment, line, decisions));
    await saveMatch(tx, { paymentId: matchedId, line }, matchedId === paymentId ? 0 : 1);
  }
}

interface BankCreditRequest extends Pick<NewPaymentRequest, 'customerId' | 'date'> {
  line: BankLine;
  decisions?: Decisions;
}

/** Records a credit that matches no payment as a confirmed one. */
export async function recordBankCredit(tx: Transaction, { line, ...request }: BankCreditRequest): Promise<void> {
  const { amount, chequeNumber, reference: transferReference, date: chequeDate } = line;
  const method = chequeNumber === null ? 'transfer' : 'cheque';
  const fields = { amount, method, place: 'office', chequeNumber, chequeDate, transferReference } as const;
  const { payment } = await recordPayment(tx, { ...request, ...fields });
  await saveMatch(tx, { paymentId: await applyCredit(tx, payment, line), line }, 1);
}

/** Puts a matched payment back to unconfirmed. One that was created from its line is voided: it has no other source. */
export async function releaseBankMatch(tx: Transaction, paymentId: number, options: EditOptions): Promise<void> {
  const payment = await getActivePayment(tx, paymentId);
  const statement = 'DELETE FROM bankMatch WHERE paymentId = ? RETURNING isAdded';
  const [match] = await tx.driver.query<Pick<BankPayment, 'isAdded'>>(statement, [paymentId]);
  if (match?.isAdded === 1) await voidEntry(tx, { entryId: paymentId, ...options });
  else if (payment.method === 'cheque') await revertCheque(tx, { paymentId, ...options });
  else await unreconcileTransfer(tx, paymentId);
}
