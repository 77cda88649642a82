import { usePreventRemove } from 'expo-router/react-navigation';

import type { TransferFlow } from './useTransferFlow';

/** The steps share one route, so Android Back and the iOS swipe go back one step. */
export function useFlowBack({ step, goBack }: TransferFlow): void {
  usePreventRemove(!['idle', 'imported', 'restored'].includes(step.name), goBack);
}
