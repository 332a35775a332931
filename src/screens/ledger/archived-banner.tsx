import type { ReactNode } from 'react';
import { setCustomerArchived } from '../../books/customers/customer-store';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useBooks } from '../common/services';
import { useAction } from '../common/use-action';

export function ArchivedBanner({ customerId }: { customerId: number }): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const action = useAction({ execute: () => books.write(setCustomerArchived, customerId, false) });
  return (
    <Banner tone="muted" message={t('ledger.archived')}>
      <Button variant="outline" label={t('ledger.unarchive')} onPress={action.run} />
      <FailureNotice failure={action.failure} />
    </Banner>
  );
}
