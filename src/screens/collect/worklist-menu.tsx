import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactNode, useState } from 'react';
import { setPromisedDate, type WorklistRow } from '../../books/collect/worklist';
import { getLaterDate, type IsoDate } from '../../domain/date';
import { formatPhoneNumber } from '../../domain/phone-number';
import { COLLECT_TEXT } from '../../text/collecting';
import { Button } from '../../ui/button';
import { DateSheet } from '../../ui/fields/date-field';
import { RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { useAppNavigation } from '../navigation';
import { offerCall } from '../common/contact';
import { FailureNotice } from '../common/failure-notice';
import { useBooks, useToday } from '../common/services';
import { useCommand } from '../common/use-command';
import { useShare } from '../common/use-share';

interface WorklistMenuProps {
  row: WorklistRow;
  onClose: () => void;
}

function PromiseSheet({ row: { customerId, promisedDate }, onClose }: WorklistMenuProps): ReactNode {
  const books = useBooks();
  const today = useToday();
  const command = useCommand({
    execute: (date: IsoDate | null) => books.write(setPromisedDate, customerId, date),
    onSuccess: onClose,
  });
  const footer = (
    <>
      <FailureNotice failure={command.failure} />
      {promisedDate !== null && (
        <Button variant="outline" label={COLLECT_TEXT.removePromise} onPress={() => command.run(null)} />
      )}
    </>
  );
  return (
    <DateSheet
      label={COLLECT_TEXT.promise}
      today={today}
      minDate={today}
      value={getLaterDate(promisedDate ?? today, today)}
      onChange={command.run}
      onClose={onClose}
      footer={footer}
    />
  );
}

export function WorklistMenu({ row, onClose }: WorklistMenuProps): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const { share, failureBanner } = useShare();
  const [isPromising, setIsPromising] = useState(false);
  const { customerId, phone, promisedDate } = row;

  function openLedger(): void {
    onClose();
    navigation.navigate('Ledger', { customerId });
  }

  return (
    <Sheet title={row.name} onClose={onClose}>
      <RowGroup>
        {phone !== null && (
          <ListRow
            icon={Phone}
            title={COLLECT_TEXT.call}
            subtitle={formatPhoneNumber(phone)}
            onPress={() => share((sharing) => offerCall(sharing, phone))}
          />
        )}
        <ListRow
          icon={CalendarClock}
          title={COLLECT_TEXT.promise}
          subtitle={
            promisedDate === null ? COLLECT_TEXT.promiseHint : COLLECT_TEXT.describePromise(promisedDate, today)
          }
          onPress={() => setIsPromising(true)}
        />
        <ListRow icon={BookOpen} title={COLLECT_TEXT.openLedger} onPress={openLedger} />
      </RowGroup>
      {failureBanner}
      {isPromising && <PromiseSheet row={row} onClose={onClose} />}
    </Sheet>
  );
}
