import type { ReactNode } from 'react';
import type { CustomerListItem } from '../../books/customers/customer-list';
import { countDaysOverdue } from '../../domain/aging';
import { formatMoney } from '../../text/format-money';
import { ListRow } from '../../ui/list-row';
import { NumberTile } from '../../ui/number-tile';
import { Caption } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency, useToday } from '../common/services';

interface CustomerRowProps {
  customer: CustomerListItem;
  /** Defaults to the area. */
  subtitle?: string;
  isBilledToday?: boolean;
  onSelect?: (customer: CustomerListItem) => void;
  onTouchDown?: (customer: CustomerListItem) => void;
}

export function CustomerRow({ customer, subtitle, isBilledToday, onSelect, onTouchDown }: CustomerRowProps): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const { balance } = customer;
  const daysOverdue = countDaysOverdue(customer.oldestDueDate, useToday());
  const amountTone = balance < 0 ? 'success' : 'text';
  return (
    <ListRow
      leading={
        <NumberTile
          number={customer.customerNumber}
          checkLabel={isBilledToday ? t('customers.billedToday') : undefined}
        />
      }
      title={customer.name}
      subtitle={subtitle ?? customer.area}
      value={formatMoney(Math.abs(balance), currency)}
      valueTone={balance === 0 ? 'muted' : amountTone}
      detail={
        balance < 0
          ? t('customers.advance')
          : daysOverdue > 0 && <Caption tone="danger">{t('balance.daysOverdue', { count: daysOverdue })}</Caption>
      }
      onPress={onSelect && (() => onSelect(customer))}
      onTouchDown={onTouchDown && (() => onTouchDown(customer))}
    />
  );
}
