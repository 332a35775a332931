import type { Dispatch, ReactNode } from 'react';
import type { RoundStop } from '../../books/collect/round-stops';
import type { PaymentMethod } from '../../domain/entry';
import { formatMoney, formatMoneyInput } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { LAYOUT, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { RowKeypad } from '../common/row-keypad';
import { useBusinessState, usePorts } from '../common/services';
import { calculateSheetTotals, getFullAmount, sumOtherRows } from './parse-sheet';
import { getStopInput, NEXT_METHODS, type SheetAction, type SheetEditor } from './sheet-editor';

const DIGIT_ROWS = [
  ['1', '2', '3', 'backspace'],
  ['4', '5', '6', 'full'],
  ['7', '8', '9', 'method'],
];
const KEYS = [...DIGIT_ROWS, ['.', '0', '00', 'next']];
const KEYS_WITH_CRATES = [...DIGIT_ROWS, ['.', '0', 'crates', 'next']];

interface SheetKeypadProps {
  stops: RoundStop[];
  editor: SheetEditor;
  dispatch: Dispatch<SheetAction>;
}

/** The running totals and the keys. */
export function SheetKeypad({ stops, editor, dispatch }: SheetKeypadProps): ReactNode {
  const t = useTranslator();
  const { business, currency } = useBusinessState();
  const { haptics } = usePorts();
  const { stopNumber } = editor.active;
  const activeStop = stops[stopNumber - 1];
  const fullAmount = activeStop ? getFullAmount(activeStop, sumOtherRows(activeStop, stops, editor, currency)) : 0;
  const nextMethod = NEXT_METHODS[getStopInput(editor, stopNumber).method];
  const totals = calculateSheetTotals(editor, currency);
  const describeTotal = (method: PaymentMethod): string | false =>
    totals[method] > 0 &&
    t('common.labelledValue', { label: t(`rounds.keys.${method}`), value: formatMoney(totals[method], currency) });

  function pressKey(key: string): void {
    haptics.playFeedback('keyPress');
    if (key === 'full') dispatch({ type: 'fillAmount', text: formatMoneyInput(fullAmount, currency) });
    else dispatch({ type: 'pressKey', key, stopCount: stops.length });
  }

  return (
    <>
      <Row accessible>
        <Text variant="barCaption" tone="muted" style={LAYOUT.fill}>
          {joinDetails(
            t('rounds.paidCount', { count: totals.paidCount }),
            describeTotal('transfer'),
            describeTotal('cheque'),
          )}
        </Text>
        <Text variant="barCaption" tone="muted">
          {t('rounds.keys.cash')}
        </Text>
        <Text variant="title">{formatMoney(totals.cash, currency)}</Text>
      </Row>
      <RowKeypad
        layout={business.tracksCrates ? KEYS_WITH_CRATES : KEYS}
        keyLabels={{
          full: t('rounds.keys.full'),
          method: t(`rounds.keys.${nextMethod}`),
          crates: t('rounds.keys.crates'),
        }}
        disabled={!activeStop}
        disabledKeys={fullAmount === 0 ? ['full'] : undefined}
        onKeyPress={pressKey}
      />
    </>
  );
}
