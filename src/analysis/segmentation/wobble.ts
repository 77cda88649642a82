import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { MIN_CONFIDENCE } from '../sampling/bodyPose';
import { getSignalConfidence } from '../sampling/repSignal';
import { getBaseSample, MIN_TRAVEL_FRACTION, type Cycle } from './cycle';
import { isMovingLikeRep } from './movementSimilarity';
import type { SetContext } from './setContext';
import { computeStanceShift, MAX_ANCHOR_TRAVEL } from './stance';

/** Each missing piece of evidence multiplies the minimum travel by this. */
const MISSING_EVIDENCE_FACTOR = 1.5;

/**
 * Whether the cycle travels too little to be a rep. Travel alone cannot tell a very short rep from
 * a tracking error or an unrack, so the minimum falls with the other evidence for a rep.
 */
export function isWobble(cycle: Cycle, profile: AnalysisProfile, set: SetContext): boolean {
  const { references, typicalAmplitude } = set;
  // A rep is counted by its lift, which is whole when the recording began late in the lowering.
  const isLiftReturn =
    cycle.isStartMissing &&
    profile.firstPhase === 'eccentric' &&
    cycle.end.signal < cycle.start.signal;
  const base = isLiftReturn ? cycle.end : getBaseSample(cycle);
  // Coming back from beyond the set's start position is no travel.
  const startSignal = Math.min(
    ...references.map(({ start, turnaround }) =>
      Math.max(start.signal, turnaround.signal - typicalAmplitude),
    ),
  );
  // A lunge may step out from standing in a set whose other reps keep a split stance.
  const fromSignal =
    profile.alternatingLimb === 'leg' ? base.signal : Math.max(base.signal, startSignal);
  const travel = cycle.turnaround.signal - fromSignal;
  const evidence = [
    isTracked(cycle, profile),
    // Where the reps are hidden, their travel is the model's guess too.
    [cycle, ...references].every((member) => isTracked(member, profile)),
    references.some((rep) => isMovingLikeRep([base, cycle.turnaround], rep)),
    set.isBetweenReps ||
      references.some((rep) => computeStanceShift(profile, rep.start, base) <= MAX_ANCHOR_TRAVEL),
    // A briefer cycle is a jump of the keypoints, which slow motion carries past the median filter.
    references.some((rep) => getDurationMs(cycle) >= getDurationMs(rep) * MIN_TRAVEL_FRACTION),
  ];
  const missingCount = evidence.filter((isPresent) => !isPresent).length;
  return travel < typicalAmplitude * MIN_TRAVEL_FRACTION * MISSING_EVIDENCE_FACTOR ** missingCount;
}

function isTracked(cycle: Cycle, profile: AnalysisProfile): boolean {
  return (
    !(cycle.isStartMissing && cycle.isTurnaroundMissing) &&
    getSignalConfidence(profile, cycle.turnaround) >= MIN_CONFIDENCE
  );
}

function getDurationMs({ start, end }: Cycle): number {
  return end.timeMs - start.timeMs;
}
