import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { buildSkippedRowsFile } from '../../importing/export-files';
import type { ImportPlan } from '../../importing/plan/plan-import';
import { Button } from '../../ui/button';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useShare } from '../common/use-share';

export function SkippedRowsButton({ plan }: { plan: ImportPlan }): ReactNode {
  const t = useTranslator();
  const share = useShare();
  return (
    <>
      <Button
        variant="outline"
        icon={Download}
        label={t('importPreview.saveSkippedRows')}
        disabled={share.isRunning}
        onPress={() => share.run(async (sharing) => sharing.shareFile(await buildSkippedRowsFile(t, plan)))}
      />
      <FailureNotice failure={share.failure} />
    </>
  );
}
