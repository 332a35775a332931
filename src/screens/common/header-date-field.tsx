import type { ReactNode } from 'react';
import type { IsoDate } from '../../domain/date';
import { BarLink } from '../../ui/bar-buttons';
import { DateSheetOpener } from '../../ui/fields/date-field';
import { useTranslator } from '../../ui/use-translator';
import { useToday } from './services';

/** A link in a screen's header that chooses today or an earlier date. */
export function HeaderDateField({ value, onChange }: { value: IsoDate; onChange: (date: IsoDate) => void }): ReactNode {
  const t = useTranslator();
  const today = useToday();
  const label = t('common.date');
  return (
    <DateSheetOpener
      label={label}
      value={value}
      today={today}
      maxDate={today}
      onChange={onChange}
      renderControl={(text, openSheet) => (
        <BarLink
          label={text}
          accessibilityLabel={t('common.labelledValue', { label, value: text })}
          onPress={openSheet}
        />
      )}
    />
  );
}
