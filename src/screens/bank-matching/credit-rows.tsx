import type { ReactNode } from 'react';
import type { CreditMatch } from '../../importing/bank/match-credits';
import type { Statement } from '../../importing/bank/read-statement';
import { formatShortDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { Card, RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Caption, Text } from '../../ui/text';
import { CheckRow } from '../../ui/toggle-row';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency, useToday } from '../common/services';
import { renderOptionRows } from '../importing/option-rows';
import type { OptionsState } from '../importing/use-reading';
import { describeBankPayment } from './match-wording';

export function StatementSummary({ statement, ...optionsState }: OptionsState & { statement: Statement }): ReactNode {
  const t = useTranslator();
  const { source, records, amount } = statement;
  return (
    <>
      <Card gap="xs">
        <Caption>{t('bankMatching.summary')}</Caption>
        <Text variant="figure">
          {joinDetails(t('bankMatching.credits', { count: records.length }), formatMoney(amount, source.currency))}
        </Text>
        {records.length === 0 && <Caption>{t('bankMatching.noCreditsHint')}</Caption>}
      </Card>
      <RowGroup>{renderOptionRows(t, source, optionsState)}</RowGroup>
    </>
  );
}

interface CreditRowProps {
  match: CreditMatch;
  /** Applies to a proposed match. */
  isTicked: boolean;
  onPress: () => void;
}

export function CreditRow({ match, isTicked, onPress }: CreditRowProps): ReactNode {
  const t = useTranslator();
  const today = useToday();
  const { narration } = match.credit;
  const amount = formatMoney(match.credit.amount, useCurrency());
  const date = formatShortDate(t, match.credit.date, today);

  if (match.status === 'unmatched') {
    const action = match.candidates.length === 0 ? t('bankMatching.addPayment') : t('bankMatching.choosePayment');
    const detail = (
      <Text variant="label" tone="primary" align="right">
        {action}
      </Text>
    );
    return <ListRow title={date} subtitle={narration} value={amount} detail={detail} onPress={onPress} />;
  }

  const { payment, basis, status } = match;
  const details = `${describeBankPayment(t, payment, today)}\n${t('bankMatching.bankLine', { details: joinDetails(date, narration) })}`;
  if (status === 'recorded')
    return <ListRow title={payment.customerName} subtitle={details} value={amount} valueTone="muted" />;
  const subtitle = `${details}\n${t(`bankMatching.bases.${basis}`)}`;
  return (
    <CheckRow
      title={joinDetails(amount, payment.customerName)}
      subtitle={subtitle}
      value={isTicked}
      onChange={onPress}
    />
  );
}
