import { METRICS } from '@/exercises/identifiers';
import { getMeasurement } from '@/exercises/measurements';
import { getProfile } from '@/exercises/profiles/catalog';
import { findLexicographicMaximum, findMaximum } from '@/math/arrays';
import { getMetricAllowanceDeg } from '../measurement/femurTibia';
import { getDefaultTolerance, isSameProbe, type Probe } from '../measurement/series';
import { ANALYSIS_VERSION, type SetComparison, type SetMetricComparison } from '../setReport';
import { computeDeviation, judgeValue, type FlagRule } from './flagRule';
import { getReportedPhase } from './reportedPhase';
import { roundValue } from './roundValue';
import type { FilmingPosition, SeriesSummary, SetSummary } from './setSummary';

const MIN_REFERENCE_REP_COUNT = 3;

// A lifter never stands on the same spot twice, so these limits are wide.
const MAX_YAW_DIFFERENCE_DEG = 20;
const MAX_TRUNK_LENGTH_CHANGE = 0.25;

export function isSamePosition(reference: FilmingPosition, current: FilmingPosition): boolean {
  const { trunkLength } = reference;
  // Facing the other way gives the same values, unless it means that the other limb works.
  const isOneSided = getProfile(current.profileId).workingLimb !== null;
  return (
    reference.profileId === current.profileId &&
    reference.cameraAngle === current.cameraAngle &&
    (!isOneSided || reference.facingSign === current.facingSign) &&
    Math.abs(current.yawDeg - reference.yawDeg) <= MAX_YAW_DIFFERENCE_DEG &&
    Math.abs(current.trunkLength - trunkLength) <= trunkLength * MAX_TRUNK_LENGTH_CHANGE &&
    Math.hypot(current.hipX - reference.hipX, current.hipY - reference.hipY) <= trunkLength
  );
}

/** The set whose reps were most alike, of those filmed from the position of `current`. */
export function findBestReference(
  references: readonly SetSummary[],
  current: Pick<SetSummary, 'position'>,
): SetSummary | null {
  const candidates = references.filter(
    (reference) =>
      reference.analysisVersion === ANALYSIS_VERSION &&
      reference.repCount >= MIN_REFERENCE_REP_COUNT &&
      isSamePosition(reference.position, current.position),
  );
  return findMaximum(candidates, (reference) => -reference.meanScore) ?? null;
}

/** The rule for a value of one set against `reference` of another. */
export function createReferenceRule(
  reference: SeriesSummary,
  tolerance: number,
  femurAllowance: number,
): FlagRule {
  const { measurementId, faultDirection, side } = reference.probe;
  const allowedTolerance = getDefaultTolerance(reference.probe) + femurAllowance;
  return {
    measurementId,
    faultDirection,
    side,
    tolerance: Math.max(allowedTolerance, reference.tolerance, tolerance),
  };
}

export interface ProbeComparison {
  probe: Probe;
  comparison: SetMetricComparison;
}

/** Returns, for each metric that both sets measured, the probe at which they differ most. */
export function compareProbes(
  reference: SetSummary,
  current: SetSummary,
  femurTibiaRatio: number | null,
): ProbeComparison[] {
  const profile = getProfile(current.position.profileId);
  const isFlaggable = isSamePosition(reference.position, current.position);
  const candidates = current.series.flatMap(({ probe, median, tolerance }) => {
    const other = reference.series.find((series) => isSameProbe(series.probe, probe));
    if (!other) return [];
    const { metric, measurementId, side } = probe;
    const { unit } = getMeasurement(measurementId);
    const allowance = getMetricAllowanceDeg(profile, measurementId, femurTibiaRatio);
    const rule = createReferenceRule(other, tolerance, allowance);
    const [referenceValue, value] = [roundValue(other.median, unit), roundValue(median, unit)];
    const verdict = judgeValue(rule, value, [referenceValue]);
    const comparison: SetMetricComparison = {
      metric,
      measurementId,
      state: verdict === 'flagged' && isFlaggable ? 'flagged' : 'ok',
      phase: getReportedPhase(profile, probe),
      side,
      unit,
      referenceValue,
      value,
      tolerance: rule.tolerance,
      exemption: verdict === 'kneesOutsideFeet' ? verdict : null,
    };
    const size = Math.abs(computeDeviation(rule, value, referenceValue)) / rule.tolerance;
    return { probe, comparison, keys: [Number(comparison.state === 'flagged'), size] };
  });
  return METRICS.flatMap((metric) => {
    const ofMetric = candidates.filter(({ comparison }) => comparison.metric === metric);
    return findLexicographicMaximum(ofMetric, ({ keys }) => keys) ?? [];
  });
}

/**
 * Compares the medians of two sets at each point of the lift, which finds a fault that every rep
 * shares. Sets from different positions are compared too, but never flagged.
 */
export function compareSets(
  reference: SetSummary,
  current: SetSummary,
  femurTibiaRatio: number | null = null,
): SetComparison {
  return {
    isSamePosition: isSamePosition(reference.position, current.position),
    metrics: compareProbes(reference, current, femurTibiaRatio).map(({ comparison }) => comparison),
  };
}
