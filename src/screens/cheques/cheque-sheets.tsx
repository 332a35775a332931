import type { ComponentType, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { CustomerPayment } from '../../books/bank/bank-queries';
import { bounceCheque, clearCheque, presentChequeAgain, revertCheque } from '../../books/bank/cheque-commands';
import { getLaterDate } from '../../domain/date';
import type { ChequePayment } from '../../domain/entry';
import { parseOptionalMoney } from '../../domain/money';
import { Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { EntryCard } from '../common/entry-card';
import { EntryDateField } from '../common/entry-date-field';
import { ReasonSheet } from '../common/failure-notice';
import { FormSheet } from '../common/form-containers';
import { MoneyField } from '../common/money-field';
import { ReasonField } from '../common/reason-field';
import { useBooks, useCurrency, useToday } from '../common/services';
import { useFormAction } from '../common/use-action';
import type { ChequeAction } from './cheque-buttons';

interface ChequeSheetProps {
  cheque: CustomerPayment<ChequePayment>;
  /** The sheet's title and the label of its submit button. */
  label: string;
  onClose: () => void;
}

function ClearSheet({ cheque, label, onClose }: ChequeSheetProps): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const form = useForm({ defaultValues: { date: useToday() } });
  const action = useFormAction(form, {
    execute: ({ date }) => books.write(clearCheque, { paymentId: cheque.id, date }),
    onSuccess: onClose,
  });
  const minDate = getLaterDate(cheque.date, cheque.chequeDate);
  return (
    <FormSheet title={label} submitLabel={label} form={form} action={action} onClose={onClose}>
      <EntryCard entry={cheque} />
      <EntryDateField form={form} name="date" label={t('entry.fields.clearedOn')} minDate={minDate} />
    </FormSheet>
  );
}

function BounceSheet({ cheque, label, onClose }: ChequeSheetProps): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const currency = useCurrency();
  const form = useForm({ defaultValues: { date: useToday(), charge: '', note: '' } });
  const action = useFormAction(form, {
    execute(values, decisions) {
      const charge = parseOptionalMoney(values.charge, currency, 'charge') ?? 0;
      return books.write(bounceCheque, { ...values, paymentId: cheque.id, charge, decisions });
    },
    onSuccess: onClose,
  });
  return (
    <FormSheet title={label} submitLabel={label} form={form} action={action} onClose={onClose}>
      <EntryCard entry={cheque} />
      <Text>{t('cheques.bounceMessage')}</Text>
      <EntryDateField form={form} name="date" label={t('cheques.bouncedOn')} minDate={cheque.date} />
      <MoneyField form={form} name="charge" label={t('cheques.charge')} hint={t('cheques.chargeHint')} />
      <ReasonField form={form} name="note" suggestions={['notEnoughFunds', 'signatureDiffers', 'paymentStopped']} />
    </FormSheet>
  );
}

function PresentSheet({ cheque, label, onClose }: ChequeSheetProps): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const form = useForm({ defaultValues: { date: useToday() } });
  const action = useFormAction(form, {
    execute: ({ date }) => books.write(presentChequeAgain, { paymentId: cheque.id, date }),
    onSuccess: onClose,
  });
  return (
    <FormSheet title={label} submitLabel={label} form={form} action={action} onClose={onClose}>
      <EntryCard entry={cheque} />
      <Text>{t('cheques.presentMessage')}</Text>
      <EntryDateField form={form} name="date" label={t('cheques.presentedOn')} minDate={cheque.date} />
    </FormSheet>
  );
}

function RevertSheet({ cheque, label, onClose }: ChequeSheetProps): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  return (
    <ReasonSheet
      title={label}
      message={
        cheque.chequeStatus === 'bounced' ? t('cheques.revertBouncedMessage') : t('cheques.revertClearedMessage')
      }
      confirmLabel={label}
      suggestions={['markedByMistake', 'wrongCheque', 'theBankCorrectedIt']}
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
  const t = useTranslator();
  const ActionSheet = SHEETS[action];
  return <ActionSheet label={t(`cheques.actions.${action}`)} {...props} />;
}
