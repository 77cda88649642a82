import { useEffect } from 'react';

import { useServices } from '../../services/ServicesContext';

/** Keeps the screen awake and lets it rotate while isFilming, except during a recording. */
export function useFilmingDisplay(isFilming: boolean, isIdle: boolean): void {
  const { display } = useServices();

  useEffect(() => {
    if (!isFilming) return;
    display.setKeepAwake(true);
    return () => {
      display.setKeepAwake(false);
      display.setOrientationMode('portrait');
    };
  }, [display, isFilming]);

  useEffect(() => {
    if (isFilming) display.setOrientationMode(isIdle ? 'any' : 'current');
  }, [display, isFilming, isIdle]);
}
