import Archive from 'lucide-react-native/icons/archive';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { describeBooks } from '../../backup/backup-wording';
import type { BackupInfo } from '../../backup/drive/drive-backups';
import type { ReadContext } from '../../books/context';
import { ignoreCorruption } from '../../books/database-health';
import { type BooksSummary, getBooksSummary } from '../../books/dump/books-summary';
import { formatInlineDate, formatInlineDateTime } from '../../text/format-date';
import { RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useTranslator } from '../../ui/use-translator';
import { useBusinessState, useToday } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';

function findReadableSummary(context: ReadContext): Promise<BooksSummary | null> {
  return getBooksSummary(context).catch(ignoreCorruption);
}

/** The name, dates and counts of `backup`, above those of the books on this phone. */
export function BooksComparison({ backup }: { backup: BackupInfo }): ReactNode {
  const t = useTranslator();
  const today = useToday();
  const { isOnboarded } = useBusinessState();
  const localSummary = useBooksQuery(findReadableSummary);

  function describeSummary(summary: BooksSummary | null): string {
    if (summary === null) return t('backupComparison.unreadable');
    const { lastEntryDate } = summary;
    const lastEntry =
      lastEntryDate === null
        ? t('backupComparison.noEntries')
        : t('backupComparison.lastEntry', { date: formatInlineDate(t, lastEntryDate, today) });
    return `${describeBooks(t, summary)}\n${lastEntry}`;
  }

  const localDescription = localSummary === undefined ? undefined : describeSummary(localSummary);
  return (
    <RowGroup>
      <ListRow
        icon={Archive}
        title={t('backupComparison.backup', { time: formatInlineDateTime(t, backup.createdAt, today) })}
        subtitle={describeSummary(backup.summary)}
      />
      <ListRow
        icon={Smartphone}
        title={t('backupComparison.thisPhone')}
        subtitle={isOnboarded ? localDescription : t('backupComparison.noBooks')}
      />
    </RowGroup>
  );
}
