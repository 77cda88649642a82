import { clamp } from '@/math/clamp';
import { computeMedian } from '@/math/statistics';
import { computeDistance } from '@/math/vector';
import { getMidpoint } from '../sampling/geometry';
import type { Sample } from '../sampling/poseSampler';

/** Where the lifter is and how the trunk points. Distances are in pixels. */
export interface Stance {
  hipX: number;
  hipY: number;
  /** From the hips to the shoulders. */
  trunkX: number;
  trunkY: number;
  scale: number;
  shinLength: number;
  hipConfidence: number;
}

/** Maximum distance from the position of the set's other reps, in trunk lengths. */
const MAX_POSITION_SHIFT = 1.2;

/**
 * Maximum change of the trunk vector, in trunk lengths. It equals a rotation of 47°, about twice
 * the largest fault.
 */
const MAX_TRUNK_SHIFT = 0.8;

/** Two steps toward a camera that is 3 m away change the body's size by more than this ratio. */
const MAX_SIZE_RATIO = 1.35;

/**
 * Below this confidence the hips are extrapolated, so the trunk vector and the scale are
 * unreliable.
 */
const MIN_HIP_CONFIDENCE = 0.45;
const MAX_EXTRAPOLATED_SIZE_RATIO = 1.8;

export function getStance(sample: Sample): Stance {
  const { scale, left, right } = sample;
  const hip = getMidpoint(sample, 'hip');
  const shoulder = getMidpoint(sample, 'shoulder');
  return {
    hipX: hip.x,
    hipY: hip.y,
    trunkX: shoulder.x - hip.x,
    trunkY: shoulder.y - hip.y,
    scale,
    shinLength: Math.max(
      computeDistance(left.knee, left.ankle),
      computeDistance(right.knee, right.ankle),
    ),
    hipConfidence: Math.max(left.hip.confidence, right.hip.confidence),
  };
}

export function computeMedianStance(samples: readonly Sample[]): Stance {
  const stances = samples.map(getStance);
  const getMedian = (key: keyof Stance): number =>
    computeMedian(stances.map((stance) => stance[key]));
  return {
    hipX: getMedian('hipX'),
    hipY: getMedian('hipY'),
    trunkX: getMedian('trunkX'),
    trunkY: getMedian('trunkY'),
    scale: getMedian('scale'),
    shinLength: getMedian('shinLength'),
    hipConfidence: getMedian('hipConfidence'),
  };
}

export function isSameStance(stance: Stance, typical: Stance): boolean {
  const hipShiftX = stance.hipX - typical.hipX;
  const hipShiftY = stance.hipY - typical.hipY;
  const trunkShiftX = stance.trunkX - typical.trunkX;
  const trunkShiftY = stance.trunkY - typical.trunkY;
  const maxShift = typical.scale * MAX_POSITION_SHIFT;
  if (!isSameSize(stance, typical)) return false;
  // When the hips are out of view, the shoulder position is compared instead.
  if (typical.hipConfidence < MIN_HIP_CONFIDENCE) {
    return Math.hypot(hipShiftX + trunkShiftX, hipShiftY + trunkShiftY) <= maxShift;
  }
  return (
    Math.hypot(hipShiftX, hipShiftY) <= maxShift &&
    Math.hypot(trunkShiftX, trunkShiftY) <= typical.scale * MAX_TRUNK_SHIFT
  );
}

/** A lean foreshortens the trunk alone, and a change of distance scales the shins as well. */
export function isSameSize(stance: Stance, typical: Stance): boolean {
  const maxRatio =
    typical.hipConfidence < MIN_HIP_CONFIDENCE ? MAX_EXTRAPOLATED_SIZE_RATIO : MAX_SIZE_RATIO;
  const ratios = [stance.scale / typical.scale, stance.shinLength / typical.shinLength];
  return (
    !ratios.every((ratio) => ratio > maxRatio) && !ratios.every((ratio) => ratio < 1 / maxRatio)
  );
}

/** Shoulders closer than this, in trunk lengths, are seen from the side and show no size. */
const MIN_SHOULDER_WIDTH = 0.25;

/** The model's lengths change by less than this ratio as a lifter bends in place. */
const MIN_ZOOM = 1.2;

/** How much nearer the lifter came: the least that all lengths changed, since a bend shortens some. */
export function computeZoom(from: Sample, to: Sample): number {
  const getWidth = ({ left, right }: Sample): number =>
    computeDistance(left.shoulder, right.shoulder);
  const ratios = [to.scale / from.scale, getStance(to).shinLength / getStance(from).shinLength];
  if (getWidth(from) >= from.scale * MIN_SHOULDER_WIDTH) ratios.push(getWidth(to) / getWidth(from));
  const zoom = clamp(1, Math.min(...ratios), Math.max(...ratios));
  return Math.max(zoom, 1 / zoom) >= MIN_ZOOM ? zoom : 1;
}
