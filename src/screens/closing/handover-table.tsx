import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { buildHandover, type DayTotals } from '../../domain/day-close';
import { CLOSING_TEXT } from '../../text/closing';
import { COMMON_TEXT } from '../../text/common';
import { METHOD_LABELS, PLACE_LABELS } from '../../text/entries';
import { formatMoney } from '../../text/format-money';
import { Card } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { SPACING, useColors } from '../../ui/theme';
import { useCurrency } from '../common/services';

const METHODS = ['cash', 'cheque', 'transfer', 'total'] as const;
const PLACES = ['field', 'office', 'total'] as const;
const LABELS = { ...METHOD_LABELS, ...PLACE_LABELS, total: COMMON_TEXT.total };

/** Laid out by column, so that each is as wide as its widest figure. A table wider than the screen scrolls. */
export function HandoverTable({ totals }: { totals: DayTotals }): ReactNode {
  const currency = useCurrency();
  const cellStyle = [styles.cell, { borderTopColor: useColors().line }];
  const handover = buildHandover(totals);

  return (
    <Card style={styles.card}>
      <ScrollView horizontal persistentScrollbar tabIndex={0} contentContainerStyle={styles.grow}>
        <View style={styles.grow}>
          <Caption style={styles.heading}>{CLOSING_TEXT.handover}</Caption>
          {METHODS.map((method) => (
            <View key={method} aria-hidden style={cellStyle}>
              <Text variant={method === 'total' ? 'strong' : 'body'}>{LABELS[method]}</Text>
            </View>
          ))}
        </View>
        {PLACES.map((place) => (
          <View key={place} role="list" style={styles.grow}>
            <Caption aria-hidden align="right" style={[styles.heading, styles.figure]}>
              {LABELS[place]}
            </Caption>
            {METHODS.map((method) => {
              const isGrandTotal = method === 'total' && place === 'total';
              const amount = formatMoney(handover[method][place], currency, { omitsSymbol: !isGrandTotal });
              const label = CLOSING_TEXT.describeHandoverCell(LABELS[method], LABELS[place], amount);
              return (
                <View key={method} accessible role="listitem" aria-label={label} style={cellStyle}>
                  <Text variant={method === 'total' ? 'strong' : 'body'} align="right" style={styles.figure}>
                    {amount}
                  </Text>
                </View>
              );
            })}
          </View>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
  grow: { flexGrow: 1 },
  heading: { paddingBottom: SPACING.sm },
  cell: { borderTopWidth: 1, paddingVertical: SPACING.sm },
  figure: { paddingLeft: SPACING.sm },
});
