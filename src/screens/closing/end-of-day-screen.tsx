import type { ReactNode } from 'react';
import { getCloseState } from '../../books/closing/close-queries';
import { BlankScreen } from '../../ui/blank-screen';
import { useBooksQuery } from '../common/use-books-query';
import type { RouteProps } from '../routes';
import { CloseForm } from './close-form';
import { ClosedDayScreen } from './closed-day-screen';

/** The date comes from the route, so it does not change if midnight passes during the count. */
export function EndOfDayScreen({ route }: RouteProps<'EndOfDay'>): ReactNode {
  const state = useBooksQuery(getCloseState, route.params.date);
  if (!state) return <BlankScreen />;
  const { date, closedDay, reopenedCounts } = state;
  if (!closedDay) return <CloseForm key={date} state={state} />;
  return <ClosedDayScreen date={date} closedDay={closedDay} reopenedCounts={reopenedCounts} />;
}
