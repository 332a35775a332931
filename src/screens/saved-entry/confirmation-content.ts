import type { Command } from '../../books/context';
import type { EditOptions } from '../../books/corrections/edit-entry';
import { undoEntries } from '../../books/corrections/void-entry';
import { dropWaitingBill, type RecordedWaitingBill, restoreWaitingBills } from '../../books/sales/waiting-commands';
import { isCashAccount } from '../../domain/cash-sale';
import type { Currency } from '../../domain/currency';
import type { IsoDate } from '../../domain/date';
import type { MessageSubject } from '../../domain/messages';
import { isPriced } from '../../domain/waiting-bill';
import { sumBy } from '../../lib/collections';
import { describeGoods, getDocumentTitle } from '../../text/entries';
import { formatRelativeDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import type { Translator } from '../../text/translator';
import type { PricedBills, SavedEntry, SavedWork } from './saved-entry-context';

interface ConfirmationContent {
  title: string;
  details: string;
  undoneTitle: string;
  undoneDetails: string;
  slipSubject: MessageSubject | null;
  undoCommand: Command<[EditOptions], void>;
}

function describeEntry(t: Translator, saved: SavedEntry, currency: Currency, today: IsoDate): ConfirmationContent {
  const { entries, customerName, balance } = saved;
  const [entry, paidNow] = entries;
  const entryIds = entries.map(({ id }) => id);
  const title = getDocumentTitle(t, entry);
  const formatAmount = (amount: number): string => formatMoney(Math.abs(amount), currency);
  const account =
    paidNow && isCashAccount(entry.customerId)
      ? joinDetails(customerName, t(`methods.${paidNow.method}`))
      : joinDetails(
          paidNow && t('savedEntry.paid', { amount: formatAmount(paidNow.amount) }),
          t(balance < 0 ? 'savedEntry.advance' : 'savedEntry.owing', {
            name: customerName,
            amount: formatAmount(balance),
          }),
        );
  return {
    title: t('savedEntry.saved', { title, amount: formatAmount(entry.amount) }),
    details: joinDetails(entry.date !== today && formatRelativeDate(t, entry.date, today), account),
    undoneTitle: t('savedEntry.undoneTitle', { title }),
    undoneDetails: t('savedEntry.undone'),
    slipSubject: { kind: 'slip', entryId: entry.id },
    undoCommand: (tx, options) => undoEntries(tx, entryIds, options),
  };
}

function describeWaitingBill(
  t: Translator,
  { bill, payment }: RecordedWaitingBill,
  currency: Currency,
): ConfirmationContent {
  return {
    title: t('waiting.saved'),
    details: joinDetails(
      bill.customerName,
      ...bill.lines.map((line) => !isPriced(line) && describeGoods(t, line)),
      payment && t('savedEntry.paid', { amount: formatMoney(-payment.amount, currency) }),
    ),
    undoneTitle: t('waiting.undoneTitle'),
    undoneDetails: t('waiting.undone'),
    slipSubject: { kind: 'slip', waitingBillId: bill.id },
    undoCommand: (tx, { reason, decisions }) =>
      dropWaitingBill(tx, bill.id, { reason, decisions: payment ? { ...decisions, [payment.id]: 'void' } : decisions }),
  };
}

function describePricedBills(
  t: Translator,
  { sales, previousBills }: PricedBills,
  currency: Currency,
): ConfirmationContent {
  const total = sumBy(sales, (sale) => sale.amount);
  const amount = formatMoney(total, currency);
  const onlySale = sales.length === 1 ? sales[0] : undefined;
  const waitingCount = previousBills.length - sales.length;
  const redatedCount = sales.filter((sale) => sale.takenOn !== null).length;
  const notes = joinDetails(
    redatedCount > 0 && t('waiting.redated', { count: redatedCount }),
    waitingCount > 0 && t('waiting.stillWaiting', { count: waitingCount }),
  );
  return {
    title: onlySale
      ? t('savedEntry.saved', { title: getDocumentTitle(t, onlySale), amount })
      : t('waiting.priced', { count: sales.length, amount }),
    details: notes === '' ? t('waiting.nowInBalances', { count: sales.length }) : notes,
    undoneTitle: t('waiting.pricingUndoneTitle'),
    undoneDetails: t('waiting.pricingUndone', { count: previousBills.length }),
    slipSubject: onlySale ? { kind: 'slip', entryId: onlySale.id } : null,
    undoCommand: (tx, options) => restoreWaitingBills(tx, previousBills, options),
  };
}

export function describeSavedWork(
  t: Translator,
  saved: SavedWork,
  currency: Currency,
  today: IsoDate,
): ConfirmationContent {
  if ('entries' in saved) return describeEntry(t, saved, currency, today);
  return 'bill' in saved ? describeWaitingBill(t, saved, currency) : describePricedBills(t, saved, currency);
}
