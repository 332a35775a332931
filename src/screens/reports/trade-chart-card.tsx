import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { TradeChart } from '../../reports/trade-chart';
import { formatDatePart } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { Card, LAYOUT, Row } from '../../ui/layout';
import { Swatch } from '../../ui/swatch';
import { Caption, Text } from '../../ui/text';
import { SPACING, useColors } from '../../ui/theme';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency } from '../common/services';

const SERIES = ['sales', 'collections'] as const;
const PLOT_HEIGHT = 96;
const MAX_LABEL_COUNT = 8;
const MAX_AXIS_FONT_SCALE = 1.2;

function useSeriesStyles(): Record<(typeof SERIES)[number], ViewStyle> {
  const { primary, success } = useColors();
  // The two colours are equally dark, so the opacity is what separates them for a colour-blind reader.
  return { sales: { backgroundColor: primary }, collections: { backgroundColor: success, opacity: 0.6 } };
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

function AxisLabels({ chart: { periods, interval } }: { chart: TradeChart }): ReactNode {
  const t = useTranslator();
  const labelStep = Math.ceil(periods.length / MAX_LABEL_COUNT);
  return (
    <View style={styles.axis}>
      {periods.map(({ startDate }, index) => (
        <View key={startDate} style={styles.tick}>
          {index % labelStep === 0 && (
            <Caption align="center" maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE} style={styles.tickLabel}>
              {formatDatePart(t, startDate, interval)}
            </Caption>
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
            <Text variant="figure">{formatMoney(chart[series], currency)}</Text>
          </View>
        ))}
      </Row>
      {chart.bounced > 0 && <Caption>{t('reports.bounced', { amount: formatMoney(chart.bounced, currency) })}</Caption>}
      {chart.maxAmount > 0 && (
        <View accessible role="img" aria-label={t('reports.chart')}>
          <Caption align="right" maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}>
            {formatMoney(chart.maxAmount, currency)}
          </Caption>
          <Bars chart={chart} />
          <AxisLabels chart={chart} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', borderTopWidth: 1, borderBottomWidth: 1 },
  period: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
  bar: { width: '38%', maxWidth: 48, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
  axis: { flexDirection: 'row', marginTop: SPACING.xs },
  tick: { flex: 1, alignItems: 'center' },
  // Wider than its tick: it extends over the unlabelled ticks on both sides.
  tickLabel: { width: 64 },
});
