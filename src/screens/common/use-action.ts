import { useContext, useEffect, useEffectEvent } from 'react';
import { type FieldValues, type Path, type UseFormReturn, useWatch } from 'react-hook-form';
import { DEFAULT_BUSINESS } from '../../books/business/business';
import { getCurrency } from '../../domain/currency';
import type { Decisions } from '../../domain/decisions';
import { RuleError } from '../../domain/violation';
import { useRouteState } from '../../ui/use-route-state';
import { useTranslator } from '../../ui/use-translator';
import { type ActionKind, describeExpectedError, describeUnexpectedError } from './failures';
import { BusinessContext, usePorts } from './services';

export interface Failure {
  error: unknown;
  message: string;
  /** Runs the action again with the same input, and the earlier answers as well as `decisions`. */
  retry: (decisions?: Decisions) => void;
  dismiss: () => void;
}

export interface ActionState<Input = void> {
  run: (input: Input) => void;
  isRunning: boolean;
  /** Render it with `FailureNotice`. */
  failure: Failure | null;
  /** Current even before the next render. */
  hasSucceeded: () => boolean;
}

interface ActionOptions<Input, Result> {
  /** Defaults to `save`, the only kind whose success vibrates. */
  kind?: ActionKind;
  /** Fails by throwing. `decisions` is the owner's answer to `adjustmentDecisionRequired`. */
  execute: (input: Input, decisions?: Decisions) => Promise<Result>;
  onSuccess?: (result: Result) => void;
  /** Ignores `run` after the first success, so that a second tap on Save cannot create a second entry. */
  isSingleUse?: boolean;
  /** When this changes, the action forgets its success and its failure. */
  resetKey?: string;
  /** False leaves `isRunning` false, so a form that shows no progress does not render before its write starts. */
  reportsRunning?: boolean;
  /** Returns true if it displays the message beside `field`, in which case `failure` stays null. */
  showFieldError?: (field: string, message: string) => boolean;
}

interface FailedAttempt<Input> {
  error: unknown;
  input: Input;
  decisions: Decisions | undefined;
}

interface RunTracker {
  runningKeys: ReadonlySet<string>;
  hasSucceeded: () => boolean;
  recordStart: (key: string) => void;
  recordFinish: (key: string, isSuccess: boolean) => void;
}

function createRunTracker(): RunTracker {
  const runningKeys = new Set<string>();
  let hasSucceeded = false;
  return {
    runningKeys,
    hasSucceeded: () => hasSucceeded,
    recordStart(key) {
      runningKeys.add(key);
      hasSucceeded = false;
    },
    recordFinish(key, isSuccess) {
      runningKeys.delete(key);
      if (isSuccess) hasSucceeded = true;
    },
  };
}

/**
 * Runs whatever a control starts and can fail. `run` is ignored while a previous call is in progress, unless it saves
 * a different input, as a tap on a second setting does. The books then queue it.
 */
export function useAction<Input = void, Result = unknown>(options: ActionOptions<Input, Result>): ActionState<Input> {
  const { kind = 'save', execute, onSuccess, isSingleUse = false, reportsRunning = true, showFieldError } = options;
  const t = useTranslator();
  const { haptics } = usePorts();
  // The screen for books that do not open has no business.
  const currency = useContext(BusinessContext)?.currency ?? getCurrency(DEFAULT_BUSINESS.currencyCode);
  const [runs] = useRouteState(createRunTracker, options.resetKey);
  const [isRunning, setIsRunning] = useRouteState(false, options.resetKey);
  const [failedAttempt, setFailedAttempt] = useRouteState<FailedAttempt<Input> | null>(null, options.resetKey);

  function reportFailure(attempt: FailedAttempt<Input>): void {
    const { error } = attempt;
    const message = describeExpectedError(t, error, currency);
    const field = error instanceof RuleError ? error.field : undefined;
    haptics.playFeedback('error');
    if (message === null) console.error(error);
    if (message === null || field === undefined || !showFieldError?.(field, message)) setFailedAttempt(attempt);
  }

  function finishRun(key: string, isSuccess: boolean): void {
    runs.recordFinish(key, isSuccess);
    setIsRunning(reportsRunning && runs.runningKeys.size > 0);
  }

  async function runAction(input: Input, decisions?: Decisions): Promise<void> {
    const key = kind === 'save' && !isSingleUse ? JSON.stringify([input]) : '';
    if (runs.runningKeys.has(key) || (isSingleUse && runs.hasSucceeded())) return;
    runs.recordStart(key);
    setIsRunning(reportsRunning);
    setFailedAttempt(null);
    let result: Result;
    try {
      result = await execute(input, decisions);
    } catch (error) {
      finishRun(key, false);
      reportFailure({ error, input, decisions });
      return;
    }
    finishRun(key, true);
    if (kind === 'save') haptics.playFeedback('success');
    onSuccess?.(result);
  }

  return {
    run: (input) => void runAction(input),
    isRunning,
    hasSucceeded: runs.hasSucceeded,
    failure: failedAttempt && {
      error: failedAttempt.error,
      message:
        describeExpectedError(t, failedAttempt.error, currency) ??
        describeUnexpectedError(t, failedAttempt.error, kind),
      retry: (decisions) => void runAction(failedAttempt.input, { ...failedAttempt.decisions, ...decisions }),
      dismiss: () => setFailedAttempt(null),
    },
  };
}

/** Dismisses the action's failure when `value` changes, as "this day is closed" must go when the date does. */
export function useDismissOnChange({ failure }: Pick<ActionState, 'failure'>, value: unknown): void {
  const dismissFailure = useEffectEvent(() => failure?.dismiss());
  useEffect(() => dismissFailure(), [value]);
}

/** An action that submits `form`, single-use by default. A violation of a form field is shown beside that field. */
export function useFormAction<Values extends FieldValues, Result>(
  form: UseFormReturn<Values>,
  { execute, isSingleUse = true, ...options }: Omit<ActionOptions<Values, Result>, 'showFieldError'>,
): ActionState {
  const action = useAction<void, Result>({
    ...options,
    isSingleUse,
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
  useDismissOnChange(action, useWatch({ control: form.control, name: 'date' as Path<Values>, exact: true }));
  return action;
}
