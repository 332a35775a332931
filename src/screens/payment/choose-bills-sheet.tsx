import type { ReactNode } from 'react';
import type { OpenDebit } from '../../books/payments/payment-queries';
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
import type { ChoiceInput } from './payment-form-values';
import type { PaymentEditor } from './use-payment-editor';

interface ChooseBillsSheetProps {
  editor: PaymentEditor;
  debits: OpenDebit[];
  onClose: () => void;
}

export function ChooseBillsSheet({ editor, debits, onClose }: ChooseBillsSheetProps): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const today = useToday();
  const { plan } = editor;
  const choices = editor.values.choices ?? [];
  const setChoices = (newChoices: ChoiceInput[]): void => editor.changeValues({ choices: newChoices });

  function toggleChoice(debitId: number, isChosen: boolean): void {
    setChoices(
      isChosen ? [...choices, { debitId, amount: null }] : choices.filter((choice) => choice.debitId !== debitId),
    );
  }

  function setChosenAmount(debitId: number, amount: string): void {
    setChoices(choices.map((choice) => (choice.debitId === debitId ? { debitId, amount } : choice)));
  }

  function selectOldestFirst(): void {
    setChoices([]);
    onClose();
  }

  function renderDebit(debit: OpenDebit): ReactNode {
    const isOwn = ({ debitId }: { debitId: number }): boolean => debitId === debit.id;
    const choice = choices.find(isOwn);
    const chosenAmount = plan.choices.find(isOwn)?.amount ?? 0;
    const paidAmount = plan.paidParts.find(isOwn)?.amount ?? 0;
    return (
      <>
        <CheckRow
          title={getEntryTitle(t, debit)}
          subtitle={joinDetails(
            formatShortDate(t, debit.date, today),
            t('balance.amountLeft', { amount: formatMoney(debit.openAmount, currency) }),
          )}
          value={choice !== undefined}
          onChange={(isChosen) => toggleChoice(debit.id, isChosen)}
        />
        {choice && (
          <Toolbar>
            <TextField
              label={t('payment.choice', { title: getEntryTitle(t, debit) })}
              prefix={getCurrencyPrefix(currency)}
              inputMode="decimal"
              value={choice.amount ?? formatMoneyInput(paidAmount, currency)}
              hint={
                paidAmount < chosenAmount
                  ? t('payment.shrunkChoice', { amount: formatMoney(paidAmount, currency) })
                  : undefined
              }
              onChangeText={(text) => setChosenAmount(debit.id, text)}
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
        header={<Caption>{t('payment.chooseHint', { amount: formatMoney(plan.amount, currency) })}</Caption>}
      />
    </Sheet>
  );
}
