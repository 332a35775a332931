import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { DatedTotals } from '../../domain/day-close';
import { formatWeekdayDate } from '../../text/format-date';
import { CheckRow } from '../../ui/toggle-row';
import { useTranslator } from '../../ui/use-translator';
import { useToday } from '../common/services';
import type { CloseFormState } from './close-form-values';

/** Names the unclosed days since the last count, and chooses whether this count closes them too. */
export function EarlierDaysChoice({ form, days }: { form: CloseFormState; days: DatedTotals[] }): ReactNode {
  const t = useTranslator();
  const today = useToday();
  const { field } = useController({ control: form.control, name: 'includesEarlierDays' });
  return (
    <CheckRow
      title={t('closing.includeEarlierDays', { count: days.length })}
      subtitle={days.map(({ date }) => formatWeekdayDate(t, date, today)).join('\n')}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
