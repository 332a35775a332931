import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SaleFormData } from '../../books/sales/sale-form-data';
import { COUNTER_METHODS, type CounterMethod, type PaidNow } from '../../domain/sale-terms';
import { formatInlineDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { BarButton } from '../../ui/bar-buttons';
import { Keypad } from '../../ui/keypad';
import { OPERATOR_KEYS } from '../../ui/keypad-input';
import { LAYOUT } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useRouteState } from '../../ui/use-route-state';
import { useTranslator } from '../../ui/use-translator';
import { useBusiness, useCurrency, usePorts, useToday } from '../common/services';
import { BillMenu } from './bill-menu';
import type { EditorDispatch, EditorProps } from './editor-input';
import { NARROW_SCREEN_WIDTH } from './line-chips';
import type { BillPreview } from './parse-bill';

/** Below this usable height, a row of its own for the total would leave no room for a line of the bill or a warning. */
const SHORT_SCREEN_HEIGHT = 660;

const DIGIT_ROWS = [
  ['1', '2', '3', 'backspace'],
  ['4', '5', '6', '×'],
  ['7', '8', '9', '+'],
];
const QUANTITY_KEYS = [...DIGIT_ROWS, ['.', '0', '−', 'next']];
const AMOUNT_KEYS = [...DIGIT_ROWS, ['.', '0', '00', 'next']];

function SaleKeypad({ isQuantity, dispatch }: { isQuantity: boolean; dispatch: EditorDispatch }): ReactNode {
  const { haptics } = usePorts();

  function pressKey(key: string): void {
    haptics.playFeedback('keyPress');
    dispatch({ type: 'pressKey', key });
  }

  return (
    <Keypad
      layout={isQuantity ? QUANTITY_KEYS : AMOUNT_KEYS}
      disabledKeys={isQuantity ? undefined : OPERATOR_KEYS}
      onKeyPress={pressKey}
    />
  );
}

interface PaidNowButtonProps {
  paidNow: PaidNow | null;
  isNarrow: boolean;
  style: ViewStyle;
  dispatch: EditorDispatch;
}

function PaidNowButton({ paidNow, isNarrow, style, dispatch }: PaidNowButtonProps): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const label = paidNow ? formatMoney(paidNow.amount, currency) : t('sale.paidNow');
  const method = paidNow ? t(`sale.paidBy.${paidNow.method}`) : undefined;
  return (
    <BarButton
      {...(isNarrow ? { detail: method ?? label } : { label, detail: method })}
      style={style}
      onPress={() => dispatch({ type: 'activateField', field: 'paidAmount' })}
    />
  );
}

/** A tap puts the keypad away, which shows the whole bill. */
function BillTotal({
  editor,
  dispatch,
  preview: { isWaiting, amounts, dueDate },
}: EditorProps & { preview: BillPreview }): ReactNode {
  const t = useTranslator();
  const today = useToday();
  const colors = useColors();
  const total = formatMoney(amounts?.amount ?? 0, useCurrency());
  const hasKeypad = editor.activeField !== null;
  const Chevron = hasKeypad ? ChevronDown : ChevronUp;
  const caption = joinDetails(
    editor.lines.length > 1 ? t('sale.lineCount', { count: editor.lines.length }) : t('common.total'),
    dueDate !== null && t('sale.dueDate', { date: formatInlineDate(t, dueDate, today) }),
  );
  return (
    <Touchable
      aria-expanded={!hasKeypad}
      accessibilityHint={t('sale.showBillHint')}
      onPress={() => dispatch({ type: hasKeypad ? 'hideKeypad' : 'returnToLine' })}
      style={styles.total}
    >
      {isWaiting ? (
        <Text variant="barAction" tone="warning" numberOfLines={1}>
          {t('sale.rateToFollow')}
        </Text>
      ) : (
        <Text
          variant="display"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={total.length > 9 ? styles.longFigure : styles.figure}
        >
          {total}
        </Text>
      )}
      <View style={styles.caption}>
        <Chevron size={16} color={colors.muted} />
        <Text variant="barCaption" tone="muted" align="right" style={LAYOUT.shrink}>
          {caption}
        </Text>
      </View>
    </Touchable>
  );
}

interface SaveButtonsProps {
  data: SaleFormData;
  /** `cashMethod` is null unless the bill is a cash sale. */
  onSave: (cashMethod: CounterMethod | null) => void;
}

/** A cash sale has a button for each way to pay, so that neither is assumed. */
function SaveButtons({ data, onSave }: SaveButtonsProps): ReactNode {
  const t = useTranslator();
  if (data.account) {
    const label = data.sale || data.waitingBill ? t('editing.save') : t('sale.save');
    return <BarButton isPrimary label={label} style={styles.save} onPress={() => onSave(null)} />;
  }
  return COUNTER_METHODS.map((method) => (
    <BarButton
      key={method}
      isPrimary={method === (data.cashMethod ?? method)}
      label={t(`sale.saveCashSale.${method}`)}
      style={styles.save}
      onPress={() => onSave(method)}
    />
  ));
}

/** The total, the actions and the keypad, none of which scrolls away. */
export function SaleFooter({
  editor,
  dispatch,
  data,
  preview,
  onSave,
}: EditorProps & SaveButtonsProps & { preview: BillPreview }): ReactNode {
  const t = useTranslator();
  const { tracksCrates } = useBusiness();
  const { width, height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  const [isMenuOpen, setIsMenuOpen] = useRouteState(false);
  const { activeField } = editor;
  const isCompact = activeField !== null && data.account !== null && height - top - bottom < SHORT_SCREEN_HEIGHT;

  // On a narrow screen, or with a third button, the total does not fit beside Paid now.
  const isTotalBesideSave = isCompact || (data.account !== null && (tracksCrates || width < NARROW_SCREEN_WIDTH));
  const paidNowStyle = isTotalBesideSave ? LAYOUT.fill : styles.paidNow;

  const options = (
    <>
      {data.account && !data.sale && !data.waitingBill && (
        <PaidNowButton
          paidNow={preview.paidNow}
          isNarrow={isCompact}
          style={isCompact ? styles.sideButton : paidNowStyle}
          dispatch={dispatch}
        />
      )}
      {tracksCrates && data.account && (
        <BarButton
          icon={Package}
          accessibilityLabel={t('crates.title')}
          style={isCompact && styles.sideButton}
          onPress={() => dispatch({ type: 'activateField', field: 'cratesOut' })}
        />
      )}
      <BarButton
        icon={Ellipsis}
        accessibilityLabel={t('sale.menu')}
        style={isCompact && styles.sideButton}
        onPress={() => setIsMenuOpen(true)}
      />
    </>
  );
  const total = <BillTotal editor={editor} dispatch={dispatch} preview={preview} />;
  return (
    <>
      {!isCompact && (
        <View style={styles.row}>
          {options}
          {!isTotalBesideSave && total}
        </View>
      )}
      {activeField !== null && (
        <View style={styles.keypadRow}>
          <View style={LAYOUT.fill}>
            <SaleKeypad isQuantity={activeField === 'quantity'} dispatch={dispatch} />
          </View>
          {isCompact && <View style={styles.side}>{options}</View>}
        </View>
      )}
      <View style={styles.row}>
        {isTotalBesideSave && total}
        <SaveButtons data={data} onSave={onSave} />
      </View>
      {isMenuOpen && <BillMenu editor={editor} dispatch={dispatch} data={data} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  keypadRow: { flexDirection: 'row', gap: SPACING.xs },
  side: { width: '19%', gap: SPACING.xs },
  sideButton: { flex: 1, paddingHorizontal: 0 },
  paidNow: { maxWidth: '40%' },
  save: { flex: 1, minHeight: 52 },
  total: { flex: 1.6, alignItems: 'flex-end', minHeight: 52 },
  figure: { fontSize: 27 },
  longFigure: { fontSize: 21 },
  caption: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
});
