import Archive from 'lucide-react-native/icons/archive';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import type { BackupInfo } from '../../backup/drive/drive-backups';
import type { ReadContext } from '../../books/context';
import { isCorruptionError } from '../../books/database-health';
import { type BooksSummary, getBooksSummary } from '../../books/dump/books-summary';
import { COMPARISON_TEXT, describeCounts } from '../../text/backup';
import { RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useBusinessState, useToday } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';

async function findReadableSummary(context: ReadContext): Promise<BooksSummary | null> {
  try {
    return await getBooksSummary(context);
  } catch (error) {
    if (isCorruptionError(error)) return null;
    throw error;
  }
}

/** The dates and counts of `backup`, above those of the books on this phone. */
export function BooksComparison({ backup }: { backup: BackupInfo }): ReactNode {
  const today = useToday();
  const { isOnboarded } = useBusinessState();
  const localSummary = useBooksQuery(findReadableSummary);

  function describeSummary(summary: BooksSummary | null): string {
    if (summary === null) return COMPARISON_TEXT.unreadable;
    return `${describeCounts(summary)}\n${COMPARISON_TEXT.describeLastEntry(summary.lastEntryDate, today)}`;
  }

  const localDescription = localSummary === undefined ? undefined : describeSummary(localSummary);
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
        subtitle={isOnboarded ? localDescription : COMPARISON_TEXT.noBooks}
      />
    </RowGroup>
  );
}
