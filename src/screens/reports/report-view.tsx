import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { type ReactNode, useMemo } from 'react';
import { ActivityIndicator } from 'react-native';
import type { Column, Report, Row } from '../../reports/report';
import { EmptyState } from '../../ui/empty-state';
import { type ListSection, SectionList } from '../../ui/list';
import { useColors } from '../../ui/theme';
import { useTranslator } from '../../ui/use-translator';
import { ReportRow } from './report-row';
import { SummaryCard } from './summary-card';

function listSections({ tables }: Report): ListSection<{ key: string; columns: Column[]; row: Row }>[] {
  return tables.map(({ title, columns, rows }) => ({
    title,
    items: rows.map((row, index) => ({ key: `${title}:${index}`, columns, row })),
  }));
}

/** Any report as a virtualized list. `report` is undefined while it loads. */
export function ReportView({ report }: { report: Report | undefined }): ReactNode {
  const t = useTranslator();
  const colors = useColors();
  const sections = useMemo(() => (report ? listSections(report) : []), [report]);
  if (!report) return <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} />;
  return (
    <SectionList
      sections={sections}
      getKey={(item) => item.key}
      renderItem={({ columns, row }) => <ReportRow columns={columns} row={row} />}
      header={<SummaryCard report={report} />}
      empty={<EmptyState icon={CalendarSearch} title={t('document.noRows')} message={t('reports.emptyHint')} />}
    />
  );
}
