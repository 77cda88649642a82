import { getMeasurement, type BodyPart } from '@/exercises/measurements';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { toDegrees } from '@/math/angles';
import { findMaximum, getItem } from '@/math/arrays';
import { clamp } from '@/math/clamp';
import { computeMean, computeMedian } from '@/math/statistics';
import type { MeasuringContext } from '../measurement/measuringContext';
import { MIN_CONFIDENCE, type SidedPose } from '../sampling/bodyPose';
import { computeLeanDeg, getMidpoint } from '../sampling/geometry';
import { hasCameraMoved } from '../segmentation/cameraMotion';
import type { Cycle } from '../segmentation/cycle';
import type { ComparedSeries } from './comparedSeries';
import { computeDeviation } from './flagRule';

/** Whether the camera moved during the set in a way that can explain why these reps differ. */
export function isExplainedByCamera(
  { profile, cameraAngle }: MeasuringContext,
  cycles: readonly Cycle[],
  { probe, rule, values, reference }: ComparedSeries,
  repIndices: readonly number[],
): boolean {
  if (repIndices.length === 0 || probe.metric === 'tempo') return false;

  const isMostlyExplained = (effects: readonly number[]): boolean =>
    repIndices.every(
      (index) =>
        Math.abs(effects[index] ?? 0) > computeDeviation(rule, values[index] ?? NaN, reference) / 2,
    );
  if (probe.metric === 'consistency') {
    const effects = measureFollowingEffects(profile, cycles, repIndices).map((effect, index) =>
      Math.sign(effect) === Math.sign((values[index] ?? NaN) - reference) ? effect : 0,
    );
    if (isMostlyExplained(effects)) return true;
  }

  // From 45° and from the foot end, the values depend on the viewpoint. A standing lifter who steps
  // looks like a moving camera too, and must keep every flag.
  if (profile.alternatingLimb === 'leg') return false;
  if (!cycles.some((cycle) => cycle.end.rollDeg !== null)) {
    return (cameraAngle === 'oblique' || cameraAngle === 'foot') && hasCameraMoved(profile, cycles);
  }

  const rollsDeg = measureRollChangesDeg(
    cycles.map((cycle) => (profile.signal.direction === 'up' ? cycle.turnaround : cycle.start)),
    repIndices,
  );
  const unitsPerDeg =
    getMeasurement(probe.measurementId).unit === 'degree' ? 1 : 100 / toDegrees(1);
  return isMostlyExplained(rollsDeg.map((rollDeg) => rollDeg * unitsPerDeg));
}

/**
 * How much travel a camera that follows the lifter added to each rep, against the reps outside
 * repIndices and as a percentage of the typical travel. It changes only a signal without an origin,
 * and shows in the anchor. A heel that lifts leaves its toe where it was, so the lesser of both counts.
 */
function measureFollowingEffects(
  { signal, anchor }: AnalysisProfile,
  cycles: readonly Cycle[],
  repIndices: readonly number[],
): number[] {
  if (signal.origin) return [];
  const bodyParts: BodyPart[] = anchor === 'ankle' ? ['ankle', 'toe'] : [anchor];
  const changesByPart = bodyParts.map((bodyPart) => {
    const rises = cycles.map((cycle) => measureRise(bodyPart, cycle));
    const typicalRise = computeMedian(
      rises.flatMap((rise, index) => (rise === null || repIndices.includes(index) ? [] : rise)),
    );
    return rises.map((rise) => (rise ?? NaN) - typicalRise);
  });
  const amplitude = computeMedian(cycles.map((cycle) => cycle.amplitude));
  const percentPerPixel = (signal.direction === 'up' ? 100 : -100) / amplitude;
  return cycles.map((_, index) => {
    const changes = changesByPart
      .map((partChanges) => getItem(partChanges, index))
      .filter(Number.isFinite);
    return (findMaximum(changes, (change) => -Math.abs(change)) ?? 0) * percentPerPixel;
  });
}

/** From the start to the turnaround, in pixels; null when both sides are hidden. */
function measureRise(bodyPart: BodyPart, { start, turnaround }: Cycle): number | null {
  const sideRises = (['left', 'right'] as const).flatMap((side) => {
    const [from, to] = [start[side][bodyPart], turnaround[side][bodyPart]];
    return Math.min(from.confidence, to.confidence) < MIN_CONFIDENCE ? [] : to.y - from.y;
  });
  return sideRises.length > 0 ? computeMean(sideRises) : null;
}

/** The rotation, against the reps outside repIndices, that legs and trunk share. Posture bends them apart. */
function measureRollChangesDeg(
  standingPoses: readonly SidedPose[],
  repIndices: readonly number[],
): number[] {
  const measureChanges = (from: BodyPart, to: BodyPart): number[] => {
    const leansDeg = standingPoses.map((pose) =>
      computeLeanDeg(getMidpoint(pose, from), getMidpoint(pose, to)),
    );
    const typicalDeg = computeMedian(leansDeg.filter((_, index) => !repIndices.includes(index)));
    return leansDeg.map((leanDeg) => leanDeg - typicalDeg);
  };
  const trunkChanges = measureChanges('hip', 'shoulder');
  return measureChanges('ankle', 'hip').map((legChange, index) => {
    const trunkChange = trunkChanges[index] ?? 0;
    return clamp(0, Math.min(legChange, trunkChange), Math.max(legChange, trunkChange));
  });
}
