import type { ReactNode } from 'react';
import type { EntrySummary } from '../../books/entries/entry-summary';
import { getEntryTitle, type TitleFields } from '../../text/entries';
import { formatRelativeDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency, useToday } from './services';

/** Identifies the entry that a sheet acts on. */
export function EntryCard({
  entry,
}: {
  entry: TitleFields & Pick<EntrySummary, 'customerName' | 'date' | 'amount'>;
}): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const today = useToday();
  return (
    <RowGroup>
      <ListRow
        title={entry.customerName}
        subtitle={joinDetails(getEntryTitle(t, entry), formatRelativeDate(t, entry.date, today))}
        value={formatMoney(Math.abs(entry.amount), currency)}
      />
    </RowGroup>
  );
}
