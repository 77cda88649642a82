import { useRef, useState } from 'react';

import type { Services } from '@/services/services';
import { useServices } from '@/services/ServicesContext';
import { allowImmediateRetry } from '@/ui/controls/doubleTap';
import { useShowToast } from '@/ui/feedback/Toast';

export interface Action<Arguments extends unknown[]> {
  /** Never rejects. Does nothing while an earlier run is pending. */
  run(...parameters: Arguments): Promise<void>;
  isPending: boolean;
}

/** Runs a command one at a time, and shows failureMessage when it rejects. */
export function useAction<Arguments extends unknown[]>(
  command: (services: Services, ...parameters: Arguments) => Promise<unknown>,
  failureMessage: string,
): Action<Arguments> {
  const services = useServices();
  const showToast = useShowToast();
  const [isPending, setIsPending] = useState(false);
  // State updates too late to stop a second tap in the same frame.
  const isRunning = useRef(false);

  async function run(...parameters: Arguments): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    try {
      await command(services, ...parameters);
    } catch {
      allowImmediateRetry();
      showToast({ message: failureMessage, tone: 'error' });
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending };
}
