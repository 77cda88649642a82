import { lerp, smoothstep } from '@/math/interpolation';
import { computeDistance } from '@/math/vector';
import type { SidedPose } from './bodyPose';
import { getMidpoint } from './geometry';

/** How far one hand leads the other, in trunk lengths, as it comes to count alone. */
const LEAD_RANGE = { from: 0.1, to: 0.4 };

/** An arm that lags is within this many trunk lengths of the other; one that waits is further. */
const MIN_ALONE_LEAD = 0.6;

/** How much further the right forearm is lifted than the left, in trunk lengths. */
function measureRightLead(pose: SidedPose): number {
  const { left, right } = pose;
  const trunkLength = computeDistance(getMidpoint(pose, 'hip'), getMidpoint(pose, 'shoulder'));
  return (right.wrist.y - right.elbow.y - (left.wrist.y - left.elbow.y)) / trunkLength || 0;
}

export function isOneArmLifted(pose: SidedPose): boolean {
  return Math.abs(measureRightLead(pose)) > MIN_ALONE_LEAD;
}

/**
 * Moves rightWeight toward 1 while the right arm lifts alone, and toward 0 for the left. A low
 * confidence does not matter: the model puts a hand that it only guesses beside the other one.
 */
export function shiftToLiftingArm(pose: SidedPose, rightWeight: number): number {
  const lead = measureRightLead(pose);
  const fraction = smoothstep(LEAD_RANGE.from, LEAD_RANGE.to, Math.abs(lead));
  return lerp(rightWeight, Number(lead > 0), fraction);
}
