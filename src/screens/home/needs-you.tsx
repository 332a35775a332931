import type { ReactNode } from 'react';
import { Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useTranslator } from '../../ui/use-translator';
import { useBackupNotice } from '../backup/use-backup-headline';
import { useOfficeNotices } from './use-office-notices';

export function NeedsYou(): ReactNode {
  const t = useTranslator();
  const notices = [...useOfficeNotices(), useBackupNotice()];
  return (
    <Section title={t('home.needsYou')}>
      {notices.map((notice) => notice && <ListRow key={notice.title} {...notice} />)}
    </Section>
  );
}
