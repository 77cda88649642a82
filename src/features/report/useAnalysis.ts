import { useEffect, useEffectEvent, useState } from 'react';

import { isStorageFullError } from '@/domain/errorCategory';
import type { FilmingSetup } from '@/domain/filmingSetup';
import { useServices } from '@/services/ServicesContext';
import { analyzeSet, type AnalysisResult } from '@/useCases/filming/analyzeSet';

export interface AnalysisRequest {
  /** Replaces the exercise and angle that the set was saved with. */
  setup?: FilmingSetup;
  isAngleConfirmed?: boolean;
}

export type AnalysisOutcome = AnalysisResult | { outcome: 'notSaved' };

export interface Analysis {
  /** The running request, or the latest one. */
  request: AnalysisRequest | null;
  isRunning: boolean;
  /** Progress of video decoding, from 0 to 100, or null when stored keypoints are used. */
  percent: number | null;
  result: AnalysisOutcome | null;
  start(request?: AnalysisRequest): void;
  /** Aborts a running analysis and clears result. */
  cancel(): void;
}

/** Runs the analysis of one set. Leaving the screen cancels it, and the set stays as it was. */
export function useAnalysis(
  setId: string,
  isStartedAtMount: boolean,
  refreshSet: () => Promise<unknown>,
): Analysis {
  const services = useServices();
  const [request, setRequest] = useState<AnalysisRequest | null>(isStartedAtMount ? {} : null);
  const [percent, setPercent] = useState<number | null>(null);
  const [result, setResult] = useState<AnalysisOutcome | null>(null);
  const refreshLatestSet = useEffectEvent(refreshSet);

  useEffect(() => {
    if (!request) return;
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (fraction: number): void => {
      if (!signal.aborted) setPercent(Math.floor(fraction * 100));
    };
    void analyzeSet(services, { setId, ...request, onProgress, signal })
      .catch((error: unknown): AnalysisOutcome => {
        services.logger.logError('analyzeSet', error);
        return { outcome: isStorageFullError(error) ? 'storageFull' : 'notSaved' };
      })
      .then(async (outcome) => {
        // Otherwise the set's previous state would show until its query is refetched.
        if (!signal.aborted) await refreshLatestSet();
        if (!signal.aborted) setResult(outcome);
      });
    return () => controller.abort();
  }, [services, setId, request]);

  function replaceRequest(nextRequest: AnalysisRequest | null): void {
    setPercent(null);
    setResult(null);
    setRequest(nextRequest);
  }

  return {
    request,
    isRunning: request !== null && result === null,
    percent,
    result,
    start: (nextRequest) => replaceRequest({ ...nextRequest }),
    cancel: () => replaceRequest(null),
  };
}
