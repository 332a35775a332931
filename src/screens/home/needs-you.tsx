import type { ReactNode } from 'react';
import { Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useTranslator } from '../../ui/use-translator';
import { useBackupNotice } from '../backup/use-backup-headline';
import { useWaitingBillsNotice } from '../closing/use-waiting-bills-notice';
import { useBooksQuery } from '../common/use-books-query';
import { FirstSteps, getFirstSteps } from './first-steps';
import { useOfficeNotices } from './use-office-notices';

export function NeedsYou(): ReactNode {
  const t = useTranslator();
  const firstSteps = useBooksQuery(getFirstSteps);
  const backupNotice = useBackupNotice();
  const notices = [useWaitingBillsNotice(), ...useOfficeNotices(), firstSteps?.backup === false ? null : backupNotice];
  return (
    <>
      {firstSteps && <FirstSteps states={firstSteps} />}
      <Section title={t('home.needsYou')}>
        {notices.map((notice) => notice && <ListRow key={notice.title} {...notice} />)}
      </Section>
    </>
  );
}
