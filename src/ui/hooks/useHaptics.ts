import { useSettings } from '@/components/hooks/useSettings';
import type { Haptics } from '@/services/feedback';
import { useServices } from '@/services/ServicesContext';

const DISABLED_HAPTICS: Haptics = { playSelection: () => undefined, playSuccess: () => undefined };

/** Returns haptics that follow the lifter's setting. */
export function useHaptics(): Haptics {
  const { haptics } = useServices();
  return useSettings().isHapticsEnabled ? haptics : DISABLED_HAPTICS;
}
