import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { REPORT_GROUP_NAMES } from '../../reports/catalog';
import { getPresetRanges } from '../../reports/date-ranges';
import { buildAccountsWorkbook } from '../../reports/documents/accounts-workbook';
import { buildTradeChart } from '../../reports/trade-chart';
import { formatDateRange } from '../../text/documents';
import { TAB_LABELS } from '../../text/home';
import { REPORT_GROUP_TEXT, REPORTS_TEXT } from '../../text/reports';
import { RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { useAppNavigation } from '../navigation';
import { useBusiness, useToday } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import { TradeChartCard } from './trade-chart-card';
import { useExport } from './use-export';
import { useRangePicker } from './use-range-picker';

export function ReportsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const presets = getPresetRanges(useToday(), useBusiness().country);
  const { range, rangePicker } = useRangePicker(presets, 'thisMonth');
  const chart = useBooksQuery(buildTradeChart, range);
  const { exportWorkbook, exportBanner } = useExport();
  return (
    <Screen title={TAB_LABELS.Reports} subtitle={formatDateRange(range)} footer={exportBanner ?? undefined}>
      {rangePicker}
      {chart && <TradeChartCard chart={chart} />}
      <RowGroup>
        {REPORT_GROUP_NAMES.map((groupName) => (
          <ListRow
            key={groupName}
            {...REPORT_GROUP_TEXT[groupName]}
            onPress={() => navigation.navigate('Report', { groupName, range })}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={FileSpreadsheet}
          title={REPORTS_TEXT.accountantTitle}
          subtitle={REPORTS_TEXT.accountantSubtitle}
          onPress={() => exportWorkbook(buildAccountsWorkbook, range)}
        />
      </RowGroup>
    </Screen>
  );
}
