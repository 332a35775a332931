import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { getHomeSummary, TOTALS_HIDDEN } from '../../books/home/home-summary';
import { formatWeekdayDate } from '../../text/format-date';
import { joinDetails } from '../../text/format-text';
import { Button, ButtonRow } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { useTranslator } from '../../ui/use-translator';
import { BusinessLogo } from '../common/business-logo';
import { FailureNotice } from '../common/failure-notice';
import { useBooks, useBusiness, useToday } from '../common/services';
import { useAction } from '../common/use-action';
import { useBooksQuery } from '../common/use-books-query';
import { useOpenScreen } from '../common/use-open-screen';
import { useAppNavigation } from '../routes';
import { FirstSteps, getFirstSteps } from './first-steps';
import { HideTotalsButton } from './hidden-totals';
import { NeedsYou } from './needs-you';
import { OfficeButtons } from './office-buttons';
import { OutstandingCard } from './outstanding-card';
import { TradeTotalCards } from './trade-total-cards';

export function HomeScreen(): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const { openScreen, prefetchScreen } = useOpenScreen();
  const business = useBusiness();
  const today = useToday();
  const summary = useBooksQuery(getHomeSummary);
  const firstSteps = useBooksQuery(getFirstSteps);
  const books = useBooks();
  const hideAction = useAction({ execute: (isHidden: boolean) => books.write(TOTALS_HIDDEN.setValue, isHidden) });

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={ArrowDownLeft}
        label={t('home.payment')}
        onPress={() => void openScreen('CustomerPicker', { target: 'NewPayment' })}
        onTouchDown={() => prefetchScreen('CustomerPicker', { target: 'NewPayment' })}
      />
      <Button
        icon={Plus}
        label={t('home.newSale')}
        onPress={() => void openScreen('CustomerPicker', { target: 'NewSale' })}
        onTouchDown={() => prefetchScreen('CustomerPicker', { target: 'NewSale' })}
      />
    </ButtonRow>
  );

  return (
    <Screen
      hasHero
      title={business.name}
      subtitle={joinDetails(formatWeekdayDate(t, today), summary?.isTodayClosed && t('home.dayClosed'))}
      leading={<BusinessLogo />}
      actions={summary && <HideTotalsButton isHidden={summary.areTotalsHidden} onChange={hideAction.run} />}
      footer={footer}
    >
      {summary && firstSteps !== undefined && (
        <>
          <OutstandingCard summary={summary} onPress={() => navigation.navigate('Tabs', { screen: 'Collect' })} />
          <FailureNotice failure={hideAction.failure} />
          {firstSteps && <FirstSteps states={firstSteps} />}
          <TradeTotalCards
            totals={summary}
            isHidden={summary.areTotalsHidden}
            labels={{ sale: t('home.todaysSales'), payment: t('home.todaysCollections') }}
            onPress={(filter) => navigation.navigate('DayBook', { date: today, filter })}
          />
          <OfficeButtons dateToClose={summary.dateToClose} />
          <NeedsYou omitsBackup={firstSteps?.backup === false} />
        </>
      )}
    </Screen>
  );
}
