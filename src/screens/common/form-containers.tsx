import type { ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { Button } from '../../ui/button';
import { Screen, type ScreenProps } from '../../ui/screen';
import type { SheetProps } from '../../ui/sheet';
import { FailureNotice } from './failure-notice';
import { DraftSheet, LeaveGuard } from './leave-guard';
import type { ActionState } from './use-action';

interface FormProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  action: ActionState;
  submitLabel: string;
  /** Shown above the submit button. */
  footer?: ReactNode;
}

function renderFooter<Values extends FieldValues>({ action, submitLabel, footer }: FormProps<Values>): ReactNode {
  return (
    <>
      <FailureNotice failure={action.failure} />
      {footer}
      <Button label={submitLabel} onPress={action.run} />
    </>
  );
}

/** A screen with a submit button, the command's failure, and a question before unsaved input is discarded. */
export function FormScreen<Values extends FieldValues>(props: FormProps<Values> & ScreenProps): ReactNode {
  const { isDirty } = useFormState({ control: props.form.control });
  return (
    <>
      <Screen {...props} footer={renderFooter(props)} />
      <LeaveGuard isDirty={isDirty} isSaved={props.action.hasSucceeded} />
    </>
  );
}

/** `FormScreen` as a sheet. */
export function FormSheet<Values extends FieldValues>(props: FormProps<Values> & SheetProps): ReactNode {
  return <DraftSheet {...props} footer={renderFooter(props)} />;
}
