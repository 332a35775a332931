import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import type { ReadContext } from '../../books/context';
import type { DateRange } from '../../domain/date';
import { REPORT_GROUP_NAMES } from '../../reports/catalog';
import { getPresetRanges, getPreviousRange } from '../../reports/date-ranges';
import { buildAccountsWorkbook } from '../../reports/documents/accounts-workbook';
import { buildTradeChart, type TradeChart } from '../../reports/trade-chart';
import { compareTrade, type TradeComparison } from '../../reports/trade-comparison';
import { formatDateRange } from '../../text/format-date';
import { LANGUAGE_NAMES } from '../../text/languages';
import { RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { useTranslator } from '../../ui/use-translator';
import { useLanguageState } from '../common/languages';
import { useBusiness, useToday } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import { useAppNavigation } from '../routes';
import { ComparisonCard } from './comparison-card';
import { TradeChartCard } from './trade-chart-card';
import { useExport } from './use-export';
import { useRangePicker } from './use-range-picker';

async function loadOverview(
  context: ReadContext,
  range: DateRange,
  previousRange: DateRange,
): Promise<{ comparison: TradeComparison; chart: TradeChart }> {
  return {
    comparison: await compareTrade(context, range, previousRange),
    chart: await buildTradeChart(context, range),
  };
}

export function ReportsScreen(): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const presets = getPresetRanges(useToday(), useBusiness().country);
  const { range, rangeName, rangePicker } = useRangePicker(presets, 'thisMonth');
  const overview = useBooksQuery(loadOverview, range, getPreviousRange(rangeName, range));
  const { exportWorkbook, exportBanner } = useExport();
  const englishExport = useExport({ language: 'en' });
  const { ownerLanguage } = useLanguageState();
  return (
    <Screen
      title={t('tabs.Reports')}
      subtitle={formatDateRange(t, range)}
      footer={exportBanner ?? englishExport.exportBanner ?? undefined}
    >
      {rangePicker}
      {overview && (
        <>
          <ComparisonCard comparison={overview.comparison} />
          <TradeChartCard chart={overview.chart} />
          <RowGroup>
            {REPORT_GROUP_NAMES.map((groupName) => (
              <ListRow
                key={groupName}
                title={t(`reports.groups.${groupName}.title`)}
                subtitle={t(`reports.groups.${groupName}.subtitle`)}
                onPress={() => navigation.navigate('Report', { groupName, range })}
              />
            ))}
          </RowGroup>
          <RowGroup>
            <ListRow
              icon={FileSpreadsheet}
              title={t('reports.accountantTitle')}
              subtitle={t('reports.accountantSubtitle')}
              onPress={() => exportWorkbook(buildAccountsWorkbook, range)}
            />
            {ownerLanguage !== 'en' && (
              <ListRow
                icon={FileSpreadsheet}
                title={t('reports.accountantTitle')}
                subtitle={LANGUAGE_NAMES.en}
                onPress={() => englishExport.exportWorkbook(buildAccountsWorkbook, range)}
              />
            )}
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
