import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { refreshEntitlement } from '@/useCases/subscription/subscription';

/** Queries the store at launch, on foreground and when it reports a purchase. */
export function useEntitlementRefresh(): void {
  const services = useServices();
  useEffect(() => {
    void refreshEntitlement(services);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshEntitlement(services);
    });
    const unsubscribe = services.billing.subscribe(() => void refreshEntitlement(services));
    return () => {
      subscription.remove();
      unsubscribe();
    };
  }, [services]);
}
