import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Services } from '@/services/services';
import { useServices } from '@/services/ServicesContext';

interface AppQueryOptions {
  isEnabled?: boolean;
  /** Shows the previous key's data while the next loads, so that a list or chart does not flash. */
  isPreviousDataKept?: boolean;
  /** Skips the refetch after a database change, for data that is costly and does not depend on it. */
  isStatic?: boolean;
}

/** Reads through services, and again after a database change, at midnight and on foreground. */
export function useAppQuery<Data>(
  queryKey: readonly unknown[],
  read: (services: Services) => Promise<Data>,
  options: AppQueryOptions = {},
): UseQueryResult<Data> {
  const services = useServices();
  return useQuery({
    queryKey,
    queryFn: () => read(services),
    enabled: options.isEnabled,
    placeholderData: options.isPreviousDataKept ? keepPreviousData : undefined,
    staleTime: options.isStatic ? 'static' : Infinity,
  });
}
