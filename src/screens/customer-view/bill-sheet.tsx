import type { ReactNode } from 'react';
import { getSlip } from '../../books/ledger/slip';
import { getEntryTitle } from '../../text/entries';
import { formatDate } from '../../text/format-date';
import { Receipt } from '../../ui/receipt';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { TranslatorContext, useTranslator } from '../../ui/use-translator';
import { useBooksQuery } from '../common/use-books-query';
import { SaleBreakdown } from '../entry/entry-receipt';

export function BillSheet({ saleId, onClose }: { saleId: number; onClose: () => void }): ReactNode {
  const t = useTranslator();
  const slip = useBooksQuery(getSlip, saleId);
  if (slip?.entry.kind !== 'sale') return null;
  const { entry: sale, lines } = slip;

  return (
    <Sheet title={getEntryTitle(t, sale)} onClose={onClose}>
      <Text tone="muted">
        {t('customerView.billDates', { date: formatDate(t, sale.date), dueDate: formatDate(t, sale.dueDate) })}
      </Text>
      <Receipt>
        {/* A sheet renders in its host, whose translator is the owner's. */}
        <TranslatorContext value={t}>
          <SaleBreakdown sale={sale} lines={lines} />
        </TranslatorContext>
      </Receipt>
    </Sheet>
  );
}
