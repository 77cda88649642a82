import type { BodyPart } from '@/exercises/measurements';
import { computeDistance, type Vector2 } from '@/math/vector';
import type { SidedPose } from './bodyPose';

/** Sides are exchanged only when that at least halves the limbs' distance from their path. */
const SWAP_DISTANCE_RATIO = 0.5;

/**
 * Each chain includes its shoulder or hip, whose distance from the other keeps a lagging arm or a
 * caving knee from looking like an exchange.
 */
const LIMBS: readonly (readonly BodyPart[])[] = [
  ['shoulder', 'elbow', 'wrist'],
  ['hip', 'knee', 'ankle', 'toe'],
];

/** Returns a function that undoes, in each pose in turn, the model's exchanges of left and right. */
export function createSideAligner(): (pose: SidedPose) => void {
  const alignLimbs = LIMBS.map(createLimbAligner);
  return (pose) => alignLimbs.forEach((alignLimb) => alignLimb(pose));
}

function createLimbAligner(limb: readonly BodyPart[]): (pose: SidedPose) => void {
  let previous: SidedPose | null = null;
  let beforePrevious: SidedPose | null = null;
  /** How many more poses kept the model's sides than had them exchanged. */
  let agreementCount = 0;

  return (pose) => {
    const last = previous;
    const isExchanged =
      last !== null &&
      isNearerExchanged(limb, pose, last, last) &&
      // Limbs that cross, as in a step, are near each other's last place but on their own path.
      isNearerExchanged(limb, pose, last, beforePrevious ?? last);
    agreementCount += isExchanged ? -1 : 1;
    beforePrevious = last;
    previous = pose;
    if (agreementCount < 0) {
      // The model has held these sides for longer, so the first poses were the wrong ones.
      agreementCount = 1;
      beforePrevious = null;
    } else if (isExchanged) {
      const { left, right } = pose;
      for (const part of limb) [left[part], right[part]] = [right[part], left[part]];
    }
  };
}

/** Compares `pose` with `previous`, continued at the speed at which it came from beforePrevious. */
function isNearerExchanged(
  limb: readonly BodyPart[],
  pose: SidedPose,
  previous: SidedPose,
  beforePrevious: SidedPose,
): boolean {
  let unswappedDistance = 0;
  let exchangedDistance = 0;
  for (const bodyPart of limb) {
    const expectedLeft = extrapolatePoint(beforePrevious.left[bodyPart], previous.left[bodyPart]);
    const expectedRight = extrapolatePoint(
      beforePrevious.right[bodyPart],
      previous.right[bodyPart],
    );
    const left = pose.left[bodyPart];
    const right = pose.right[bodyPart];
    unswappedDistance +=
      computeDistance(expectedLeft, left) + computeDistance(expectedRight, right);
    exchangedDistance +=
      computeDistance(expectedLeft, right) + computeDistance(expectedRight, left);
  }
  return exchangedDistance < unswappedDistance * SWAP_DISTANCE_RATIO;
}

function extrapolatePoint(from: Vector2, to: Vector2): Vector2 {
  return from === to ? to : { x: 2 * to.x - from.x, y: 2 * to.y - from.y };
}
