import type { ReactNode } from 'react';
import { Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useTranslator } from '../../ui/use-translator';
import { useBackupNotice } from '../backup/use-backup-headline';
import { useWaitingBillsNotice } from '../closing/use-waiting-bills-notice';
import { useOfficeNotices } from './use-office-notices';

export function NeedsYou({ omitsBackup }: { omitsBackup: boolean }): ReactNode {
  const t = useTranslator();
  const backupNotice = useBackupNotice();
  const notices = [useWaitingBillsNotice(), ...useOfficeNotices(), omitsBackup ? null : backupNotice];
  return (
    <Section title={t('home.needsYou')}>
      {notices.map((notice) => notice && <ListRow key={notice.title} {...notice} />)}
    </Section>
  );
}
