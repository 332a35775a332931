import { type ReactNode, useState } from 'react';
import type { Query } from '../../books/context';
import { reportProgress } from '../../lib/progress';
import type { ShareResult, Sharing } from '../../ports/files';
import { preparePdf, prepareWorkbook } from '../../reports/export-report';
import type { Report } from '../../reports/report';
import { catchRowLimit, RowLimitError } from '../../reports/row-limits';
import { EXPORT_TEXT } from '../../text/reports';
import { Banner } from '../../ui/banner';
import { ProgressBar } from '../../ui/progress-bar';
import { useBooks } from '../common/services';
import { useShare } from '../common/use-share';
import { RowLimitBanner } from './row-limit-banner';
import { useWaitUntilUncovered } from './use-wait-until-uncovered';

type ExportReport = <Args extends unknown[]>(buildReport: Query<Args, Report>, ...args: Args) => void;

interface ExportState {
  exportPdf: ExportReport;
  exportWorkbook: ExportReport;
  isExporting: boolean;
  /** A banner for the export in progress or for the last failure, or null. */
  exportBanner: ReactNode;
}

/**
 * Builds a report from the current books and offers it for sharing: `exportPdf(buildBill, saleId)`. An export pauses
 * while the app is locked and stops when the component unmounts, so that the share sheet never opens over the lock or
 * the customer's view.
 */
export function useExport(): ExportState {
  const books = useBooks();
  const { share, isSharing, failureBanner } = useShare();
  const waitUntilUncovered = useWaitUntilUncovered();
  const [limitError, setLimitError] = useState<RowLimitError | null>(null);
  const [fraction, setFraction] = useState<number | null>(null);

  function startExport<File>(
    prepareFile: () => Promise<File>,
    shareFile: (sharing: Sharing, file: File) => Promise<ShareResult>,
  ): void {
    share(async (sharing) => {
      setLimitError(null);
      setFraction(null);
      const file = await catchRowLimit(prepareFile());
      if (file instanceof RowLimitError) {
        setLimitError(file);
        return 'sharingFailed';
      }
      await waitUntilUncovered();
      return shareFile(sharing, file);
    });
  }

  async function handleProgress(newFraction: number): Promise<void> {
    await reportProgress(setFraction, newFraction);
    await waitUntilUncovered();
  }

  const progressBanner = (
    <Banner tone="primary" message={EXPORT_TEXT.preparing}>
      {fraction !== null && <ProgressBar label={EXPORT_TEXT.preparing} fraction={fraction} />}
    </Banner>
  );
  const errorBanner = limitError ? <RowLimitBanner error={limitError} /> : failureBanner;
  return {
    exportPdf: (buildReport, ...args) =>
      startExport(
        () => preparePdf(books, buildReport, ...args),
        (sharing, pdf) => sharing.sharePdf(pdf),
      ),
    exportWorkbook: (buildReport, ...args) =>
      startExport(
        () => prepareWorkbook(books, (context) => buildReport(context, ...args), handleProgress),
        (sharing, workbook) => sharing.shareFile(workbook),
      ),
    isExporting: isSharing,
    exportBanner: isSharing ? progressBanner : errorBanner,
  };
}
