import type { MetricResult } from '@/analysis/setReport';
import { getMetricTitle } from '@/exercises/labels';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { getHighlightedParts } from '@/figure/faults';
import type { ComparedRep, RepComparison } from '@/figure/overlay/comparison';
import type { BodySegment } from '@/figure/skeleton';
import { formatValue } from '@/reportText/formatValue';

const PART_NAMES: Record<string, string> = {
  UpperArm: 'upper arms',
  Forearm: 'forearms',
  Thigh: 'thighs',
  Shin: 'shins',
  Foot: 'feet',
  pelvis: 'hips',
};

/** Only a flag makes a rep the best: without one, no rep is ranked. */
export function isBestRep({ state, bestRepIndex }: MetricResult, repIndex: number): boolean {
  return state === 'flagged' && repIndex === bestRepIndex;
}

/** Returns "Best" or "Flagged"; null for any other rep. */
export function getRankLabel(result: MetricResult, { rep }: ComparedRep): string | null {
  if (result.flaggedRepIndices.includes(rep.index)) return 'Flagged';
  return isBestRep(result, rep.index) ? 'Best' : null;
}

function describeParts(parts: readonly BodySegment[]): string {
  const kinds = new Set(parts.map((part) => part.replace(/^(left|right)/, '')));
  return [...kinds].map((kind) => PART_NAMES[kind] ?? kind).join(', ');
}

/** Returns the text alternative of the overlay. */
export function describeComparison(exercise: AnalysisProfile, comparison: RepComparison): string {
  const { result, subject, reference, isFlagged } = comparison;
  const describeRep = (comparedRep: ComparedRep): string => {
    const { rep, value } = comparedRep;
    const valueText = value === null ? 'not measured' : formatValue(value, result.unit);
    return [`Rep ${rep.index + 1}`, valueText, getRankLabel(result, comparedRep)?.toLowerCase()]
      .filter(Boolean)
      .join(', ');
  };
  const title = getMetricTitle(exercise, result.metric);
  if (!reference) return `${title}. ${describeRep(subject)}.`;
  const highlight = isFlagged
    ? `Highlighted: ${describeParts(getHighlightedParts(exercise.id, result.metric))}.`
    : 'Nothing is highlighted.';
  return `${title}, two reps overlaid. ${describeRep(reference)}. ${describeRep(subject)}. ${highlight}`;
}
