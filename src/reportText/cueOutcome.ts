import { getFaultDirection, isCompared, listRepValues } from '@/analysis/repValues';
import type { MetricResult, SetReport } from '@/analysis/setReport';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { findMaximum } from '@/math/arrays';
import { formatValuePair } from './formatValue';
import { getNextSetCue } from './nextSetCue';
import { findSetFinding, type SetFinding } from './setFinding';
import { getMeasurementName } from './wording';

export type CueState =
  'worked' | 'closer' | 'unchanged' | 'further' | 'stillFlagged' | 'notChecked';

/** What became of the previous set's cue. */
export interface CueOutcome {
  /** The previous set's cue, as getSetAnswer gave it. */
  cue: string;
  state: CueState;
  /** "“Chest up” worked" */
  title: string;
  /** "trunk lean" with "55° → 36°"; null when the two sets were not read at the same point. */
  measurement: { name: string; values: string } | null;
}

/** A change within this fraction of the tolerance is about the uncertainty of one reading. */
const MIN_CHANGE_FRACTION = 0.5;

const TITLES: Record<CueState, (phrase: string) => string> = {
  worked: (phrase) => `“${phrase}” worked`,
  closer: (phrase) => `Closer. Keep “${phrase}”`,
  unchanged: (phrase) => `No change yet: “${phrase}”`,
  further: (phrase) => `Further off: “${phrase}”`,
  stillFlagged: (phrase) => `Still flagged: “${phrase}”`,
  notChecked: (phrase) => `“${phrase}” was not checked`,
};

interface Progress {
  value: number;
  /** How much closer `value` is to the previous set's target, in tolerances. */
  gain: number;
}

/**
 * A cleared flag is not enough: a set whose every rep has the fault has no flag either. So this set
 * is read as the previous one was, by its most extreme rep or by its median.
 */
function measureProgress(
  profile: AnalysisProfile,
  { metric, scope, change }: SetFinding,
  report: SetReport,
  result: MetricResult,
): Progress | null {
  const setMetric = report.setComparison?.metrics.find((candidate) => candidate.metric === metric);
  const reading = scope === 'set' ? setMetric : result;
  if (!change || reading?.phase !== change.phase) return null;
  if (reading.measurementId !== change.measurementId || reading.side !== change.side) return null;

  const isTwoSided = getFaultDirection(profile, metric) === 'either';
  const getExcess = (value: number): number =>
    isTwoSided
      ? Math.abs(value - change.fromValue)
      : (value - change.fromValue) * Math.sign(change.toValue - change.fromValue);
  const values =
    'value' in reading
      ? [reading.value]
      : listRepValues(reading.repValues).map(({ value }) => value);
  const value = findMaximum(values, getExcess);
  if (value === undefined) return null;
  const tolerance = reading.tolerance * (change.unit === 'second' ? change.fromValue / 100 : 1);
  return { value, gain: (getExcess(change.toValue) - getExcess(value)) / tolerance };
}

function getCueState(isFlagged: boolean, progress: Progress | null): CueState {
  if (!progress) return isFlagged ? 'stillFlagged' : 'worked';
  if (progress.gain >= MIN_CHANGE_FRACTION) return isFlagged ? 'closer' : 'worked';
  return progress.gain <= -MIN_CHANGE_FRACTION ? 'further' : 'unchanged';
}

/** Returns null when previousReport gave no cue. Both sets must be from the same position. */
export function getCueOutcome(
  profile: AnalysisProfile,
  previousReport: SetReport,
  report: SetReport,
): CueOutcome | null {
  const finding = findSetFinding(previousReport);
  if (!finding) return null;
  const { metric, change } = finding;
  const result = report.metrics.find((candidate) => candidate.metric === metric);
  const isFlagged = findSetFinding(report, metric) !== null;
  const progress =
    result && isCompared(result) ? measureProgress(profile, finding, report, result) : null;
  // Only a set that was measured in every rep, and against another set, shows that the fault is gone.
  const isComparedWithSet = report.setComparison?.metrics.some((other) => other.metric === metric);
  const hasEvidence =
    result?.state === 'ok' &&
    !result.repValues.includes(null) &&
    (progress !== null || isComparedWithSet);
  const measuredState = getCueState(isFlagged, progress);
  const state = measuredState === 'worked' && !hasEvidence ? 'notChecked' : measuredState;
  const name =
    metric === 'consistency' ? 'range' : change && getMeasurementName(change.measurementId);
  const { phrase, text } = getNextSetCue(profile, finding);
  return {
    cue: text,
    state,
    title: TITLES[state](phrase),
    measurement:
      name && change && progress && state !== 'notChecked'
        ? { name, values: formatValuePair(change.toValue, progress.value, change.unit) }
        : null,
  };
}
