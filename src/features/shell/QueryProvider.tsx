import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { fromWallClock, toWallClock } from '@/domain/timeZone';
import type { Logger } from '@/services/logger';
import { useServices } from '@/services/ServicesContext';

function createQueryClient(logger: Logger): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      // The elements after the query's name are parameters, which can be training data.
      onError: (error, { queryKey }) => logger.logError(`query: ${queryKey[0]}`, error),
    }),
    defaultOptions: {
      // Reads are local. Dropping unused results means that no screen opens on stale data.
      queries: { networkMode: 'always', retry: false, gcTime: 0, refetchOnWindowFocus: false },
    },
  });
}

/** Reads every query again when the database or the date may have changed. */
export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const { clock, database, logger } = useServices();
  const [queryClient] = useState(() => createQueryClient(logger));

  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout> | undefined;

    async function refreshQueries(): Promise<void> {
      // invalidateQueries alone lets a first read finish, although it began before the change.
      await queryClient.cancelQueries({ predicate: (query) => !query.isStatic() });
      await queryClient.invalidateQueries();
    }

    function scheduleMidnightRefresh(): void {
      clearTimeout(midnightTimer);
      const nowMs = clock.getNowMs();
      const midnightMs = fromWallClock(startOfDay(addDays(toWallClock(nowMs), 1)));
      midnightTimer = setTimeout(handleDateChange, midnightMs - nowMs);
    }

    function handleDateChange(): void {
      void refreshQueries();
      scheduleMidnightRefresh();
    }

    scheduleMidnightRefresh();
    const unsubscribe = database.subscribe(() => void refreshQueries());
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') handleDateChange();
    });
    return () => {
      clearTimeout(midnightTimer);
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [clock, database, queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
