import type { UseQueryResult } from '@tanstack/react-query';

import { useAppQuery } from './useAppQuery';
import { useSettings } from './useSettings';

/** Reads the permission while the rest notification is enabled, and again on foreground. */
export function useNotificationPermission(): UseQueryResult<boolean> {
  return useAppQuery(
    ['notificationPermission'],
    ({ notifications }) => notifications.hasPermission(),
    { isEnabled: useSettings().isRestNotificationEnabled },
  );
}
