import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ItemSuggestion } from '../../books/sales/item-suggestions';
import { hasCrates, NO_CRATES, parseCrateInput } from '../../domain/crates';
import type { Money } from '../../domain/money';
import { tryParse } from '../../domain/violation';
import { isPriced } from '../../domain/waiting-bill';
import { describeCrateCounts } from '../../text/crates';
import { describeLineQuantity } from '../../text/entries';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { formatLabel } from '../../text/presets';
import { IconButton } from '../../ui/button';
import { LAYOUT, RowGroup } from '../../ui/layout';
import { ScrollIntoView } from '../../ui/scroll-area';
import { Caption, Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency } from '../common/services';
import { type EditorLine, findMissingField } from './bill-editor';
import type { EditorDispatch, EditorProps } from './editor-input';
import { findLineWarning } from './item-history';
import { parseDiscount, parseLine } from './parse-bill';

interface LineRowProps {
  line: EditorLine;
  index: number;
  isOpen: boolean;
  items: ItemSuggestion[];
  dispatch: EditorDispatch;
}

function LineRow({ line, index, isOpen, items, dispatch }: LineRowProps): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const colors = useColors();
  const name = line.item === '' ? t('sale.noFish') : formatLabel(t, line.item);
  const parsed = tryParse(() => parseLine(line, currency));
  const problem = parsed
    ? findLineWarning(t, parsed, items, currency)
    : t(`sale.lineProblems.${findMissingField(line) ?? 'invalid'}`);
  const showsProblem = problem !== null && !isOpen;
  const details = joinDetails(
    parsed ? describeLineQuantity(t, parsed, currency) : line.pricing !== 'amount' && line.quantity,
    showsProblem && problem,
  );

  return (
    <ScrollIntoView isEnabled={isOpen}>
      <View style={[styles.row, isOpen && { backgroundColor: colors.primarySoft }]}>
        <Touchable onPress={() => dispatch({ type: 'openLine', index })} style={styles.line}>
          <View style={styles.labels}>
            <Text variant="strong">{name}</Text>
            {details !== '' && <Caption tone={showsProblem ? 'warning' : 'muted'}>{details}</Caption>}
          </View>
          {parsed && isPriced(parsed) && <Text variant="strong">{formatMoney(parsed.amount, currency)}</Text>}
        </Touchable>
        <IconButton
          icon={X}
          tone="muted"
          label={t('sale.removal', { item: name })}
          onPress={() => dispatch({ type: 'removeLine', index })}
        />
      </View>
    </ScrollIntoView>
  );
}

function AmountRow({ label, value, onPress }: { label: string; value: string; onPress?: () => void }): ReactNode {
  const content = (
    <>
      <Text style={LAYOUT.grow}>{label}</Text>
      <Text>{value}</Text>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.amountRow}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.amountRow}>
      {content}
    </View>
  );
}

/** The bill as it stands. A tap on a row opens it. */
export function BillLines({
  editor,
  dispatch,
  items,
  roundOff,
}: EditorProps & { items: ItemSuggestion[]; roundOff: Money }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const discount = tryParse(() => parseDiscount(editor, currency)) ?? 0;
  const crates = tryParse(() => parseCrateInput(editor.crates)) ?? NO_CRATES;
  return (
    <RowGroup>
      {editor.lines.map((line, index) => (
        <LineRow
          key={index}
          line={line}
          index={index}
          isOpen={index === editor.openIndex}
          items={items}
          dispatch={dispatch}
        />
      ))}
      {discount > 0 && (
        <AmountRow
          label={t('sale.discount')}
          value={formatMoney(-discount, currency)}
          onPress={() => dispatch({ type: 'activateField', field: 'discount' })}
        />
      )}
      {roundOff !== 0 && (
        <AmountRow label={t('sale.roundOff')} value={formatMoney(roundOff, currency, { showsPlus: true })} />
      )}
      {hasCrates(crates) && (
        <AmountRow
          label={t('crates.title')}
          value={describeCrateCounts(t, crates)}
          onPress={() => dispatch({ type: 'activateField', field: 'cratesOut' })}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  line: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    minHeight: 52,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  labels: { flexGrow: 1, flexBasis: '55%' },
  amountRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: MIN_TOUCH_SIZE,
    paddingVertical: 6,
  },
});
