import type { BodyPart } from '@/exercises/measurements';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { computeMedian } from '@/math/statistics';
import { computeDistance, type Vector2 } from '@/math/vector';
import { MIN_CONFIDENCE, type BodyPoints, type Side } from '../sampling/bodyPose';
import { measureForward } from '../sampling/facing';
import { getMidpoint } from '../sampling/geometry';
import type { Sample } from '../sampling/poseSampler';
import {
  getBaseSample,
  getProgress,
  hasOutboundHalf,
  hasReturned,
  isAtTurnaround,
  MIN_FULL_FRACTION,
  type Cycle,
} from './cycle';
import { isMovingLikeRep } from './movementSimilarity';
import type { SetContext } from './setContext';
import { computeZoom, isSameSize, isSameStance, MAX_ANCHOR_TRAVEL } from './stance';
import { isWobble } from './wobble';

/** `set` is null while the set's reps are not known. */
type SetUpRule = (cycle: Cycle, profile: AnalysisProfile, set: SetContext | null) => boolean;

const SIDES: readonly Side[] = ['left', 'right'];

/** Movement is judged from this progress, since the ends of a cycle can overlap a walk. */
const CORE_PROGRESS = 0.35;

/** A cycle that is further than this many periods from every rep is out of the set's rhythm. */
const MAX_RHYTHM_PERIODS = 2;

/** Minimum fraction of the signal's travel that bends a joint. */
const MIN_JOINT_FRACTION = 0.35;

/** The anchor may move by this fraction of the amplitude, where that exceeds MAX_ANCHOR_TRAVEL. */
const MAX_ANCHOR_TRAVEL_FRACTION = 0.6;

// Distances below are in trunk lengths.

/** How far the trunk may end from where it began. A step is longer. */
const MAX_DRIFT = 0.6;

/** Filmed lockouts put the hands up to 0.12 apart, and a bar holds them 0.2 ahead of hanging. */
const MAX_HAND_SHIFT = 0.15;

/** Minimum magnitude of measureForward that determines facing. A front view stays below it. */
const MIN_CLEAR_FACING = 0.15;

/**
 * The reasons for which a cycle of the signal is no rep. They test position, stance and rhythm.
 * None tests how good the posture is, so a larger fault never makes a rep harder to find.
 */
const SET_UP_RULES = {
  /** Standing up from a push-up, or moving the dumbbells about before a press. */
  neverInPosition: (cycle, { repPositions }) =>
    !repPositions.every(({ upperPart, lowerPart, minimumRise }) =>
      [cycle.start, cycle.turnaround, cycle.end].some((sample) =>
        SIDES.some(
          (side) =>
            sample[side][upperPart].y - sample[side][lowerPart].y >= sample.scale * minimumRise,
        ),
      ),
    ),

  /** Walking across the picture, or toward the camera. */
  walking: (cycle, _, set) => {
    const [entry, exit] = getCoreEnds(cycle);
    const drifts = (['hip', 'shoulder'] as const).map((bodyPart) =>
      Math.abs(getMidpoint(exit, bodyPart).x - getMidpoint(entry, bodyPart).x),
    );
    const isWalking =
      Math.min(...drifts) > getScale(cycle) * MAX_DRIFT ||
      !isSameSize(entry, exit) ||
      !isSameSize(entry, cycle.turnaround);
    return isWalking && !isRegular(cycle, set);
  },

  /** Sitting down, or mounting the equipment: the part that stays put in a rep moves. */
  anchorMoving: (cycle, { anchor }, set) => {
    const limit = Math.max(
      getScale(cycle) * MAX_ANCHOR_TRAVEL,
      cycle.amplitude * MAX_ANCHOR_TRAVEL_FRACTION,
    );
    const isMoving = getCoreEnds(cycle).some(
      (sample) => computeLeastTravel(sample, cycle.turnaround, anchor) > limit,
    );
    return isMoving && !isRegular(cycle, set);
  },

  /** A camera that bobs, or a step toward it: the body moves in the picture without bending. */
  rigidBody: (cycle, { signal, anchor }) => {
    if (signal.origin) return false;
    // The model moves an out-of-frame foot or hand together with the body.
    const limbParts = [anchor, anchor === 'ankle' ? 'knee' : 'elbow'] as const;
    return limbParts.every((bodyPart) => !isBending(cycle, signal.bodyPart, bodyPart));
  },

  /** A hand keypoint that slips: in a press or a pull, the elbows move as well. */
  handsAlone: (cycle, { signal }) =>
    cycle.isPartial &&
    signal.bodyPart === 'wrist' &&
    signal.origin === 'shoulder' &&
    !isBending(cycle, 'elbow', 'shoulder'),

  /** A crouch at the phone, or a bystander whom the tracker follows. */
  elsewhere: (cycle, profile, set) =>
    set !== null && isElsewhere(cycle, profile, [...set.references, set.nearestRep]),

  /** The other side of a one-sided exercise, which is another set. */
  turnedRound: (cycle, profile, set) =>
    set !== null && isTurnedRound(cycle, profile, set.references),

  /** An unrack, or picking up the weight: of another size than the reps, and apart from them. */
  outOfRhythm: (cycle, _, set) =>
    set !== null &&
    !set.isInProgress &&
    !isFullSize(cycle, set) &&
    set.periodsToNearestRep > MAX_RHYTHM_PERIODS,

  /** Letting go of the bar, or standing up empty-handed: a last lift with the hands elsewhere. */
  emptyHanded: (cycle, _, set) =>
    set !== null &&
    !set.isInProgress &&
    !hasReturned(cycle) &&
    set.references.every((reference) => areHandsElsewhere(cycle, reference)),

  /** A shift of weight or a new grip: the lifter hardly leaves the start position. */
  wobble: (cycle, profile, set) => set !== null && isWobble(cycle, profile, set),
} satisfies Record<string, SetUpRule>;

export function isSetUpMovement(
  cycle: Cycle,
  profile: AnalysisProfile,
  set: SetContext | null,
): boolean {
  return Object.values<SetUpRule>(SET_UP_RULES).some((rule) => rule(cycle, profile, set));
}

export function isElsewhere(
  cycle: Cycle,
  profile: AnalysisProfile,
  references: readonly Cycle[],
): boolean {
  return !references.some(({ turnaround }) => isSameStance(profile, turnaround, cycle.turnaround));
}

export function isTurnedRound(
  cycle: Cycle,
  profile: AnalysisProfile,
  references: readonly Cycle[],
): boolean {
  if (!profile.workingLimb) return false;
  const getFacing = ({ start, turnaround, end }: Cycle): number => {
    const facing = computeMedian(
      [start, turnaround, end].map((sample) => measureForward(profile, sample) / sample.scale),
    );
    return Math.abs(facing) >= MIN_CLEAR_FACING ? Math.sign(facing) : 0;
  };
  return references.every((reference) => getFacing(reference) * getFacing(cycle) < 0);
}

function isFullSize({ amplitude }: Cycle, { typicalAmplitude }: SetContext): boolean {
  return Math.min(amplitude / typicalAmplitude, typicalAmplitude / amplitude) >= MIN_FULL_FRACTION;
}

/**
 * A cycle in the set's rhythm is a rep, also when the model misplaces a limb in it or the camera
 * follows it, if it has the size of the reps or is their movement between two of them.
 */
function isRegular(cycle: Cycle, set: SetContext | null): boolean {
  return (
    set !== null &&
    set.isPeriodic &&
    hasOutboundHalf(cycle) &&
    hasReturned(cycle) &&
    set.periodsToNearestRep <= MAX_RHYTHM_PERIODS &&
    (isFullSize(cycle, set) ||
      (set.isBetweenReps &&
        set.references.some((rep) => isMovingLikeRep([cycle.start, cycle.turnaround], rep))))
  );
}

function getScale({ samples }: Cycle): number {
  return computeMedian(samples.map((sample) => sample.scale));
}

function getCoreEnds(cycle: Cycle): [Sample, Sample] {
  const core = cycle.samples.filter((sample) => getProgress(cycle, sample) >= CORE_PROGRESS);
  return [core[0] ?? cycle.turnaround, core[core.length - 1] ?? cycle.turnaround];
}

/** The travel of the tracked side that moved less, in pixels, so that one foot may step. */
function computeLeastTravel(from: Sample, to: Sample, bodyPart: BodyPart): number {
  const pairs = SIDES.map((side) => [from[side][bodyPart], to[side][bodyPart]] as const);
  // The midpoint stays put when the model exchanges the sides.
  const midpointTravel = computeDistance(getMidpoint(from, bodyPart), getMidpoint(to, bodyPart));
  const isTracked = pairs.some((pair) => pair.every((point) => point.confidence >= MIN_CONFIDENCE));
  return isTracked ? Math.min(midpointTravel, ...pairs.map((pair) => computeDistance(...pair))) : 0;
}

/** Whether bodyPart moves against `origin` on either side, by more than the body's size explains. */
function isBending(cycle: Cycle, bodyPart: BodyPart, origin: BodyPart): boolean {
  const base = getBaseSample(cycle);
  const zoom = computeZoom(base, cycle.turnaround);
  return SIDES.some((side) => {
    const { x, y } = getOffset(base[side], bodyPart, origin);
    const offset = getOffset(cycle.turnaround[side], bodyPart, origin);
    return (
      computeDistance({ x: x * zoom, y: y * zoom }, offset) >= cycle.amplitude * MIN_JOINT_FRACTION
    );
  });
}

/**
 * Whether every tracked hand is elsewhere than in `reference` from the moment that the lift arrives,
 * since a weight may be dropped after that.
 */
function areHandsElsewhere(cycle: Cycle, reference: Cycle): boolean {
  // A lift that stops short has its hands elsewhere too, and is a bad rep.
  if (!isAtTurnaround(reference, cycle.turnaround)) return false;
  const sides = SIDES.filter((side) => cycle.turnaround[side].wrist.confidence >= MIN_CONFIDENCE);
  const samples = cycle.samples.filter((sample) => isAtTurnaround(cycle, sample));
  const isHandElsewhere = (sample: Sample, side: Side, origin: BodyPart): boolean => {
    const expected = getOffset(reference.turnaround[side], 'wrist', origin);
    const computeHandShift = (pose: Sample): number =>
      computeDistance(getOffset(pose[side], 'wrist', origin), expected);
    // Hands that travel in the exercise vary with their travel.
    const limit = Math.max(
      cycle.turnaround.scale * MAX_HAND_SHIFT,
      computeHandShift(reference.start) * (1 - MIN_FULL_FRACTION),
    );
    return computeHandShift(sample) > limit;
  };
  // A lockout that leans moves the hands against the shoulders too, but leaves them at the hips.
  const isEmpty = (side: Side): boolean =>
    samples.every((sample) => isHandElsewhere(sample, side, 'shoulder')) &&
    isHandElsewhere(cycle.turnaround, side, 'hip');
  return sides.length > 0 && sides.every(isEmpty);
}

function getOffset(points: BodyPoints, bodyPart: BodyPart, origin: BodyPart): Vector2 {
  return { x: points[bodyPart].x - points[origin].x, y: points[bodyPart].y - points[origin].y };
}
