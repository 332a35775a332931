import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { Query } from '../../books/context';
import type { Entry } from '../../domain/entry';
import { RuleError } from '../../domain/violation';
import { ENTRY_TEXT } from '../../text/entry-details';
import { describeViolation } from '../../text/violations';
import { Button, type ButtonProps } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { FailureNotice } from '../common/failure-notice';
import { useBooks, useCurrency } from '../common/services';

interface GuardedButtonProps extends ButtonProps {
  entry: Entry;
  /** Throws a `RuleError` when the action is not allowed on `entry`. */
  guard: Query<[Entry], void>;
}

/** Calls `onPress` if `guard` passes, and otherwise shows the violation, before the owner has typed anything. */
export function GuardedButton({ entry, guard, onPress, ...buttonProps }: GuardedButtonProps): ReactNode {
  const books = useBooks();
  const currency = useCurrency();
  // Not `useCommand`, whose success feedback means that something was saved.
  const { mutate, error, reset } = useMutation({
    mutationFn: () => books.read(guard, entry),
    throwOnError: (thrownError) => !(thrownError instanceof RuleError),
  });
  // A callback given to `mutate` runs only for the latest call, and only while the button is mounted.
  const runGuard = (): void => mutate(undefined, { onSuccess: () => onPress() });

  return (
    <>
      <Button {...buttonProps} onPress={runGuard} />
      {error instanceof RuleError && (
        <Sheet title={ENTRY_TEXT.blockedTitle} onClose={reset}>
          <FailureNotice
            failure={{
              message: describeViolation(error.violation, currency),
              violation: error.violation,
              retry: runGuard,
              dismiss: reset,
            }}
          />
        </Sheet>
      )}
    </>
  );
}
