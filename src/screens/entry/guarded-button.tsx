import type { ReactNode } from 'react';
import type { Query } from '../../books/context';
import type { Entry } from '../../domain/entry';
import { Button, type ButtonProps } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useBooks } from '../common/services';
import { useAction } from '../common/use-action';
import { useAppNavigation } from '../routes';

interface GuardedButtonProps extends ButtonProps {
  entry: Entry;
  /** Throws a `RuleError` when the action is not allowed on `entry`. */
  guard: Query<[Entry], void>;
}

/** Calls `onPress` if `guard` passes, and otherwise shows the violation, before the owner has typed anything. */
export function GuardedButton({ entry, guard, onPress, ...buttonProps }: GuardedButtonProps): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const navigation = useAppNavigation();
  const { run, failure } = useAction({
    kind: 'check',
    execute: () => books.read(guard, entry),
    // The owner can leave the screen while the guard waits for the database.
    onSuccess: () => navigation.isFocused() && onPress(),
  });

  return (
    <>
      <Button {...buttonProps} onPress={run} />
      {failure && (
        <Sheet title={t('entry.blockedTitle')} onClose={failure.dismiss}>
          <FailureNotice failure={failure} />
        </Sheet>
      )}
    </>
  );
}
