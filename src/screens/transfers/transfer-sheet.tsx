import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { type CustomerPayment, findPaymentByBankReference } from '../../books/bank/bank-queries';
import { reconcileTransfer, unreconcileTransfer } from '../../books/bank/transfer-commands';
import type { TransferPayment } from '../../domain/entry';
import { TRANSFER_TEXT } from '../../text/bank';
import { PAYMENT_TEXT } from '../../text/collecting';
import { ENTRY_FIELD_LABELS } from '../../text/entry-details';
import { formatDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { InlineWarning } from '../../ui/banner';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { FormTextField } from '../../ui/fields/form-fields';
import { FailureNotice } from '../common/failure-notice';
import { FormSheet } from '../common/form-containers';
import { useBooks, useCurrency } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import { useCommand, useFormCommand } from '../common/use-command';
import { EntryCard } from '../entry/entry-card';

interface TransferSheetProps {
  transfer: CustomerPayment<TransferPayment>;
  onClose: () => void;
}

function ReusedBankReferenceWarning({ bankReference }: { bankReference: string }): ReactNode {
  const currency = useCurrency();
  const payment = useBooksQuery(findPaymentByBankReference, bankReference);
  if (!payment) return null;
  const amount = formatMoney(-payment.amount, currency);
  return <InlineWarning message={PAYMENT_TEXT.describeReuse(payment.customerName, amount, formatDate(payment.date))} />;
}

function ReconcileSheet({ transfer, onClose }: TransferSheetProps): ReactNode {
  const books = useBooks();
  const form = useForm({ defaultValues: { bankReference: transfer.transferReference ?? '' } });
  const command = useFormCommand(form, {
    execute: ({ bankReference }) => books.write(reconcileTransfer, { paymentId: transfer.id, bankReference }),
    onSuccess: onClose,
  });
  const typedReference = useWatch({ control: form.control, name: 'bankReference' });
  const label = TRANSFER_TEXT.reconcile;
  return (
    <FormSheet
      title={label}
      submitLabel={label}
      footer={<ReusedBankReferenceWarning bankReference={typedReference} />}
      form={form}
      command={command}
      onClose={onClose}
    >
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
