import type { ReactNode } from 'react';
import type { DateRange } from '../../domain/date';
import { buildItemBuyers } from '../../reports/builders/sales';
import type { ItemLink } from '../../reports/report';
import { Sheet } from '../../ui/sheet';
import { useIsVisible } from '../../ui/use-is-visible';
import { useTranslator } from '../../ui/use-translator';
import { useBooksQuery } from '../common/use-books-query';
import { ReportView } from './report-view';

interface ItemBuyersSheetProps {
  item: ItemLink;
  range: DateRange;
  onClose: () => void;
}

/** A sheet covers every screen, so this one is hidden while a buyer's ledger is open. */
export function ItemBuyersSheet({ item, range, onClose }: ItemBuyersSheetProps): ReactNode {
  const t = useTranslator();
  const isVisible = useIsVisible();
  const report = useBooksQuery(buildItemBuyers, t, item.itemId, range);
  if (!isVisible) return null;
  return (
    <Sheet title={item.name} scrolls={false} onClose={onClose}>
      <ReportView report={report} />
    </Sheet>
  );
}
