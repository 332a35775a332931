import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Sheet, type SheetProps } from '../../ui/sheet';
import { useTranslator } from '../../ui/use-translator';

function DiscardSheet(props: { onConfirm: () => void; onClose: () => void }): ReactNode {
  const t = useTranslator();
  return (
    <ConfirmSheet
      isDestructive
      title={t('feedback.discardTitle')}
      message={t('feedback.discardMessage')}
      confirmLabel={t('feedback.discard')}
      cancelLabel={t('feedback.keepEditing')}
      {...props}
    />
  );
}

/** Asks before the screen is removed with unsaved input. `isSaved` is evaluated at the moment of leaving. */
export function LeaveGuard({ isDirty, isSaved }: { isDirty: boolean; isSaved: () => boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) => {
    if (isSaved()) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return <DiscardSheet onConfirm={() => navigation.dispatch(blockedAction)} onClose={() => setBlockedAction(null)} />;
}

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
