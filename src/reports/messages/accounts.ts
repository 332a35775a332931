import type { AccountContent, StatementContent } from '../../books/messages/message-content';
import type { OpenDebit } from '../../books/payments/payment-queries';
import type { Currency } from '../../domain/currency';
import type { IsoDate } from '../../domain/date';
import type { EntryKind } from '../../domain/entry';
import type { Money } from '../../domain/money';
import { sumBy } from '../../lib/collections';
import { getCustomerEntryTitle } from '../../text/entries';
import { formatDate, formatMonth, formatShortDate } from '../../text/format-date';
import { formatBalance, formatMoney } from '../../text/format-money';
import type { Translator } from '../../text/translator';
import { describeCrates, describeUpi, describeWaitingBills, type MessageContext, type Paragraph } from './paragraphs';

const MAX_LISTED_DEBITS = 10;

function describeTotal(t: Translator, balance: Money, today: IsoDate, currency: Currency): string {
  const date = formatDate(t, today);
  if (balance === 0) return t('reminder.settled', { date });
  return t(balance < 0 ? 'reminder.advance' : 'reminder.total', {
    date,
    amount: formatMoney(Math.abs(balance), currency),
  });
}

/** A balance message gives the total and its parts. A reminder also lists their bills, and asks for a date. */
export function describeAccount(t: Translator, content: AccountContent, context: MessageContext): Paragraph[] {
  const { customer, debits, today } = content;
  const { business, currency, isShort } = context;
  const isReminder = content.kind === 'reminder';
  const formatSum = (items: OpenDebit[]): string =>
    formatMoney(
      sumBy(items, (debit) => debit.openAmount),
      currency,
    );

  function describeDebits(part: 'overdue' | 'dueToday', items: OpenDebit[]): Paragraph {
    if (items.length === 0) return [];
    const heading = t(`reminder.${part}`, { amount: formatSum(items) });
    if (isShort || !isReminder) return [heading];
    const unlisted = items.slice(MAX_LISTED_DEBITS);
    return [
      heading,
      ...items.slice(0, MAX_LISTED_DEBITS).map((debit) =>
        t('reminder.debit', {
          title: getCustomerEntryTitle(t, debit),
          date: formatShortDate(t, debit.date, today),
          amount: formatSum([debit]),
        }),
      ),
      unlisted.length > 0 && t('reminder.moreDebits', { count: unlisted.length, amount: formatSum(unlisted) }),
    ];
  }

  return [
    [t('reminder.greeting', { name: customer.name }), describeTotal(t, customer.balance, today, currency)],
    describeDebits(
      'overdue',
      debits.filter(({ dueDate }) => dueDate < today),
    ),
    describeDebits(
      'dueToday',
      debits.filter(({ dueDate }) => dueDate === today),
    ),
    ...describeWaitingBills(t, content.waitingBills, context),
    describeCrates(t, customer, context),
    [isReminder && t('reminder.dateRequest'), ...(customer.balance > 0 ? describeUpi(t, context) : [])],
    [business.name, isReminder && (business.reminderLine ?? false)],
  ];
}

export function describeStatement(t: Translator, content: StatementContent, context: MessageContext): Paragraph[] {
  const { customer, range, broughtForward, entries, today } = content;
  const { business, currency } = context;
  const sumKind = (kind: EntryKind): Money => sumBy(entries, (entry) => (entry.kind === kind ? entry.amount : 0));
  const change = sumBy(entries, (entry) => entry.amount);
  const otherChange = change - sumKind('sale') - sumKind('payment');
  const formatAmount = (amount: Money): string => formatMoney(Math.abs(amount), currency);
  return [
    [
      t('reminder.greeting', { name: customer.name }),
      t('statementMessage.heading', { month: formatMonth(t, range.to) }),
    ],
    [
      t('slip.oldBalance', { balance: formatBalance(t, broughtForward, currency) }),
      t('statementMessage.billed', { amount: formatAmount(sumKind('sale')) }),
      t('statementMessage.paid', { amount: formatAmount(sumKind('payment')) }),
      otherChange !== 0 &&
        t(otherChange < 0 ? 'slip.credit' : 'slip.debit', {
          title: t('statementMessage.otherChanges'),
          amount: formatAmount(otherChange),
        }),
      t('statementMessage.closingBalance', {
        date: formatDate(t, range.to),
        balance: formatBalance(t, broughtForward + change, currency),
      }),
    ],
    [range.to < today && describeTotal(t, customer.balance, today, currency), ...describeCrates(t, customer, context)],
    customer.balance > 0 ? describeUpi(t, context) : [],
    [business.name],
  ];
}
