import { type ReactNode, useState } from 'react';
import type { DateRange } from '../../domain/date';
import type { RangeName } from '../../reports/date-ranges';
import { ChipGroup } from '../../ui/chips';
import { useTranslator } from '../../ui/use-translator';
import { CustomRangeSheet } from './custom-range-sheet';

/** Offers `presets` and a custom range. A preset is kept by name, so it follows the date past midnight. */
export function useRangePicker<Name extends Exclude<RangeName, 'custom'>>(
  presets: Record<Name, DateRange>,
  initialName: NoInfer<Name>,
): { range: DateRange; rangeName: Name | 'custom'; rangePicker: ReactNode } {
  const t = useTranslator();
  const [presetName, setPresetName] = useState(initialName);
  const [customRange, setCustomRange] = useState<DateRange | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const range = customRange ?? presets[presetName];
  const rangeName = customRange ? 'custom' : presetName;

  function selectRange(name: Name | 'custom'): void {
    if (name === 'custom') {
      setIsSheetOpen(true);
    } else {
      setPresetName(name);
      setCustomRange(null);
    }
  }

  function applyCustomRange(newRange: DateRange): void {
    setCustomRange(newRange);
    setIsSheetOpen(false);
  }

  const rangePicker = (
    <>
      <ChipGroup<Name | 'custom'>
        scrolls
        label={t('reports.dates')}
        options={[...(Object.keys(presets) as Name[]), 'custom']}
        value={rangeName}
        getLabel={(name: RangeName) => t(`reports.ranges.${name}`)}
        onChange={selectRange}
      />
      {isSheetOpen && (
        <CustomRangeSheet initialRange={range} onApply={applyCustomRange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
  return { range, rangeName, rangePicker };
}
