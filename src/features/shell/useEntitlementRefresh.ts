import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { refreshEntitlement } from '@/useCases/subscription/subscription';

/** Queries the store at launch and on foreground, to detect a renewal or an expiry. */
export function useEntitlementRefresh(): void {
  const services = useServices();
  useEffect(() => {
    void refreshEntitlement(services);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshEntitlement(services);
    });
    return () => subscription.remove();
  }, [services]);
}
