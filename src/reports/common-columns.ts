import type { NamedCustomer } from '../books/reporting/customer-names';
import { isCashAccount } from '../domain/cash-sale';
import type { IsoDate } from '../domain/date';
import type { Thousandths, Unit } from '../domain/quantity';
import { formatCustomerName } from '../text/entries';
import type { Translator } from '../text/translator';
import type { ColumnDefinition } from './build-table';
import type { Quantity, RowLink } from './report';

export function defineCustomerColumn(t: Translator): ColumnDefinition<NamedCustomer> {
  return {
    label: t('reportLabels.customer'),
    kind: 'text',
    role: 'title',
    getValue: (item) => formatCustomerName(t, item),
  };
}

export function defineDateColumn(t: Translator): ColumnDefinition<{ date?: IsoDate }> {
  return { label: t('reportLabels.date'), kind: 'date', role: 'caption', getValue: (item) => item.date };
}

/** Cash sales have no ledger. */
export function getCustomerLink({ customerId }: { customerId: number }): RowLink | undefined {
  return isCashAccount(customerId) ? undefined : { kind: 'customer', customerId };
}

export function getEntryLink({ id }: { id: number }): RowLink {
  return { kind: 'entry', entryId: id };
}

/** Returns null for a charge or a lump sum. */
export function getLineQuantity(line: { unit: Unit | null; quantityThousandths: Thousandths | null }): Quantity | null {
  const { unit, quantityThousandths: thousandths } = line;
  return unit === null || thousandths === null ? null : { thousandths, unit };
}
