import type { ReactNode } from 'react';
import type { EntrySummary } from '../../books/entries/entry-summary';
import { countDaysOverdue } from '../../domain/aging';
import type { IsoDate } from '../../domain/date';
import { isVoid } from '../../domain/entry';
import type { Money } from '../../domain/money';
import { isPostDated } from '../../domain/payment';
import { describeDispute, formatCustomerName, getCustomerEntryTitle, getEntryTitle } from '../../text/entries';
import { formatRelativeDate } from '../../text/format-date';
import { formatBalance, formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { formatLabel } from '../../text/presets';
import type { Translator } from '../../text/translator';
import type { BadgeProps } from '../../ui/badge';
import { ListRow } from '../../ui/list-row';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency, useToday } from './services';

export function getEntryBadge(t: Translator, entry: EntrySummary, today: IsoDate): BadgeProps | null {
  if (isVoid(entry)) return { label: t('entryBadges.void'), tone: 'muted' };
  if (entry.disputes.some(({ status }) => status === 'open'))
    return { label: t('entryBadges.disputed'), tone: 'warning' };
  if (entry.chequeStatus === 'bounced') return { label: t('chequeStatuses.bounced'), tone: 'danger' };
  if (entry.chequeStatus === 'pending') {
    return {
      label: isPostDated(entry, today) ? t('entryBadges.postDated') : t('chequeStatuses.pending'),
      tone: 'warning',
    };
  }
  const daysOverdue = entry.openAmount > 0 ? countDaysOverdue(entry.dueDate, today) : 0;
  if (daysOverdue > 0) return { label: t('balance.daysOverdue', { count: daysOverdue }), tone: 'danger' };
  const { settlement } = entry;
  return settlement === null
    ? null
    : { label: t(`saleStatuses.${settlement}`), tone: settlement === 'paid' ? 'success' : 'muted' };
}

interface EntryRowProps {
  /** A ledger row also has the running balance. */
  entry: EntrySummary & { balance?: Money };
  /** For lists that span customers: the title is the customer's name. */
  showsCustomer?: boolean;
  /** Leaves out what concerns only the owner: where money was collected, and that a debt was written off. */
  isForCustomer?: boolean;
  onPress?: () => void;
}

/** Renders no typed note or reason, so it is safe in show-to-customer mode. */
export function EntryRow({ entry, showsCustomer = false, isForCustomer = false, onPress }: EntryRowProps): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const today = useToday();
  const isPartlyPaid = entry.openAmount > 0 && entry.openAmount < entry.amount;
  const title = isForCustomer ? getCustomerEntryTitle(t, entry) : getEntryTitle(t, entry);
  const details = joinDetails(
    showsCustomer && title,
    formatRelativeDate(t, entry.date, today),
    entry.itemNames.map((name) => formatLabel(t, name)).join(', '),
    !isForCustomer && entry.place !== null && t(`places.${entry.place}`),
    isPartlyPaid && t('balance.amountLeft', { amount: formatMoney(entry.openAmount, currency) }),
  );
  const activeTone = entry.amount < 0 ? 'success' : 'text';
  // Outside an account there is no balance for a minus sign to refer to.
  const isReceipt = showsCustomer && entry.kind === 'payment';
  const balanceText = entry.balance !== undefined && formatBalance(t, entry.balance, currency);

  return (
    <ListRow
      title={showsCustomer ? formatCustomerName(t, entry) : title}
      subtitle={[details, ...entry.disputes.map((dispute) => describeDispute(t, dispute, currency, today))].join('\n')}
      badge={isForCustomer && entry.settlement === 'writtenOff' ? null : getEntryBadge(t, entry, today)}
      value={formatMoney(isReceipt ? -entry.amount : entry.amount, currency)}
      valueTone={isVoid(entry) ? 'muted' : activeTone}
      isStruckOut={isVoid(entry)}
      detail={isReceipt && !isVoid(entry) ? t('dayBook.received') : balanceText}
      onPress={onPress}
    />
  );
}
