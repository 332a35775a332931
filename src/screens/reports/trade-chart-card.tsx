import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { addDays } from '../../domain/date';
import type { ChartInterval, ChartPeriod, TradeChart } from '../../reports/trade-chart';
import { formatDatePart } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import type { Translator } from '../../text/translator';
import { Card, LAYOUT, Row } from '../../ui/layout';
import { Swatch } from '../../ui/swatch';
import { Caption, Text } from '../../ui/text';
import { SPACING, useColors } from '../../ui/theme';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency } from '../common/services';

const SERIES = ['sales', 'collections'] as const;
const PLOT_HEIGHT = 96;
const MAX_LABEL_COUNTS: Record<ChartInterval, number> = { day: 10, week: 5, month: 6, year: 6 };

function useSeriesStyles(): Record<(typeof SERIES)[number], ViewStyle> {
  const { primary, chartAccent } = useColors();
  // Blue and orange stay distinct in the common forms of colour blindness.
  return { sales: { backgroundColor: primary }, collections: { backgroundColor: chartAccent } };
}

function formatPeriod(t: Translator, { startDate, dayCount }: ChartPeriod, interval: ChartInterval): string {
  if (interval !== 'week') return formatDatePart(t, startDate, interval);
  const firstDay = formatDatePart(t, startDate, 'day');
  const lastDay = formatDatePart(t, addDays(startDate, dayCount - 1), 'day');
  return dayCount === 1 ? firstDay : t('reports.dayRange', { firstDay, lastDay });
}

function Bars({ chart }: { chart: TradeChart }): ReactNode {
  const seriesStyles = useSeriesStyles();
  const getHeight = (amount: number): number => Math.ceil((Math.max(amount, 0) / chart.maxAmount) * PLOT_HEIGHT);
  return (
    <View style={[styles.plot, { borderColor: useColors().line }]}>
      {chart.periods.map((period) => (
        <View key={period.startDate} style={styles.period}>
          {SERIES.map((series) => (
            <View key={series} style={[styles.bar, seriesStyles[series], { height: getHeight(period[series]) }]} />
          ))}
        </View>
      ))}
    </View>
  );
}

/** Labels are counted from the end, so that the latest period always has one. */
function AxisLabels({ chart: { periods, interval } }: { chart: TradeChart }): ReactNode {
  const t = useTranslator();
  const labelStep = Math.ceil(periods.length / MAX_LABEL_COUNTS[interval]);
  return (
    <View style={styles.axis}>
      {periods.map((period, index) => (
        <View key={period.startDate} style={styles.tick}>
          {(periods.length - 1 - index) % labelStep === 0 && (
            <Text variant="barCaption" tone="muted" align="center" style={styles.tickLabel}>
              {formatPeriod(t, period, interval)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

export function TradeChartCard({ chart }: { chart: TradeChart }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const seriesStyles = useSeriesStyles();
  return (
    <Card>
      <Row wraps>
        {SERIES.map((series) => (
          <View key={series} accessible style={LAYOUT.grow}>
            <Row gap="xs">
              <Swatch style={seriesStyles[series]} />
              <Caption>{t(`reports.${series}`)}</Caption>
            </Row>
            <Text variant="strong">{formatMoney(chart[series], currency)}</Text>
          </View>
        ))}
      </Row>
      {chart.bounced > 0 && <Caption>{t('reports.bounced', { amount: formatMoney(chart.bounced, currency) })}</Caption>}
      {chart.maxAmount > 0 && (
        <View accessible role="img" aria-label={t('reports.chart')}>
          <Text variant="barCaption" tone="muted" align="right">
            {formatMoney(chart.maxAmount, currency)}
          </Text>
          <Bars chart={chart} />
          <AxisLabels chart={chart} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', borderTopWidth: 1, borderBottomWidth: 1 },
  period: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: 1 },
  bar: { width: '35%', maxWidth: 48, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
  axis: { flexDirection: 'row', marginTop: SPACING.xs },
  tick: { flex: 1, alignItems: 'center' },
  // Wider than its tick: it extends over the unlabelled ticks on both sides.
  tickLabel: { width: 64 },
});
