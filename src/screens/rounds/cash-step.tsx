import { usePreventRemove } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type Dispatch, type ReactNode, useState } from 'react';
import { saveRound } from '../../books/collect/round-commands';
import { calculateRoundDifference, type RoundTally } from '../../books/collect/round-queries';
import type { IsoDate } from '../../domain/date';
import { parseMoney } from '../../domain/money';
import { encodePreset, type LabelCode } from '../../domain/presets';
import { tryParse } from '../../domain/violation';
import { describeCashDifference, getCurrencyPrefix } from '../../text/format-money';
import { formatLabel } from '../../text/presets';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chips';
import { TextField } from '../../ui/fields/text-field';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Caption, Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { getDifferenceTone } from '../common/difference-tone';
import { FailureNotice } from '../common/failure-notice';
import { HeaderDateField } from '../common/header-date-field';
import { useCurrency } from '../common/services';
import { useAction, useDismissOnChange } from '../common/use-action';
import type { Draft } from '../common/use-draft';
import { calculateSheetTotals, getExpenseField, parseSheet } from './parse-sheet';
import type { ExpenseText, SheetAction, SheetEditor } from './sheet-editor';
import { TallyRows } from './tally-rows';

const EXPENSE_CATEGORIES = (['fuel', 'transport', 'labour', 'ice', 'otherCharges'] satisfies LabelCode[]).map(
  encodePreset,
);
const NEW_EXPENSE: ExpenseText = { category: encodePreset('fuel'), amount: '' };

interface AmountFieldProps {
  label: string;
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

function AmountField(props: AmountFieldProps): ReactNode {
  return <TextField inputMode="decimal" variant="figure" prefix={getCurrencyPrefix(useCurrency())} {...props} />;
}

interface CashStepProps {
  round: RoundTally;
  defaultDate: IsoDate;
  editor: SheetEditor;
  dispatch: Dispatch<SheetAction>;
  draft: Draft;
  onBack: () => void;
}

/** The collector's expenses and the cash that they hand over, and the one Save of the whole round. */
export function CashStep({ round, defaultDate, editor, dispatch, draft, onBack }: CashStepProps): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const [errors, setErrors] = useState<Record<string, string>>({});
  const { expenses } = editor;
  const date = editor.date ?? defaultDate;
  const action = useAction({
    isSingleUse: true,
    execute: async (_: void, decisions) =>
      draft.write(saveRound, round.id, { ...parseSheet(editor, currency), date, decisions }),
    showFieldError(field, message) {
      setErrors({ [field]: message });
      return field === 'handedCash' || expenses.some((_, index) => field === getExpenseField(index));
    },
  });
  useDismissOnChange(action, date);
  usePreventRemove(true, onBack);

  function changeHandover(changes: Partial<Pick<SheetEditor, 'expenses' | 'handedCash' | 'date'>>): void {
    setErrors({});
    dispatch({ type: 'changeHandover', changes });
  }

  function changeExpense(index: number, changes: Partial<ExpenseText>): void {
    changeHandover({
      expenses: expenses.map((expense, other) => (other === index ? { ...expense, ...changes } : expense)),
    });
  }

  const totals = calculateSheetTotals(editor, currency);
  const handedCash = tryParse(() => parseMoney(editor.handedCash, currency, 'handedCash'));
  const difference = calculateRoundDifference({ ...totals, handedCash });
  const footer = (
    <>
      <FailureNotice failure={action.failure} />
      {handedCash !== null && (
        <Text role="status" variant="figure" tone={getDifferenceTone(difference)} align="right">
          {describeCashDifference(t, difference, currency)}
        </Text>
      )}
      <Button label={t('rounds.save')} onPress={action.run} />
    </>
  );
  return (
    <Screen
      title={t('rounds.cashTitle', { collector: round.collector })}
      subtitle={t('rounds.paidCount', { count: totals.paidCount })}
      actions={<HeaderDateField value={date} onChange={(newDate) => changeHandover({ date: newDate })} />}
      footer={footer}
    >
      <TallyRows tally={totals} />
      {expenses.map(({ category, amount }, index) => (
        <Column key={index}>
          <AmountField
            label={t('rounds.expense', { category: formatLabel(t, category) })}
            value={amount}
            error={errors[getExpenseField(index)]}
            onChangeText={(text) => changeExpense(index, { amount: text })}
          />
          <ChipGroup
            scrolls
            label={t('expenses.category')}
            options={EXPENSE_CATEGORIES}
            value={category}
            getLabel={(option) => formatLabel(t, option)}
            onChange={(option) => changeExpense(index, { category: option })}
          />
        </Column>
      ))}
      {expenses.every(({ amount }) => amount !== '') && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('rounds.addExpense')}
          onPress={() => changeHandover({ expenses: [...expenses, NEW_EXPENSE] })}
        />
      )}
      <AmountField
        label={t('rounds.handedCash')}
        value={editor.handedCash}
        error={errors.handedCash}
        onChangeText={(text) => changeHandover({ handedCash: text })}
      />
      {handedCash !== null && difference !== 0 && <Caption>{t('rounds.shortfallHint')}</Caption>}
    </Screen>
  );
}
