import { getItem } from '@/math/arrays';
import { clamp } from '@/math/clamp';
import { computeSum, computeWeightedMean } from '@/math/statistics';
import { getMidpoint } from '../sampling/geometry';
import type { Sample } from '../sampling/poseSampler';
import { getProgress, type Cycle } from './cycle';

type Movement = readonly [from: Sample, to: Sample];

const BODY_PARTS = ['shoulder', 'elbow', 'wrist', 'hip', 'knee', 'ankle'] as const;

/** Two changes of pose are the same movement from this correlation, which is an angle of 45°. */
const MIN_CORRELATION = 0.7;

/**
 * Whether the whole body moves as it does in the same part of `rep`. It does in a short rep, and not
 * when a keypoint slips or the lifter shifts their weight.
 */
export function isMovingLikeRep(movement: Movement, rep: Cycle): boolean {
  const [from, to] = movement;
  // At least half of the rep is used, since the noise of a shorter part would decide.
  const fromProgress = clamp(getProgress(rep, from), 0, 1 / 2);
  const toProgress = fromProgress + Math.max((to.signal - from.signal) / rep.amplitude, 1 / 2);
  const findSample = (progress: number): Sample =>
    rep.samples.find((sample) => getProgress(rep, sample) >= progress) ?? rep.turnaround;
  return isSameMovement(movement, [findSample(fromProgress), findSample(toProgress)]);
}

/** Correlates the displacements of the body parts, each weighted by its confidence. */
export function isSameMovement(first: Movement, second: Movement): boolean {
  const weights = BODY_PARTS.map(
    (bodyPart) =>
      Math.min(...[...first, ...second].map((pose) => getMidpoint(pose, bodyPart).confidence)) ** 2,
  );
  const [firstChange, secondChange] = [
    listDisplacements(first, weights),
    listDisplacements(second, weights),
  ];
  const correlation =
    computeSum(firstChange.map((value, index) => value * getItem(secondChange, index))) /
    (Math.hypot(...firstChange) * Math.hypot(...secondChange));
  return correlation >= MIN_CORRELATION;
}

/** Each body part's weighted x and y, without their mean, which a moving camera changes. */
function listDisplacements([from, to]: Movement, weights: readonly number[]): number[] {
  return (['x', 'y'] as const).flatMap((axis) => {
    const shifts = BODY_PARTS.map((bodyPart, index) => ({
      shift: getMidpoint(to, bodyPart)[axis] - getMidpoint(from, bodyPart)[axis],
      weight: getItem(weights, index),
    }));
    const mean = computeWeightedMean(shifts, ({ shift }) => shift);
    return shifts.map(({ shift, weight }) => (shift - mean) * Math.sqrt(weight));
  });
}
