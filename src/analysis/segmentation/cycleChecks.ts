import type { BodyPart } from '@/exercises/measurements';
import type { AnalysisProfile, Posture } from '@/exercises/profiles/profile';
import { computeMedian } from '@/math/statistics';
import { computeDistance } from '@/math/vector';
import { MIN_CONFIDENCE, type Point } from '../sampling/bodyPose';
import { getMidpoint } from '../sampling/geometry';
import type { Sample } from '../sampling/poseSampler';
import { getBaseSample, getProgress, type Cycle } from './cycle';
import { computeZoom, getStance, isSameSize } from './stance';

/**
 * Only samples from this progress are checked, since the ends of a cycle can overlap a walk-in or a
 * walk-out.
 */
const CORE_PROGRESS = 0.35;

/**
 * Number of samples checked at each end of that range, so that one sample with swapped legs does
 * not reject the cycle.
 */
const END_SAMPLE_COUNT = 3;

// Distances below are in trunk lengths.

/** How far the trunk may end from where it began. A step is longer. */
const MAX_DRIFT = 0.6;

/** How far the anchor may move: this, or ANCHOR_AMPLITUDE_FRACTION of the amplitude if more. */
const MIN_ANCHOR_LIMIT = 0.3;
const ANCHOR_AMPLITUDE_FRACTION = 0.7;

/** Height of the shoulders over the hips at the turnaround. An incline bench can show any. */
const TRUNK_RISE_RANGES: Record<Posture, { from: number; to: number }> = {
  upright: { from: 0.2, to: Infinity },
  seated: { from: 0.2, to: Infinity },
  hanging: { from: 0.2, to: Infinity },
  bentOver: { from: -Infinity, to: 0.985 },
  prone: { from: -Infinity, to: 0.75 },
  supine: { from: -Infinity, to: Infinity },
};

/** Minimum height of the hands above the shoulders with the arms extended in a press or a pull. */
const MIN_HAND_RISE = 0.2;

/** Minimum horizontal distance from hips to knees in a seated horizontal pull. */
const MIN_KNEE_REACH = 0.2;

/**
 * Minimum fraction of the signal's travel that remains after subtracting camera motion and walking.
 */
const MIN_RELATIVE_TRAVEL = 0.35;

/** No rep takes the whole body this many times nearer to the camera, or further from it. */
const MAX_ZOOM = 1.6;

/** False for a cycle of the signal that walking, sitting down or mounting equipment produced. */
export function isExerciseCycle(profile: AnalysisProfile, cycle: Cycle): boolean {
  const core = cycle.samples.filter((sample) => getProgress(cycle, sample) >= CORE_PROGRESS);
  const entry = core[0] ?? cycle.turnaround;
  const exit = core[core.length - 1] ?? cycle.turnaround;
  const scale = computeMedian(cycle.samples.map((sample) => sample.scale));
  const anchorLimit = Math.max(
    scale * MIN_ANCHOR_LIMIT,
    cycle.amplitude * ANCHOR_AMPLITUDE_FRACTION,
  );
  // Uses the smaller drift: out-of-frame hips are extrapolated, and a lift that has not returned
  // moves the shoulders.
  const drift = Math.min(
    ...(['hip', 'shoulder'] as const).map((bodyPart) =>
      Math.abs(getMidpoint(exit, bodyPart).x - getMidpoint(entry, bodyPart).x),
    ),
  );
  const isAnchored = (samples: readonly Sample[]): boolean =>
    samples.length === 0 ||
    samples.some((sample) => computeAnchorTravel(profile, sample, cycle.turnaround) <= anchorLimit);
  return (
    drift <= scale * MAX_DRIFT &&
    isSameSize(getStance(entry), getStance(exit)) &&
    isAnchored(core.slice(0, END_SAMPLE_COUNT)) &&
    isAnchored(core.slice(-END_SAMPLE_COUNT)) &&
    hasExercisePosture(profile, cycle, scale) &&
    hasJointMovement(profile, cycle)
  );
}

/** The least travel of either side and their midpoint, since the model moves and swaps limbs. */
function computeAnchorTravel({ anchor }: AnalysisProfile, from: Sample, to: Sample): number {
  const pairs: [Point, Point][] = [
    [from.left[anchor], to.left[anchor]],
    [from.right[anchor], to.right[anchor]],
    [getMidpoint(from, anchor), getMidpoint(to, anchor)],
  ];
  const travels = pairs
    .filter((pair) => pair.every((point) => point.confidence >= MIN_CONFIDENCE))
    .map((pair) => computeDistance(...pair));
  return travels.length > 0 ? Math.min(...travels) : 0;
}

function hasExercisePosture(profile: AnalysisProfile, cycle: Cycle, scale: number): boolean {
  const { posture, signal } = profile;
  const trunkRise = getStance(cycle.turnaround).trunkY / cycle.turnaround.scale;
  const { from, to } = TRUNK_RISE_RANGES[posture];
  if (trunkRise < from || trunkRise > to) return false;

  if (signal.direction === 'backward' && !hasLegsAhead(cycle, scale)) return false;

  const signalParts = [signal.bodyPart, signal.origin];
  const isOverhead = signalParts.includes('wrist') && signalParts.includes('shoulder');
  return (
    !isOverhead ||
    [cycle.start, cycle.turnaround, cycle.end].some(
      (sample) =>
        Math.max(sample.left.wrist.y, sample.right.wrist.y) - getMidpoint(sample, 'shoulder').y >=
        scale * MIN_HAND_RISE,
    )
  );
}

/** The legs give a horizontal pull its direction, which a lifter on foot does not have. */
function hasLegsAhead({ samples }: Cycle, scale: number): boolean {
  const reaches = samples.map(
    (sample) => getMidpoint(sample, 'knee').x - getMidpoint(sample, 'hip').x,
  );
  return Math.abs(computeMedian(reaches)) >= scale * MIN_KNEE_REACH;
}

/**
 * A moving camera shifts the whole body, and a walk scales it. A rep changes its shape: the signal's
 * keypoint moves relative to the anchor, by more than the body's size explains.
 */
function hasJointMovement({ signal, anchor, workingLimb }: AnalysisProfile, cycle: Cycle): boolean {
  const { turnaround } = cycle;
  const base = getBaseSample(cycle);
  const zoom = computeZoom(base, turnaround);

  if (Math.max(zoom, 1 / zoom) > MAX_ZOOM) return false;
  const isTracked = (bodyPart: BodyPart): boolean =>
    [base, turnaround].every(
      ({ left, right }) =>
        Math.max(left[bodyPart].confidence, right[bodyPart].confidence) >= MIN_CONFIDENCE,
    );
  // A hidden origin is held in place, so that walking alone would move the signal.
  if (signal.origin) return zoom === 1 || isTracked(signal.origin);

  const isMovingAgainst = (bodyPart: BodyPart): boolean => {
    // A split stance stands on the lower of its two feet.
    const getHeight = (sample: Sample): number =>
      getMidpoint(sample, signal.bodyPart).y -
      (workingLimb && bodyPart === anchor
        ? Math.min(sample.left[anchor].y, sample.right[anchor].y)
        : getMidpoint(sample, bodyPart).y);
    const rise = getHeight(turnaround) - getHeight(base) * zoom;
    return (signal.direction === 'up' ? rise : -rise) >= cycle.amplitude * MIN_RELATIVE_TRAVEL;
  };
  // The model moves an out-of-frame foot or hand together with the body.
  const substitute = anchor === 'ankle' ? 'knee' : 'elbow';
  return (
    isMovingAgainst(anchor) ||
    (!isTracked(anchor) && isTracked(substitute) && isMovingAgainst(substitute))
  );
}
