import { getMeasurement, type BodyPart } from '@/exercises/measurements';
import { toDegrees } from '@/math/angles';
import { clamp } from '@/math/clamp';
import { computeMedian } from '@/math/statistics';
import type { MeasuringContext } from '../measurement/measuringContext';
import type { SidedPose } from '../sampling/bodyPose';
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
  return repIndices.every((index) => {
    const rollEffect = Math.abs(rollsDeg[index] ?? 0) * unitsPerDeg;
    return rollEffect > computeDeviation(rule, values[index] ?? NaN, reference) / 2;
  });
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
