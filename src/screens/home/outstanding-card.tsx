import type { ReactNode } from 'react';
import type { HomeSummary } from '../../books/home/home-summary';
import { sumOverdue } from '../../domain/aging';
import { formatMoney } from '../../text/format-money';
import { AgingBar } from '../../ui/aging-bar';
import { Hero, HeroFigure } from '../../ui/hero';
import { Column, LAYOUT, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency } from '../common/services';

export function OutstandingCard({ summary, onPress }: { summary: HomeSummary; onPress: () => void }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const overdue = sumOverdue(summary.aging);
  return (
    <Hero>
      <Touchable onPress={onPress}>
        <Column gap="xs">
          <HeroFigure label={t('home.outstanding')} value={formatMoney(summary.outstanding, currency)} />
          <AgingBar aging={summary.aging} />
          {overdue > 0 ? (
            <Row wraps>
              <Text variant="strong" tone="danger" style={LAYOUT.grow}>
                {t('balance.amountOverdue', { amount: formatMoney(overdue, currency) })}
              </Text>
              <Caption>{t('home.customerCount', { count: summary.overdueCustomerCount })}</Caption>
            </Row>
          ) : (
            <Caption>{t('home.nothingOverdue')}</Caption>
          )}
          {summary.advances > 0 && (
            <Caption>{t('home.advances', { amount: formatMoney(summary.advances, currency) })}</Caption>
          )}
        </Column>
      </Touchable>
    </Hero>
  );
}
