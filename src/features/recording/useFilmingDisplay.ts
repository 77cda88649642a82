import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';
import { useKeepAwake } from '@/ui/hooks/useKeepAwake';

/** Keeps the screen awake and lets it rotate while isFilming, except during a recording. */
export function useFilmingDisplay(isFilming: boolean, isIdle: boolean): void {
  const { display } = useServices();

  useKeepAwake(isFilming);

  useEffect(() => {
    if (isFilming) return () => display.setOrientationMode('portrait');
  }, [display, isFilming]);

  useEffect(() => {
    if (isFilming) display.setOrientationMode(isIdle ? 'any' : 'current');
  }, [display, isFilming, isIdle]);
}
