import type { Slip, WaitingSlip } from '../../books/ledger/slip';
import { isCashAccount } from '../../domain/cash-sale';
import type { Currency } from '../../domain/currency';
import { type Entry, isCheque } from '../../domain/entry';
import { describeLine, getCustomerEntryTitle, getDocumentTitle } from '../../text/entries';
import { formatDate } from '../../text/format-date';
import { formatBalance, formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import type { Translator } from '../../text/translator';
import { describeCrates, describeUpi, describeWaitingBills, type MessageContext, type Paragraph } from './paragraphs';

function describeBill(t: Translator, { entry, lines }: Slip, { currency, isShort }: MessageContext): Paragraph {
  if (entry.kind !== 'sale' || isShort) return [];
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

export function describeSlip(t: Translator, slip: Slip, context: MessageContext): Paragraph[] {
  const { customer, entry, companions } = slip;
  const { business, currency } = context;
  const heading = [business.name, joinDetails(getDocumentTitle(t, entry), formatDate(t, entry.date))];
  if (isCashAccount(entry.customerId)) {
    const paid = {
      amount: formatMoney(Math.abs(entry.amount), currency),
      method: getCustomerEntryTitle(t, companions[0] ?? entry),
    };
    return [heading, describeBill(t, slip, context), [t('slip.paidWithBill', paid)]];
  }
  return [
    [...heading, customer.name],
    describeBill(t, slip, context),
    describeBalances(t, slip, currency),
    ...describeWaitingBills(t, slip.waitingBills, context),
    describeCrates(t, customer, context, entry),
    describeUpi(t, context),
  ];
}

export function describeWaitingSlip(
  t: Translator,
  { customer, bill, payment }: WaitingSlip,
  context: MessageContext,
): Paragraph[] {
  const { business, currency } = context;
  return [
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
    describeCrates(t, customer, context, bill),
  ];
}
