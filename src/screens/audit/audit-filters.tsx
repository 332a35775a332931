import { type ReactNode, useState } from 'react';
import type { AuditFilter } from '../../books/audit/audit-page';
import { listCustomers } from '../../books/customers/customer-list';
import { Chip } from '../../ui/chips';
import { OptionSheet } from '../../ui/fields/option-sheet';
import { SearchField } from '../../ui/fields/search-field';
import { Row } from '../../ui/layout';
import { useTranslator } from '../../ui/use-translator';
import { useToday } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import { DateFilter } from './date-filter';

interface CustomerFilterProps {
  customerId: number | undefined;
  onChange: (customerId: number | undefined) => void;
}

/** A chip that asks for a customer. Once it has one, a tap clears it. */
function CustomerFilter({ customerId, onChange }: CustomerFilterProps): ReactNode {
  const t = useTranslator();
  const customers = useBooksQuery(listCustomers) ?? [];
  const [isChoosing, setIsChoosing] = useState(false);
  const options = customers.map(({ id, name, customerNumber }) => ({
    key: id,
    title: name,
    value: t('ledger.customerNumber', { number: String(customerNumber) }),
  }));
  const selectedOption = options.find(({ key }) => key === customerId);
  return (
    <>
      <Chip
        role="checkbox"
        label={selectedOption?.title ?? t('auditFilters.oneCustomer')}
        detail={selectedOption?.value}
        isSelected={customerId !== undefined}
        onPress={() => (customerId === undefined ? setIsChoosing(true) : onChange(undefined))}
      />
      {isChoosing && (
        <OptionSheet
          title={t('customers.customer')}
          options={options}
          onSelect={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

interface AuditFiltersProps {
  filter: AuditFilter;
  onChange: (changes: Partial<AuditFilter>) => void;
}

export function AuditFilters({ filter, onChange }: AuditFiltersProps): ReactNode {
  const t = useTranslator();
  const today = useToday();
  const { isChangesOnly = false } = filter;
  return (
    <>
      <Row wraps>
        <Chip
          role="checkbox"
          label={t('auditFilters.changesOnly')}
          isSelected={isChangesOnly}
          onPress={() => onChange({ isChangesOnly: !isChangesOnly })}
        />
        <CustomerFilter customerId={filter.customerId} onChange={(customerId) => onChange({ customerId })} />
      </Row>
      <SearchField
        label={t('auditFilters.number')}
        value={filter.number ?? ''}
        onChangeText={(number) => onChange({ number })}
      />
      <Row wraps>
        <DateFilter
          label={t('audit.fromDate')}
          value={filter.from}
          maxDate={filter.to ?? today}
          onChange={(from) => onChange({ from })}
        />
        <DateFilter
          label={t('audit.toDate')}
          value={filter.to}
          minDate={filter.from ?? undefined}
          maxDate={today}
          onChange={(to) => onChange({ to })}
        />
      </Row>
    </>
  );
}
