import { useRef, useState } from 'react';

import { isStorageFullError } from '@/domain/errorCategory';
import type { Services } from '@/services/services';
import { useServices } from '@/services/ServicesContext';
import { allowImmediateRetry } from '@/ui/controls/doubleTap';
import { useShowToast } from '@/ui/feedback/Toast';

const STORAGE_FULL_ADVICE = 'This phone is out of space, so free some first.';

export interface Action<Arguments extends unknown[]> {
  /** Never rejects. Does nothing while an earlier run is pending. */
  run(...parameters: Arguments): Promise<void>;
  isPending: boolean;
}

/**
 * Runs a command one at a time. When it rejects, logs the error and shows failureMessage, which
 * must not assume a cause and, being logged, must not contain training data.
 */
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
    } catch (error) {
      services.logger.logError(`useAction: ${failureMessage}`, error);
      allowImmediateRetry();
      const message = isStorageFullError(error)
        ? `${failureMessage} ${STORAGE_FULL_ADVICE}`
        : failureMessage;
      showToast({ message, tone: 'error' });
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending };
}
