import Archive from 'lucide-react-native/icons/archive';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import type { BackupInfo } from '../../backup/drive/drive-backups';
import { type BooksSummary, getBooksSummary } from '../../books/snapshot/books-summary';
import { COMPARISON_TEXT, describeCounts } from '../../text/backup';
import { RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useBusinessState, useToday } from '../shared/services';
import { useBooksQuery } from '../shared/use-books-query';

/** The dates and counts of `backup`, above those of the books on this phone. */
export function BooksComparison({ backup }: { backup: BackupInfo }): ReactNode {
  const today = useToday();
  const { isOnboarded } = useBusinessState();
  const localSummary = useBooksQuery(getBooksSummary);

  function describeSummary(summary: BooksSummary): string {
    return `${describeCounts(summary)}\n${COMPARISON_TEXT.describeLastEntry(summary.lastEntryDate, today)}`;
  }

  return (
    <RowGroup>
      <ListRow
        icon={Archive}
        title={COMPARISON_TEXT.describeBackup(backup.createdAt, today)}
        subtitle={describeSummary(backup.summary)}
      />
      <ListRow
        icon={Smartphone}
        title={COMPARISON_TEXT.thisPhone}
        subtitle={isOnboarded ? localSummary && describeSummary(localSummary) : COMPARISON_TEXT.noBooks}
      />
    </RowGroup>
  );
}
