import type { ReactNode } from 'react';
import type { DateRange } from '../../domain/date';
import { getPresetRanges } from '../../reports/date-ranges';
import { buildStatement, getDefaultStatementRange } from '../../reports/documents/statement';
import { formatDateRange } from '../../text/format-date';
import { Screen, Toolbar } from '../../ui/screen';
import { useTranslator } from '../../ui/use-translator';
import { useBusiness, useToday } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import type { RouteProps } from '../routes';
import { ExportButtons } from './export-buttons';
import { ReportView } from './report-view';
import { useRangePicker } from './use-range-picker';

function Statement({ customerId, defaultRange }: { customerId: number; defaultRange: DateRange }): ReactNode {
  const t = useTranslator();
  const presets = { recent: defaultRange, ...getPresetRanges(useToday(), useBusiness().country) };
  const { range, rangePicker } = useRangePicker(presets, 'recent');
  const statement = useBooksQuery(buildStatement, t, customerId, range);
  return (
    <Screen
      title={statement?.subject?.name ?? t('reportTitles.statement')}
      subtitle={formatDateRange(t, range)}
      scrolls={false}
      footer={
        <ExportButtons
          reader={{ customerId }}
          buildReport={(context, translator) => buildStatement(context, translator, customerId, range)}
        />
      }
    >
      <Toolbar>{rangePicker}</Toolbar>
      <ReportView key={statement?.period} report={statement} />
    </Screen>
  );
}

export function StatementScreen({ route }: RouteProps<'Statement'>): ReactNode {
  const t = useTranslator();
  const { customerId } = route.params;
  const defaultRange = useBooksQuery(getDefaultStatementRange, customerId);
  return defaultRange ? (
    <Statement customerId={customerId} defaultRange={defaultRange} />
  ) : (
    <Screen title={t('reportTitles.statement')} />
  );
}
