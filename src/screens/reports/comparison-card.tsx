import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Currency } from '../../domain/currency';
import {
  type Metric,
  type MetricComparison,
  METRICS,
  type TradeComparison,
  type Trend,
} from '../../reports/trade-comparison';
import { formatDate, formatDateRange } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import type { Translator } from '../../text/translator';
import { Badge } from '../../ui/badge';
import { RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Caption, Text } from '../../ui/text';
import { SPACING, type Tone } from '../../ui/theme';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency } from '../common/services';

const TREND_TONES: Record<Trend, Tone> = { better: 'success', worse: 'warning', same: 'muted' };

function describeConclusion(t: Translator, { sales, salesChangePercent }: TradeComparison, currency: Currency): string {
  const amount = sales.current ?? 0;
  if (amount === 0) return t('comparison.conclusions.noSales');
  if (salesChangePercent === null) return t('comparison.conclusions.sold', { amount: formatMoney(amount, currency) });
  if (salesChangePercent === 0) return t('comparison.conclusions.same');
  const percent = String(Math.abs(salesChangePercent));
  return t(salesChangePercent > 0 ? 'comparison.conclusions.up' : 'comparison.conclusions.down', { percent });
}

function describePreviousRange(t: Translator, { sales, previousRange, partialSince }: TradeComparison): string {
  const dates = formatDateRange(t, previousRange);
  if (sales.previous === null) return t('comparison.emptyRange', { dates });
  if (partialSince === null) return t('comparison.range', { dates });
  return t('comparison.partialRange', { dates, date: formatDate(t, partialSince) });
}

function formatMetric(t: Translator, metric: Metric, value: number, currency: Currency): string {
  switch (metric) {
    case 'sales':
      return formatMoney(value, currency);
    case 'collectedPercent':
      return t('comparison.percent', { percent: String(value) });
    case 'balanceChange':
      if (value === 0) return t('comparison.noChange');
      return t(value > 0 ? 'comparison.up' : 'comparison.down', { amount: formatMoney(Math.abs(value), currency) });
  }
}

function MetricRow({ metric, current, previous, trend }: MetricComparison & { metric: Metric }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  return (
    <ListRow
      title={t(`comparison.metrics.${metric}`)}
      subtitle={
        previous === null ? null : t('comparison.previous', { value: formatMetric(t, metric, previous, currency) })
      }
      value={current === null ? t('comparison.noSales') : formatMetric(t, metric, current, currency)}
      detail={trend !== null && <Badge label={t(`comparison.trends.${trend}`)} tone={TREND_TONES[trend]} />}
    />
  );
}

export function ComparisonCard({ comparison }: { comparison: TradeComparison }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  return (
    <RowGroup>
      <View accessible style={styles.conclusion}>
        <Text variant="figure">{describeConclusion(t, comparison, currency)}</Text>
        <Caption>{describePreviousRange(t, comparison)}</Caption>
      </View>
      {METRICS.map((metric) => (
        <MetricRow key={metric} metric={metric} {...comparison[metric]} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  conclusion: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
