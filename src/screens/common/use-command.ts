import { useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import type { AdjustmentDecisions } from '../../books/corrections/apply-correction';
import { RuleError, type Violation } from '../../domain/violation';
import { FEEDBACK_TEXT } from '../../text/common';
import { describeViolation } from '../../text/violations';
import { useBooks, useCurrency, usePorts } from './services';

export interface CommandFailure {
  message: string;
  /** Null for an unexpected error. */
  violation: Violation | null;
  /** Runs the command again with the same input. */
  retry: (decisions?: AdjustmentDecisions) => void;
  dismiss: () => void;
}

export interface CommandState<Input = void> {
  run: (input: Input) => void;
  isRunning: boolean;
  /** Render it with `FailureNotice`. */
  failure: CommandFailure | null;
  /** Current even before the next render. */
  hasSucceeded: () => boolean;
}

interface CommandOptions<Input, Result> {
  /** Parses `input` and calls `books.write`. `decisions` is the owner's answer to `adjustmentDecisionRequired`. */
  execute: (input: Input, decisions?: AdjustmentDecisions) => Promise<Result>;
  onSuccess?: (result: Result) => void;
  /** Ignores `run` after the first success, so that a second tap on Save cannot create a second entry. */
  isSingleUse?: boolean;
  /** Returns true if it displays the message beside `field`, in which case `failure` stays null. */
  showFieldError?: (field: string, message: string) => boolean;
}

/**
 * Runs a write on behalf of a control. `run` is ignored while a previous call is in progress.
 * The success vibration means "saved", so it is omitted if `execute` resolves without a commit.
 */
export function useCommand<Input = void, Result = unknown>(
  options: CommandOptions<Input, Result>,
): CommandState<Input> {
  const { execute, onSuccess, isSingleUse = false, showFieldError } = options;
  const books = useBooks();
  const currency = useCurrency();
  const { haptics } = usePorts();
  const statusRef = useRef<'idle' | 'running' | 'succeeded'>('idle');
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<{ error: unknown; input: Input; decisions?: AdjustmentDecisions }>();

  function describeError(error: unknown): string {
    return error instanceof RuleError ? describeViolation(error.violation, currency) : FEEDBACK_TEXT.notSaved;
  }

  async function runCommand(input: Input, decisions?: AdjustmentDecisions): Promise<void> {
    if (statusRef.current === 'running' || (isSingleUse && statusRef.current === 'succeeded')) return;
    statusRef.current = 'running';
    setIsRunning(true);
    setFailure(undefined);

    let commitCount = 0;
    const unsubscribe = books.subscribe(() => commitCount++);
    let result: Result;
    try {
      result = await execute(input, decisions);
    } catch (error) {
      statusRef.current = 'idle';
      haptics.playFeedback('error');
      if (!(error instanceof RuleError)) console.error(error);
      const field = error instanceof RuleError ? error.field : undefined;
      if (field === undefined || !showFieldError?.(field, describeError(error)))
        setFailure({ error, input, decisions });
      return;
    } finally {
      unsubscribe();
      setIsRunning(false);
    }
    statusRef.current = 'succeeded';
    if (commitCount > 0) haptics.playFeedback('success');
    onSuccess?.(result);
  }

  return {
    run: (input) => void runCommand(input),
    isRunning,
    hasSucceeded: () => statusRef.current === 'succeeded',
    failure: failure
      ? {
          message: describeError(failure.error),
          violation: failure.error instanceof RuleError ? failure.error.violation : null,
          retry: (decisions = failure.decisions) => void runCommand(failure.input, decisions),
          dismiss: () => setFailure(undefined),
        }
      : null,
  };
}

/** A single-use command that submits `form`. A violation whose `field` is a form field is shown beside it. */
export function useFormCommand<Values extends FieldValues, Result>(
  form: UseFormReturn<Values>,
  { execute, onSuccess }: Pick<CommandOptions<Values, Result>, 'execute' | 'onSuccess'>,
): CommandState {
  return useCommand<void, Result>({
    isSingleUse: true,
    onSuccess,
    execute(_, decisions) {
      form.clearErrors();
      return execute(form.getValues(), decisions);
    },
    showFieldError(field, message) {
      const isFormField = field in form.getValues();
      if (isFormField) form.setError(field as Path<Values>, { message }, { shouldFocus: true });
      return isFormField;
    },
  });
}
