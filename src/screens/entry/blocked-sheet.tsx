import type { ReactNode } from 'react';
import { ENTRY_TEXT } from '../../text/entry-details';
import { Sheet } from '../../ui/sheet';
import { FailureNotice } from '../shared/failure-notice';
import type { CommandFailure } from '../shared/use-command';

/** Shows the failed precondition of an edit or void. */
export function BlockedSheet({ failure }: { failure: CommandFailure | null }): ReactNode {
  if (!failure) return null;
  return (
    <Sheet title={ENTRY_TEXT.blockedTitle} onClose={failure.dismiss}>
      <FailureNotice failure={failure} />
    </Sheet>
  );
}
