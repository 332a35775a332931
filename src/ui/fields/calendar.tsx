import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { addDays, getLocalDate, type IsoDate } from '../../domain/date';
import { formatDate, formatMonth, WEEKDAYS } from '../../text/format-date';
import { IconButton } from '../button';
import { LAYOUT } from '../layout';
import { Caption, Text } from '../text';
import { RADIUS, SPACING, useColors } from '../theme';
import { Touchable } from '../touchable';
import { useTranslator } from '../use-translator';

export interface CalendarProps {
  value: IsoDate;
  onChange: (date: IsoDate) => void;
  minDate?: IsoDate;
  maxDate?: IsoDate;
}

export function isSelectable(date: IsoDate, { minDate = date, maxDate = date }: CalendarProps): boolean {
  return date >= minDate && date <= maxDate;
}

function DayButton({ date, calendar }: { date: IsoDate; calendar: CalendarProps }): ReactNode {
  const t = useTranslator();
  const colors = useColors();
  const isSelected = date === calendar.value;
  return (
    <Touchable
      role="radio"
      aria-label={formatDate(t, date)}
      aria-checked={isSelected}
      disabled={!isSelectable(date, calendar)}
      onPress={() => calendar.onChange(date)}
      style={[styles.day, isSelected && { backgroundColor: colors.primary }]}
    >
      <Text tone={isSelected ? 'onPrimary' : 'text'} align="center">
        {Number(date.slice(8))}
      </Text>
    </Touchable>
  );
}

export function Calendar(props: CalendarProps): ReactNode {
  const t = useTranslator();
  const [month, setMonth] = useState(() => startOfMonth(parseISO(props.value)));
  const [firstDate, lastDate] = [getLocalDate(month), getLocalDate(endOfMonth(month))];
  const mondays = eachWeekOfInterval({ start: month, end: endOfMonth(month) }, { weekStartsOn: 1 }).map(getLocalDate);

  function renderStepButton(icon: LucideIcon, label: string, monthCount: number): ReactNode {
    return <IconButton icon={icon} label={label} onPress={() => setMonth(addMonths(month, monthCount))} />;
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.week}>
        {renderStepButton(ChevronsLeft, t('common.previousYear'), -12)}
        {renderStepButton(ChevronLeft, t('common.previousMonth'), -1)}
        <View aria-live="polite" style={LAYOUT.fill}>
          <Text variant="barAction" align="center">
            {formatMonth(t, firstDate)}
          </Text>
        </View>
        {renderStepButton(ChevronRight, t('common.nextMonth'), 1)}
        {renderStepButton(ChevronsRight, t('common.nextYear'), 12)}
      </View>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((weekday) => (
          <Caption key={weekday} align="center" style={LAYOUT.fill}>
            {t(`date.weekdayInitials.${weekday}`)}
          </Caption>
        ))}
      </View>
      {mondays.map((monday) => (
        <View key={monday} style={styles.week}>
          {WEEKDAYS.map((_, index) => {
            const date = addDays(monday, index);
            const isInMonth = date >= firstDate && date <= lastDate;
            return isInMonth ? (
              <DayButton key={date} date={date} calendar={props} />
            ) : (
              <View key={date} style={styles.day} />
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The height of six weeks keeps the month buttons in place while paging.
  calendar: { minHeight: 352, marginHorizontal: -SPACING.sm },
  week: { flexDirection: 'row', alignItems: 'center' },
  day: { flex: 1, minWidth: 0, borderRadius: RADIUS.control },
});
