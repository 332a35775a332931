import type { ReactNode } from 'react';
import type { DateRange } from '../../domain/date';
import { buildItemBuyers } from '../../reports/builders/sales';
import type { ItemLink } from '../../reports/report';
import { Sheet } from '../../ui/sheet';
import { useTranslator } from '../../ui/use-translator';
import { useBooksQuery } from '../common/use-books-query';
import { ReportView } from './report-view';

interface ItemBuyersSheetProps {
  item: ItemLink;
  range: DateRange;
  onClose: () => void;
}

export function ItemBuyersSheet({ item, range, onClose }: ItemBuyersSheetProps): ReactNode {
  const t = useTranslator();
  const report = useBooksQuery(buildItemBuyers, t, item.itemId, range);
  return (
    <Sheet title={item.name} scrolls={false} onClose={onClose}>
      <ReportView report={report} />
    </Sheet>
  );
}
