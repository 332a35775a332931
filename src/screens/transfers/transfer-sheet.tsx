import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { CustomerPayment } from '../../books/bank/bank-queries';
import { reconcileTransfer, unreconcileTransfer } from '../../books/bank/transfer-commands';
import { TRANSFER_TEXT } from '../../text/bank';
import { ENTRY_FIELD_LABELS } from '../../text/entry-details';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { FormTextField } from '../../ui/fields/form-fields';
import { EntryCard } from '../entry/entry-card';
import { FailureNotice } from '../shared/failure-notice';
import { FormSheet } from '../shared/form-containers';
import { useBooks } from '../shared/services';
import { useCommand, useFormCommand } from '../shared/use-command';

interface TransferSheetProps {
  transfer: CustomerPayment;
  onClose: () => void;
}

function ReconcileSheet({ transfer, onClose }: TransferSheetProps): ReactNode {
  const books = useBooks();
  const form = useForm({ defaultValues: { bankReference: transfer.transferReference ?? '' } });
  const command = useFormCommand(form, {
    execute: ({ bankReference }) => books.write(reconcileTransfer, { paymentId: transfer.id, bankReference }),
    onSuccess: onClose,
  });
  const label = TRANSFER_TEXT.reconcile;
  return (
    <FormSheet title={label} submitLabel={label} form={form} command={command} onClose={onClose}>
      <EntryCard entry={transfer} />
      <FormTextField
        form={form}
        name="bankReference"
        label={ENTRY_FIELD_LABELS.bankReference}
        hint={TRANSFER_TEXT.bankReferenceHint}
        autoCapitalize="characters"
      />
    </FormSheet>
  );
}

function UnreconcileSheet({ transfer, onClose }: TransferSheetProps): ReactNode {
  const books = useBooks();
  const command = useCommand({
    isSingleUse: true,
    execute: () => books.write(unreconcileTransfer, transfer.id),
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      title={TRANSFER_TEXT.untick}
      message={TRANSFER_TEXT.untickMessage}
      confirmLabel={TRANSFER_TEXT.untick}
      onConfirm={command.run}
      onClose={onClose}
    >
      <EntryCard entry={transfer} />
      <FailureNotice failure={command.failure} />
    </ConfirmSheet>
  );
}

/** Toggles whether `transfer` is reconciled. */
export function TransferSheet(props: TransferSheetProps): ReactNode {
  return props.transfer.confirmedOn === null ? <ReconcileSheet {...props} /> : <UnreconcileSheet {...props} />;
}
