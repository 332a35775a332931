import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { reopenDay } from '../../books/closing/close-commands';
import type { AdjustmentDecisions } from '../../books/corrections/apply-correction';
import type { IsoDate } from '../../domain/date';
import { FEEDBACK_TEXT } from '../../text/common';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { DecisionSheet } from './decision-sheet';
import { DraftSheet } from './draft-sheet';
import { ReasonField } from './reason-field';
import { useBooks } from './services';
import { type CommandFailure, useFormCommand } from './use-command';

// These components share a module because they are mutually recursive: a failure can ask for a reason (to reopen
// a day), and submitting a reason can fail.

/** Shows why a command failed, and offers the remedy where there is one. */
export function FailureNotice({ failure }: { failure: CommandFailure | null }): ReactNode {
  const [isReopening, setIsReopening] = useState(false);
  if (!failure) return null;
  const { violation, message, retry, dismiss } = failure;

  if (violation?.code === 'adjustmentDecisionRequired') {
    return <DecisionSheet adjustments={violation.adjustments} onConfirm={retry} onClose={dismiss} />;
  }
  if (violation?.code !== 'dayClosed') return <Banner tone="danger" message={message} />;
  return (
    <Banner tone="danger" message={message}>
      <Button variant="outline" label={FEEDBACK_TEXT.reopenDay} onPress={() => setIsReopening(true)} />
      {isReopening && <ReopenSheet date={violation.date} onSuccess={dismiss} onClose={() => setIsReopening(false)} />}
    </Banner>
  );
}

interface ReasonSheetProps {
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  suggestions: readonly string[];
  execute: (reason: string, decisions?: AdjustmentDecisions) => Promise<unknown>;
  /** Called after `onClose`. */
  onSuccess?: () => void;
  onClose: () => void;
}

/** Asks for a reason, runs a command with it, and closes on success. */
export function ReasonSheet(props: ReasonSheetProps): ReactNode {
  const { title, message, confirmLabel, suggestions, execute, onSuccess, onClose } = props;
  const form = useForm({ defaultValues: { reason: '' } });
  const command = useFormCommand(form, {
    execute: ({ reason }, decisions) => execute(reason, decisions),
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
      footer={<Button variant={variant} label={confirmLabel} onPress={command.run} />}
    >
      {message !== undefined && <Text>{message}</Text>}
      <ReasonField form={form} name="reason" suggestions={suggestions} />
      <FailureNotice failure={command.failure} />
    </DraftSheet>
  );
}

export function ReopenSheet(props: { date: IsoDate } & Pick<ReasonSheetProps, 'onSuccess' | 'onClose'>): ReactNode {
  const { date, ...callbacks } = props;
  const books = useBooks();
  return (
    <ReasonSheet
      title={FEEDBACK_TEXT.reopenDay}
      message={FEEDBACK_TEXT.reopenMessage}
      confirmLabel={FEEDBACK_TEXT.reopen}
      suggestions={FEEDBACK_TEXT.reopenReasons}
      execute={(reason) => books.write(reopenDay, { date, reason })}
      {...callbacks}
    />
  );
}
