import { useMemo, useState } from 'react';

import { listMetricResults } from '@/analysis/repValues';
import type { MetricResult, SetReport } from '@/analysis/setReport';
import type { Metric } from '@/exercises/identifiers';
import {
  createRepComparison,
  isMeasured,
  selectResult,
  type MeasuredResult,
  type RepComparison,
} from '@/figure/overlay/comparison';
import { getItem } from '@/math/arrays';
import { findLeadingMetric, type LeadSubject } from '@/reportText/lead';
import type { SeekRequest } from '../video/usePlayback';

interface Selection {
  metric?: Metric;
  /** Index in the metric's results. */
  resultIndex?: number;
  repIndex?: number;
}

interface ReportSelection {
  /** The reps that the overlay draws. An unmeasured rep cannot be drawn, so it is never one. */
  comparison: RepComparison;
  subject: LeadSubject;
  /** Is undefined until the lifter selects a metric or a rep. */
  seekRequest?: SeekRequest;
  selectResult(result: MeasuredResult): void;
  selectRep(repIndex: number): void;
}

/** Holds the metric and the rep that the report shows. */
export function useReportSelection(report: SetReport, initialMetric?: Metric): ReportSelection {
  const [selection, setSelection] = useState<Selection | null>(null);
  const metric = selection?.metric ?? initialMetric;
  const leadingResult = selectResult(report, metric ?? findLeadingMetric(report));
  const results = listMetricResults(report, leadingResult.metric).filter(isMeasured);
  const result = results[selection?.resultIndex ?? 0] ?? leadingResult;

  // A recomputed report can have fewer reps than the one in which the rep was selected.
  const repIndex = report.reps[selection?.repIndex ?? -1]?.index;
  const drawnRepIndex = result.repValues[repIndex ?? -1] === null ? undefined : repIndex;
  const comparison = useMemo(
    () => createRepComparison(report, result, drawnRepIndex),
    [report, result, drawnRepIndex],
  );
  const seekTimeMs =
    repIndex !== undefined && drawnRepIndex === undefined
      ? getItem(report.reps, repIndex).startMs
      : comparison.subject.keyTimeMs;
  const seekRequest = useMemo(
    () => (selection ? { timeMs: seekTimeMs } : undefined),
    [selection, seekTimeMs],
  );

  const referenceRepIndex = comparison.reference?.rep.index ?? null;
  return {
    comparison,
    subject: {
      result,
      isMetricSelected: metric !== undefined,
      reps: repIndex === undefined ? null : { repIndex, referenceRepIndex },
    },
    seekRequest,
    selectResult(selected) {
      const resultIndex = listMetricResults(report, selected.metric).indexOf(selected);
      setSelection({ metric: selected.metric, resultIndex });
    },
    selectRep(selectedIndex) {
      // A rep that only another result flags, such as the other knee's, is shown in that result.
      const hasFlag = ({ flaggedRepIndices }: MetricResult): boolean =>
        flaggedRepIndices.includes(selectedIndex);
      const resultIndex = results.indexOf([result, ...results].find(hasFlag) ?? result);
      setSelection({ metric, resultIndex, repIndex: selectedIndex });
    },
  };
}
