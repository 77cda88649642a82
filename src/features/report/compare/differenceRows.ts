import type { ProbeComparison } from '@/analysis/comparison/compareSets';
import { roundValue } from '@/analysis/comparison/roundValue';
import type { Probe } from '@/analysis/measurement/series';
import type { MetricUnit, SetMetricComparison, SetReport } from '@/analysis/setReport';
import { getMetricTitle } from '@/exercises/labels';
import { getProfile } from '@/exercises/profiles/catalog';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { computeMedian } from '@/math/statistics';
import { listFacts } from '@/reportText/facts';
import { formatValue } from '@/reportText/formatValue';
import { capitalizeText } from '@/reportText/richText';
import { getBasisSuffix, getPhaseWording } from '@/reportText/wording';
import type { SetPair } from '@/useCases/filming/getSetPair';

export type Timing = 'lifting' | 'lowering';

/** What the figure measures while a row is selected. */
export type RowMeasure = Probe | Timing;

export interface DifferenceRow {
  id: string;
  title: string;
  /** Where in the rep the values were read, and what a percentage is of. */
  detail: string | null;
  referenceText: string;
  currentText: string;
  /** Null for counts out of different totals. */
  changeText: string | null;
  isFlagged: boolean;
  measure: RowMeasure;
}

export interface TimingDifference {
  timing: Timing;
  /** Medians in seconds, rounded as shown. */
  referenceValue: number;
  value: number;
}

export const TIMING_TITLES: Record<Timing, string> = {
  lifting: 'Lifting time',
  lowering: 'Lowering time',
};

/** Returns one duration per rep, in seconds; null where the rep was not timed. */
export function listRepSeconds({ reps, metrics }: SetReport, timing: Timing): (number | null)[] {
  if (timing === 'lifting')
    return reps.map(({ liftingTimeMs }) => liftingTimeMs && liftingTimeMs / 1000);
  const tempo = metrics.find(({ metric }) => metric === 'tempo');
  return tempo && tempo.state !== 'notVisible' ? tempo.repValues : [];
}

export function listTimingDifferences({ reference, current }: SetPair): TimingDifference[] {
  return (['lifting', 'lowering'] as const).flatMap((timing) => {
    const [referenceValue, value] = [reference, current].map(({ report }) => {
      const seconds = listRepSeconds(report, timing).filter((duration) => duration !== null);
      return roundValue(computeMedian(seconds), 'second');
    });
    return referenceValue && value ? { timing, referenceValue, value } : [];
  });
}

function formatValues(
  { referenceValue, value }: Pick<SetMetricComparison, 'referenceValue' | 'value'>,
  unit: MetricUnit,
): Pick<DifferenceRow, 'referenceText' | 'currentText' | 'changeText'> {
  const change = roundValue(value - referenceValue, unit);
  return {
    referenceText: formatValue(referenceValue, unit),
    currentText: formatValue(value, unit),
    changeText: formatSign(change) + formatValue(Math.abs(change), unit),
  };
}

function formatSign(change: number): string {
  if (change === 0) return '';
  return change > 0 ? '+' : '−';
}

function createMetricRow(
  profile: AnalysisProfile,
  { probe, comparison }: ProbeComparison,
): DifferenceRow {
  const { metric, measurementId, phase, side, unit, state } = comparison;
  const basis = getBasisSuffix(measurementId);
  const details = [side, getPhaseWording(phase), basis && `%${basis}`].filter(Boolean);
  return {
    id: metric,
    title: getMetricTitle(profile, metric),
    detail: capitalizeText(details.join(', ')) || null,
    ...formatValues(comparison, unit),
    isFlagged: state === 'flagged',
    measure: probe,
  };
}

/** Counts the reps of both sets in the current set's usual position, when both read it alike. */
function createFactRow({ reference, current }: SetPair, probe: Probe): DifferenceRow | null {
  const [referenceFact, fact] = [reference, current].map(({ report }) =>
    listFacts(report).find(({ result }) => result.measurementId === probe.measurementId),
  );
  if (!referenceFact || !fact) return null;
  const { side, phase } = referenceFact.result;
  if (side !== fact.result.side || phase !== fact.result.phase) return null;

  const referenceCount = referenceFact.repCountByPosition[fact.position] ?? 0;
  const change = fact.repCount - referenceCount;
  const hasSameTotal = referenceFact.measuredRepCount === fact.measuredRepCount;
  return {
    id: `${probe.metric}-fact`,
    title: capitalizeText(fact.position),
    detail: 'Number of reps',
    referenceText: `${referenceCount}/${referenceFact.measuredRepCount}`,
    currentText: `${fact.repCount}/${fact.measuredRepCount}`,
    changeText: hasSameTotal ? formatSign(change) + Math.abs(change) : null,
    isFlagged: false,
    measure: probe,
  };
}

/** Returns the metrics that both sets measured, each with its fact, and then the timings. */
export function listDifferenceRows(pair: SetPair): DifferenceRow[] {
  const profile = getProfile(pair.current.setup.profileId);
  const poseRows = pair.differences.flatMap((difference) => [
    createMetricRow(profile, difference),
    createFactRow(pair, difference.probe),
  ]);
  const timingRows = listTimingDifferences(pair).map((difference) => ({
    id: difference.timing,
    title: TIMING_TITLES[difference.timing],
    detail: null,
    ...formatValues(difference, 'second'),
    isFlagged: false,
    measure: difference.timing,
  }));
  return [...poseRows.filter((row) => row !== null), ...timingRows];
}
