import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { BankLine, BankPayment } from '../../books/imports/bank-matches';
import { listCandidates } from '../../importing/bank/candidates';
import type { LineMatch, Matching } from '../../importing/bank/match-statement';
import { reassignLine } from '../../importing/bank/reassign-line';
import { formatCustomerName } from '../../text/entries';
import { joinDetails } from '../../text/format-text';
import type { Translator } from '../../text/translator';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Section } from '../../ui/layout';
import { ListRow, type ListRowProps } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useBooks, useToday } from '../common/services';
import { useAction } from '../common/use-action';
import { CorrectionSheet } from '../corrections/correction-sheet';
import { useAppNavigation } from '../routes';
import { AddPaymentSheet } from './add-payment-sheet';
import { LineCard } from './line-row';
import { describeBankPayment, describeOutcome, getLineQuestion } from './match-wording';

const INITIAL_CANDIDATE_COUNT = 5;

interface LineSheetProps {
  matching: Matching;
  match: LineMatch;
  /** Called once the books have changed. */
  onSuccess: () => void;
  onClose: () => void;
}

/** Whether giving the line to `payment`, or to none, changes what anyone owes. */
function changesBalance(match: LineMatch, payment: BankPayment | null): boolean {
  const voidsPayment = match.status === 'recorded' && match.payment.isAdded === 1;
  return voidsPayment || !match.line.isCredit || payment?.chequeStatus === 'bounced';
}

function getReviewLabel(t: Translator, line: BankLine, payment: BankPayment | null): string {
  if (!payment) return t('bankMatching.removeMatch');
  if (!line.isCredit) return t('cheques.actions.bounce');
  return t(payment.chequeStatus === 'bounced' ? 'cheques.actions.present' : 'bankMatching.changeMatch');
}

function ReassignmentSheet({
  match,
  payment,
  ...callbacks
}: Omit<LineSheetProps, 'matching'> & { payment: BankPayment | null }): ReactNode {
  const label = getReviewLabel(useTranslator(), match.line, payment);
  const form = useForm();
  return (
    <CorrectionSheet
      draftKey="reassignLine"
      title={label}
      submitLabel={label}
      form={form}
      command={(tx, _, decisions) => reassignLine(tx, match, payment, decisions)}
      {...callbacks}
    >
      <LineCard line={match.line} />
    </CorrectionSheet>
  );
}

function PaymentRow({
  payment,
  ...props
}: Pick<ListRowProps, 'badge' | 'onPress'> & { payment: BankPayment }): ReactNode {
  const t = useTranslator();
  const details = joinDetails(describeBankPayment(t, payment, useToday()), payment.transferReference);
  return <ListRow title={formatCustomerName(t, payment)} subtitle={details} {...props} />;
}

/** Shows one line with its payment, and gives it to another payment, to a new one or to none. */
export function LineSheet({ matching, match, onSuccess, onClose }: LineSheetProps): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const navigation = useAppNavigation();
  const { status, line, payment: currentPayment } = match;
  const candidates = listCandidates(matching, match, useToday());
  const outcome = describeOutcome(t, match);
  const [shownCount, setShownCount] = useState(INITIAL_CANDIDATE_COUNT);
  const [review, setReview] = useState<{ payment: BankPayment | null } | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const action = useAction({
    isSingleUse: true,
    execute: (payment: BankPayment | null) => books.write(reassignLine, match, payment),
    onSuccess,
  });

  function selectPayment(payment: BankPayment | null): void {
    if (changesBalance(match, payment)) setReview({ payment });
    else action.run(payment);
  }

  function openPayment(entryId: number): void {
    onClose();
    navigation.navigate('Entry', { entryId });
  }

  const isNewMoney = status === 'unmatched' && candidates.length === 0;
  const footer = (
    <>
      <FailureNotice failure={action.failure} />
      {line.isCredit && (
        <Button
          variant={isNewMoney ? 'primary' : 'secondary'}
          label={t('bankMatching.addPayment')}
          onPress={() => setIsAdding(true)}
        />
      )}
    </>
  );

  return (
    <Sheet
      title={status === 'unmatched' ? getLineQuestion(t, line) : t('bankMatching.lineTitle')}
      footer={footer}
      onClose={onClose}
    >
      <LineCard line={line} />
      {outcome !== null && <Banner tone={status === 'reversed' ? 'warning' : 'muted'} message={outcome} />}
      {currentPayment && (
        <Section title={t('bankMatching.currentPayment')}>
          <PaymentRow payment={currentPayment} onPress={() => openPayment(currentPayment.id)} />
        </Section>
      )}
      {status === 'recorded' && currentPayment.lineDate !== null && (
        <Button variant="secondary" label={t('bankMatching.removeMatch')} onPress={() => selectPayment(null)} />
      )}
      <Section title={t(currentPayment ? 'bankMatching.otherCandidates' : 'bankMatching.candidates')}>
        {candidates.slice(0, shownCount).map(({ payment, likeness }) => (
          <PaymentRow
            key={payment.id}
            payment={payment}
            badge={likeness === 'amount' ? null : { label: t(`bankMatching.likeness.${likeness}`), tone: 'success' }}
            onPress={() => selectPayment(payment)}
          />
        ))}
      </Section>
      {candidates.length > shownCount && (
        <Button variant="link" label={t('bankMatching.moreCandidates')} onPress={() => setShownCount(4 * shownCount)} />
      )}
      {isNewMoney && <Text tone="muted">{t(line.isCredit ? 'bankMatching.noPayment' : 'bankMatching.noCheque')}</Text>}
      {review && <ReassignmentSheet {...review} match={match} onSuccess={onSuccess} onClose={() => setReview(null)} />}
      {isAdding && (
        <AddPaymentSheet matching={matching} match={match} onSuccess={onSuccess} onClose={() => setIsAdding(false)} />
      )}
    </Sheet>
  );
}
