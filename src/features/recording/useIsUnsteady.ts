import { useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import { createSteadinessFilter } from './controller/steadinessFilter';

/** Returns whether the phone is shaking. The sensor runs only while isEnabled. */
export function useIsUnsteady(isEnabled: boolean): boolean {
  const { motionSensor } = useServices();
  const [isUnsteady, setIsUnsteady] = useState(false);
  useEffect(() => {
    if (!isEnabled) return;
    const filterRate = createSteadinessFilter();
    return motionSensor.subscribeToRotationRate((rate) => setIsUnsteady(filterRate(rate)));
  }, [motionSensor, isEnabled]);
  return isEnabled && isUnsteady;
}
