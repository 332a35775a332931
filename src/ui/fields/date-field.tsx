import CalendarIcon from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { addDays, type IsoDate } from '../../domain/date';
import { formatRelativeDate } from '../../text/format-date';
import { ChipGroup } from '../chips';
import { Sheet } from '../sheet';
import { useRouteState } from '../use-route-state';
import { useTranslator } from '../use-translator';
import { Calendar, type CalendarProps, isSelectable } from './calendar';
import type { FieldMessages } from './field-frame';
import { SelectField } from './select-field';

interface DatePickerProps extends CalendarProps {
  label: string;
  today: IsoDate;
}

export function DateSheet(props: DatePickerProps & { onClose: () => void; footer?: ReactNode }): ReactNode {
  const { label, today, onClose, footer, ...calendar } = props;
  const t = useTranslator();
  const nearbyDates = [today, addDays(today, -1), addDays(today, 1)].filter((date) => isSelectable(date, calendar));
  return (
    <Sheet title={label} onClose={onClose} footer={footer}>
      <ChipGroup
        label={label}
        options={nearbyDates}
        value={calendar.value}
        getLabel={(date) => formatRelativeDate(t, date, today)}
        onChange={calendar.onChange}
      />
      <Calendar {...calendar} />
    </Sheet>
  );
}

interface DateSheetOpenerProps extends DatePickerProps {
  /** `text` is the current date in words. */
  renderControl: (text: string, openSheet: () => void) => ReactNode;
}

/** A control that opens a `DateSheet`, which closes once a date is chosen. */
export function DateSheetOpener({ renderControl, ...picker }: DateSheetOpenerProps): ReactNode {
  const t = useTranslator();
  const [isOpen, setIsOpen] = useRouteState(false);
  const openSheet = useLatestCallback(() => setIsOpen(true));

  function selectDate(date: IsoDate): void {
    picker.onChange(date);
    setIsOpen(false);
  }

  return (
    <>
      {renderControl(formatRelativeDate(t, picker.value, picker.today), openSheet)}
      {isOpen && <DateSheet {...picker} onChange={selectDate} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export type DateFieldProps = DatePickerProps & FieldMessages;

export function DateField({ error, hint, ...picker }: DateFieldProps): ReactNode {
  return (
    <DateSheetOpener
      {...picker}
      renderControl={(text, openSheet) => (
        <SelectField
          label={picker.label}
          value={text}
          icon={CalendarIcon}
          error={error}
          hint={hint}
          onPress={openSheet}
        />
      )}
    />
  );
}
