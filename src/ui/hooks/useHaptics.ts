import { createContext, use } from 'react';

import type { Haptics } from '@/services/feedback';
import { useServices } from '@/services/ServicesContext';

const DISABLED_HAPTICS: Haptics = { playSelection: () => undefined, playSuccess: () => undefined };

/** The root layout provides the isHapticsEnabled setting. */
export const IsHapticsEnabledContext = createContext(true);

/** Returns the haptics service, or a no-op implementation while haptics are disabled. */
export function useHaptics(): Haptics {
  const { haptics } = useServices();
  return use(IsHapticsEnabledContext) ? haptics : DISABLED_HAPTICS;
}
