import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useActiveWorkout } from '@/components/hooks/useActiveWorkout';
import { useServices } from '@/services/ServicesContext';
import { useHaptics } from '@/ui/hooks/useHaptics';

const POLL_INTERVAL_MS = 250;
/** Maximum delay of the haptic. A longer delay means the app was in the background at endsAtMs. */
const MAX_DELAY_MS = 2000;

/** Renders nothing. Plays the haptic that ends a rest, on any screen but the camera. */
export function RestEndHaptic(): null {
  const { clock } = useServices();
  const haptics = useHaptics();
  const pathname = usePathname();
  const endsAtMs = useActiveWorkout().data?.session.restTimer?.endsAtMs;

  const playHaptic = useEffectEvent(() => {
    // While filming, a vibration means a cue, and it would shake the phone.
    if (pathname !== '/camera') haptics.playSuccess();
  });

  useEffect(() => {
    if (endsAtMs === undefined) return;
    // Timers stop while the phone sleeps, so one timeout could fire long after the end.
    const interval = setInterval(() => {
      const delayMs = clock.getNowMs() - endsAtMs;
      if (delayMs < 0) return;
      clearInterval(interval);
      if (delayMs <= MAX_DELAY_MS) playHaptic();
    }, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [clock, endsAtMs]);

  return null;
}
