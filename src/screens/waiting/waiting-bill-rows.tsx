import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import type { WaitingBill } from '../../books/sales/waiting-bills';
import { dropWaitingBill } from '../../books/sales/waiting-commands';
import { hasCrates } from '../../domain/crates';
import { isPriced } from '../../domain/waiting-bill';
import { describeCrateCounts } from '../../text/crates';
import { describeLine, describeLineQuantity } from '../../text/entries';
import { formatRelativeDate, formatShortDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { formatLabel } from '../../text/presets';
import { Button, ButtonRow } from '../../ui/button';
import { RowGroup, Section } from '../../ui/layout';
import { ListRow, ValueRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Caption } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useCurrency, useToday } from '../common/services';
import { useSheetState } from '../common/use-draft';
import { ReviewSheet } from '../corrections/correction-sheet';
import { useAppNavigation } from '../routes';
import { useSendMessage } from '../sending/use-send-message';

/** A waiting bill's lines, and what can be done with it. */
export function WaitingBillSheet({ bill, onClose }: { bill: WaitingBill; onClose: () => void }): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const today = useToday();
  const slip = useSendMessage();
  const [isDropping, setIsDropping] = useSheetState('dropWaitingBill', false);

  function editBill(): void {
    onClose();
    navigation.navigate('EditWaitingBill', { billId: bill.id });
  }

  if (isDropping) {
    return (
      <ReviewSheet
        draftKey={`dropWaitingBill ${bill.id}`}
        isDestructive
        title={t('waiting.dropTitle')}
        submitLabel={t('waiting.confirmDrop')}
        reasons={['enteredTwice', 'enteredByMistake', 'returnedUnsold', 'cancelled']}
        command={(tx, options) => dropWaitingBill(tx, bill.id, options)}
        onClose={onClose}
      />
    );
  }

  const footer = (
    <>
      <FailureNotice failure={slip.failure} />
      <ButtonRow>
        <Button variant="danger" label={t('waiting.drop')} onPress={() => setIsDropping(true)} />
        <Button
          variant="secondary"
          label={t('savedEntry.sendSlip')}
          onPress={() => slip.run({ kind: 'slip', waitingBillId: bill.id })}
        />
      </ButtonRow>
      <Button label={t('waiting.edit')} onPress={editBill} />
    </>
  );
  return (
    <Sheet title={bill.customerName} onClose={onClose} footer={footer}>
      <Caption>{t('billLines.takenOn', { date: formatShortDate(t, bill.date, today) })}</Caption>
      <RowGroup>
        {bill.lines.map((line, index) => (
          <ListRow
            key={index}
            title={formatLabel(t, line.item)}
            subtitle={describeLineQuantity(t, line, currency)}
            value={isPriced(line) ? formatMoney(line.amount, currency) : undefined}
          />
        ))}
        {bill.discount > 0 && <ValueRow label={t('sale.discount')} value={formatMoney(-bill.discount, currency)} />}
        {hasCrates(bill) && <ValueRow label={t('crates.title')} value={describeCrateCounts(t, bill)} />}
      </RowGroup>
    </Sheet>
  );
}

/** One customer's waiting bills, or nothing. With `isReadOnly` it is safe in show-to-customer mode. */
export function WaitingBillRows({
  bills,
  isReadOnly = false,
}: {
  bills: WaitingBill[];
  isReadOnly?: boolean;
}): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const today = useToday();
  const [openBillId, setOpenBillId] = useSheetState<number | null>('waitingBill', null);
  const openBill = bills.find(({ id }) => id === openBillId);
  return (
    <>
      <Section title={t('waiting.notInBalance')}>
        {bills.map((bill) => (
          <ListRow
            key={bill.id}
            icon={Hourglass}
            iconTone="warning"
            title={bill.lines.map((line) => describeLine(t, line, currency)).join('\n')}
            subtitle={formatRelativeDate(t, bill.date, today)}
            onPress={isReadOnly ? undefined : () => setOpenBillId(bill.id)}
          />
        ))}
      </Section>
      {openBill && <WaitingBillSheet bill={openBill} onClose={() => setOpenBillId(null)} />}
    </>
  );
}
