import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { confirmPhoneDate, UnconfirmedDateError } from '../../books/clock-check';
import { reopenDay } from '../../books/closing/close-commands';
import type { Transaction } from '../../books/context';
import type { IsoDate } from '../../domain/date';
import { RuleError } from '../../domain/violation';
import { formatDate } from '../../text/format-date';
import type { ReasonCode } from '../../text/presets';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { DecisionSheet } from './decision-sheet';
import { DraftSheet } from './leave-guard';
import { ReasonField } from './reason-field';
import { useBooks } from './services';
import { type Failure, useAction, useFormAction } from './use-action';
import { useSheetDraft } from './use-draft';

// These components share a module because they are mutually recursive: a failure can ask for a reason (to reopen
// a day), and submitting a reason can fail.

function PhoneDateSheet({ phoneDate, failure }: { phoneDate: IsoDate; failure: Failure }): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const action = useAction({
    kind: 'check',
    execute: () => books.writeSilently(confirmPhoneDate, phoneDate),
    onSuccess: () => failure.retry(),
  });
  return (
    <ConfirmSheet
      title={t('phoneDate.title', { date: formatDate(t, phoneDate) })}
      message={failure.message}
      confirmLabel={t('phoneDate.confirm')}
      cancelLabel={t('phoneDate.deny')}
      onConfirm={action.run}
      onClose={failure.dismiss}
    >
      <FailureNotice failure={action.failure} />
    </ConfirmSheet>
  );
}

/** Shows why an action failed, and offers the remedy where there is one. */
export function FailureNotice({ failure }: { failure: Failure | null }): ReactNode {
  const t = useTranslator();
  const [isReopening, setIsReopening] = useState(false);
  if (!failure) return null;
  const { error, message, retry, dismiss } = failure;
  if (error instanceof UnconfirmedDateError) return <PhoneDateSheet phoneDate={error.phoneDate} failure={failure} />;
  const violation = error instanceof RuleError ? error.violation : null;

  if (violation?.code === 'decisionRequired') {
    return <DecisionSheet questions={violation.questions} onConfirm={retry} onClose={dismiss} />;
  }
  if (violation?.code !== 'dayClosed') return <Banner tone="danger" message={message} />;
  return (
    <Banner tone="danger" message={message}>
      <Button variant="secondary" label={t('feedback.reopenDay')} onPress={() => setIsReopening(true)} />
      {isReopening && <ReopenSheet date={violation.date} onSuccess={dismiss} onClose={() => setIsReopening(false)} />}
    </Banner>
  );
}

interface ReasonSheetProps {
  /** See `useSheetDraft`. */
  draftKey: string;
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  suggestions: readonly ReasonCode[];
  command: (tx: Transaction, reason: string) => Promise<unknown>;
  /** Called after `onClose`. */
  onSuccess?: () => void;
  onClose: () => void;
}

/** Asks for a reason, runs a command with it, and closes on success. */
export function ReasonSheet(props: ReasonSheetProps): ReactNode {
  const { title, message, confirmLabel, suggestions, command, onSuccess, onClose } = props;
  const form = useForm({ defaultValues: { reason: '' } });
  const draft = useSheetDraft(form, props.draftKey);
  const action = useFormAction(form, {
    execute: ({ reason }) => draft.write(command, reason),
    onSuccess() {
      onClose();
      onSuccess?.();
    },
  });
  const variant = props.isDestructive ? 'danger' : 'primary';
  return (
    <DraftSheet
      form={form}
      title={title}
      onClose={onClose}
      footer={<Button variant={variant} label={confirmLabel} onPress={action.run} />}
    >
      {message !== undefined && <Text>{message}</Text>}
      <ReasonField form={form} name="reason" suggestions={suggestions} />
      <FailureNotice failure={action.failure} />
    </DraftSheet>
  );
}

export function ReopenSheet(props: { date: IsoDate } & Pick<ReasonSheetProps, 'onSuccess' | 'onClose'>): ReactNode {
  const { date, ...callbacks } = props;
  const t = useTranslator();
  return (
    <ReasonSheet
      draftKey={`reopen ${date}`}
      title={t('feedback.reopenDay')}
      message={t('feedback.reopenMessage')}
      confirmLabel={t('feedback.reopen')}
      suggestions={['missedAnEntry', 'wrongEntry', 'cashRecounted']}
      command={(tx, reason) => reopenDay(tx, { date, reason })}
      {...callbacks}
    />
  );
}
