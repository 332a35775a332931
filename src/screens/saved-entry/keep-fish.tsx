import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Lot, selectLotTotal } from '../../books/sales/lots';
import type { IsoDate } from '../../domain/date';
import type { Unit } from '../../domain/quantity';
import { getLineItemKey, type LineItem } from '../../domain/sale-total';
import { formatInlineDate } from '../../text/format-date';
import { formatQuantity } from '../../text/format-text';
import { formatLabel } from '../../text/presets';
import { LAYOUT } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useRouteState } from '../../ui/use-route-state';
import { useTranslator } from '../../ui/use-translator';
import { useToday } from '../common/services';
import { type SavedWork, useSavedEntry } from './saved-entry-context';

export interface KeepFish {
  /** The fish of the last bill, while its confirmation shows or it is kept. */
  item: (LineItem & { unit: Unit }) | null;
  isKept: boolean;
  setIsKept: (isKept: boolean) => void;
}

/** Returns `preferred` if the bill has it, and otherwise the bill's first fish. */
function findLotItem(saved: SavedWork, preferred: KeepFish['item']): KeepFish['item'] {
  const lines = 'bill' in saved ? saved.bill.lines : 'lines' in saved ? saved.lines : [];
  const fish = (lines ?? []).flatMap(({ item, unit }) => (unit === null ? [] : { item, unit }));
  return fish.find((line) => preferred && getLineItemKey(line) === getLineItemKey(preferred)) ?? fish[0] ?? preferred;
}

/** Follows the bills that are saved from one screen, so that the next can open with the same fish. */
export function useKeepFish(): KeepFish {
  const saved = useSavedEntry();
  const [isKept, setIsKept] = useRouteState(false);
  const [last, setLast] = useRouteState<{ saved: SavedWork | null; item: KeepFish['item'] }>({
    saved: null,
    item: null,
  });
  if (saved && saved !== last.saved) setLast({ saved, item: findLotItem(saved, isKept ? last.item : null) });
  return { item: saved || isKept ? last.item : null, isKept, setIsKept };
}

/** How much of the last bill's fish has gone on `date`, and the choice to start the next bill with it. */
export function KeepFishRow({
  item,
  isKept,
  setIsKept,
  lots,
  date,
}: KeepFish & { lots: Lot[]; date: IsoDate }): ReactNode {
  const t = useTranslator();
  const colors = useColors();
  const today = useToday();
  const Icon = isKept ? SquareCheck : Square;

  function describeLot(lotItem: NonNullable<KeepFish['item']>): string {
    const total = selectLotTotal(lots, lotItem);
    return t('sale.lotTotal', {
      item: formatLabel(t, lotItem.item),
      date: formatInlineDate(t, date, today),
      quantity: formatQuantity(t, total.quantityThousandths, lotItem.unit),
      count: total.buyerCount,
    });
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isKept}
      onPress={() => setIsKept(!isKept)}
      style={[styles.row, !item && LAYOUT.hidden]}
    >
      <Text variant="barCaption" style={LAYOUT.fill}>
        {item && describeLot(item)}
      </Text>
      <Icon size={22} color={colors.primary} />
      <Text variant="barAction" tone="primary">
        {t('sale.keepFish')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: -SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
});
