import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { deleteCustomer, hasEntries, setCustomerArchived } from '../../books/customers/customer-store';
import { CUSTOMER_TEXT } from '../../text/customers';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { useAppNavigation } from '../navigation';
import { FailureNotice } from '../common/failure-notice';
import { useBooks } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import { useCommand } from '../common/use-command';

/** Deletes a customer without entries, and archives one with entries. `onConfirm` runs first. */
export function RemoveCustomerButton({
  customerId,
  onConfirm,
}: {
  customerId: number;
  onConfirm: () => void;
}): ReactNode {
  const navigation = useAppNavigation();
  const books = useBooks();
  const mustArchive = useBooksQuery(hasEntries, customerId);
  const [isConfirming, setIsConfirming] = useState(false);
  const command = useCommand({
    isSingleUse: true,
    execute() {
      onConfirm();
      return mustArchive ? books.write(setCustomerArchived, customerId, true) : books.write(deleteCustomer, customerId);
    },
    onSuccess: () => navigation.popToTop(),
  });

  if (mustArchive === undefined) return null;
  const title = mustArchive ? CUSTOMER_TEXT.archiveCustomer : CUSTOMER_TEXT.deleteCustomer;
  return (
    <>
      <Button
        variant="danger"
        icon={mustArchive ? Archive : Trash}
        label={title}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={title}
          message={mustArchive ? CUSTOMER_TEXT.archiveMessage : CUSTOMER_TEXT.deleteMessage}
          confirmLabel={mustArchive ? CUSTOMER_TEXT.archive : CUSTOMER_TEXT.delete}
          onConfirm={command.run}
          onClose={() => setIsConfirming(false)}
        >
          <FailureNotice failure={command.failure} />
        </ConfirmSheet>
      )}
    </>
  );
}
