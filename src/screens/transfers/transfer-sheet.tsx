import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { type CustomerPayment, findPaymentByBankReference } from '../../books/bank/bank-queries';
import { reconcileTransfer, unreconcileTransfer } from '../../books/bank/transfer-commands';
import type { TransferPayment } from '../../domain/entry';
import { formatDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { InlineWarning } from '../../ui/banner';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { FormTextField } from '../../ui/fields/form-fields';
import { useTranslator } from '../../ui/use-translator';
import { EntryCard } from '../common/entry-card';
import { FailureNotice } from '../common/failure-notice';
import { FormSheet } from '../common/form-containers';
import { useBooks, useCurrency } from '../common/services';
import { useAction, useFormAction } from '../common/use-action';
import { useBooksQuery } from '../common/use-books-query';
import { useSheetDraft } from '../common/use-draft';

interface TransferSheetProps {
  transfer: CustomerPayment<TransferPayment>;
  onClose: () => void;
}

function ReusedBankReferenceWarning({ bankReference }: { bankReference: string }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const payment = useBooksQuery(findPaymentByBankReference, bankReference);
  if (!payment) return null;
  const amount = formatMoney(-payment.amount, currency);
  return (
    <InlineWarning
      message={t('payment.reuse', { name: payment.customerName, amount, date: formatDate(t, payment.date) })}
    />
  );
}

function ReconcileSheet({ transfer, onClose }: TransferSheetProps): ReactNode {
  const t = useTranslator();
  const form = useForm({ defaultValues: { bankReference: transfer.transferReference ?? '' } });
  const draft = useSheetDraft(form, `reconcile ${transfer.id}`);
  const action = useFormAction(form, {
    execute: ({ bankReference }) => draft.write(reconcileTransfer, { paymentId: transfer.id, bankReference }),
    onSuccess: onClose,
  });
  const typedReference = useWatch({ control: form.control, name: 'bankReference' });
  const label = t('transfers.reconcile');
  return (
    <FormSheet
      title={label}
      submitLabel={label}
      footer={<ReusedBankReferenceWarning bankReference={typedReference} />}
      form={form}
      action={action}
      onClose={onClose}
    >
      <EntryCard entry={transfer} />
      <FormTextField
        form={form}
        name="bankReference"
        label={t('entry.fields.bankReference')}
        hint={t('transfers.bankReferenceHint')}
        autoCapitalize="characters"
      />
    </FormSheet>
  );
}

function UnreconcileSheet({ transfer, onClose }: TransferSheetProps): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const action = useAction({
    isSingleUse: true,
    execute: () => books.write(unreconcileTransfer, transfer.id),
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      title={t('transfers.untick')}
      message={t('transfers.untickMessage')}
      confirmLabel={t('transfers.untick')}
      onConfirm={action.run}
      onClose={onClose}
    >
      <EntryCard entry={transfer} />
      <FailureNotice failure={action.failure} />
    </ConfirmSheet>
  );
}

/** Toggles whether `transfer` is reconciled. */
export function TransferSheet(props: TransferSheetProps): ReactNode {
  return props.transfer.confirmedOn === null ? <ReconcileSheet {...props} /> : <UnreconcileSheet {...props} />;
}
