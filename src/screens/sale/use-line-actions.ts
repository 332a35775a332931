import type { Path } from 'react-hook-form';
import type { ItemSuggestion } from '../../books/sales/item-suggestions';
import type { SaleLine } from '../../domain/sale-total';
import { RuleError } from '../../domain/violation';
import { formatMoneyInput } from '../../text/format-money';
import { describeViolation } from '../../text/violations';
import { useTranslator } from '../../ui/use-translator';
import { useBusinessState } from '../common/services';
import { type ItemChoice, parseLines, type SaleFormProps, type SaleFormValues, selectDraft } from './sale-form-values';

interface LineActions {
  /** Sets the draft's item, with its last rate. */
  selectItem: (item: ItemChoice & Partial<ItemSuggestion>) => void;
  addLine: () => void;
  editFinishedLine: (index: number) => void;
  removeFinishedLine: (index: number) => void;
  discardDraft: () => void;
}

export function useLineActions({ form, keypad }: SaleFormProps): LineActions {
  const t = useTranslator();
  const { business, currency } = useBusinessState();

  function updateDraft(changes: Partial<SaleFormValues>): void {
    form.clearErrors();
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as keyof SaleFormValues, value, { shouldDirty: true });
    }
    keypad.activateField(changes.unit === null ? 'amount' : 'quantity');
  }

  function openLine(lines: SaleLine[], index: number): void {
    updateDraft(selectDraft(lines, index, { currency, unit: business.units[0] }));
  }

  /** Returns null, and shows the error beside its field, if the draft is incomplete. */
  function finishDraft(): SaleLine[] | null {
    try {
      return parseLines(form.getValues(), currency);
    } catch (error) {
      if (!(error instanceof RuleError)) throw error;
      const message = describeViolation(t, error.violation, currency);
      form.setError(error.field as Path<SaleFormValues>, { message }, { shouldFocus: true });
      return null;
    }
  }

  return {
    selectItem({ name, unit, recentLines }) {
      const draft = form.getValues();
      const keepsRate = draft.item === '' ? draft.rate !== '' : draft.item === name && draft.unit === unit;
      const rate = keepsRate ? draft.rate : formatMoneyInput(recentLines?.[0]?.rate ?? null, currency);
      updateDraft({ item: name, unit, rate });
    },
    addLine() {
      const lines = finishDraft();
      if (lines) openLine(lines, lines.length);
    },
    editFinishedLine(index) {
      const { finishedLines, draftIndex } = form.getValues();
      const lines = finishDraft();
      if (!lines) return;
      const isAfterDraft = lines.length > finishedLines.length && index >= draftIndex;
      openLine(lines, isAfterDraft ? index + 1 : index);
    },
    removeFinishedLine(index) {
      const { finishedLines, draftIndex } = form.getValues();
      const remaining = finishedLines.filter((_, otherIndex) => otherIndex !== index);
      form.setValue('finishedLines', remaining, { shouldDirty: true });
      if (index < draftIndex) form.setValue('draftIndex', draftIndex - 1);
    },
    discardDraft() {
      const lines = form.getValues('finishedLines');
      openLine(lines, lines.length);
    },
  };
}
