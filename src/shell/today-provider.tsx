import { type ReactNode, useEffect, useState } from 'react';
import { getLocalDate } from '../domain/date';
import { TodayContext, usePorts } from '../screens/common/services';

const MS_PER_MINUTE = 60_000;

export function TodayProvider({ children }: { children: ReactNode }): ReactNode {
  const { clock, lifecycle } = usePorts();
  const [today, setToday] = useState(() => getLocalDate(clock.getTime()));

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    // Checking on each full minute catches midnight as well as a change of clock or time zone.
    function refreshToday(): void {
      clearTimeout(timeout);
      setToday(getLocalDate(clock.getTime()));
      timeout = setTimeout(refreshToday, MS_PER_MINUTE - (clock.getTime() % MS_PER_MINUTE));
    }
    refreshToday();
    const unsubscribe = lifecycle.subscribe(refreshToday);
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [clock, lifecycle]);

  return <TodayContext value={today}>{children}</TodayContext>;
}
