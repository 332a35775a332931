import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { Platform } from 'react-native';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Sheet, type SheetProps } from '../../ui/sheet';
import { useRouteState } from '../../ui/use-route-state';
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

function useRemovalListener(isPrevented: boolean, onPrevent: Parameters<typeof usePreventRemove>[1]): void {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!isPrevented) return;
        event.preventDefault();
        onPrevent(event);
      }),
    [navigation, isPrevented, onPrevent],
  );
}

// `usePreventRemove` renders the navigator on each change. Only iOS needs that, to hold back its native swipe.
const useRemovalGuard = Platform.OS === 'ios' ? usePreventRemove : useRemovalListener;

/** Asks before the screen is removed with unsaved input. `isSaved` is evaluated at the moment of leaving. */
export function LeaveGuard({ isDirty, isSaved }: { isDirty: boolean; isSaved: () => boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useRouteState<NavigationAction | null>(null);
  useRemovalGuard(isDirty, ({ data }) => {
    if (isSaved()) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return <DiscardSheet onConfirm={() => navigation.dispatch(blockedAction)} onClose={() => setBlockedAction(null)} />;
}

/** A sheet that asks before it is closed with unsaved input in `form`. */
export function DraftSheet<Values extends FieldValues>(props: SheetProps & { form: UseFormReturn<Values> }): ReactNode {
  const { isDirty } = useFormState({ control: props.form.control });
  const [isConfirming, setIsConfirming] = useRouteState(false);
  return (
    <Sheet {...props} onClose={isDirty ? () => setIsConfirming(true) : props.onClose}>
      {props.children}
      {isConfirming && <DiscardSheet onConfirm={props.onClose} onClose={() => setIsConfirming(false)} />}
    </Sheet>
  );
}
