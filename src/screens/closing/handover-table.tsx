import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { buildHandover, type DayTotals } from '../../domain/day-close';
import { formatMoney } from '../../text/format-money';
import { Card } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { SPACING, useColors } from '../../ui/theme';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency } from '../common/services';

const METHODS = ['cash', 'cheque', 'transfer', 'total'] as const;
const PLACES = ['field', 'office', 'total'] as const;
/** Laid out by column, so that each is as wide as its widest figure. A table wider than the screen scrolls. */
export function HandoverTable({ totals }: { totals: DayTotals }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const cellStyle = [styles.cell, { borderTopColor: useColors().line }];
  const handover = buildHandover(totals);
  const getMethodLabel = (method: (typeof METHODS)[number]): string =>
    t(method === 'total' ? 'common.total' : `methods.${method}`);
  const getPlaceLabel = (place: (typeof PLACES)[number]): string =>
    t(place === 'total' ? 'common.total' : `places.${place}`);

  return (
    <Card style={styles.card}>
      <ScrollView horizontal persistentScrollbar contentContainerStyle={styles.grow}>
        <View style={styles.grow}>
          <Caption style={styles.heading}>{t('closing.handover')}</Caption>
          {METHODS.map((method) => (
            <View key={method} aria-hidden style={cellStyle}>
              <Text variant={method === 'total' ? 'strong' : 'body'}>{getMethodLabel(method)}</Text>
            </View>
          ))}
        </View>
        {PLACES.map((place) => (
          <View key={place} role="list" style={styles.grow}>
            <Caption aria-hidden align="right" style={[styles.heading, styles.figure]}>
              {getPlaceLabel(place)}
            </Caption>
            {METHODS.map((method) => {
              const isGrandTotal = method === 'total' && place === 'total';
              const amount = formatMoney(handover[method][place], currency, { omitsSymbol: !isGrandTotal });
              const label = t('closing.handoverCell', {
                method: getMethodLabel(method),
                place: getPlaceLabel(place),
                amount,
              });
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
