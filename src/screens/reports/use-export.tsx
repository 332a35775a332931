import { type ReactNode, useState } from 'react';
import type { Query } from '../../books/books';
import type { ShareResult, Sharing } from '../../ports/files';
import { preparePdf, prepareWorkbook } from '../../reports/export-report';
import type { Report } from '../../reports/report';
import { catchRowLimit, RowLimitError } from '../../reports/row-limits';
import { EXPORT_TEXT } from '../../text/reports';
import { Banner } from '../../ui/banner';
import { useBooks } from '../shared/services';
import { useShare } from '../shared/use-share';
import { RowLimitBanner } from './row-limit-banner';

type ExportReport = <Args extends unknown[]>(buildReport: Query<Args, Report>, ...args: Args) => void;

interface ExportState {
  exportPdf: ExportReport;
  exportWorkbook: ExportReport;
  isExporting: boolean;
  /** A banner for the export in progress or for the last failure, or null. */
  exportBanner: ReactNode;
}

/** Builds a report from the current books and offers it for sharing: `exportPdf(buildBill, saleId)`. */
export function useExport(): ExportState {
  const books = useBooks();
  const { share, isSharing, failureBanner } = useShare();
  const [limitError, setLimitError] = useState<RowLimitError | null>(null);

  function startExport(action: (sharing: Sharing) => Promise<ShareResult>): void {
    share(async (sharing) => {
      setLimitError(null);
      const result = await catchRowLimit(action(sharing));
      if (!(result instanceof RowLimitError)) return result;
      setLimitError(result);
      return 'sharingFailed';
    });
  }

  const errorBanner = limitError ? <RowLimitBanner error={limitError} /> : failureBanner;
  return {
    exportPdf: (buildReport, ...args) =>
      startExport(async (sharing) => sharing.sharePdf(await preparePdf(books, buildReport, ...args))),
    exportWorkbook: (buildReport, ...args) =>
      startExport(async (sharing) => sharing.shareFile(await prepareWorkbook(books, buildReport, ...args))),
    isExporting: isSharing,
    exportBanner: isSharing ? <Banner tone="primary" message={EXPORT_TEXT.preparing} /> : errorBanner,
  };
}
