import type { BodyPart } from '@/exercises/measurements';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { sliceSpan } from '@/math/arrays';
import { computeSum } from '@/math/statistics';
import { MIN_CONFIDENCE, type Side } from '../sampling/bodyPose';
import { measureForward } from '../sampling/facing';
import type { Sample } from '../sampling/poseSampler';
import { LEAD_IN_MS } from './createCycle';
import {
  END_FRACTION,
  getProgress,
  hasOutboundHalf,
  hasReturned,
  isAtTurnaround,
  type Cycle,
} from './cycle';

/** Decided once per set. */
interface HandView {
  /** The hand that is tracked better, since the body hides the other from the side. */
  side: Side;
  facingSign: number;
}

/** The hands of a standing lifter. A reach is how far they are ahead, in trunk lengths. */
interface Hands {
  areArmsBent: boolean;
  shoulderReach: number;
  /** At the most upright, since a lean carries hanging hands ahead of the hips too. */
  hipReach: number;
}

/** In trunk lengths. A bar on the thighs holds the hands about 0.2 ahead of where they hang. */
const MIN_BAR_OFFSET = 0.1;

/** Hands are empty when they are behind those of this fraction of the other movements. */
const MIN_LOADED_FRACTION = 0.4;

/** A weight hangs from straight arms, with the wrists about 1 trunk length below the shoulders. */
const MIN_ARM_DROP = 0.65;

/** Hands that hold a lifted weight travel at least this fraction of the shoulders' travel. */
const MIN_HAND_TRAVEL = 0.35;

/**
 * Removes the movements of a lifter whose weight stays on the floor: standing up or resetting
 * between lifts, and picking the weight up or putting it down. Keypoints do not show the weight,
 * so the evidence is where the hands are.
 */
export function removeUnloadedMovements(
  cycles: readonly Cycle[],
  samples: readonly Sample[],
  profile: AnalysisProfile,
): readonly Cycle[] {
  if (!profile.isWeightOnFloor) return cycles;
  const isLiftFirst = profile.firstPhase === 'concentric';
  const view = createHandView(cycles, profile);
  const measureHandsAfter = ({ end: { timeMs } }: Cycle): Hands | null =>
    measureHands(sliceSpan(samples, { fromMs: timeMs, toMs: timeMs + LEAD_IN_MS }), view);
  const standingHands = cycles.map((cycle) => {
    if (!hasOutboundHalf(cycle)) return null;
    return measureHands(
      isLiftFirst
        ? cycle.samples.filter((sample) => isAtTurnaround(cycle, sample))
        : [...cycle.leadInSamples, cycle.start],
      view,
    );
  });

  function isEmptyHanded(cycle: Cycle, hands: Hands | null | undefined): boolean {
    if (!hands) return false;
    const others = cycles.flatMap((other, index) => {
      const otherHands = standingHands[index];
      const isCompared = other !== cycle && (!isLiftFirst || isSameHeight(cycle, other));
      return isCompared && otherHands && !otherHands.areArmsBent ? otherHands : [];
    });
    const loadedCount = others.filter((other) => areHandsBehind(hands, other)).length;
    return hands.areArmsBent || loadedCount > others.length * MIN_LOADED_FRACTION;
  }

  return cycles.filter((cycle, index) => {
    if (!hasOutboundHalf(cycle)) return true;
    if (isLiftFirst)
      return !areHandsStill(cycle, view) && !isEmptyHanded(cycle, standingHands[index]);
    // A set that starts standing holds its weight from the first rep to the last.
    const isPickUp = index === 0 && !cycle.isStartMissing && isEmptyHanded(cycle, standingHands[0]);
    const isPutDown =
      index === cycles.length - 1 &&
      hasReturned(cycle) &&
      isEmptyHanded(cycle, measureHandsAfter(cycle));
    return !isPickUp && !isPutDown;
  });
}

/** A lift that stops short never stands, so it has its hands elsewhere than a lockout. */
function isSameHeight(cycle: Cycle, other: Cycle): boolean {
  return Math.abs(getProgress(other, cycle.turnaround) - 1) <= END_FRACTION;
}

function createHandView(cycles: readonly Cycle[], profile: AnalysisProfile): HandView {
  const ends = cycles.flatMap(({ start, turnaround }) => [start, turnaround]);
  const rightLead = computeSum(
    ends.map(({ left, right }) => right.wrist.confidence - left.wrist.confidence),
  );
  return {
    side: rightLead > 0 ? 'right' : 'left',
    facingSign: Math.sign(computeSum(ends.map((sample) => measureForward(profile, sample)))),
  };
}

/** A weight can be dropped at the top, so the pose that is most like holding it counts. */
function measureHands(
  standingSamples: readonly Sample[],
  { side, facingSign }: HandView,
): Hands | null {
  const samples = standingSamples.filter((sample) => isHandTracked(sample, side));
  if (samples.length === 0) return null;
  const listReaches = (origin: BodyPart): number[] =>
    samples.map(
      (sample) => (facingSign * (sample[side].wrist.x - sample[side][origin].x)) / sample.scale,
    );
  return {
    areArmsBent: samples.every(areArmsBent),
    shoulderReach: Math.max(...listReaches('shoulder')),
    hipReach: Math.min(...listReaches('hip')),
  };
}

function isHandTracked(sample: Sample, side: Side): boolean {
  return sample[side].wrist.confidence >= MIN_CONFIDENCE;
}

/** Against both hips and shoulders, since a bad lockout moves the bar against only one of them. */
function areHandsBehind(hands: Hands, other: Hands): boolean {
  return (
    Math.min(other.shoulderReach - hands.shoulderReach, other.hipReach - hands.hipReach) >
    MIN_BAR_OFFSET
  );
}

function areArmsBent({ left, right, scale }: Sample): boolean {
  return [left, right].every(({ shoulder, wrist }) => shoulder.y - wrist.y < scale * MIN_ARM_DROP);
}

function areHandsStill({ start, turnaround, amplitude }: Cycle, { side }: HandView): boolean {
  const rise = turnaround[side].wrist.y - start[side].wrist.y;
  return (
    [start, turnaround].every((sample) => isHandTracked(sample, side)) &&
    rise < amplitude * MIN_HAND_TRAVEL
  );
}
