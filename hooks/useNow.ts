import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { getCalendarDate } from '@/domain/dates';
import type { CalendarDate } from '@/domain/records';

import { useOnForeground } from './useOnForeground';

/** Returns the current time, refreshed every minute and on foreground. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());

  useOnForeground(() => setNow(new Date()));
  useEffect(() => {
    const intervalId = setInterval(() => setNow(new Date()), millisecondsInMinute);
    return () => clearInterval(intervalId);
  }, []);

  return now;
}

export function useToday(): CalendarDate {
  return getCalendarDate(useNow());
}
