import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCell } from '../../reports/format-cell';
import type { Report } from '../../reports/report';
import { AgingBar } from '../../ui/aging-bar';
import { Card, LAYOUT, Row } from '../../ui/layout';
import { Swatch } from '../../ui/swatch';
import { Caption, Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency } from '../common/services';

export function SummaryCard({ report: { headline, subheadline, figures, aging } }: { report: Report }): ReactNode {
  const t = useTranslator();
  const colors = useColors();
  const currency = useCurrency();
  return (
    <Card>
      {headline && (
        <View accessible>
          <Caption>{headline.label}</Caption>
          <Text variant="display">{formatCell(t, headline.cell, currency, 'screen')}</Text>
        </View>
      )}
      {subheadline && (
        <View accessible>
          <Caption>{subheadline.label}</Caption>
          <Text variant="figure" tone="primary">
            {formatCell(t, subheadline.cell, currency, 'screen')}
          </Text>
        </View>
      )}
      {aging && <AgingBar aging={aging} />}
      {figures.map(({ label, cell, bucket }, index) => (
        <Fragment key={label}>
          {index > 0 && <View style={[styles.rule, { backgroundColor: colors.line }]} />}
          <Row accessible wraps>
            {bucket !== undefined && <Swatch style={{ backgroundColor: colors.aging[bucket] }} />}
            <Text style={LAYOUT.shrink}>{label}</Text>
            <Text align="right" style={LAYOUT.grow}>
              {formatCell(t, cell, currency, 'screen')}
            </Text>
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ rule: { height: 1 } });
