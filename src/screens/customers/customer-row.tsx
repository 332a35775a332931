import type { ReactNode } from 'react';
import type { CustomerListItem } from '../../books/customers/customer-list';
import { countDaysOverdue } from '../../domain/aging';
import { formatMoney } from '../../text/format-money';
import { Avatar } from '../../ui/avatar';
import { ListRow } from '../../ui/list-row';
import { Caption } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency, useToday } from '../common/services';

export function CustomerRow({ customer, onPress }: { customer: CustomerListItem; onPress: () => void }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const daysOverdue = countDaysOverdue(customer.oldestDueDate, useToday());
  const hasAdvance = customer.balance < 0;
  return (
    <ListRow
      leading={<Avatar name={customer.name} />}
      title={customer.name}
      subtitle={customer.area}
      value={formatMoney(Math.abs(customer.balance), currency)}
      valueTone={hasAdvance ? 'success' : 'text'}
      detail={
        hasAdvance
          ? t('customers.advance')
          : daysOverdue > 0 && <Caption tone="danger">{t('balance.daysOverdue', { count: daysOverdue })}</Caption>
      }
      onPress={onPress}
    />
  );
}
