import type { ReactNode } from 'react';
import { listOpenRounds } from '../../books/collect/round-queries';
import { Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useTranslator } from '../../ui/use-translator';
import { useBackupNotice } from '../backup/use-backup-headline';
import { useWaitingBillsNotice } from '../closing/use-waiting-bills-notice';
import { useBooksQuery } from '../common/use-books-query';
import { RoundRow } from '../rounds/round-row';
import { useOfficeNotices } from './use-office-notices';

export function NeedsYou({ omitsBackup }: { omitsBackup: boolean }): ReactNode {
  const t = useTranslator();
  const openRounds = useBooksQuery(listOpenRounds);
  const backupNotice = useBackupNotice();
  const notices = [useWaitingBillsNotice(), ...useOfficeNotices(), omitsBackup ? null : backupNotice];
  return (
    <Section title={t('home.needsYou')}>
      {openRounds?.map((round) => (
        <RoundRow key={round.id} round={round} />
      ))}
      {notices.map((notice) => notice && <ListRow key={notice.title} {...notice} />)}
    </Section>
  );
}
