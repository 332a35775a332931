import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { buildSkippedRowsFile } from '../../importing/export-files';
import type { ImportPlan } from '../../importing/plan/plan-import';
import { PREVIEW_TEXT } from '../../text/import-wizard';
import { Button } from '../../ui/button';
import { useShare } from '../common/use-share';

export function SkippedRowsButton({ plan }: { plan: ImportPlan }): ReactNode {
  const { share, isSharing, failureBanner } = useShare();
  return (
    <>
      <Button
        variant="outline"
        icon={Download}
        label={PREVIEW_TEXT.saveSkippedRows}
        disabled={isSharing}
        onPress={() => share(async (sharing) => sharing.shareFile(await buildSkippedRowsFile(plan)))}
      />
      {failureBanner}
    </>
  );
}
