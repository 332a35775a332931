import { type ReactNode, useState } from 'react';
import type { ReadContext } from '../../books/context';
import type { DateRange } from '../../domain/date';
import { REPORT_BUILDERS, REPORT_GROUPS, type ReportName } from '../../reports/catalog';
import type { Report } from '../../reports/report';
import { catchRowLimit, RowLimitError } from '../../reports/row-limits';
import { formatDateRange } from '../../text/documents';
import { REPORT_GROUP_TEXT, REPORT_VIEW_LABELS, REPORTS_TEXT } from '../../text/reports';
import { ChipGroup } from '../../ui/chips';
import { Screen, Toolbar } from '../../ui/screen';
import { useBooksQuery } from '../common/use-books-query';
import type { RouteProps } from '../navigation';
import { ExportButtons } from './export-buttons';
import { ReportView } from './report-view';
import { RowLimitBanner } from './row-limit-banner';

async function loadReport(
  context: ReadContext,
  name: ReportName,
  range: DateRange,
): Promise<{ name: ReportName; result: Report | RowLimitError }> {
  return { name, result: await catchRowLimit(REPORT_BUILDERS[name](context, range)) };
}

export function ReportScreen({ route }: RouteProps<'Report'>): ReactNode {
  const { groupName, range } = route.params;
  const reportNames = REPORT_GROUPS[groupName];
  const [reportName, setReportName] = useState<ReportName>(reportNames[0]);
  const loaded = useBooksQuery(loadReport, reportName, range);
  // The query returns the previous report while the selected one loads.
  const result = loaded?.name === reportName ? loaded.result : undefined;
  const report = result instanceof RowLimitError ? undefined : result;
  return (
    <Screen
      title={REPORT_GROUP_TEXT[groupName].title}
      subtitle={report?.period ?? formatDateRange(range)}
      scrolls={false}
      footer={<ExportButtons buildReport={(context) => REPORT_BUILDERS[reportName](context, range)} />}
    >
      {reportNames.length > 1 && (
        <Toolbar>
          <ChipGroup<ReportName>
            scrolls
            label={REPORTS_TEXT.view}
            options={reportNames}
            value={reportName}
            getLabel={(name) => REPORT_VIEW_LABELS[name]}
            onChange={setReportName}
          />
        </Toolbar>
      )}
      {result instanceof RowLimitError ? (
        <Toolbar>
          <RowLimitBanner error={result} />
        </Toolbar>
      ) : (
        <ReportView report={report} />
      )}
    </Screen>
  );
}
