import FileText from 'lucide-react-native/icons/file-text';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import type { Payment, Sale } from '../../domain/entry';
import { buildBill } from '../../reports/documents/bill';
import { Button, ButtonRow } from '../../ui/button';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useExport } from '../reports/use-export';
import { useSendSlip } from '../saved-entry/use-send-slip';

export function EntryShareActions({ entry }: { entry: Sale | Payment }): ReactNode {
  const t = useTranslator();
  const slip = useSendSlip();
  const { exportPdf, exportBanner } = useExport();
  return (
    <>
      <ButtonRow>
        <Button variant="outline" icon={Send} label={t('savedEntry.sendSlip')} onPress={() => slip.run(entry.id)} />
        {entry.kind === 'sale' && (
          <Button
            variant="outline"
            icon={FileText}
            label={t('exporting.pdf')}
            onPress={() => exportPdf(buildBill, entry.id)}
          />
        )}
      </ButtonRow>
      <FailureNotice failure={slip.failure} />
      {exportBanner}
    </>
  );
}
