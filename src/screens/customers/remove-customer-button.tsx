import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { useTranslator } from '../../ui/use-translator';

export function RemoveCustomerButton({
  mustArchive,
  onConfirm,
}: {
  mustArchive: boolean;
  onConfirm: () => void;
}): ReactNode {
  const t = useTranslator();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmRemoval(): void {
    setIsConfirming(false);
    onConfirm();
  }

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
          onConfirm={confirmRemoval}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
