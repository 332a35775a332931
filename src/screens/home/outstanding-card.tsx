import type { ReactNode } from 'react';
import type { HomeSummary } from '../../books/home/home-summary';
import { sumOverdue } from '../../domain/aging';
import { describeAmountOverdue } from '../../text/entries';
import { formatMoney } from '../../text/format-money';
import { HOME_TEXT } from '../../text/home';
import { AgingBar } from '../../ui/aging-bar';
import { Card, LAYOUT, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useCurrency } from '../common/services';

export function OutstandingCard({ summary, onPress }: { summary: HomeSummary; onPress: () => void }): ReactNode {
  const currency = useCurrency();
  const overdue = sumOverdue(summary.aging);
  return (
    <Touchable onPress={onPress}>
      <Card gap="xs">
        <Caption>{HOME_TEXT.outstanding}</Caption>
        <Text variant="display">{formatMoney(summary.outstanding, currency)}</Text>
        <AgingBar aging={summary.aging} />
        {overdue > 0 ? (
          <Row wraps>
            <Text variant="strong" tone="danger" style={LAYOUT.grow}>
              {describeAmountOverdue(formatMoney(overdue, currency))}
            </Text>
            <Caption>{HOME_TEXT.describeCustomerCount(summary.overdueCustomerCount)}</Caption>
          </Row>
        ) : (
          <Caption>{HOME_TEXT.nothingOverdue}</Caption>
        )}
        {summary.advances > 0 && (
          <Caption>{HOME_TEXT.describeAdvances(formatMoney(summary.advances, currency))}</Caption>
        )}
      </Card>
    </Touchable>
  );
}
