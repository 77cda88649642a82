import { useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useAppQuery } from '@/components/hooks/useAppQuery';
import { createErrorHandler } from '@/services/logger';
import { useServices } from '@/services/ServicesContext';
import { findOutdatedSetId, recomputeReport } from '@/useCases/filming/recomputeReports';

/** One set takes the JavaScript thread for about a tenth of this, and touches get the rest. */
const RECOMPUTE_INTERVAL_MS = 1000;

/**
 * Recomputes the reports of an earlier analysis version, one at a time: each write refetches the
 * query, which gives the next set. The open report goes first. After a failed write it stops
 * until the next launch.
 */
export function ReportRecomputation(): null {
  const services = useServices();
  const { setId: openSetId } = useGlobalSearchParams<{ setId?: string }>();
  // The live cue runs on the same thread.
  const isPaused = usePathname() === '/camera';
  const setId = useAppQuery(['outdatedSet', openSetId], (queryServices) =>
    findOutdatedSetId(queryServices, { preferredSetId: openSetId }),
  ).data;

  useEffect(() => {
    if (!setId || isPaused) return;
    const timer = setTimeout(
      () =>
        recomputeReport(services, { setId }).catch(
          createErrorHandler(services.logger, 'recomputeReport'),
        ),
      setId === openSetId ? 0 : RECOMPUTE_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [services, setId, openSetId, isPaused]);
  return null;
}
