import Landmark from 'lucide-react-native/icons/landmark';
import Moon from 'lucide-react-native/icons/moon';
import Scale from 'lucide-react-native/icons/scale';
import { getDepositableChequeTotal } from '../../books/bank/bank-queries';
import { listDatesToClose } from '../../books/closing/close-queries';
import { countOpenDisputes } from '../../books/disputes/dispute-queries';
import { formatRelativeDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import type { ListRowProps } from '../../ui/list-row';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency, useToday } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import { useAppNavigation } from '../routes';

/** Rows for cheques ready to deposit, open disputes and days to close. Their titles are unique. */
export function useOfficeNotices(): ListRowProps[] {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const today = useToday();
  const cheques = useBooksQuery(getDepositableChequeTotal);
  const disputeCount = useBooksQuery(countOpenDisputes) ?? 0;
  const datesToClose = useBooksQuery(listDatesToClose) ?? [];

  const notices: ListRowProps[] = [];
  const latestDate = datesToClose.at(-1);
  if (latestDate !== undefined) {
    const count = datesToClose.length;
    const datesText = joinDetails(...datesToClose.map((date) => formatRelativeDate(t, date, today)));
    notices.push({
      icon: Moon,
      title:
        count === 1 ? t('home.notices.unclosedDay', { date: datesText }) : t('home.notices.unclosedDays', { count }),
      subtitle: count === 1 ? t('home.notices.unclosedDayHint') : datesText,
      onPress: () => navigation.navigate('EndOfDay', { date: latestDate }),
    });
  }
  if (cheques && cheques.paymentCount > 0) {
    notices.push({
      icon: Landmark,
      title: t('home.notices.cheques', { count: cheques.paymentCount }),
      subtitle: formatMoney(cheques.amount, currency),
      onPress: () => navigation.navigate('Cheques'),
    });
  }
  if (disputeCount > 0) {
    notices.push({
      icon: Scale,
      title: t('home.notices.disputes', { count: disputeCount }),
      subtitle: t('home.notices.disputesHint'),
      onPress: () => navigation.navigate('Disputes'),
    });
  }
  return notices.map((notice) => ({ ...notice, iconTone: 'warning' }));
}
