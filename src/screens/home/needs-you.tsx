import type { ReactNode } from 'react';
import { HOME_TEXT } from '../../text/home';
import { Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useBackupNotice } from '../backup/use-backup-notice';
import { useOfficeNotices } from './use-office-notices';

export function NeedsYou(): ReactNode {
  const notices = [...useOfficeNotices(), useBackupNotice()];
  return (
    <Section title={HOME_TEXT.needsYou}>
      {notices.map((notice) => notice && <ListRow key={notice.title} {...notice} />)}
    </Section>
  );
}
