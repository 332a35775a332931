import type { ReactNode } from 'react';
import type { IsoDate } from '../../domain/date';
import { FEEDBACK_TEXT } from '../../text/common';
import { SheetButton } from '../../ui/sheet-button';
import { ReopenSheet } from '../common/failure-notice';

export function ReopenButton({ date }: { date: IsoDate }): ReactNode {
  return (
    <SheetButton
      variant="secondary"
      label={FEEDBACK_TEXT.reopenDay}
      renderSheet={(onClose) => <ReopenSheet date={date} onClose={onClose} />}
    />
  );
}
