import CalendarIcon from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { IsoDate } from '../../domain/date';
import { formatRelativeDate } from '../../text/format-date';
import { Button } from '../../ui/button';
import { DateSheet } from '../../ui/fields/date-field';
import { SelectField } from '../../ui/fields/select-field';
import { LAYOUT } from '../../ui/layout';
import { useTranslator } from '../../ui/use-translator';
import { useToday } from '../common/services';

interface DateFilterProps {
  label: string;
  value: IsoDate | null;
  minDate?: IsoDate;
  maxDate: IsoDate;
  onChange: (date: IsoDate | null) => void;
}

/** One end of a date range. Null is unbounded. */
export function DateFilter({ label, value, minDate, maxDate, onChange }: DateFilterProps): ReactNode {
  const t = useTranslator();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date: IsoDate | null): void {
    onChange(date);
    setIsOpen(false);
  }

  return (
    <View style={LAYOUT.grow}>
      <SelectField
        label={label}
        value={value === null ? t('audit.anyDate') : formatRelativeDate(t, value, today)}
        icon={CalendarIcon}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateSheet
          label={label}
          value={value ?? maxDate}
          today={today}
          minDate={minDate}
          maxDate={maxDate}
          onChange={selectDate}
          onClose={() => setIsOpen(false)}
          footer={<Button variant="secondary" label={t('audit.anyDate')} onPress={() => selectDate(null)} />}
        />
      )}
    </View>
  );
}
