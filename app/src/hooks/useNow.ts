import { useEffect, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';

/** Returns the time, renewed every `intervalMs` and on foreground, where timers may have stopped. */
export function useNow(intervalMs: number): number {
  const { clock, lifecycle } = useServices();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const updateNow = () => setNow(clock.now());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = lifecycle.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, intervalMs, lifecycle]);
  return now;
}
