import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { closeDay } from '../../books/closing/close-commands';
import type { CloseState } from '../../books/closing/close-queries';
import { sumDayTotals } from '../../domain/day-close';
import { parseMoney } from '../../domain/money';
import { formatWeekdayDate } from '../../text/format-date';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Disclosure } from '../../ui/disclosure';
import { FormTextField } from '../../ui/fields/form-fields';
import { RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useTranslator } from '../../ui/use-translator';
import { FormScreen } from '../common/form-containers';
import { MoneyField } from '../common/money-field';
import { useCurrency, useToday } from '../common/services';
import { useFormAction } from '../common/use-action';
import { useFormDraft, useRestoredDraft } from '../common/use-draft';
import { RoundRow } from '../rounds/round-row';
import { useAppNavigation } from '../routes';
import { CashCountFields } from './cash-count-fields';
import { buildCloseValues, type CloseValues, parseAmountOrZero } from './close-form-values';
import { CollectorRows } from './collector-rows';
import { EarlierDaysChoice } from './earlier-days-choice';
import { HandoverTable } from './handover-table';
import { ReopenedCounts } from './stored-close';
import { useWaitingBillsNotice } from './use-waiting-bills-notice';

export function CloseForm({ state }: { state: CloseState }): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const today = useToday();
  const waitingBillsNotice = useWaitingBillsNotice();
  const [isConfirming, setIsConfirming] = useState(false);
  const { date } = state;
  const dateText = formatWeekdayDate(t, date, today);

  const defaultValues = buildCloseValues(state.defaults, currency);
  const initialValues = { ...defaultValues, ...useRestoredDraft<Partial<CloseValues>>() };
  const form = useForm({ defaultValues });
  const draft = useFormDraft(form);
  const includesEarlierDays = useWatch({ control: form.control, name: 'includesEarlierDays' });
  const earlierDays = includesEarlierDays ? state.earlierDays : [];
  const totals = sumDayTotals([...earlierDays, state].map((day) => day.totals));

  const action = useFormAction(form, {
    execute: (values) =>
      draft.write(closeDay, {
        date,
        confirmedTotals: state.totals,
        earlierDays,
        openingCash: parseAmountOrZero(values.openingCash, currency, 'openingCash'),
        bankedCash: parseAmountOrZero(values.bankedCash, currency, 'bankedCash'),
        countedCash: parseMoney(values.countedCash, currency, 'countedCash'),
        retainedCash: parseAmountOrZero(values.retainedCash, currency, 'retainedCash'),
        note: values.note,
      }),
  });

  function getSubmitLabel(): string {
    if (earlierDays.length > 0) return t('closing.closeDays', { count: earlierDays.length + 1 });
    return date === today ? t('closing.closeDay') : t('closing.closeDate', { date: dateText });
  }

  function confirmClose(): void {
    setIsConfirming(false);
    action.run();
  }

  return (
    <FormScreen
      title={t('closing.title')}
      subtitle={dateText}
      form={form}
      action={state.hasTrade ? action : { ...action, run: () => setIsConfirming(true) }}
      submitLabel={getSubmitLabel()}
    >
      <RowGroup>
        {state.earlierDays.length > 0 && <EarlierDaysChoice form={form} days={state.earlierDays} />}
        {waitingBillsNotice && <ListRow {...waitingBillsNotice} />}
        {state.openRounds.map((round) => (
          <RoundRow key={round.id} round={round} />
        ))}
      </RowGroup>
      <HandoverTable totals={totals} />
      <CollectorRows
        rounds={state.savedRounds.filter((round) => includesEarlierDays || round.date === date)}
        difference={null}
      />
      <CashCountFields form={form} totals={totals} />
      <Disclosure
        label={t('closing.moreFields')}
        isInitiallyOpen={initialValues.retainedCash !== '' || initialValues.note !== ''}
      >
        <MoneyField
          form={form}
          name="retainedCash"
          label={t('closing.retainedCash')}
          hint={t('closing.retainedCashHint')}
        />
        <FormTextField form={form} name="note" label={t('common.note')} />
      </Disclosure>
      <Button
        variant="secondary"
        icon={Wallet}
        label={t('closing.addExpense')}
        onPress={() => navigation.navigate('ExpenseForm', { date })}
      />
      <ReopenedCounts counts={state.reopenedCounts} />
      {isConfirming && (
        <ConfirmSheet
          title={t('closing.noTradeTitle', { date: dateText })}
          message={t('closing.noTradeMessage')}
          confirmLabel={t('closing.noTradeConfirm')}
          onConfirm={confirmClose}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </FormScreen>
  );
}
