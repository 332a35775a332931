import Landmark from 'lucide-react-native/icons/landmark';
import Moon from 'lucide-react-native/icons/moon';
import Scale from 'lucide-react-native/icons/scale';
import { getDepositableChequeTotal } from '../../books/bank/bank-queries';
import { listDatesToClose } from '../../books/closing/close-queries';
import { countOpenDisputes } from '../../books/disputes/dispute-queries';
import { formatRelativeDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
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

  const notices: ListRowProps[] = datesToClose.map((date) => ({
    icon: Moon,
    title: t('home.notices.unclosedDay', { date: formatRelativeDate(t, date, today) }),
    subtitle: t('home.notices.unclosedDayHint'),
    onPress: () => navigation.navigate('EndOfDay', { date }),
  }));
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
