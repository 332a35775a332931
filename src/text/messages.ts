import type { Slip } from '../books/ledger/slip';
import type { OpenDebit } from '../books/payments/payment-queries';
import type { Business } from '../domain/business';
import { type Currency, getCurrency } from '../domain/currency';
import type { IsoDate } from '../domain/date';
import type { Entry, Payment, Sale } from '../domain/entry';
import { getActiveUpiId } from '../domain/upi';
import { sumBy } from '../lib/collections';
import { describeLineQuantity, getEntryTitle } from './entries';
import { formatDate, formatShortDate } from './format-date';
import { formatBalance, formatMoney } from './format-money';
import { joinDetails } from './format-text';

// Messages that the owner sends to a customer. None contains a note or a typed reason.

const MAX_REMINDER_LINES = 10;

type Paragraph = (string | false)[];

function joinParagraphs(...paragraphs: Paragraph[]): string {
  return paragraphs
    .map((lines) => lines.filter((line) => line !== false).join('\n'))
    .filter((paragraph) => paragraph !== '')
    .join('\n\n');
}

function describeUpi(business: Business): Paragraph {
  const upiId = getActiveUpiId(business);
  return [upiId !== null && `Pay by UPI: ${upiId}`];
}

/** "Bill 1042" or "Receipt 318" */
export function getDocumentTitle(entry: Sale | Payment): string {
  return `${entry.kind === 'sale' ? 'Bill' : 'Receipt'} ${entry.number}`;
}

function describeBill({ entry, lines }: Slip, currency: Currency): Paragraph {
  if (entry.kind !== 'sale') return [];
  return [
    ...lines.map(
      (line) =>
        `${`${line.item} ${describeLineQuantity(line, currency)}`.trim()} = ${formatMoney(line.amount, currency)}`,
    ),
    entry.discount > 0 && `Discount ${formatMoney(-entry.discount, currency)}`,
    entry.roundOff !== 0 && `Round off ${formatMoney(entry.roundOff, currency, { showsPlus: true })}`,
    entry.openAmount > 0 && `Due ${formatDate(entry.dueDate)}`,
  ];
}

function describeMovement(entry: Entry, currency: Currency): string {
  const amount = formatMoney(Math.abs(entry.amount), currency);
  if (entry.kind === 'sale') return `+ This bill ${amount}`;
  if (entry.kind === 'payment') return `− Paid ${amount} (${getEntryTitle(entry)})`;
  return `${entry.amount < 0 ? '−' : '+'} ${getEntryTitle(entry)} ${amount}`;
}

export function buildSlipMessage(slip: Slip, business: Business): string {
  const { customer, entry, companions, oldBalance, newBalance } = slip;
  const currency = getCurrency(business.currencyCode);
  return joinParagraphs(
    [business.name, joinDetails(getDocumentTitle(entry), formatDate(entry.date)), customer.name],
    describeBill(slip, currency),
    [
      `Old balance ${formatBalance(oldBalance, currency)}`,
      ...[entry, ...companions].map((movement) => describeMovement(movement, currency)),
      `= New balance ${formatBalance(newBalance, currency)}`,
      customer.balance !== newBalance &&
        `Balance now, after later entries: ${formatBalance(customer.balance, currency)}`,
    ],
    describeUpi(business),
  );
}

/** Names the overdue debits or, where there are none, those due today. */
export function buildReminderMessage(name: string, debits: OpenDebit[], business: Business, today: IsoDate): string {
  const currency = getCurrency(business.currencyCode);
  const overdue = debits.filter(({ dueDate }) => dueDate < today);
  const due = overdue.length > 0 ? overdue : debits.filter(({ dueDate }) => dueDate === today);
  const unnamed = due.slice(MAX_REMINDER_LINES);
  const formatSum = (items: OpenDebit[]): string =>
    formatMoney(
      sumBy(items, (debit) => debit.openAmount),
      currency,
    );

  return joinParagraphs(
    [`Dear ${name},`],
    [
      `A gentle reminder that ${formatSum(due)} is ${overdue.length > 0 ? 'overdue' : 'due today'}:`,
      ...due
        .slice(0, MAX_REMINDER_LINES)
        .map((debit) => `${getEntryTitle(debit)}, ${formatShortDate(debit.date, today)}: ${formatSum([debit])}`),
      unnamed.length > 0 && `and ${unnamed.length} more: ${formatSum(unnamed)}`,
    ],
    describeUpi(business),
    ['Kindly pay when you can. Thank you.', business.name],
  );
}
