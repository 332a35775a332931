import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import type { WorklistRow } from '../../books/collect/worklist';
import { getAgingBucket } from '../../domain/aging';
import type { IsoDate } from '../../domain/date';
import { COLLECT_TEXT } from '../../text/collecting';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { Badge, type BadgeProps } from '../../ui/badge';
import { IconButton } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { useCurrency, useToday } from '../common/services';

interface WorklistItemProps {
  row: WorklistRow;
  onPress: () => void;
  onRemind: () => void;
  onOpenMenu: () => void;
}

/** A promise stands out on its day and once it is missed. */
function getPromiseBadge(promisedDate: IsoDate | null, today: IsoDate): BadgeProps | null {
  if (promisedDate === null || promisedDate > today) return null;
  return {
    label: COLLECT_TEXT.describePromise(promisedDate, today),
    tone: promisedDate < today ? 'danger' : 'primary',
  };
}

export function WorklistItem({ row, onPress, onRemind, onOpenMenu }: WorklistItemProps): ReactNode {
  const currency = useCurrency();
  const today = useToday();
  const { name, daysOverdue, paidToday, promisedDate } = row;
  const status = joinDetails(
    paidToday > 0 && COLLECT_TEXT.describePaidToday(formatMoney(paidToday, currency)),
    promisedDate !== null && promisedDate > today && COLLECT_TEXT.describePromise(promisedDate, today),
    row.hasBouncedCheque && COLLECT_TEXT.chequeBounced,
    row.hasOpenDispute && COLLECT_TEXT.disputed,
  );
  const daysTone = getAgingBucket(daysOverdue) === 'upTo7' ? 'warning' : 'danger';

  return (
    <ListRow
      title={name}
      badge={getPromiseBadge(promisedDate, today)}
      subtitle={status === '' ? row.area : status}
      subtitleTone={paidToday > 0 ? 'success' : 'muted'}
      value={formatMoney(daysOverdue > 0 ? row.overdueAmount : row.dueTodayAmount, currency)}
      detail={daysOverdue > 0 && <Badge tone={daysTone} label={COLLECT_TEXT.describeDays(daysOverdue)} />}
      onPress={onPress}
      actions={
        <>
          <IconButton
            icon={MessageCircle}
            tone="primary"
            label={COLLECT_TEXT.describeReminder(name)}
            onPress={onRemind}
          />
          <IconButton
            icon={EllipsisVertical}
            tone="muted"
            label={COLLECT_TEXT.describeMoreActions(name)}
            onPress={onOpenMenu}
          />
        </>
      }
    />
  );
}
