import Hourglass from 'lucide-react-native/icons/hourglass';
import { countWaitingBills } from '../../books/sales/waiting-bills';
import type { ListRowProps } from '../../ui/list-row';
import { useTranslator } from '../../ui/use-translator';
import { useBooksQuery } from '../common/use-books-query';
import { useAppNavigation } from '../routes';

/** The row that leads to "Set rates". Null when no bill is waiting. */
export function useWaitingBillsNotice(): ListRowProps | null {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const count = useBooksQuery(countWaitingBills) ?? 0;
  if (count === 0) return null;
  return {
    icon: Hourglass,
    iconTone: 'warning',
    title: t('closing.waitingBills', { count }),
    subtitle: t('waiting.setRates'),
    onPress: () => navigation.navigate('SetRates'),
  };
}
