import type { ComponentType, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { CustomerPayment } from '../../books/bank/bank-queries';
import { bounceCheque, clearCheque, presentChequeAgain, revertCheque } from '../../books/bank/cheque-commands';
import { getLaterDate } from '../../domain/date';
import type { ChequePayment } from '../../domain/entry';
import { parseOptionalMoney } from '../../domain/money';
import { CHEQUE_TEXT } from '../../text/bank';
import { ENTRY_FIELD_LABELS } from '../../text/entry-details';
import { Text } from '../../ui/text';
import { ReasonSheet } from '../common/failure-notice';
import { FormSheet } from '../common/form-containers';
import { MoneyField } from '../common/money-field';
import { ReasonField } from '../common/reason-field';
import { useBooks, useCurrency, useToday } from '../common/services';
import { useFormCommand } from '../common/use-command';
import { EntryCard } from '../entry/entry-card';
import { EntryDateField } from '../entry/entry-date-field';
import type { ChequeAction } from './cheque-buttons';

interface ChequeSheetProps {
  cheque: CustomerPayment<ChequePayment>;
  /** The sheet's title and the label of its submit button. */
  label: string;
  onClose: () => void;
}

function ClearSheet({ cheque, label, onClose }: ChequeSheetProps): ReactNode {
  const books = useBooks();
  const form = useForm({ defaultValues: { date: useToday() } });
  const command = useFormCommand(form, {
    execute: ({ date }) => books.write(clearCheque, { paymentId: cheque.id, date }),
    onSuccess: onClose,
  });
  const minDate = getLaterDate(cheque.date, cheque.chequeDate);
  return (
    <FormSheet title={label} submitLabel={label} form={form} command={command} onClose={onClose}>
      <EntryCard entry={cheque} />
      <EntryDateField form={form} name="date" label={ENTRY_FIELD_LABELS.clearedOn} minDate={minDate} />
    </FormSheet>
  );
}

function BounceSheet({ cheque, label, onClose }: ChequeSheetProps): ReactNode {
  const books = useBooks();
  const currency = useCurrency();
  const form = useForm({ defaultValues: { date: useToday(), charge: '', note: '' } });
  const command = useFormCommand(form, {
    execute(values, decisions) {
      const charge = parseOptionalMoney(values.charge, currency, 'charge') ?? 0;
      return books.write(bounceCheque, { ...values, paymentId: cheque.id, charge, decisions });
    },
    onSuccess: onClose,
  });
  return (
    <FormSheet title={label} submitLabel={label} form={form} command={command} onClose={onClose}>
      <EntryCard entry={cheque} />
      <Text>{CHEQUE_TEXT.bounceMessage}</Text>
      <EntryDateField form={form} name="date" label={CHEQUE_TEXT.bouncedOn} minDate={cheque.date} />
      <MoneyField form={form} name="charge" label={CHEQUE_TEXT.charge} hint={CHEQUE_TEXT.chargeHint} />
      <ReasonField form={form} name="note" suggestions={CHEQUE_TEXT.bounceReasons} />
    </FormSheet>
  );
}

function PresentSheet({ cheque, label, onClose }: ChequeSheetProps): ReactNode {
  const books = useBooks();
  const form = useForm({ defaultValues: { date: useToday() } });
  const command = useFormCommand(form, {
    execute: ({ date }) => books.write(presentChequeAgain, { paymentId: cheque.id, date }),
    onSuccess: onClose,
  });
  return (
    <FormSheet title={label} submitLabel={label} form={form} command={command} onClose={onClose}>
      <EntryCard entry={cheque} />
      <Text>{CHEQUE_TEXT.presentMessage}</Text>
      <EntryDateField form={form} name="date" label={CHEQUE_TEXT.presentedOn} minDate={cheque.date} />
    </FormSheet>
  );
}

function RevertSheet({ cheque, label, onClose }: ChequeSheetProps): ReactNode {
  const books = useBooks();
  return (
    <ReasonSheet
      title={label}
      message={cheque.chequeStatus === 'bounced' ? CHEQUE_TEXT.revertBouncedMessage : CHEQUE_TEXT.revertClearedMessage}
      confirmLabel={label}
      suggestions={CHEQUE_TEXT.revertReasons}
      execute={(reason, decisions) => books.write(revertCheque, { paymentId: cheque.id, reason, decisions })}
      onClose={onClose}
    />
  );
}

const SHEETS: Record<ChequeAction, ComponentType<ChequeSheetProps>> = {
  clear: ClearSheet,
  bounce: BounceSheet,
  present: PresentSheet,
  revert: RevertSheet,
};

export function ChequeSheet({
  action,
  ...props
}: Omit<ChequeSheetProps, 'label'> & { action: ChequeAction }): ReactNode {
  const ActionSheet = SHEETS[action];
  return <ActionSheet label={CHEQUE_TEXT.actions[action]} {...props} />;
}
