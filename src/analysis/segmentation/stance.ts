import type { BodyPart } from '@/exercises/measurements';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { clamp } from '@/math/clamp';
import { computeDistance } from '@/math/vector';
import { getMidpoint } from '../sampling/geometry';
import type { Sample } from '../sampling/poseSampler';

/** Maximum distance between two reps of one set, in trunk lengths. */
export const MAX_POSITION_SHIFT = 1;

/** Maximum travel of a body part that stays put, in trunk lengths. */
export const MAX_ANCHOR_TRAVEL = 0.3;

/** Two steps toward a camera that is 3 m away change the body's size by more than this ratio. */
const MAX_SIZE_RATIO = 1.3;

/** How far the midpoint of bodyPart moved, in trunk lengths. */
export function computeShift(from: Sample, to: Sample, bodyPart: BodyPart): number {
  return computeDistance(getMidpoint(from, bodyPart), getMidpoint(to, bodyPart)) / from.scale;
}

/**
 * The factor by which the lifter grew in the picture. It is the least that trunk, shins and
 * shoulder width all changed, since a lean or a bend foreshortens only some of them.
 */
export function computeZoom(from: Sample, to: Sample): number {
  const ratios = [
    to.scale / from.scale,
    getShinLength(to) / getShinLength(from),
    getShoulderWidth(to) / getShoulderWidth(from),
  ].filter(Number.isFinite);
  return clamp(1, Math.min(...ratios), Math.max(...ratios));
}

export function isSameSize(from: Sample, to: Sample): boolean {
  const zoom = computeZoom(from, to);
  return Math.max(zoom, 1 / zoom) <= MAX_SIZE_RATIO;
}

/** The anchor's shift, or that of the shoulders where the model misplaces a hidden anchor. */
export function computeStanceShift({ anchor }: AnalysisProfile, from: Sample, to: Sample): number {
  return Math.min(computeShift(from, to, anchor), computeShift(from, to, 'shoulder'));
}

export function isSameStance(profile: AnalysisProfile, from: Sample, to: Sample): boolean {
  return computeStanceShift(profile, from, to) <= MAX_POSITION_SHIFT && isSameSize(from, to);
}

function getShinLength({ left, right }: Sample): number {
  return Math.max(computeDistance(left.knee, left.ankle), computeDistance(right.knee, right.ankle));
}

function getShoulderWidth({ left, right }: Sample): number {
  return computeDistance(left.shoulder, right.shoulder);
}
