import type { ReactNode } from 'react';
import type { EntrySummary } from '../../books/entries/entry-summary';
import type { AllocationDetails, EntryDetails } from '../../books/ledger/entry-details';
import { getEntryTitle } from '../../text/entries';
import { formatInlineDate, formatRelativeDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useTranslator } from '../../ui/use-translator';
import { EntryRow } from '../common/entry-row';
import { useCurrency, useToday } from '../common/services';
import { useAppNavigation } from '../routes';

function AllocationRow({ allocation, onPress }: { allocation: AllocationDetails; onPress: () => void }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const today = useToday();
  const { entry, amount, endDate } = allocation;
  const hasEnded = endDate !== null;
  return (
    <ListRow
      title={getEntryTitle(t, entry)}
      subtitle={joinDetails(
        formatRelativeDate(t, entry.date, today),
        hasEnded && t('entry.allocationEnd', { date: formatInlineDate(t, endDate, today) }),
      )}
      badge={hasEnded ? { label: t('entry.allocationEnded'), tone: 'danger' } : null}
      value={formatMoney(amount, currency)}
      valueTone={hasEnded ? 'muted' : 'text'}
      isStruckOut={hasEnded}
      onPress={onPress}
    />
  );
}

/** The entries that this one is allocated to or tied to. */
export function EntryLinks({ details: { entry, allocations, linkedEntries } }: { details: EntryDetails }): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const openEntry = (entryId: number): void => navigation.push('Entry', { entryId });
  const isListedInFull = ({ id, amount }: EntrySummary): boolean =>
    allocations.some((allocation) => allocation.entry.id === id && allocation.amount === Math.abs(amount));
  const otherEntries = linkedEntries.filter((linked) => !isListedInFull(linked));
  return (
    <>
      <Section title={entry.amount > 0 ? t('entry.paidBy') : t('entry.pays')}>
        {allocations.map((allocation) => (
          <AllocationRow key={allocation.id} allocation={allocation} onPress={() => openEntry(allocation.entry.id)} />
        ))}
      </Section>
      <Section title={t('entry.linkedEntries')}>
        {otherEntries.map((linked) => (
          <EntryRow key={linked.id} entry={linked} onPress={() => openEntry(linked.id)} />
        ))}
      </Section>
    </>
  );
}
