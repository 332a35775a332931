import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useMemo } from 'react';
import { buildSkippedRowsFile, getMendableRows } from '../../importing/export-files';
import type { ImportPlan } from '../../importing/plan/plan-import';
import { Button } from '../../ui/button';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useShare } from '../common/use-share';

export function SkippedRowsButton({ plan }: { plan: ImportPlan }): ReactNode {
  const t = useTranslator();
  const share = useShare();
  const hasRows = useMemo(() => getMendableRows(t, plan).size > 0, [t, plan]);
  if (!hasRows) return null;
  return (
    <>
      <Button
        variant="secondary"
        icon={Download}
        label={t('importPreview.saveSkippedRows')}
        disabled={share.isRunning}
        onPress={() => share.run(async (sharing) => sharing.shareFile(await buildSkippedRowsFile(t, plan)))}
      />
      <FailureNotice failure={share.failure} />
    </>
  );
}
