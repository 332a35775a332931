import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OpenDebit } from '../../books/payments/payment-queries';
import { getEntryTitle } from '../../text/entries';
import { formatMoney } from '../../text/format-money';
import type { Translator } from '../../text/translator';
import { Button } from '../../ui/button';
import { Card, RowGroup } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { CheckRow } from '../../ui/toggle-row';
import { useRouteState } from '../../ui/use-route-state';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency } from '../common/services';
import { ChooseBillsSheet } from './choose-bills-sheet';
import type { PaymentEditor } from './use-payment-editor';

interface AllocationCardProps {
  editor: PaymentEditor;
  debits: OpenDebit[];
  isEditing: boolean;
}

const MAX_NAMED_DEBITS = 3;

function describePaidDebits(t: Translator, debits: OpenDebit[]): string {
  if (debits.length === 0) return t('payment.paysNothing');
  if (debits.length > MAX_NAMED_DEBITS) return t('payment.paysMany', { count: debits.length });
  return t('payment.pays', { titles: debits.map((debit) => getEntryTitle(t, debit)).join(', ') });
}

/** The offers to waive a shortfall or recover a write-off, and what the payment pays. */
export function AllocationCard({ editor, debits, isEditing }: AllocationCardProps): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const { plan, changeValues } = editor;
  const { choices } = editor.values;
  const [isChoosing, setIsChoosing] = useRouteState(false);
  const { waivableAmount, recoverableAmount } = plan;
  const paidIds = new Set(plan.paidParts.map(({ debitId }) => debitId));
  const paidDebits = debits.filter(({ id }) => paidIds.has(id));
  const isUnchanged = isEditing && !choices;

  return (
    <>
      <RowGroup>
        {!isEditing && waivableAmount > 0 && (
          <CheckRow
            title={t('payment.waiver', { amount: formatMoney(waivableAmount, currency) })}
            subtitle={t('payment.waiveHint')}
            value={plan.waivedAmount > 0}
            onChange={(isWaived) => changeValues({ agreedWaiver: isWaived ? waivableAmount : 0 })}
          />
        )}
        {!isEditing && recoverableAmount > 0 && (
          <CheckRow
            title={t('payment.recovery', { amount: formatMoney(recoverableAmount, currency) })}
            subtitle={t('payment.recoverHint')}
            value={plan.recoveredAmount > 0}
            onChange={(recoversWriteOff) => changeValues({ recoversWriteOff })}
          />
        )}
      </RowGroup>
      {debits.length > 0 && (
        <Card style={styles.card}>
          <View style={styles.labels}>
            <Text variant="strong">{isUnchanged ? t('payment.unchanged') : describePaidDebits(t, paidDebits)}</Text>
            {!isUnchanged && (
              <Caption>{(choices ?? []).length === 0 ? t('payment.oldestFirst') : t('payment.chosen')}</Caption>
            )}
          </View>
          <Button variant="link" label={t('payment.choose')} onPress={() => setIsChoosing(true)} />
        </Card>
      )}
      {isChoosing && <ChooseBillsSheet editor={editor} debits={debits} onClose={() => setIsChoosing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm, paddingRight: SPACING.xs },
  labels: { flex: 1, gap: 2 },
});
