import { type Clock, MINUTE_MS, SECOND_MS, toTurkiyeDate } from '@orada/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

import { useServices, useUserServices } from '../contexts/ServicesContext';
import { createFormatters, type Formatters } from '../i18n/formatters';
import { useLanguage } from './useLanguage';

export const CLOCK_OFFSET_QUERY_KEY = ['clockOffset'];
/** A smaller difference is more likely network latency than a wrong clock. */
const MIN_OFFSET_MS = 10 * SECOND_MS;

/**
 * The device clock, corrected once the server has reported its time. The offset is measured again
 * on each foreground, because a user leaves the app to change the clock.
 */
function useServerClock(): Clock {
  const { clock } = useServices();
  const { api } = useUserServices();
  const { data: offsetMs = 0 } = useQuery({
    queryKey: CLOCK_OFFSET_QUERY_KEY,
    queryFn: async () => {
      const { serverTime } = await api.call('getServerTime', {});
      const differenceMs = serverTime - clock.now();
      return Math.abs(differenceMs) < MIN_OFFSET_MS ? 0 : differenceMs;
    },
    refetchInterval: (query) => query.state.status === 'error' && MINUTE_MS,
    refetchOnWindowFocus: 'always',
    // Rows mount while the list scrolls.
    refetchOnMount: false,
    retryOnMount: false,
  });
  return useMemo(() => ({ now: () => clock.now() + offsetMs }), [clock, offsetMs]);
}

function subscribeToSeconds(listener: () => void): () => void {
  const timer = setInterval(listener, SECOND_MS);
  return () => clearInterval(timer);
}

/** Derives a value from the server's time each second, and re-renders only when it changes. */
export function useServerTimeSelector<Value extends string | number | boolean>(
  selectValue: (now: number) => Value,
): Value {
  const clock = useServerClock();
  return useSyncExternalStore(subscribeToSeconds, () => selectValue(clock.now()));
}

/** Formatters whose "Today" is the server's. The component re-renders at midnight. */
export function useServerFormatters(): Formatters {
  const clock = useServerClock();
  const language = useLanguage();
  useServerTimeSelector(toTurkiyeDate);
  return useMemo(() => createFormatters(language, clock), [language, clock]);
}
