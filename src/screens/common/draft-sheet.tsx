import { type ReactNode, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { Sheet, type SheetProps } from '../../ui/sheet';
import { DiscardSheet } from './leave-guard';

/** A sheet that asks before it is closed with unsaved input in `form`. */
export function DraftSheet<Values extends FieldValues>(props: SheetProps & { form: UseFormReturn<Values> }): ReactNode {
  const { isDirty } = useFormState({ control: props.form.control });
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Sheet {...props} onClose={isDirty ? () => setIsConfirming(true) : props.onClose}>
      {props.children}
      {isConfirming && <DiscardSheet onConfirm={props.onClose} onClose={() => setIsConfirming(false)} />}
    </Sheet>
  );
}
