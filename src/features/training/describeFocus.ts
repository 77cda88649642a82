import type { MetricResult } from '@/analysis/setReport';
import type { Metric } from '@/exercises/identifiers';
import { getMetricCue, getMetricTitle } from '@/exercises/labels';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { formatValue } from '@/reportText/formatValue';

/** Advice for the metrics that have no live cue. */
const FALLBACK_ADVICE: Partial<Record<Metric, string>> = {
  headNeck: 'Keep your head steady',
  tempo: 'Lower at an even pace',
};

/** Returns the advice for the next set, such as "Chest up at the bottom". */
export function getFocusAdvice(exercise: AnalysisProfile, { metric, phase }: MetricResult): string {
  // The live cue for depth refers to the next rep, so it does not apply between sessions.
  if (metric === 'depth')
    return `Match your best ${getMetricTitle(exercise, metric).toLowerCase()}`;
  const cue = getMetricCue(exercise, metric);
  if (cue === null) return FALLBACK_ADVICE[metric] ?? 'Make every rep the same';
  return phase === 'bottom' || phase === 'top' ? `${cue} at the\u00A0${phase}` : cue;
}

/** Returns "Trunk angle 31° → 45°". */
export function formatFocusValues(exercise: AnalysisProfile, result: MetricResult): string {
  const values = [result.bestValue, result.worstValue]
    .filter((value) => value !== null)
    .map((value) => formatValue(value, result.unit));
  return `${getMetricTitle(exercise, result.metric)} ${values.join('\u00A0→\u00A0')}`;
}
