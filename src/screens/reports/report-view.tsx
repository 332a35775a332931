import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { type ReactNode, useMemo } from 'react';
import { ActivityIndicator } from 'react-native';
import type { Column, ItemLink, Report, Row } from '../../reports/report';
import { EmptyState } from '../../ui/empty-state';
import { SectionList } from '../../ui/list';
import type { ListSection } from '../../ui/list-cells';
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

interface ReportViewProps {
  /** Undefined while it loads. */
  report: Report | undefined;
  onOpenItem?: (item: ItemLink) => void;
}

/** Any report as a virtualized list. */
export function ReportView({ report, onOpenItem }: ReportViewProps): ReactNode {
  const t = useTranslator();
  const colors = useColors();
  const sections = useMemo(() => (report ? listSections(report) : []), [report]);
  if (!report) return <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} />;
  return (
    <SectionList
      sections={sections}
      getKey={(item) => item.key}
      renderItem={({ columns, row }) => <ReportRow columns={columns} row={row} onOpenItem={onOpenItem} />}
      header={<SummaryCard report={report} />}
      empty={<EmptyState icon={CalendarSearch} title={t('document.noRows')} message={t('reports.emptyHint')} />}
    />
  );
}
