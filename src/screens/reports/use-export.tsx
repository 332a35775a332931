import { Semaphore } from 'async-mutex';
import { type ReactNode, useContext, useLayoutEffect, useState } from 'react';
import { reportProgress } from '../../lib/progress';
import type { ShareResult, Sharing } from '../../ports/files';
import { preparePdf, prepareWorkbook } from '../../reports/export-report';
import type { ReportBuilder } from '../../reports/report';
import { Banner } from '../../ui/banner';
import { CoveredContext } from '../../ui/overlay';
import { ProgressBar } from '../../ui/progress-bar';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useBooks } from '../common/services';
import { useShare } from '../common/use-share';

type ExportReport = <Args extends unknown[]>(buildReport: ReportBuilder<Args>, ...args: Args) => void;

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
  const t = useTranslator();
  const books = useBooks();
  const share = useShare();
  const waitUntilUncovered = useWaitUntilUncovered();

  const [fraction, setFraction] = useState<number | null>(null);

  function startExport<File>(
    prepareFile: () => Promise<File>,
    shareFile: (sharing: Sharing, file: File) => Promise<ShareResult>,
  ): void {
    share.run(async (sharing) => {
      setFraction(null);
      const file = await prepareFile();
      await waitUntilUncovered();
      return shareFile(sharing, file);
    });
  }

  async function handleProgress(newFraction: number): Promise<void> {
    await reportProgress(setFraction, newFraction);
    await waitUntilUncovered();
  }

  const progressBanner = (
    <Banner tone="primary" message={t('exporting.preparing')}>
      {fraction !== null && <ProgressBar label={t('exporting.preparing')} fraction={fraction} />}
    </Banner>
  );
  const errorBanner = share.failure && <FailureNotice failure={share.failure} />;
  return {
    exportPdf: (buildReport, ...args) =>
      startExport(
        () => preparePdf(books, t, buildReport, ...args),
        (sharing, pdf) => sharing.sharePdf(pdf),
      ),
    exportWorkbook: (buildReport, ...args) =>
      startExport(
        () => prepareWorkbook(books, t, (context) => buildReport(context, t, ...args), handleProgress),
        (sharing, workbook) => sharing.shareFile(workbook),
      ),
    isExporting: share.isRunning,
    exportBanner: share.isRunning ? progressBanner : errorBanner,
  };
}

/** Returns a function that resolves once the lock does not cover the screens. After an unmount it never resolves. */
function useWaitUntilUncovered(): () => Promise<void> {
  const isCovered = useContext(CoveredContext);
  const [semaphore] = useState(() => new Semaphore(0));
  useLayoutEffect(() => {
    semaphore.setValue(isCovered ? 0 : 1);
    return () => semaphore.setValue(0);
  }, [semaphore, isCovered]);
  return () => semaphore.waitForUnlock();
}
