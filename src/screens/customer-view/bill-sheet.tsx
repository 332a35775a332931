import type { ReactNode } from 'react';
import { getActiveSale } from '../../books/entries/entry-store';
import { listSaleLines } from '../../books/sales/sale-lines';
import { COMMON_TEXT } from '../../text/common';
import { describeLineQuantity, getEntryTitle } from '../../text/entries';
import { formatDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { CUSTOMER_VIEW_TEXT } from '../../text/lock';
import { RowGroup } from '../../ui/layout';
import { ListRow, ValueRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useCurrency } from '../shared/services';
import { useBooksQuery } from '../shared/use-books-query';

export function BillSheet({ saleId, onClose }: { saleId: number; onClose: () => void }): ReactNode {
  const currency = useCurrency();
  const sale = useBooksQuery(getActiveSale, saleId);
  const lines = useBooksQuery(listSaleLines, saleId);
  if (!sale || !lines) return null;

  return (
    <Sheet title={getEntryTitle(sale)} onClose={onClose}>
      <Text tone="muted">{CUSTOMER_VIEW_TEXT.describeBillDates(formatDate(sale.date), formatDate(sale.dueDate))}</Text>
      <RowGroup>
        {lines.map((line, index) => (
          <ListRow
            key={index}
            title={line.item}
            subtitle={describeLineQuantity(line, currency)}
            value={formatMoney(line.amount, currency)}
          />
        ))}
        {sale.discount > 0 && (
          <ValueRow label={CUSTOMER_VIEW_TEXT.discount} value={formatMoney(-sale.discount, currency)} />
        )}
        {sale.roundOff !== 0 && (
          <ValueRow
            label={CUSTOMER_VIEW_TEXT.roundOff}
            value={formatMoney(sale.roundOff, currency, { showsPlus: true })}
          />
        )}
        <ValueRow isTotal label={COMMON_TEXT.total} value={formatMoney(sale.amount, currency)} />
      </RowGroup>
    </Sheet>
  );
}
