import { useState } from 'react';

import type { Services } from '@/services/services';
import type { StoreOutcome } from '../StoreOutcomeSheet';
import { useAction, type Action } from './useAction';

type StoreCommand = (services: Services) => Promise<StoreOutcome>;

interface StoreRequest extends Action<[StoreCommand]> {
  /** The props of StoreOutcomeSheet. */
  sheetProps: { outcome: StoreOutcome | null; onClose(): void };
}

/** Runs a purchase or a restore, never both at once, and stores its outcome for the sheet. */
export function useStoreRequest(): StoreRequest {
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);
  const action = useAction(
    async (services, command: StoreCommand) => setOutcome(await command(services)),
    'The store’s answer could not be saved. Tap Restore to try again.',
  );
  return { ...action, sheetProps: { outcome, onClose: () => setOutcome(null) } };
}
