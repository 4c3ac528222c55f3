import { DateTime } from 'luxon';
import { useEffect, useState } from 'react';

import { getDurationMs, type IsoDateTime } from '@domain/time/iso-date-time';

import { useApp } from './app-context';

/**
 * Returns the current time without polling. It updates on each full hour, on return to the foreground, and just
 * after `deadline`.
 */
export function useNow(deadline: IsoDateTime | null = null): IsoDateTime {
  const { clock, lifecycle } = useApp().services;
  const [now, setNow] = useState(clock.getNow);

  useEffect(() => {
    const updateNow = (): void => setNow(clock.getNow());
    const currentTime = clock.getNow();
    const hourRemainingMs = DateTime.fromISO(now).endOf('hour').diff(DateTime.fromISO(currentTime)).toMillis();
    const deadlineRemainingMs = deadline !== null && deadline >= now ? getDurationMs(currentTime, deadline) : Infinity;

    const timeout = setTimeout(updateNow, Math.min(hourRemainingMs, deadlineRemainingMs) + 1);
    const unsubscribe = lifecycle.subscribe((isForeground) => {
      if (isForeground) updateNow();
    });
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [clock, lifecycle, deadline, now]);

  return now;
}
