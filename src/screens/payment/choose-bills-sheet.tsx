import { type ReactNode, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import type { OpenDebit } from '../../books/payments/payment-queries';
import { type Money, parseMoney } from '../../domain/money';
import { tryParse } from '../../domain/violation';
import { sumBy } from '../../lib/collections';
import { getEntryTitle } from '../../text/entries';
import { formatShortDate } from '../../text/format-date';
import { formatMoney, formatMoneyInput, getCurrencyPrefix } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { Button, ButtonRow } from '../../ui/button';
import { TextField } from '../../ui/fields/text-field';
import { List } from '../../ui/list';
import { Toolbar } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { Caption } from '../../ui/text';
import { CheckRow } from '../../ui/toggle-row';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency, useToday } from '../common/services';
import type { ChoiceInput, PaymentFormValues } from './payment-form-values';

interface ChooseBillsSheetProps {
  form: UseFormReturn<PaymentFormValues>;
  debits: OpenDebit[];
  /** Whether the payment's amount is only a suggestion, which then follows the sum of the chosen bills. */
  isAmountSuggested: boolean;
  onClose: () => void;
}

export function ChooseBillsSheet({ form, debits, isAmountSuggested, onClose }: ChooseBillsSheetProps): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const today = useToday();
  const choices = useWatch({ control: form.control, name: 'choices' }) ?? [];
  const [followsChoices] = useState(isAmountSuggested);

  const readAmount = (text: string): Money => tryParse(() => parseMoney(text, currency, 'amount')) ?? 0;
  const sumChoices = (items: ChoiceInput[]): Money => sumBy(items, (choice) => readAmount(choice.amount));

  function setChoices(newChoices: ChoiceInput[]): void {
    form.clearErrors('choices');
    form.setValue('choices', newChoices, { shouldDirty: true });
    if (followsChoices && newChoices.length > 0) {
      form.resetField('amount', { defaultValue: formatMoneyInput(sumChoices(newChoices), currency) });
    }
  }

  /** A null `amount` removes the choice. */
  function setChoice(debitId: number, amount: string | null): void {
    const others = choices.filter((choice) => choice.debitId !== debitId);
    setChoices(amount === null ? others : [...others, { debitId, amount }]);
  }

  function getInitialAmount({ openAmount }: OpenDebit): string {
    const unassigned = readAmount(form.getValues('amount')) - sumChoices(choices);
    return formatMoneyInput(
      followsChoices || unassigned <= 0 ? openAmount : Math.min(openAmount, unassigned),
      currency,
    );
  }

  function selectOldestFirst(): void {
    setChoices([]);
    onClose();
  }

  function renderDebit(debit: OpenDebit): ReactNode {
    const choice = choices.find(({ debitId }) => debitId === debit.id);
    return (
      <>
        <CheckRow
          title={getEntryTitle(t, debit)}
          subtitle={joinDetails(
            formatShortDate(t, debit.date, today),
            t('balance.amountLeft', { amount: formatMoney(debit.openAmount, currency) }),
          )}
          value={choice !== undefined}
          onChange={(isChosen) => setChoice(debit.id, isChosen ? getInitialAmount(debit) : null)}
        />
        {choice && (
          <Toolbar>
            <TextField
              label={t('payment.choice', { title: getEntryTitle(t, debit) })}
              prefix={getCurrencyPrefix(currency)}
              inputMode="decimal"
              value={choice.amount}
              onChangeText={(text) => setChoice(debit.id, text)}
            />
          </Toolbar>
        )}
      </>
    );
  }

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={t('payment.oldestFirst')} onPress={selectOldestFirst} />
      <Button label={t('common.done')} onPress={onClose} />
    </ButtonRow>
  );
  return (
    <Sheet title={t('payment.chooseTitle')} scrolls={false} footer={footer} onClose={onClose}>
      <List
        items={debits}
        getKey={(debit) => debit.id}
        renderItem={renderDebit}
        header={<Caption>{t('payment.chooseHint')}</Caption>}
      />
    </Sheet>
  );
}
