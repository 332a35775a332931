import type { ComponentType, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { CustomerPayment } from '../../books/bank/bank-queries';
import { bounceCheque, clearCheque, presentChequeAgain, revertCheque } from '../../books/bank/cheque-commands';
import type { ChequePayment } from '../../domain/entry';
import { parseOptionalMoney } from '../../domain/money';
import { getEarliestBankDate } from '../../domain/payment';
import { Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { EntryCard } from '../common/entry-card';
import { EntryDateField } from '../common/entry-date-field';
import { FormSheet } from '../common/form-containers';
import { MoneyField } from '../common/money-field';
import { useCurrency, useToday } from '../common/services';
import { useFormAction } from '../common/use-action';
import { useDateRollover } from '../common/use-date-rollover';
import { useSheetDraft } from '../common/use-draft';
import { CorrectionSheet, ReviewSheet } from '../corrections/correction-sheet';
import type { ChequeAction } from './cheque-buttons';

interface ChequeSheetProps {
  cheque: CustomerPayment<ChequePayment>;
  /** The sheet's title and the label of its submit button. */
  label: string;
  onClose: () => void;
}

function ClearSheet({ cheque, label, onClose }: ChequeSheetProps): ReactNode {
  const t = useTranslator();
  const form = useForm({ defaultValues: { date: useToday() } });
  useDateRollover(form);
  const draft = useSheetDraft(form, `clear ${cheque.id}`);
  const action = useFormAction(form, {
    execute: ({ date }) => draft.write(clearCheque, { paymentId: cheque.id, date }),
    onSuccess: onClose,
  });
  return (
    <FormSheet title={label} submitLabel={label} form={form} action={action} onClose={onClose}>
      <EntryCard entry={cheque} />
      <EntryDateField
        form={form}
        name="date"
        label={t('entry.fields.clearedOn')}
        minDate={getEarliestBankDate(cheque)}
      />
    </FormSheet>
  );
}

function BounceSheet({ cheque, label, onClose }: ChequeSheetProps): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const form = useForm({ defaultValues: { date: useToday(), charge: '', note: '' } });
  useDateRollover(form);
  return (
    <CorrectionSheet
      draftKey={`bounce ${cheque.id}`}
      title={label}
      submitLabel={label}
      form={form}
      command={(tx, values, decisions) => {
        const charge = parseOptionalMoney(values.charge, currency, 'charge') ?? 0;
        return bounceCheque(tx, { ...values, paymentId: cheque.id, charge, decisions });
      }}
      reason={{ name: 'note', suggestions: ['notEnoughFunds', 'signatureDiffers', 'paymentStopped'] }}
      onClose={onClose}
    >
      <EntryCard entry={cheque} />
      <EntryDateField form={form} name="date" label={t('cheques.bouncedOn')} minDate={getEarliestBankDate(cheque)} />
      <MoneyField form={form} name="charge" label={t('cheques.charge')} hint={t('cheques.chargeHint')} />
    </CorrectionSheet>
  );
}

function PresentSheet({ cheque, label, onClose }: ChequeSheetProps): ReactNode {
  const t = useTranslator();
  const form = useForm({ defaultValues: { date: useToday() } });
  useDateRollover(form);
  return (
    <CorrectionSheet
      draftKey={`present ${cheque.id}`}
      title={label}
      submitLabel={label}
      form={form}
      command={(tx, { date }) => presentChequeAgain(tx, { paymentId: cheque.id, date })}
      onClose={onClose}
    >
      <EntryCard entry={cheque} />
      <Text>{t('cheques.presentMessage')}</Text>
      <EntryDateField form={form} name="date" label={t('cheques.presentedOn')} minDate={cheque.date} />
    </CorrectionSheet>
  );
}

function RevertSheet({ cheque, label, onClose }: ChequeSheetProps): ReactNode {
  const t = useTranslator();
  return (
    <ReviewSheet
      draftKey={`revert ${cheque.id}`}
      title={label}
      submitLabel={label}
      reasons={['markedByMistake', 'wrongCheque', 'theBankCorrectedIt']}
      command={(tx, options) => revertCheque(tx, { paymentId: cheque.id, ...options })}
      onClose={onClose}
    >
      <EntryCard entry={cheque} />
      <Text>
        {t(cheque.chequeStatus === 'bounced' ? 'cheques.revertBouncedMessage' : 'cheques.revertClearedMessage')}
      </Text>
    </ReviewSheet>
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
