import type { ReactNode } from 'react';
import type { EntrySummary } from '../../books/entries/entry-summary';
import { countDaysOverdue } from '../../domain/aging';
import type { IsoDate } from '../../domain/date';
import { isVoid } from '../../domain/entry';
import type { Money } from '../../domain/money';
import { isPostDated } from '../../domain/payment';
import {
  CHEQUE_STATUS_LABELS,
  describeAmountLeft,
  describeDaysOverdue,
  describeDispute,
  ENTRY_BADGE_TEXT,
  getEntryTitle,
  PLACE_LABELS,
  SALE_STATUS_LABELS,
} from '../../text/entries';
import { formatRelativeDate } from '../../text/format-date';
import { formatBalance, formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import type { BadgeProps } from '../../ui/badge';
import { ListRow } from '../../ui/list-row';
import { useCurrency, useToday } from './services';

export function getEntryBadge(entry: EntrySummary, today: IsoDate): BadgeProps | null {
  if (isVoid(entry)) return { label: ENTRY_BADGE_TEXT.void, tone: 'muted' };
  if (entry.disputes.some(({ status }) => status === 'open'))
    return { label: ENTRY_BADGE_TEXT.disputed, tone: 'warning' };
  if (entry.chequeStatus === 'bounced') return { label: CHEQUE_STATUS_LABELS.bounced, tone: 'danger' };
  if (entry.chequeStatus === 'pending') {
    return {
      label: isPostDated(entry, today) ? ENTRY_BADGE_TEXT.postDated : CHEQUE_STATUS_LABELS.pending,
      tone: 'warning',
    };
  }
  const daysOverdue = entry.openAmount > 0 ? countDaysOverdue(entry.dueDate, today) : 0;
  if (daysOverdue > 0) return { label: describeDaysOverdue(daysOverdue), tone: 'danger' };
  return entry.kind === 'sale' && entry.openAmount === 0 ? { label: SALE_STATUS_LABELS.paid, tone: 'success' } : null;
}

interface EntryRowProps {
  /** A ledger row also has the running balance. */
  entry: EntrySummary & { balance?: Money };
  /** For lists that span customers: the title is the customer's name. */
  showsCustomer?: boolean;
  onPress?: () => void;
}

/** Renders no typed note or reason, so it is safe in show-to-customer mode. */
export function EntryRow({ entry, showsCustomer = false, onPress }: EntryRowProps): ReactNode {
  const currency = useCurrency();
  const today = useToday();
  const isPartlyPaid = entry.openAmount > 0 && entry.openAmount < entry.amount;
  const details = joinDetails(
    showsCustomer && getEntryTitle(entry),
    formatRelativeDate(entry.date, today),
    entry.itemNames.join(', '),
    entry.place !== null && PLACE_LABELS[entry.place],
    isPartlyPaid && describeAmountLeft(formatMoney(entry.openAmount, currency)),
  );
  const activeTone = entry.amount < 0 ? 'success' : 'text';

  return (
    <ListRow
      title={showsCustomer ? entry.customerName : getEntryTitle(entry)}
      subtitle={[details, ...entry.disputes.map((dispute) => describeDispute(dispute, currency, today))].join('\n')}
      badge={getEntryBadge(entry, today)}
      value={formatMoney(entry.amount, currency)}
      valueTone={isVoid(entry) ? 'muted' : activeTone}
      isStruckOut={isVoid(entry)}
      detail={entry.balance !== undefined && formatBalance(entry.balance, currency)}
      onPress={onPress}
    />
  );
}
