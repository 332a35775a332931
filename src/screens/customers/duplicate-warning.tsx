import type { ReactNode } from 'react';
import type { CustomerListItem } from '../../books/customers/customer-list';
import type { PossibleDuplicate } from '../../domain/similar-names';
import { InlineWarning } from '../../ui/banner';
import { useTranslator } from '../../ui/use-translator';

export function DuplicateWarning({ duplicate }: { duplicate: PossibleDuplicate<CustomerListItem> | null }): ReactNode {
  const t = useTranslator();
  if (!duplicate) return null;
  const { customerNumber, name } = duplicate.customer;
  return (
    <InlineWarning message={t(`customers.duplicates.${duplicate.match}`, { number: String(customerNumber), name })} />
  );
}
