import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';

export function useKeepAwake(isEnabled = true): void {
  const { display } = useServices();
  useEffect(() => {
    if (!isEnabled) return;
    display.setKeepAwake(true);
    return () => display.setKeepAwake(false);
  }, [display, isEnabled]);
}
