import Moon from 'lucide-react-native/icons/moon';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IsoDate } from '../../domain/date';
import { Button, ButtonRow } from '../../ui/button';
import { LAYOUT } from '../../ui/layout';
import { useTranslator } from '../../ui/use-translator';
import { useToday } from '../common/services';
import { useAppNavigation } from '../routes';

/** End of day is a plain link while `dateToClose` is null. */
export function OfficeButtons({ dateToClose }: { dateToClose: IsoDate | null }): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const today = useToday();
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={Wallet}
        label={t('home.expense')}
        onPress={() => navigation.navigate('ExpenseForm')}
      />
      <View style={LAYOUT.grow}>
        <Button
          variant={dateToClose === null ? 'link' : 'secondary'}
          icon={Moon}
          label={t('home.endOfDay')}
          onPress={() => navigation.navigate('EndOfDay', { date: dateToClose ?? today })}
        />
      </View>
    </ButtonRow>
  );
}
