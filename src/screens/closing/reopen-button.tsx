import type { ReactNode } from 'react';
import type { IsoDate } from '../../domain/date';
import { useTranslator } from '../../ui/use-translator';
import { DraftSheetButton } from '../common/draft-sheet-button';
import { ReopenSheet } from '../common/failure-notice';

export function ReopenButton({ date }: { date: IsoDate }): ReactNode {
  const t = useTranslator();
  return (
    <DraftSheetButton
      sheetName="reopen"
      variant="secondary"
      label={t('feedback.reopenDay')}
      renderSheet={(onClose) => <ReopenSheet date={date} onClose={onClose} />}
    />
  );
}
