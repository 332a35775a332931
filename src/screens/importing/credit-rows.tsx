import type { ReactNode } from 'react';
import type { CreditMatch } from '../../importing/bank/match-credits';
import type { Statement } from '../../importing/bank/read-credits';
import { BANK_MATCHING_TEXT, describeBankPayment } from '../../text/bank-matching';
import { formatShortDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { Card, RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Caption, Text } from '../../ui/text';
import { CheckRow } from '../../ui/toggle-row';
import { useCurrency, useToday } from '../common/services';
import { renderOptionRows } from './option-rows';
import type { OptionsState } from './use-reading';

export function StatementSummary({ statement, ...optionsState }: OptionsState & { statement: Statement }): ReactNode {
  const { source, records, amount } = statement;
  return (
    <>
      <Card gap="xs">
        <Caption>{BANK_MATCHING_TEXT.summary}</Caption>
        <Text variant="figure">
          {joinDetails(BANK_MATCHING_TEXT.describeCredits(records.length), formatMoney(amount, source.currency))}
        </Text>
        {records.length === 0 && <Caption>{BANK_MATCHING_TEXT.noCreditsHint}</Caption>}
      </Card>
      <RowGroup>{renderOptionRows(source, optionsState)}</RowGroup>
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
  const today = useToday();
  const { narration } = match.credit;
  const amount = formatMoney(match.credit.amount, useCurrency());
  const date = formatShortDate(match.credit.date, today);

  if (match.status === 'unmatched') {
    const action = match.candidates.length === 0 ? BANK_MATCHING_TEXT.addPayment : BANK_MATCHING_TEXT.choosePayment;
    const detail = (
      <Text variant="label" tone="primary" align="right">
        {action}
      </Text>
    );
    return <ListRow title={date} subtitle={narration} value={amount} detail={detail} onPress={onPress} />;
  }

  const { payment, basis, status } = match;
  const details = `${describeBankPayment(payment, today)}\n${BANK_MATCHING_TEXT.describeBankLine(joinDetails(date, narration))}`;
  if (status === 'recorded')
    return <ListRow title={payment.customerName} subtitle={details} value={amount} valueTone="muted" />;
  const subtitle = `${details}\n${BANK_MATCHING_TEXT.bases[basis]}`;
  return (
    <CheckRow
      title={joinDetails(amount, payment.customerName)}
      subtitle={subtitle}
      value={isTicked}
      onChange={onPress}
    />
  );
}
