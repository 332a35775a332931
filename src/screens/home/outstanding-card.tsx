import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { HomeSummary } from '../../books/home/home-summary';
import { AGING_BUCKETS, type AgingTotals, sumOverdue } from '../../domain/aging';
import { AgingBar } from '../../ui/aging-bar';
import { Hero, HeroFigure } from '../../ui/hero';
import { Column, LAYOUT, Row } from '../../ui/layout';
import { Swatch } from '../../ui/swatch';
import { Caption, Text } from '../../ui/text';
import { SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useTranslator } from '../../ui/use-translator';
import { useTotalFormat } from './hidden-totals';

/** The bar, and the names of the colours that it has. */
function AgingChart({ aging }: { aging: AgingTotals }): ReactNode {
  const t = useTranslator();
  const colors = useColors();
  return (
    <Column aria-hidden gap="xs" style={styles.chart}>
      <AgingBar aging={aging} />
      <Row wraps gap="xs">
        {AGING_BUCKETS.filter((bucket) => aging[bucket] > 0).map((bucket) => (
          <Row key={bucket} gap="xs" style={styles.legendItem}>
            <Swatch style={{ backgroundColor: colors.aging[bucket] }} />
            <Text variant="barCaption" tone="muted">
              {t(`agingBuckets.${bucket}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

export function OutstandingCard({ summary, onPress }: { summary: HomeSummary; onPress: () => void }): ReactNode {
  const t = useTranslator();
  const formatTotal = useTotalFormat(summary.areTotalsHidden);
  const overdue = sumOverdue(summary.aging);
  return (
    <Hero>
      <Touchable onPress={onPress}>
        <Column gap="xs">
          <HeroFigure label={t('home.outstanding')} value={formatTotal(summary.outstanding)} />
          {overdue > 0 ? (
            <Row wraps>
              <Text variant="strong" tone="danger" style={LAYOUT.grow}>
                {t('balance.amountOverdue', { amount: formatTotal(overdue) })}
              </Text>
              <Caption>{t('home.customerCount', { count: summary.overdueCustomerCount })}</Caption>
            </Row>
          ) : (
            <Caption>{t('home.nothingOverdue')}</Caption>
          )}
          {summary.outstanding > 0 && <AgingChart aging={summary.aging} />}
          {summary.advances > 0 && <Caption>{t('home.advances', { amount: formatTotal(summary.advances) })}</Caption>}
        </Column>
      </Touchable>
    </Hero>
  );
}

const styles = StyleSheet.create({ chart: { paddingVertical: SPACING.xs }, legendItem: { marginRight: SPACING.sm } });
