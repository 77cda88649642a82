import { createContext, use } from 'react';

import type { Haptics } from '../../services/feedback';
import { useServices } from '../../services/ServicesContext';

const DISABLED_HAPTICS: Haptics = { playSelection: () => undefined, playSuccess: () => undefined };

export const HapticsEnabledContext = createContext(true);

/** Returns haptics that follow the lifter's setting. */
export function useHaptics(): Haptics {
  const { haptics } = useServices();
  return use(HapticsEnabledContext) ? haptics : DISABLED_HAPTICS;
}
