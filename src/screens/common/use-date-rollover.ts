import { useEffect, useRef } from 'react';
import type { Path, PathValue, UseFormReturn } from 'react-hook-form';
import type { IsoDate } from '../../domain/date';
import { useToday } from './services';

/** Moves a new entry's `date` to the new day when its form is left open overnight, unless the entry is back-dated. */
export function useDateRollover<Values extends { date: IsoDate }>(form: UseFormReturn<Values>, isEnabled = true): void {
  const today = useToday();
  const previousTodayRef = useRef(today);
  useEffect(() => {
    const name = 'date' as Path<Values>;
    if (isEnabled && today !== previousTodayRef.current && form.getValues().date === previousTodayRef.current) {
      form.resetField(name, { defaultValue: today as PathValue<Values, typeof name> });
    }
    previousTodayRef.current = today;
  }, [form, today, isEnabled]);
}
