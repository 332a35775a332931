import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import type { WorklistRow } from '../../books/collect/worklist';
import { getAgingBucket } from '../../domain/aging';
import type { IsoDate } from '../../domain/date';
import { formatInlineDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import type { Translator } from '../../text/translator';
import { Badge, type BadgeProps } from '../../ui/badge';
import { IconButton } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency, useToday } from '../common/services';

interface WorklistItemProps {
  row: WorklistRow;
  onPress: () => void;
  onRemind: () => void;
  onOpenMenu: () => void;
}

export function describePromise(t: Translator, date: IsoDate, today: IsoDate): string {
  return t(date < today ? 'collect.missedPromise' : 'collect.promised', { date: formatInlineDate(t, date, today) });
}

/** A promise stands out on its day and once it is missed. */
function getPromiseBadge(t: Translator, promisedDate: IsoDate | null, today: IsoDate): BadgeProps | null {
  if (promisedDate === null || promisedDate > today) return null;
  return {
    label: describePromise(t, promisedDate, today),
    tone: promisedDate < today ? 'danger' : 'primary',
  };
}

export function WorklistItem({ row, onPress, onRemind, onOpenMenu }: WorklistItemProps): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const today = useToday();
  const { distinctName: name, daysOverdue, paidToday, promisedDate } = row;
  const status = joinDetails(
    paidToday > 0 && t('collect.paidToday', { amount: formatMoney(paidToday, currency) }),
    promisedDate !== null && promisedDate > today && describePromise(t, promisedDate, today),
    row.hasBouncedCheque && t('collect.chequeBounced'),
    row.hasOpenDispute && t('collect.disputed'),
  );
  const daysTone = getAgingBucket(daysOverdue) === 'upTo7' ? 'warning' : 'danger';

  return (
    <ListRow
      title={name}
      badge={getPromiseBadge(t, promisedDate, today)}
      subtitle={status === '' ? row.area : status}
      subtitleTone={paidToday > 0 ? 'success' : 'muted'}
      value={formatMoney(daysOverdue > 0 ? row.overdueAmount : row.dueTodayAmount, currency)}
      detail={daysOverdue > 0 && <Badge tone={daysTone} label={t('collect.days', { count: daysOverdue })} />}
      onPress={onPress}
      actions={
        <>
          <IconButton icon={MessageCircle} tone="primary" label={t('collect.reminder', { name })} onPress={onRemind} />
          <IconButton
            icon={EllipsisVertical}
            tone="muted"
            label={t('collect.moreActions', { name })}
            onPress={onOpenMenu}
          />
        </>
      }
    />
  );
}
