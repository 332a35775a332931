import { getBackupStatus } from '../../backup/backup-state';
import type { ListRowProps } from '../../ui/list-row';
import { useAppNavigation } from '../navigation';
import { useBooksQuery } from '../common/use-books-query';
import { useBackupHeadline } from './use-backup-headline';

/** Home's line about the backup. Null when Drive holds the current books. */
export function useBackupNotice(): ListRowProps | null {
  const navigation = useAppNavigation();
  const headline = useBackupHeadline(useBooksQuery(getBackupStatus));
  if (!headline || headline.iconTone === 'success') return null;
  return { ...headline, onPress: () => navigation.navigate('Backup') };
}
