import FileText from 'lucide-react-native/icons/file-text';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import type { Payment, Sale } from '../../domain/entry';
import { buildBill } from '../../reports/documents/bill';
import { EXPORT_TEXT } from '../../text/reports';
import { SAVED_TEXT } from '../../text/selling';
import { Button, ButtonRow } from '../../ui/button';
import { useExport } from '../reports/use-export';
import { useSendSlip } from '../saved-entry/use-send-slip';

export function EntryShareActions({ entry }: { entry: Sale | Payment }): ReactNode {
  const { sendSlip, failureBanner } = useSendSlip();
  const { exportPdf, exportBanner } = useExport();
  return (
    <>
      <ButtonRow>
        <Button variant="outline" icon={Send} label={SAVED_TEXT.sendSlip} onPress={() => sendSlip(entry.id)} />
        {entry.kind === 'sale' && (
          <Button
            variant="outline"
            icon={FileText}
            label={EXPORT_TEXT.pdf}
            onPress={() => exportPdf(buildBill, entry.id)}
          />
        )}
      </ButtonRow>
      {failureBanner}
      {exportBanner}
    </>
  );
}
