import type { ReactNode } from 'react';
import type { ReportBuilder } from '../../reports/report';
import { Button, ButtonRow } from '../../ui/button';
import { useTranslator } from '../../ui/use-translator';
import { type Reader, useExport } from './use-export';

/** Export PDF and Export Excel, under a banner for their progress or failure. */
export function ExportButtons({ buildReport, reader }: { buildReport: ReportBuilder; reader?: Reader }): ReactNode {
  const t = useTranslator();
  const { exportPdf, exportWorkbook, isExporting, exportBanner } = useExport(reader);
  return (
    <>
      {exportBanner}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('exporting.pdf')}
          disabled={isExporting}
          onPress={() => exportPdf(buildReport)}
        />
        <Button
          variant="secondary"
          label={t('exporting.workbook')}
          disabled={isExporting}
          onPress={() => exportWorkbook(buildReport)}
        />
      </ButtonRow>
    </>
  );
}
