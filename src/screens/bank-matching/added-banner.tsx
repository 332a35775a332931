import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type BankPayment, releaseBankMatch } from '../../books/imports/bank-matches';
import { formatMoney } from '../../text/format-money';
import { encodeReason } from '../../text/presets';
import { Button } from '../../ui/button';
import { LAYOUT, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useBooks, useCurrency } from '../common/services';
import { useAction } from '../common/use-action';

/** Confirms the payment that was just added from a line, with Undo. */
export function AddedBanner({ payment, onUndo }: { payment: BankPayment; onUndo: () => void }): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const colors = useColors();
  const amount = formatMoney(payment.amount, useCurrency());
  const undo = useAction({
    isSingleUse: true,
    execute: (_: void, decisions) =>
      books.write(releaseBankMatch, payment.id, { reason: encodeReason('undoneAfterSaving'), decisions }),
    onSuccess: onUndo,
  });
  return (
    <>
      <FailureNotice failure={undo.failure} />
      <Row style={[styles.bar, { backgroundColor: colors.successSoft }]}>
        <Text role="status" aria-live="polite" variant="barCaption" style={LAYOUT.fill}>
          {t('bankMatching.added', { amount, customerName: payment.customerName })}
        </Text>
        <Button variant="link" icon={Undo2} label={t('savedEntry.undo')} onPress={undo.run} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: RADIUS.control, paddingLeft: SPACING.md } });
