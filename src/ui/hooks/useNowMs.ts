import { useEffect, useState } from 'react';

import { useServices } from '../../services/ServicesContext';

/** Returns the clock's time, and renders again every intervalMs. */
export function useNowMs(intervalMs: number): number {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getNowMs());
  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.getNowMs()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return nowMs;
}
