import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactNode, useState } from 'react';
import { setPromisedDate, type WorklistRow } from '../../books/collect/worklist';
import { getLaterDate, type IsoDate } from '../../domain/date';
import { formatPhoneNumber } from '../../domain/phone-number';
import { describePromise } from '../../text/promises';
import { Button } from '../../ui/button';
import { DateSheet } from '../../ui/fields/date-field';
import { RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useBooks, useCurrency, useToday } from '../common/services';
import { offerCall } from '../common/share-offers';
import { useAction } from '../common/use-action';
import { useShare } from '../common/use-share';
import { useAppNavigation } from '../routes';

interface WorklistMenuProps {
  row: WorklistRow;
  onClose: () => void;
}

function PromiseSheet({ row: { customerId, promisedDate }, onClose }: WorklistMenuProps): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const today = useToday();
  const action = useAction({
    execute: (date: IsoDate | null) => books.write(setPromisedDate, customerId, date),
    onSuccess: onClose,
  });
  const footer = (
    <>
      <FailureNotice failure={action.failure} />
      {promisedDate !== null && (
        <Button variant="secondary" label={t('collect.removePromise')} onPress={() => action.run(null)} />
      )}
    </>
  );
  return (
    <DateSheet
      label={t('collect.promise')}
      today={today}
      minDate={today}
      value={getLaterDate(promisedDate ?? today, today)}
      onChange={action.run}
      onClose={onClose}
      footer={footer}
    />
  );
}

export function WorklistMenu({ row, onClose }: WorklistMenuProps): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const today = useToday();
  const currency = useCurrency();
  const share = useShare();
  const [isPromising, setIsPromising] = useState(false);
  const { customerId, phone } = row;

  function openLedger(): void {
    onClose();
    navigation.navigate('Ledger', { customerId });
  }

  return (
    <Sheet title={row.distinctName} onClose={onClose}>
      <RowGroup>
        {phone !== null && (
          <ListRow
            icon={Phone}
            title={t('collect.call')}
            subtitle={formatPhoneNumber(phone)}
            onPress={() => share.run((sharing) => offerCall(sharing, phone))}
          />
        )}
        <ListRow
          icon={CalendarClock}
          title={t('collect.promise')}
          subtitle={describePromise(t, row, { currency, today }) ?? t('collect.promiseHint')}
          onPress={() => setIsPromising(true)}
        />
        <ListRow icon={BookOpen} title={t('collect.openLedger')} onPress={openLedger} />
      </RowGroup>
      <FailureNotice failure={share.failure} />
      {isPromising && <PromiseSheet row={row} onClose={onClose} />}
    </Sheet>
  );
}
