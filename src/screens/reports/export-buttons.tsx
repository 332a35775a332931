import type { ReactNode } from 'react';
import type { Query } from '../../books/context';
import type { Report } from '../../reports/report';
import { EXPORT_TEXT } from '../../text/reports';
import { Button, ButtonRow } from '../../ui/button';
import { useExport } from './use-export';

/** Export PDF and Export Excel, under a banner for their progress or failure. */
export function ExportButtons({ buildReport }: { buildReport: Query<[], Report> }): ReactNode {
  const { exportPdf, exportWorkbook, isExporting, exportBanner } = useExport();
  return (
    <>
      {exportBanner}
      <ButtonRow>
        <Button
          variant="secondary"
          label={EXPORT_TEXT.pdf}
          disabled={isExporting}
          onPress={() => exportPdf(buildReport)}
        />
        <Button
          variant="secondary"
          label={EXPORT_TEXT.workbook}
          disabled={isExporting}
          onPress={() => exportWorkbook(buildReport)}
        />
      </ButtonRow>
    </>
  );
}
