import { addDays } from 'date-fns/addDays';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { formatDateKey } from '@/domain/records/formatDateKey';
import { subscribeToForeground } from '@/services/subscribeToForeground';

/** Returns the local date as 'yyyy-MM-dd', updated at midnight and on return to the foreground. */
export function useToday(): string {
  const { clock } = useServices();
  const [today, setToday] = useState(() => formatDateKey(clock.now()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function updateToday() {
      const now = clock.now();
      const nextMidnight = startOfDay(addDays(now, 1));
      setToday(formatDateKey(now));
      clearTimeout(timer);
      timer = setTimeout(updateToday, differenceInMilliseconds(nextMidnight, now));
    }

    updateToday();
    const unsubscribe = subscribeToForeground(updateToday);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock]);

  return today;
}
