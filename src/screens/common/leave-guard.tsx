import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { FEEDBACK_TEXT } from '../../text/common';
import { ConfirmSheet } from '../../ui/confirm-sheet';

export function DiscardSheet(props: { onConfirm: () => void; onClose: () => void }): ReactNode {
  return (
    <ConfirmSheet
      isDestructive
      title={FEEDBACK_TEXT.discardTitle}
      message={FEEDBACK_TEXT.discardMessage}
      confirmLabel={FEEDBACK_TEXT.discard}
      cancelLabel={FEEDBACK_TEXT.keepEditing}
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
