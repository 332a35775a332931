import { type ReactNode, useState } from 'react';
import { type FieldPathByValue, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { Transaction } from '../../books/context';
import type { EditOptions } from '../../books/corrections/edit-entry';
import { type Decisions, findAnswer } from '../../domain/decisions';
import { encodeReason, type ReasonCode } from '../../text/presets';
import { describeViolation } from '../../text/violations';
import { InlineWarning } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useTranslator } from '../../ui/use-translator';
import { QuestionCards } from '../common/decision-sheet';
import { FailureNotice } from '../common/failure-notice';
import { DraftSheet } from '../common/leave-guard';
import { ReasonField } from '../common/reason-field';
import { useCurrency } from '../common/services';
import { useFormAction } from '../common/use-action';
import { useSheetDraft } from '../common/use-draft';
import { CorrectionEffects, ResultingBalance } from './correction-effects';
import { type FormCommand, useCorrectionPreview } from './use-correction-preview';

/** The footer does not scroll, so more balances than this would push the submit button off the screen. */
const MAX_FOOTER_BALANCES = 2;

interface CorrectionSheetProps<Values extends FieldValues> {
  /** See `useSheetDraft`. */
  draftKey: string;
  title: string;
  submitLabel: string;
  isDestructive?: boolean;
  form: UseFormReturn<Values>;
  /** Previewed on each change of `form`, and written on submit. */
  command: FormCommand<Values>;
  reason?: { name: FieldPathByValue<Values, string>; suggestions: readonly ReasonCode[] };
  /** Called after `onClose`. */
  onSuccess?: () => void;
  onClose: () => void;
  /** The fields of `form`, apart from the reason. */
  children?: ReactNode;
}

/**
 * The form of a correction. While the owner fills it in, it shows the command's questions, all that it changes and the
 * resulting balances, by running the command that the submit button runs and rolling it back.
 */
export function CorrectionSheet<Values extends FieldValues>(props: CorrectionSheetProps<Values>): ReactNode {
  const { title, submitLabel, form, command, reason, onSuccess, onClose, children } = props;
  const t = useTranslator();
  const draft = useSheetDraft(form, props.draftKey);
  const currency = useCurrency();
  const [decisions, setDecisions] = useState<Decisions>({});
  const preview = useCorrectionPreview(form, command, { reasonName: reason?.name, answers: decisions });
  const action = useFormAction(form, {
    execute: (values, lateDecisions) => draft.write(command, values, { ...decisions, ...lateDecisions }),
    onSuccess() {
      onClose();
      onSuccess?.();
    },
  });
  // The sheet opens complete, so that nothing moves under a finger.
  if (preview === undefined) return null;

  const questions = preview?.questions ?? [];
  const hasOpenQuestion = questions.some((question) => findAnswer(question, decisions) === null);
  const violation = hasOpenQuestion ? ({ code: 'decisionRequired', questions } as const) : (preview?.violation ?? null);
  const accounts = violation ? [] : (preview?.accounts ?? []);
  const balances = accounts.map((account) => <ResultingBalance key={account.customerId} account={account} />);
  const areBalancesInFooter = balances.length <= MAX_FOOTER_BALANCES;
  const footer = (
    <>
      <FailureNotice failure={action.failure} />
      {violation && !action.failure && <InlineWarning message={describeViolation(t, violation, currency)} />}
      {areBalancesInFooter && balances}
      <Button
        variant={props.isDestructive ? 'danger' : 'primary'}
        label={submitLabel}
        disabled={hasOpenQuestion}
        onPress={action.run}
      />
    </>
  );
  return (
    <DraftSheet form={form} title={title} onClose={onClose} footer={footer}>
      {children}
      <QuestionCards questions={questions} decisions={decisions} onChange={setDecisions} />
      {preview && <CorrectionEffects preview={preview} />}
      {!areBalancesInFooter && balances}
      {reason && <ReasonField form={form} {...reason} />}
    </DraftSheet>
  );
}

/** A command that takes only a reason and the answers to its questions. */
export type ReasonedCommand = (tx: Transaction, options: EditOptions) => Promise<unknown>;

interface ReviewSheetProps extends Omit<CorrectionSheetProps<FieldValues>, 'form' | 'command' | 'reason'> {
  command: ReasonedCommand;
  reasons: readonly ReasonCode[];
  initialReason?: ReasonCode;
}

/** A `CorrectionSheet` whose only field is the reason. */
export function ReviewSheet({ command, reasons, initialReason, ...props }: ReviewSheetProps): ReactNode {
  const form = useForm({ defaultValues: { reason: initialReason === undefined ? '' : encodeReason(initialReason) } });
  return (
    <CorrectionSheet
      {...props}
      form={form}
      command={(tx, { reason }, decisions) => command(tx, { reason, decisions })}
      reason={{ name: 'reason', suggestions: reasons }}
    />
  );
}
