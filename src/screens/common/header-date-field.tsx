import type { ReactNode } from 'react';
import type { IsoDate } from '../../domain/date';
import { formatRelativeDate } from '../../text/format-date';
import { BarLink } from '../../ui/bar-buttons';
import { DateSheet } from '../../ui/fields/date-field';
import { useRouteState } from '../../ui/use-route-state';
import { useTranslator } from '../../ui/use-translator';
import { useToday } from './services';

/** A link in a screen's header that chooses today or an earlier date. */
export function HeaderDateField({ value, onChange }: { value: IsoDate; onChange: (date: IsoDate) => void }): ReactNode {
  const t = useTranslator();
  const today = useToday();
  const [isOpen, setIsOpen] = useRouteState(false);
  const label = t('common.date');
  const text = formatRelativeDate(t, value, today);

  function selectDate(date: IsoDate): void {
    onChange(date);
    setIsOpen(false);
  }

  return (
    <>
      <BarLink
        label={text}
        accessibilityLabel={t('common.labelledValue', { label, value: text })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateSheet
          label={label}
          value={value}
          today={today}
          maxDate={today}
          onChange={selectDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
