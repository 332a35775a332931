import { type ReactNode, useState } from 'react';
import { type DateRange, getLaterDate } from '../../domain/date';
import { Button } from '../../ui/button';
import { DateField } from '../../ui/fields/date-field';
import { Sheet } from '../../ui/sheet';
import { useTranslator } from '../../ui/use-translator';
import { useToday } from '../common/services';

interface CustomRangeSheetProps {
  initialRange: DateRange;
  onApply: (range: DateRange) => void;
  onClose: () => void;
}

/** Moving one end past the other moves both, so the range is never inverted. */
export function CustomRangeSheet({ initialRange, onApply, onClose }: CustomRangeSheetProps): ReactNode {
  const t = useTranslator();
  const today = useToday();
  const [range, setRange] = useState(initialRange);
  return (
    <Sheet
      title={t('reports.chooseDates')}
      onClose={onClose}
      footer={<Button label={t('reports.applyDates')} onPress={() => onApply(range)} />}
    >
      <DateField
        label={t('reports.from')}
        value={range.from}
        today={today}
        maxDate={today}
        onChange={(from) => setRange({ from, to: getLaterDate(from, range.to) })}
      />
      <DateField
        label={t('reports.to')}
        value={range.to}
        today={today}
        maxDate={today}
        onChange={(to) => setRange({ from: to < range.from ? to : range.from, to })}
      />
    </Sheet>
  );
}
