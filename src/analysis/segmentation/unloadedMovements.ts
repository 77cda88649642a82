import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { computeSum } from '@/math/statistics';
import { MIN_CONFIDENCE } from '../sampling/bodyPose';
import { measureForward } from '../sampling/facing';
import { getMidpoint } from '../sampling/geometry';
import type { Sample } from '../sampling/poseSampler';
import {
  getBaseSample,
  hasOutboundHalf,
  hasReturned,
  MIN_FULL_FRACTION,
  type Cycle,
} from './cycle';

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
  profile: AnalysisProfile,
): readonly Cycle[] {
  if (!profile.isWeightOnFloor) return cycles;
  const isLiftFirst = profile.firstPhase === 'concentric';
  const facingSign = Math.sign(
    computeSum(
      cycles.flatMap(({ start, turnaround }) =>
        [start, turnaround].map((sample) => measureForward(profile, sample)),
      ),
    ),
  );
  const getStandingSample = (cycle: Cycle): Sample =>
    isLiftFirst ? cycle.turnaround : getBaseSample(cycle);

  function isEmptyHanded(cycle: Cycle, sample: Sample): boolean {
    if (!areHandsTracked(sample)) return false;
    // A lift that stops short never stands, so it holds the bar further forward than a lockout.
    const minimumAmplitude = isLiftFirst ? cycle.amplitude * MIN_FULL_FRACTION : 0;
    const others = cycles
      .filter((other) => other !== cycle && hasOutboundHalf(other))
      .filter((other) => other.amplitude >= minimumAmplitude)
      .map(getStandingSample)
      .filter(areHandsTracked);
    const loadedCount = others.filter((other) => areHandsBehind(sample, other, facingSign)).length;
    return areArmsBent(sample) || loadedCount > others.length * MIN_LOADED_FRACTION;
  }

  return cycles.filter((cycle, index) => {
    if (!hasOutboundHalf(cycle)) return true;
    if (isLiftFirst) return !areHandsStill(cycle) && !isEmptyHanded(cycle, cycle.turnaround);
    // A set that starts standing holds its weight from the first rep to the last.
    const isPickUp = index === 0 && !cycle.isStartMissing && isEmptyHanded(cycle, cycle.start);
    const isPutDown =
      index === cycles.length - 1 && hasReturned(cycle) && isEmptyHanded(cycle, cycle.end);
    return !isPickUp && !isPutDown;
  });
}

function areHandsTracked(sample: Sample): boolean {
  return getMidpoint(sample, 'wrist').confidence >= MIN_CONFIDENCE;
}

/** Against both hips and shoulders, since a bad lockout moves the bar against only one of them. */
function areHandsBehind(sample: Sample, other: Sample, facingSign: number): boolean {
  return (['hip', 'shoulder'] as const).every((origin) => {
    const getReach = (pose: Sample): number =>
      (facingSign * (getMidpoint(pose, 'wrist').x - getMidpoint(pose, origin).x)) / pose.scale;
    return getReach(other) - getReach(sample) > MIN_BAR_OFFSET;
  });
}

function areArmsBent({ left, right, scale }: Sample): boolean {
  return [left, right].every(({ shoulder, wrist }) => shoulder.y - wrist.y < scale * MIN_ARM_DROP);
}

function areHandsStill({ start, turnaround, amplitude }: Cycle): boolean {
  const rise = getMidpoint(turnaround, 'wrist').y - getMidpoint(start, 'wrist').y;
  return [start, turnaround].every(areHandsTracked) && rise < amplitude * MIN_HAND_TRAVEL;
}
