import type { IsoDate } from '../domain/date';
import type { Thousandths, Unit } from '../domain/quantity';
import type { Translator } from '../text/translator';
import type { ColumnDefinition } from './build-table';
import type { Quantity, RowLink } from './report';

export function defineCustomerColumn(t: Translator): ColumnDefinition<{ customerName: string }> {
  return { label: t('reportLabels.customer'), kind: 'text', role: 'title', getValue: (item) => item.customerName };
}

export function defineDateColumn(t: Translator): ColumnDefinition<{ date?: IsoDate }> {
  return { label: t('reportLabels.date'), kind: 'date', role: 'caption', getValue: (item) => item.date };
}

export function getCustomerLink({ customerId }: { customerId: number }): RowLink {
  return { kind: 'customer', customerId };
}

export function getEntryLink({ id }: { id: number }): RowLink {
  return { kind: 'entry', entryId: id };
}

/** Returns null for an amount-only line. */
export function getLineQuantity(
  line: { unit: Unit; quantityThousandths: Thousandths } | { unit: null },
): Quantity | null {
  return line.unit === null ? null : { thousandths: line.quantityThousandths, unit: line.unit };
}
