import { Semaphore } from 'async-mutex';
import { type ReactNode, useContext, useLayoutEffect, useState } from 'react';
import { getCustomer } from '../../books/customers/customer-store';
import type { Customer } from '../../books/tables';
import { reportProgress } from '../../lib/progress';
import type { ShareResult, Sharing } from '../../ports/files';
import { preparePdf, prepareWorkbook } from '../../reports/export-report';
import type { ReportBuilder } from '../../reports/report';
import type { Translator } from '../../text/translator';
import { Banner } from '../../ui/banner';
import { CoveredContext } from '../../ui/overlay';
import { ProgressBar } from '../../ui/progress-bar';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useCustomerTranslator } from '../common/languages';
import { useBooks } from '../common/services';
import { useShare } from '../common/use-share';

type ExportReport = <Args extends unknown[]>(buildReport: ReportBuilder<Args>, ...args: Args) => void;

/** Who the file is for, if not the owner. It decides the file's language. */
export type Reader = { customerId: number } | Pick<Customer, 'language'>;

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
export function useExport(reader?: Reader): ExportState {
  const t = useTranslator();
  const books = useBooks();
  const share = useShare();
  const getCustomerTranslator = useCustomerTranslator();
  const waitUntilUncovered = useWaitUntilUncovered();

  const [fraction, setFraction] = useState<number | null>(null);

  async function getReaderTranslator(): Promise<Translator> {
    if (!reader) return t;
    return getCustomerTranslator('language' in reader ? reader : await books.read(getCustomer, reader.customerId));
  }

  function startExport<File>(
    prepareFile: (translator: Translator) => Promise<File>,
    shareFile: (sharing: Sharing, file: File) => Promise<ShareResult>,
  ): void {
    share.run(async (sharing) => {
      setFraction(null);
      const file = await prepareFile(await getReaderTranslator());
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
        (translator) => preparePdf(books, translator, buildReport, ...args),
        (sharing, pdf) => sharing.sharePdf(pdf),
      ),
    exportWorkbook: (buildReport, ...args) =>
      startExport(
        (translator) =>
          prepareWorkbook(books, translator, (context) => buildReport(context, translator, ...args), handleProgress),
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
