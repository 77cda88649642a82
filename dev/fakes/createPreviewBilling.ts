import type { BillingService } from '@/services/billing';
import type { Clock } from '@/services/system';
import { getControls, setControls, subscribeToControls } from '../controls/previewControls';
import { FakeBillingService } from './FakeBillingService';

const STORE_RECORD_KEY = 'formline-preview-store';

/** Returns a store that the preview controls configure, and whose entitlement persists across reloads. */
export function createPreviewBilling(clock: Clock): BillingService {
  async function callStore<Result>(
    request: (store: BillingService) => Promise<Result>,
  ): Promise<Result> {
    const store = new FakeBillingService(clock);
    const storedRecord = localStorage.getItem(STORE_RECORD_KEY);
    if (storedRecord) store.entitlement = JSON.parse(storedRecord);
    store.entitlement.renewal = getControls().storeRenewal;
    store.purchaseOutcome = getControls().storeOutcome;
    store.isReachable = store.purchaseOutcome !== 'unreachable';
    const result = await request(store);
    localStorage.setItem(STORE_RECORD_KEY, JSON.stringify(store.entitlement));
    return result;
  }

  return {
    getProduct: () => callStore((store) => store.getProduct()),
    purchase: () => callStore((store) => store.purchase()),
    restore: () => callStore((store) => store.restore()),
    getEntitlement: () => callStore((store) => store.getEntitlement()),
    subscribe(listener) {
      let { storeRenewal } = getControls();
      return subscribeToControls(() => {
        if (storeRenewal === getControls().storeRenewal) return;
        ({ storeRenewal } = getControls());
        listener();
      });
    },
    // The preview has no store page, so this does what a lifter would do there.
    async openSubscriptionManagement() {
      setControls({
        storeRenewal: getControls().storeRenewal === 'automatic' ? 'cancelled' : 'automatic',
      });
    },
  };
}
