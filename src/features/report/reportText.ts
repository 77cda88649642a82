import type { MetricResult, MetricState, SetReport } from '@/analysis/setReport';
import type { WorkoutSet } from '@/domain/workoutSet';
import { getMetricTitle } from '@/exercises/labels';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { getHighlightedParts } from '@/figure/faults';
import type { ComparedRep, RepComparison } from '@/figure/overlay/comparison';
import type { BodySegment } from '@/figure/skeleton';
import { formatValue } from '@/reportText/formatValue';
import { formatCount } from '@/ui/format/formatCount';
import { formatClockDuration } from '@/ui/format/formatDuration';

const SUMMARY_LABELS: [MetricState, string][] = [
  ['flagged', 'flagged'],
  ['ok', 'OK'],
  ['notVisible', 'not visible'],
];

const PART_NAMES: Record<string, string> = {
  UpperArm: 'upper arms',
  Forearm: 'forearms',
  Thigh: 'thighs',
  Shin: 'shins',
  Foot: 'feet',
  pelvis: 'hips',
};

export function countMetrics(report: SetReport, state: MetricState): number {
  return report.metrics.filter((result) => result.state === state).length;
}

/** Returns "2 flagged · 4 OK · 2 not visible". */
export function summarizeMetrics(report: SetReport): string {
  return SUMMARY_LABELS.filter(([state]) => countMetrics(report, state) > 0)
    .map(([state, label]) => `${countMetrics(report, state)} ${label}`)
    .join(' · ');
}

/** Returns "31° → 45°", a single value, or null when the result has no values. */
export function formatMetricValues({ bestValue, worstValue, unit }: MetricResult): string | null {
  const values = [bestValue, worstValue].filter((value) => value !== null);
  return values.map((value) => formatValue(value, unit)).join(' → ') || null;
}

export function formatTolerance({ tolerance, unit }: MetricResult): string {
  return `Tolerance ${formatValue(tolerance, unit === 'second' ? 'percent' : unit)}`;
}

/** Returns the legend label of the subject rep, which is drawn solid. */
export function getSubjectLabel({ result, subject, reference }: RepComparison): string {
  if (!reference) return 'Best';
  return subject.rep.index === result.worstRepIndex ? 'Worst' : 'Selected';
}

function describeParts(parts: readonly BodySegment[]): string {
  const kinds = new Set(parts.map((part) => part.replace(/^(left|right)/, '')));
  return [...kinds].map((kind) => PART_NAMES[kind] ?? kind).join(', ');
}

/** Returns the text alternative of the overlay. */
export function describeComparison(exercise: AnalysisProfile, comparison: RepComparison): string {
  const { result, subject, reference, isFlagged } = comparison;
  const describeRep = ({ rep, value }: ComparedRep): string =>
    `rep ${rep.index + 1}, ${value === null ? 'not measured' : formatValue(value, result.unit)}`;
  const title = getMetricTitle(exercise, result.metric);
  if (!reference) return `${title} in ${describeRep(subject)}.`;
  const highlight = isFlagged
    ? `Highlighted: ${describeParts(getHighlightedParts(exercise.id, result.metric))}.`
    : 'Nothing is highlighted.';
  return `${title}, two reps overlaid. Best: ${describeRep(reference)}. ${getSubjectLabel(comparison)}: ${describeRep(subject)}. ${highlight}`;
}

/** Returns the footnotes of a report, one line each. */
export function listReportNotes(set: WorkoutSet, report: SetReport): string[] {
  const { reps, unfinishedAttemptMs, isApproximate } = report;
  return [
    reps.length !== set.repCount &&
      `You logged ${formatCount(set.repCount ?? 0, 'rep')}; the video shows ${reps.length}.`,
    unfinishedAttemptMs !== null &&
      `The attempt at ${formatClockDuration(unfinishedAttemptMs)} was not finished, so it is not compared.`,
    isApproximate && 'From 45°, values are approximate.',
    'Estimates from video. Not medical advice.',
  ].filter((note) => note !== false);
}
