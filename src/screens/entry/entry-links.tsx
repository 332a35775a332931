import type { ReactNode } from 'react';
import type { EntrySummary } from '../../books/entries/entry-summary';
import type { AllocationDetails, EntryDetails } from '../../books/ledger/entry-details';
import { getEntryTitle } from '../../text/entries';
import { ENTRY_TEXT } from '../../text/entry-details';
import { formatInlineDate, formatRelativeDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { EntryRow } from '../common/entry-row';
import { useCurrency, useToday } from '../common/services';
import { useAppNavigation } from '../navigation';

function AllocationRow({ allocation, onPress }: { allocation: AllocationDetails; onPress: () => void }): ReactNode {
  const currency = useCurrency();
  const today = useToday();
  const { entry, amount, endDate } = allocation;
  const hasEnded = endDate !== null;
  return (
    <ListRow
      title={getEntryTitle(entry)}
      subtitle={joinDetails(
        formatRelativeDate(entry.date, today),
        hasEnded && ENTRY_TEXT.describeAllocationEnd(formatInlineDate(endDate, today)),
      )}
      badge={hasEnded ? { label: ENTRY_TEXT.allocationEnded, tone: 'danger' } : null}
      value={formatMoney(amount, currency)}
      valueTone={hasEnded ? 'muted' : 'text'}
      isStruckOut={hasEnded}
      onPress={onPress}
    />
  );
}

/** The entries that this one is allocated to or tied to. */
export function EntryLinks({ details: { entry, allocations, linkedEntries } }: { details: EntryDetails }): ReactNode {
  const navigation = useAppNavigation();
  const openEntry = (entryId: number): void => navigation.push('Entry', { entryId });
  const isListedInFull = ({ id, amount }: EntrySummary): boolean =>
    allocations.some((allocation) => allocation.entry.id === id && allocation.amount === Math.abs(amount));
  const otherEntries = linkedEntries.filter((linked) => !isListedInFull(linked));
  return (
    <>
      <Section title={entry.amount > 0 ? ENTRY_TEXT.paidBy : ENTRY_TEXT.pays}>
        {allocations.map((allocation) => (
          <AllocationRow key={allocation.id} allocation={allocation} onPress={() => openEntry(allocation.entry.id)} />
        ))}
      </Section>
      <Section title={ENTRY_TEXT.linkedEntries}>
        {otherEntries.map((linked) => (
          <EntryRow key={linked.id} entry={linked} onPress={() => openEntry(linked.id)} />
        ))}
      </Section>
    </>
  );
}
