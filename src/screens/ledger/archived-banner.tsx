import type { ReactNode } from 'react';
import { setCustomerArchived } from '../../books/customers/customer-store';
import { LEDGER_TEXT } from '../../text/customers';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FailureNotice } from '../common/failure-notice';
import { useBooks } from '../common/services';
import { useCommand } from '../common/use-command';

export function ArchivedBanner({ customerId }: { customerId: number }): ReactNode {
  const books = useBooks();
  const command = useCommand({ execute: () => books.write(setCustomerArchived, customerId, false) });
  return (
    <Banner tone="muted" message={LEDGER_TEXT.archived}>
      <Button variant="outline" label={LEDGER_TEXT.unarchive} onPress={command.run} />
      <FailureNotice failure={command.failure} />
    </Banner>
  );
}
