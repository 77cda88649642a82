import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useServices } from '@/services/ServicesContext';

/** Returns the clock's time, and renders again every intervalMs while its screen has focus. */
export function useNowMs(intervalMs: number): number {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getNowMs());
  // An unfocused screen below the camera would otherwise compete with frame processing.
  useFocusEffect(
    useCallback(() => {
      const updateTime = (): void => setNowMs(clock.getNowMs());
      updateTime();
      const timer = setInterval(updateTime, intervalMs);
      return () => clearInterval(timer);
    }, [clock, intervalMs]),
  );
  return nowMs;
}
