import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { sliceSpan } from '@/math/arrays';
import { MIN_CONFIDENCE } from '../sampling/bodyPose';
import type { Sample } from '../sampling/poseSampler';
import { getSignalConfidence } from '../sampling/repSignal';
import { createCycle, type CycleBounds, type CycleSize } from './createCycle';
import { MIN_RETURN_FRACTION, type Cycle } from './cycle';
import { isMovingLikeRep } from './movementSimilarity';
import { findTurningPoints } from './turningPoints';

/** A lift that follows a lowering of this fraction of the typical amplitude is a rep of its own. */
const MIN_LOWERING_FRACTION = 0.3;

/** The model lets a hidden keypoint wander, so a return that it did not see must be nearly whole. */
const MIN_UNTRACKED_RETURN_FRACTION = 0.7;

/** Every cycle of the signal, whether it is a rep or a set-up movement. */
export function findCycles(
  samples: readonly Sample[],
  profile: AnalysisProfile,
  size: CycleSize,
): Cycle[] {
  const points = findTurningPoints(samples, size.minimumTravel);
  const boundsList: CycleBounds[] = [];
  points.forEach(({ kind, sample: peak }, index) => {
    if (kind !== 'peak') return;
    const valleyBefore = points[index - 1]?.sample ?? null;
    const bounds = { valleyBefore, peak, valleyAfter: points[index + 1]?.sample ?? null };
    const previous = boundsList[boundsList.length - 1];
    if (previous && isOneMovement(samples, profile, previous, bounds, size)) {
      boundsList[boundsList.length - 1] = mergeBounds(previous, bounds);
    } else {
      boundsList.push(bounds);
    }
  });
  return boundsList.map((bounds) => createCycle(samples, profile, bounds, size));
}

function mergeBounds(first: CycleBounds, second: CycleBounds): CycleBounds {
  return {
    valleyBefore: first.valleyBefore,
    peak: second.peak.signal > first.peak.signal ? second.peak : first.peak,
    valleyAfter: second.valleyAfter,
  };
}

/** True for a stall or a wobble: the signal does not return halfway between the two peaks. */
function isOneMovement(
  samples: readonly Sample[],
  profile: AnalysisProfile,
  first: CycleBounds,
  second: CycleBounds,
  size: CycleSize,
): boolean {
  const valley = second.valleyBefore ?? second.peak;
  const merged = mergeBounds(first, second);
  const lowerPeak = Math.min(first.peak.signal, second.peak.signal);
  const shortfall = merged.peak.signal - lowerPeak;
  const travels = [first.valleyBefore, second.valleyAfter].map((outerValley) =>
    Math.min(merged.peak.signal - (outerValley ?? valley).signal, size.typicalAmplitude),
  );
  const [shorter, longer] = [Math.min(...travels), Math.max(...travels)];
  // A small movement that the recording cuts off would take the start or the return of a whole rep.
  const lowerOuterValley = merged.peak === first.peak ? second.valleyAfter : first.valleyBefore;
  if (!lowerOuterValley && shortfall > longer * MIN_RETURN_FRACTION) return false;
  const isReturnedBy = (fraction: number, travel: number): boolean =>
    lowerPeak - valley.signal >= (travel - shortfall) * fraction;

  const isTracked = sliceSpan(samples, { fromMs: first.peak.timeMs, toMs: second.peak.timeMs })
    .filter((sample) => sample.signal <= lowerPeak)
    .every((sample) => getSignalConfidence(profile, sample) >= MIN_CONFIDENCE);
  if (!isTracked) return !isReturnedBy(MIN_UNTRACKED_RETURN_FRACTION, longer);
  // The deeper outer valley can lie in the walk-in, and the other one in a further stall.
  const travel = shorter >= longer * MIN_RETURN_FRACTION ? shorter : longer;
  if (profile.firstPhase === 'eccentric') return !isReturnedBy(MIN_RETURN_FRACTION, travel);
  if (isReturnedBy(MIN_LOWERING_FRACTION, travel)) return false;
  // A stall lies short of the top. A lift that repeats the end of the last one is a rep of its own.
  const isRepeated =
    shortfall < size.minimumTravel &&
    isMovingLikeRep([valley, second.peak], createCycle(samples, profile, merged, size));
  return !isRepeated;
}
