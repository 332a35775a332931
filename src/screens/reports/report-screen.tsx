import { type ReactNode, useState } from 'react';
import type { ReadContext } from '../../books/context';
import type { DateRange } from '../../domain/date';
import { listReportNames, REPORT_BUILDERS, REPORT_GROUPS, type ReportName } from '../../reports/catalog';
import type { ItemLink, Report } from '../../reports/report';
import { catchRowLimit, describeRowLimit, RowLimitError } from '../../reports/row-limits';
import { formatDateRange } from '../../text/format-date';
import type { Translator } from '../../text/translator';
import { Banner } from '../../ui/banner';
import { ChipGroup } from '../../ui/chips';
import { Screen, Toolbar } from '../../ui/screen';
import { useTranslator } from '../../ui/use-translator';
import { useBooksQuery } from '../common/use-books-query';
import type { RouteProps } from '../routes';
import { ExportButtons } from './export-buttons';
import { ItemBuyersSheet } from './item-buyers-sheet';
import { ReportView } from './report-view';

async function loadReport(
  context: ReadContext,
  t: Translator,
  name: ReportName,
  range: DateRange,
): Promise<{ name: ReportName; result: Report | RowLimitError }> {
  return { name, result: await catchRowLimit(REPORT_BUILDERS[name](context, t, range)) };
}

export function ReportScreen({ route }: RouteProps<'Report'>): ReactNode {
  const t = useTranslator();
  const { groupName, range } = route.params;
  const reportNames = useBooksQuery(listReportNames, groupName, range) ?? [];
  const [reportName, setReportName] = useState<ReportName>(REPORT_GROUPS[groupName][0]);
  const [selectedItem, setSelectedItem] = useState<ItemLink | null>(null);
  const loaded = useBooksQuery(loadReport, t, reportName, range);
  // The query returns the previous report while the selected one loads.
  const result = loaded?.name === reportName ? loaded.result : undefined;
  const report = result instanceof RowLimitError ? undefined : result;
  return (
    <Screen
      title={t(`reports.groups.${groupName}.title`)}
      subtitle={report?.period ?? formatDateRange(t, range)}
      scrolls={false}
      footer={<ExportButtons buildReport={(context) => REPORT_BUILDERS[reportName](context, t, range)} />}
    >
      {reportNames.length > 1 && (
        <Toolbar>
          <ChipGroup<ReportName>
            scrolls
            label={t('reports.view')}
            options={reportNames}
            value={reportName}
            getLabel={(name) => t(`reports.views.${name}`)}
            onChange={setReportName}
          />
        </Toolbar>
      )}
      {result instanceof RowLimitError ? (
        <Toolbar>
          <Banner tone="warning" message={describeRowLimit(t, result)} />
        </Toolbar>
      ) : (
        <ReportView report={report} onOpenItem={setSelectedItem} />
      )}
      {selectedItem && <ItemBuyersSheet item={selectedItem} range={range} onClose={() => setSelectedItem(null)} />}
    </Screen>
  );
}
