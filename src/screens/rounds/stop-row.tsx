import { type Dispatch, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RoundStop } from '../../books/collect/round-stops';
import { CRATE_FIELDS, isCrateField } from '../../domain/crates';
import { type Money, parseMoney } from '../../domain/money';
import { tryParse } from '../../domain/violation';
import { describeBalance, formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { LAYOUT, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useTranslator } from '../../ui/use-translator';
import { KeypadField } from '../common/money-field';
import { useBusinessState, useCurrency } from '../common/services';
import { readTypedAmount } from './parse-sheet';
import type { SheetAction, StopField, StopInput } from './sheet-editor';

interface StopRowProps {
  stop: RoundStop;
  input: StopInput;
  /** See `sumOtherRows`. */
  otherRowsAmount: Money;
  /** Null unless the keypad writes to this row. */
  activeField: StopField | null;
  error: { field: StopField; message: string } | null;
  dispatch: Dispatch<SheetAction>;
  /** Called when a tap makes this the active row. */
  onSelect: () => void;
}

function StopDetails({
  stop,
  input,
  otherRowsAmount,
}: Pick<StopRowProps, 'stop' | 'input' | 'otherRowsAmount'>): ReactNode {
  const t = useTranslator();
  const { business, currency } = useBusinessState();
  const excess = readTypedAmount(input.amount, currency) - Math.max(stop.currentBalance - otherRowsAmount, 0);
  return (
    <View style={LAYOUT.fill}>
      <Text variant="barAction">{stop.name}</Text>
      <Text variant="barCaption" tone="muted">
        {joinDetails(
          stop.dueAmount > 0
            ? t('rounds.due', { amount: formatMoney(stop.dueAmount, currency) })
            : describeBalance(t, stop.balance, currency),
          business.tracksCrates && stop.crateCount !== 0 && t('crates.held', { count: stop.crateCount }),
        )}
      </Text>
      {input.method !== 'cash' && (
        <Text variant="barCaption" tone="primary" style={styles.method}>
          {t(`rounds.keys.${input.method}`)}
        </Text>
      )}
      {stop.paidSinceAmount > 0 && (
        <Text variant="barCaption" tone="warning">
          {t('rounds.paidSince', { amount: formatMoney(stop.paidSinceAmount, currency) })}
        </Text>
      )}
      {excess > 0 && (
        <Text variant="barCaption" tone="warning">
          {t('rounds.excess', { amount: formatMoney(excess, currency) })}
        </Text>
      )}
    </View>
  );
}

/** Memoized, and with a text input for its amount only while it is active, because a sheet has a great many rows. */
export const StopRow = memo(function StopRow(props: StopRowProps): ReactNode {
  const { stop, input, otherRowsAmount, activeField, error, dispatch, onSelect } = props;
  const t = useTranslator();
  const currency = useCurrency();
  const colors = useColors();
  const { stopNumber } = stop;
  const amountLabel = t('rounds.amountFrom', { name: stop.name });
  const amount = tryParse(() => parseMoney(input.amount, currency, 'amount'));
  const amountText = amount === null ? input.amount : formatMoney(amount, currency);
  const showsCrates = isCrateField(activeField) || CRATE_FIELDS.some((field) => input[field] !== '');

  function activateField(field: StopField): void {
    if (activeField === null) onSelect();
    dispatch({ type: 'activateField', position: { stopNumber, field } });
  }

  function renderField(field: StopField, label: string): ReactNode {
    return (
      <KeypadField
        isMoney={field === 'amount'}
        hidesLabel={field === 'amount'}
        variant="barAction"
        label={label}
        value={input[field]}
        isActive={field === activeField}
        error={error?.field === field ? error.message : undefined}
        onFocus={() => activateField(field)}
        onChangeText={(text) => dispatch({ type: 'typeText', text })}
      />
    );
  }

  return (
    <View style={[styles.stop, activeField !== null && { backgroundColor: colors.primarySoft }]}>
      <Row>
        <Text variant="barCaption" tone="muted" style={styles.number}>
          {stopNumber}
        </Text>
        <StopDetails stop={stop} input={input} otherRowsAmount={otherRowsAmount} />
        {activeField === null ? (
          <Touchable
            aria-label={t('common.labelledValue', { label: amountLabel, value: amountText })}
            onPress={() => activateField('amount')}
            style={[styles.amount, styles.box, { borderColor: colors.fieldBorder }]}
          >
            <Text variant="barAction">{amountText}</Text>
          </Touchable>
        ) : (
          <View style={styles.amount}>{renderField('amount', amountLabel)}</View>
        )}
      </Row>
      {input.method === 'cheque' && renderField('chequeNumber', t('payment.chequeNumber'))}
      {showsCrates && (
        <Row style={styles.crates}>
          <View style={LAYOUT.fill}>{renderField('cratesBack', t('crates.fields.cratesBack'))}</View>
          <View style={LAYOUT.fill}>{renderField('cratesOut', t('crates.fields.cratesOut'))}</View>
        </Row>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  stop: { gap: SPACING.xs, paddingHorizontal: SPACING.sm, paddingVertical: 5 },
  number: { minWidth: 20, textAlign: 'center' },
  method: { fontWeight: '700' },
  amount: { width: 116 },
  box: { borderWidth: 1, borderRadius: RADIUS.control, paddingHorizontal: SPACING.md + 1 },
  crates: { alignItems: 'flex-start' },
});
