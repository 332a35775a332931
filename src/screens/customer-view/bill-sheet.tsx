import type { ReactNode } from 'react';
import { getActiveSale } from '../../books/entries/entry-queries';
import { listSaleLines } from '../../books/sales/sale-lines';
import { getEntryTitle } from '../../text/entries';
import { formatDate } from '../../text/format-date';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { useBooksQuery } from '../common/use-books-query';
import { SaleBreakdown } from '../entry/entry-fields';

export function BillSheet({ saleId, onClose }: { saleId: number; onClose: () => void }): ReactNode {
  const t = useTranslator();
  const sale = useBooksQuery(getActiveSale, saleId);
  const lines = useBooksQuery(listSaleLines, saleId);
  if (!sale || !lines) return null;

  return (
    <Sheet title={getEntryTitle(t, sale)} onClose={onClose}>
      <Text tone="muted">
        {t('customerView.billDates', { date: formatDate(t, sale.date), dueDate: formatDate(t, sale.dueDate) })}
      </Text>
      <SaleBreakdown sale={sale} lines={lines} />
    </Sheet>
  );
}
