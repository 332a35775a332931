import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WorklistRow } from '../../books/collect/worklist';
import { getAgingBucket } from '../../domain/aging';
import type { IsoDate } from '../../domain/date';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { describePromise } from '../../text/promises';
import { IconButton } from '../../ui/button';
import { LAYOUT } from '../../ui/layout';
import { Caption, Text, type TextTone } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency, useToday } from '../common/services';

export interface WorklistActions {
  onSelect: (customerId: number) => void;
  onTouchDown: (customerId: number) => void;
  onRemind: (row: WorklistRow) => void;
  onOpenMenu: (row: WorklistRow) => void;
}

function getStatusTone({ promisedDate, hasBouncedCheque, paidToday }: WorklistRow, today: IsoDate): TextTone {
  if (hasBouncedCheque || (promisedDate !== null && promisedDate < today)) return 'danger';
  if (promisedDate === today) return 'primary';
  return paidToday > 0 ? 'success' : 'muted';
}

export function WorklistItem({
  row,
  onSelect,
  onTouchDown,
  onRemind,
  onOpenMenu,
}: WorklistActions & { row: WorklistRow }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const today = useToday();
  const { distinctName: name, daysOverdue, dueTodayAmount, paidToday } = row;
  const status = joinDetails(
    paidToday > 0 && t('collect.paidToday', { amount: formatMoney(paidToday, currency) }),
    describePromise(t, row, { currency, today }),
    row.hasBouncedCheque && t('collect.chequeBounced'),
    row.hasOpenDispute && t('collect.disputed'),
  );

  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => onSelect(row.customerId)}
        onTouchDown={() => onTouchDown(row.customerId)}
        style={styles.target}
      >
        <View style={styles.line}>
          <Text variant="strong" style={styles.label}>
            {name}
          </Text>
          <Text variant="strong" align="right" style={LAYOUT.grow}>
            {formatMoney(daysOverdue > 0 ? row.overdueAmount : dueTodayAmount, currency)}
          </Text>
        </View>
        <View style={styles.line}>
          <Caption style={styles.label}>{row.area}</Caption>
          {daysOverdue > 0 && (
            <Caption
              tone={getAgingBucket(daysOverdue) === 'upTo7' ? 'warning' : 'danger'}
              align="right"
              style={LAYOUT.grow}
            >
              {t('collect.days', { count: daysOverdue })}
            </Caption>
          )}
        </View>
        {daysOverdue > 0 && dueTodayAmount > 0 && (
          <Caption tone="text" align="right">
            {t('collect.plusDueToday', { amount: formatMoney(dueTodayAmount, currency) })}
          </Caption>
        )}
        {status !== '' && (
          <Text variant="label" tone={getStatusTone(row, today)}>
            {status}
          </Text>
        )}
      </Touchable>
      <IconButton
        icon={MessageCircle}
        tone="primary"
        label={t('collect.reminder', { name })}
        onPress={() => onRemind(row)}
      />
      <IconButton
        icon={EllipsisVertical}
        tone="muted"
        label={t('collect.moreActions', { name })}
        onPress={() => onOpenMenu(row)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  target: { flex: 1, gap: 2, minHeight: 60, paddingLeft: SPACING.lg, paddingVertical: SPACING.sm },
  // The figure moves under the label when both do not fit.
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  label: { flexGrow: 1000, flexBasis: '50%' },
});
