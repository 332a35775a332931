import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { deleteCustomer, hasEntries, setCustomerArchived } from '../../books/customers/customer-store';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useBooks } from '../common/services';
import { useAction } from '../common/use-action';
import { useBooksQuery } from '../common/use-books-query';
import { useAppNavigation } from '../routes';

/** Deletes a customer without entries, and archives one with entries. `onConfirm` runs first. */
export function RemoveCustomerButton({
  customerId,
  onConfirm,
}: {
  customerId: number;
  onConfirm: () => void;
}): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const books = useBooks();
  const mustArchive = useBooksQuery(hasEntries, customerId);
  const [isConfirming, setIsConfirming] = useState(false);
  const action = useAction({
    isSingleUse: true,
    execute() {
      onConfirm();
      return mustArchive ? books.write(setCustomerArchived, customerId, true) : books.write(deleteCustomer, customerId);
    },
    onSuccess: () => navigation.popToTop(),
  });

  if (mustArchive === undefined) return null;
  const title = mustArchive ? t('customers.archiveCustomer') : t('customers.deleteCustomer');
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
          message={mustArchive ? t('customers.archiveMessage') : t('customers.deleteMessage')}
          confirmLabel={mustArchive ? t('customers.archive') : t('customers.delete')}
          onConfirm={action.run}
          onClose={() => setIsConfirming(false)}
        >
          <FailureNotice failure={action.failure} />
        </ConfirmSheet>
      )}
    </>
  );
}
