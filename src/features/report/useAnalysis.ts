import { useEffect, useEffectEvent, useState } from 'react';

import type { FilmingSetup } from '@/exercises/identifiers';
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
  /** Of decoding the video; null while the stored keypoints are enough. */
  percent: number | null;
  result: AnalysisOutcome | null;
  start(request?: AnalysisRequest): void;
  /** Stops a running analysis, and forgets the latest result. */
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
  const refresh = useEffectEvent(refreshSet);

  useEffect(() => {
    if (!request) return;
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (fraction: number): void => {
      if (!signal.aborted) setPercent(Math.floor(fraction * 100));
    };
    void analyzeSet(services, { setId, ...request, onProgress, signal })
      .catch((): AnalysisOutcome => ({ outcome: 'notSaved' }))
      .then(async (outcome) => {
        // Otherwise the set's previous state would show until its query has caught up.
        if (!signal.aborted) await refresh();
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
