import type { Slip, WaitingSlip } from '../books/ledger/slip';
import type { OpenDebit } from '../books/payments/payment-queries';
import type { Business } from '../domain/business';
import { isCashAccount } from '../domain/cash-sale';
import { type Currency, getCurrency } from '../domain/currency';
import type { IsoDate } from '../domain/date';
import { type Entry, isCheque } from '../domain/entry';
import { getActiveUpiId } from '../domain/upi';
import { sumBy } from '../lib/collections';
import { describeLine, getCustomerEntryTitle, getDocumentTitle } from '../text/entries';
import { formatDate, formatShortDate } from '../text/format-date';
import { formatBalance, formatMoney } from '../text/format-money';
import { joinDetails } from '../text/format-text';
import type { Translator } from '../text/translator';

// Messages that the owner sends to a customer. None contains a note or a typed reason.

const MAX_REMINDER_LINES = 10;

type Paragraph = (string | false)[];

function joinParagraphs(...paragraphs: Paragraph[]): string {
  return paragraphs
    .map((lines) => lines.filter((line) => line !== false).join('\n'))
    .filter((paragraph) => paragraph !== '')
    .join('\n\n');
}

function describeUpi(t: Translator, business: Business): Paragraph {
  const upiId = getActiveUpiId(business);
  return [upiId !== null && t('slip.payByUpi', { upiId })];
}

function describeBill(t: Translator, { entry, lines }: Slip, currency: Currency): Paragraph {
  if (entry.kind !== 'sale') return [];
  return [
    entry.takenOn !== null && t('billLines.takenOn', { date: formatDate(t, entry.takenOn) }),
    ...lines.map((line) => describeLine(t, line, currency)),
    entry.discount > 0 && t('slip.discount', { amount: formatMoney(-entry.discount, currency) }),
    entry.roundOff !== 0 && t('slip.roundOff', { amount: formatMoney(entry.roundOff, currency, { showsPlus: true }) }),
    entry.openAmount > 0 && t('slip.due', { date: formatDate(t, entry.dueDate) }),
  ];
}

function describeMovement(t: Translator, entry: Entry, currency: Currency): string {
  const amount = formatMoney(Math.abs(entry.amount), currency);
  if (entry.kind === 'sale') return t('slip.thisBill', { amount });
  if (entry.kind === 'payment') return t('slip.paid', { amount, method: getCustomerEntryTitle(t, entry) });
  return t(entry.amount < 0 ? 'slip.credit' : 'slip.debit', { title: getCustomerEntryTitle(t, entry), amount });
}

function describeBalances(t: Translator, slip: Slip, currency: Currency): Paragraph {
  const { customer, oldBalance, newBalance, bounce } = slip;
  const movements = [slip.entry, ...slip.companions];
  const cheque = movements.find(isCheque);
  const balanceNow = t('slip.balanceNow', {
    date: formatDate(t, slip.today),
    balance: formatBalance(t, customer.balance, currency),
  });
  if (cheque && bounce) {
    const values = {
      number: cheque.chequeNumber,
      amount: formatMoney(bounce.amount, currency),
      date: formatDate(t, bounce.date),
    };
    return [t('slip.bounced', values), balanceNow];
  }
  return [
    t('slip.oldBalance', { balance: formatBalance(t, oldBalance, currency) }),
    ...movements.map((movement) => describeMovement(t, movement, currency)),
    t('slip.newBalance', { balance: formatBalance(t, newBalance, currency) }),
    cheque?.chequeStatus === 'pending' && t('slip.uncleared'),
    customer.balance !== newBalance && balanceNow,
  ];
}

export function buildSlipMessage(t: Translator, slip: Slip, business: Business): string {
  const { customer, entry, companions } = slip;
  const currency = getCurrency(business.currencyCode);
  const heading = [business.name, joinDetails(getDocumentTitle(t, entry), formatDate(t, entry.date))];
  if (isCashAccount(entry.customerId)) {
    const paid = {
      amount: formatMoney(Math.abs(entry.amount), currency),
      method: getCustomerEntryTitle(t, companions[0] ?? entry),
    };
    return joinParagraphs(heading, describeBill(t, slip, currency), [t('slip.paidWithBill', paid)]);
  }
  return joinParagraphs(
    [...heading, customer.name],
    describeBill(t, slip, currency),
    describeBalances(t, slip, currency),
    ...slip.waitingBills.map(({ date, lines }) => [
      t('slip.waitingBill', { date: formatDate(t, date) }),
      ...lines.map((line) => describeLine(t, line, currency)),
    ]),
    describeUpi(t, business),
  );
}

export function buildWaitingSlipMessage(
  t: Translator,
  { customer, bill, payment }: WaitingSlip,
  business: Business,
): string {
  const currency = getCurrency(business.currencyCode);
  return joinParagraphs(
    [business.name, t('billLines.takenOn', { date: formatDate(t, bill.date) }), customer.name],
    [
      ...bill.lines.map((line) => describeLine(t, line, currency)),
      bill.discount > 0 && t('slip.discount', { amount: formatMoney(-bill.discount, currency) }),
    ],
    [
      payment !== null &&
        t('slip.paidWithBill', {
          amount: formatMoney(-payment.amount, currency),
          method: getCustomerEntryTitle(t, payment),
        }),
      t('slip.balanceWithoutBill', { balance: formatBalance(t, customer.balance, currency) }),
    ],
  );
}

/** Names the overdue debits and those due today. */
export function buildReminderMessage(
  t: Translator,
  name: string,
  debits: OpenDebit[],
  business: Business,
  today: IsoDate,
): string {
  const currency = getCurrency(business.currencyCode);
  const overdue = debits.filter(({ dueDate }) => dueDate < today);
  const dueToday = debits.filter(({ dueDate }) => dueDate === today);
  const date = formatDate(t, today);
  const formatSum = (items: OpenDebit[]): string =>
    formatMoney(
      sumBy(items, (debit) => debit.openAmount),
      currency,
    );

  function describeDebits(heading: 'overdue' | 'dueToday' | 'alsoDueToday', items: OpenDebit[]): Paragraph {
    if (items.length === 0) return [];
    const unnamed = items.slice(MAX_REMINDER_LINES);
    return [
      t(`reminder.${heading}`, { amount: formatSum(items) }),
      ...items.slice(0, MAX_REMINDER_LINES).map((debit) =>
        t('reminder.debit', {
          title: getCustomerEntryTitle(t, debit),
          date: formatShortDate(t, debit.date, today),
          amount: formatSum([debit]),
        }),
      ),
      unnamed.length > 0 && t('reminder.moreDebits', { count: unnamed.length, amount: formatSum(unnamed) }),
    ];
  }

  return joinParagraphs(
    [t('reminder.greeting', { name })],
    describeDebits('overdue', overdue),
    describeDebits(overdue.length > 0 ? 'alsoDueToday' : 'dueToday', dueToday),
    [t('reminder.total', { date, amount: formatSum([...overdue, ...dueToday]) })],
    describeUpi(t, business),
    [t('reminder.closing'), business.name],
  );
}
