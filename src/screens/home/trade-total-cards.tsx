import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TradeTotals } from '../../books/entries/trade-totals';
import { Card, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useTranslator } from '../../ui/use-translator';
import { useTotalFormat } from './hidden-totals';

interface TradeTotalCardsProps {
  totals: TradeTotals;
  isHidden?: boolean;
  labels: Record<'sale' | 'payment', string>;
  onPress: (kind: 'sale' | 'payment') => void;
}

export function TradeTotalCards({ totals, isHidden = false, labels, onPress }: TradeTotalCardsProps): ReactNode {
  const t = useTranslator();
  const formatTotal = useTotalFormat(isHidden);
  const { sales, billCount, collections, paymentCount } = totals;
  const cards = [
    { kind: 'sale', tone: 'text', amount: sales, count: t('home.billCount', { count: billCount }) },
    { kind: 'payment', tone: 'success', amount: collections, count: t('home.paymentCount', { count: paymentCount }) },
  ] as const;
  return (
    <Row wraps gap="md">
      {cards.map(({ kind, tone, amount, count }) => (
        <Touchable key={kind} onPress={() => onPress(kind)} style={styles.card}>
          <Card gap="xs">
            <Caption>{labels[kind]}</Caption>
            <Text variant="figure" tone={tone}>
              {formatTotal(amount)}
            </Text>
            <Caption>{count}</Caption>
          </Card>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' } });
